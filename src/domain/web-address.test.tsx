import { parseWebAddress } from './web-address';

// The phone presets install Expo's URL, which differs from Node's.
test('an internationalized host name takes the ASCII form that responses report', () => {
  expect(parseWebAddress('Bücher.de/blog').href).toBe('https://xn--bcher-kva.de/blog');
});
