import { assertSupportedCmsVersion } from './cms-version';

test.each(['6.0', '6.8.2', '7.0-beta1', '10.1', null])('accepts WordPress %s', (version) => {
  expect(() => assertSupportedCmsVersion(version)).not.toThrow();
});

test.each(['5.9', '5.9.10', '4.9-RC2'])('refuses WordPress %s', (version) => {
  expect(() => assertSupportedCmsVersion(version)).toThrow('Plugin missing or older than required');
});
