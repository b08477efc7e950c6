import { createImagePolicy } from './image-policy';

const SITE_URL = 'https://harborbakery.example/blog';

test('a server reply trusts only its site’s origin', () => {
  expect(createImagePolicy(SITE_URL, false).trustedOrigin).toBe('https://harborbakery.example');
});

test('an on-device reply in a site chat trusts no origin', () => {
  expect(createImagePolicy(SITE_URL, true).trustedOrigin).toBeNull();
});

test('a device chat never loads a remote image itself', () => {
  expect(createImagePolicy(null, true)).toEqual({
    trustedOrigin: null,
    untrustedImageAction: 'openBrowser',
  });
});
