import { disableHttpCache } from './http-cache';

test('a request keeps its options and headers, and opts out of the HTTP cache', async () => {
  const nativeFetch = jest.fn(async (_input: unknown, _init?: RequestInit) => new Response());
  const fetchUncached = disableHttpCache(nativeFetch);

  await fetchUncached('https://example.com', { redirect: 'manual', headers: { Accept: '*/*' } });

  const init = nativeFetch.mock.calls[0]?.[1];
  expect(init?.redirect).toBe('manual');
  expect(Object.fromEntries(new Headers(init?.headers))).toEqual({
    accept: '*/*',
    'cache-control': 'no-cache, no-store',
  });
});
