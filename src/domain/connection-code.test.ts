import { normalizeSiteUrl, parseConnectionCode } from './connection-code';

const PAIRING_TOKEN = 'a1'.repeat(24);
const SOCKET_CODE = '{"v":1,"url":"https://example.com","user":"admin","token":"secret"}';
const PARSED_SOCKET_CODE = { protocol: 'socket', url: 'https://example.com', token: 'secret' };

test('a code with a token selects the socket protocol', () => {
  expect(parseConnectionCode(SOCKET_CODE)).toEqual(PARSED_SOCKET_CODE);
});

test('a code with a pairing token selects AI Engine', () => {
  const code = JSON.stringify({ v: 1, url: 'https://example.com/blog/', pair: PAIRING_TOKEN });

  expect(parseConnectionCode(code)).toEqual({
    protocol: 'aiEngine',
    url: 'https://example.com/blog',
    pairingToken: PAIRING_TOKEN,
  });
});

test.each([
  ['a trailing newline', `${SOCKET_CODE}\r\n`],
  ['a byte order mark', `\ufeff${SOCKET_CODE}`],
  ['a zero-width space', `${SOCKET_CODE}\u200b`],
  ['typographic quotes', SOCKET_CODE.replace(/"(.*?)"/g, '“$1”')],
  ['a line break inside the token', SOCKET_CODE.replace('secret', 'sec\r\nret')],
  ['escaped slashes', SOCKET_CODE.replaceAll('/', '\\/')],
])('a code with %s equals the clean code', (_name, text) => {
  expect(parseConnectionCode(text)).toEqual(PARSED_SOCKET_CODE);
});

test.each([
  ['a link', 'https://example.com/menu'],
  ['a Wi-Fi code', 'WIFI:S:Bakery;T:WPA;P:bread;;'],
  ['other JSON', '{"v":1,"url":"https://example.com"}'],
  ['a truncated code', SOCKET_CODE.slice(0, -5)],
  ['a token with a header separator', SOCKET_CODE.replace('secret', 'a\\r\\nb')],
  ['an oversized code', SOCKET_CODE.replace('secret', 'a'.repeat(5000))],
])('%s is not a connection code', (_name, text) => {
  expect(() => parseConnectionCode(text)).toThrow('That isn’t a connection code');
});

test('a code of a later version asks for an update', () => {
  expect(() => parseConnectionCode(SOCKET_CODE.replace('"v":1', '"v":2'))).toThrow('newer Quoin');
});

test.each([
  'Example.com',
  ' https://example.com/ ',
  'HTTPS://EXAMPLE.COM:443',
  'example.com/wp-admin/',
  'example.com/wp-admin/admin.php?page=mwai#settings',
  'example.com/wp-login.php',
])('the address %p normalizes to the clean form', (address) => {
  expect(normalizeSiteUrl(address)).toBe('https://example.com');
});

test('normalizeSiteUrl keeps a subdirectory', () => {
  expect(normalizeSiteUrl('example.com/Blog/wp-admin')).toBe('https://example.com/Blog');
});

test.each(['http://example.com', 'http://192.168.1.20', 'http://localhost.example.com'])(
  'plain HTTP to %s is refused',
  (address) => {
    expect(() => normalizeSiteUrl(address)).toThrow('This address isn’t secure');
  },
);

test.each(['http://localhost:8080', 'http://127.0.0.1:8080', 'http://[::1]:8080'])(
  'plain HTTP to %s is accepted',
  (address) => {
    expect(normalizeSiteUrl(address)).toBe(address);
  },
);

test.each(['', 'my site', 'ftp://example.com', 'https://example.com@other.example'])(
  '%p is not a web address',
  (address) => {
    expect(() => normalizeSiteUrl(address)).toThrow('That isn’t a web address');
  },
);
