import { getImageAccess, type ImagePolicy } from './url-policy';

const SITE_POLICY: ImagePolicy = {
  trustedOrigin: 'https://shop.example',
  untrustedImageAction: 'load',
};
const DEVICE_POLICY: ImagePolicy = { trustedOrigin: null, untrustedImageAction: 'openBrowser' };

test.each(['https://shop.example/a.png', 'HTTPS://Shop.Example:443/a.png', '/a.png'])(
  'the site’s image %s loads without a tap',
  (source) => {
    expect(getImageAccess(source, SITE_POLICY)).toEqual({
      action: 'load',
      uri: 'https://shop.example/a.png',
    });
  },
);

test.each([
  ['https://shop.example.other.example/a.png', 'shop.example.other.example'],
  ['https://shop.example@other.example/a.png', 'other.example'],
  ['https://shop.example:8443/a.png', 'shop.example:8443'],
  ['//other.example/a.png', 'other.example'],
])('%s waits for a tap and names the host %s', (source, host) => {
  expect(getImageAccess(source, SITE_POLICY)).toMatchObject({ action: 'loadOnPress', host });
});

test('a plain HTTP image opens in the browser', () => {
  expect(getImageAccess('http://shop.example/a.png', SITE_POLICY).action).toBe('openBrowser');
});

test('a remote image in a device chat opens in the browser', () => {
  expect(getImageAccess('https://shop.example/a.png', DEVICE_POLICY).action).toBe('openBrowser');
});

test.each(['data:image/png;base64,AAAA', 'file:///documents/a.png'])(
  'the local image %s loads in a device chat',
  (source) => {
    expect(getImageAccess(source, DEVICE_POLICY).action).toBe('load');
  },
);

test.each(['', 'a.png', 'https://', 'ftp://shop.example/a.png', 'file://shop.example/a.png'])(
  '%j is never loaded or opened',
  (source) => {
    expect(getImageAccess(source, DEVICE_POLICY).action).toBe('none');
  },
);
