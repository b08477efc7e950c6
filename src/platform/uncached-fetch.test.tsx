import { fetchUncached } from './uncached-fetch';

test('a request keeps its options and headers, and opts out of the HTTP cache', async () => {
  const nativeFetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());

  await fetchUncached('https://example.com', { redirect: 'manual', headers: { Accept: '*/*' } });

  const init = nativeFetch.mock.calls[0]?.[1];
  expect(init?.redirect).toBe('manual');
  expect(Object.fromEntries(new Headers(init?.headers))).toEqual({
    accept: '*/*',
    'cache-control': 'no-cache, no-store',
  });
});
