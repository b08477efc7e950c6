import { resolveCanonicalUrl } from './canonical-url';

const PROBE_PATH = '/?rest_route=/probe';

/** Host names other than loopback cannot be served here, so `fetch` only reports the final URL. */
function createRedirectingFetch(finalUrl: string): jest.MockedFunction<typeof fetch> {
  return jest.fn(async (_url) =>
    Object.defineProperty(new Response('{}'), 'url', { value: finalUrl }),
  );
}

function resolveThrough(fetch: typeof globalThis.fetch) {
  return resolveCanonicalUrl({ fetch }, 'https://shop.example/blog', PROBE_PATH);
}

test.each([
  [`https://www.shop.example/blog${PROBE_PATH}`, 'https://www.shop.example/blog'],
  [`https://shop.example${PROBE_PATH}`, 'https://shop.example'],
  ['https://shop.example/wp-login.php', 'https://shop.example/blog'],
])('a redirect to %s gives %s', async (finalUrl, baseUrl) => {
  expect((await resolveThrough(createRedirectingFetch(finalUrl))).baseUrl).toBe(baseUrl);
});

test.each([
  'https://other.example/blog',
  'https://shop.example.other.example/blog',
  'https://shop.example:8443/blog',
  'http://shop.example/blog',
])('refuses a redirect to %s', async (finalUrl) => {
  await expect(resolveThrough(createRedirectingFetch(finalUrl + PROBE_PATH))).rejects.toThrow(
    'The site has moved',
  );
});

test('the probe carries no credential or cookie', async () => {
  const fetch = createRedirectingFetch(`https://shop.example/blog${PROBE_PATH}`);

  await resolveThrough(fetch);

  expect(fetch.mock.calls[0]?.[1]?.credentials).toBe('omit');
  expect(fetch.mock.calls[0]?.[1]?.headers).not.toHaveProperty('Authorization');
});
