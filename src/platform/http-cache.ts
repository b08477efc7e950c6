/**
 * Both platforms' HTTP clients have a disk cache, and expo/fetch ignores the `cache` option. Without
 * the header a site's responses would outlive its removal, and a read could return a stale post.
 */
export function disableHttpCache(nativeFetch: typeof fetch): typeof fetch {
  return (input, init) => {
    const headers = new Headers(init?.headers);
    headers.set('Cache-Control', 'no-cache, no-store');
    return nativeFetch(input, { ...init, headers });
  };
}
