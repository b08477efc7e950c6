import { normalizeDownloadAddress } from './download-address';

test.each([
  'example.com/models',
  ' https://Example.com/models/ \n',
  'HTTPS://example.com//models?C=N#top',
  'example.com/models/index.html',
  'example.com/models/qwen3.5-2b/',
  'example.com/models/qwen3.5-2b/Qwen3.5-2B-Q4_K_M.gguf',
])('%j names the directory https://example.com/models', (text) => {
  expect(normalizeDownloadAddress(text)).toBe('https://example.com/models');
});

test('plain HTTP is accepted on loopback', () => {
  expect(normalizeDownloadAddress('http://localhost:8080/')).toBe('http://localhost:8080');
});

test.each(['http://example.com', 'ftp://example.com', 'my models', 'https://me:pw@example.com'])(
  '%j is refused',
  (text) => {
    expect(() => normalizeDownloadAddress(text)).toThrow(/invalidInput/);
  },
);
