import type { SiteTransport } from '../site-client';
import { createRedirectError } from './site-failures';
import { sendRequest, type SiteResponse } from './site-request';

export interface CanonicalSite {
  /** Without a trailing slash. */
  baseUrl: string;
  /** The answer to the probe. */
  response: SiteResponse;
}

/**
 * Requests `scannedUrl + probePath` without credentials and returns the address that answered.
 * Throws when a redirect leaves the scanned host, apart from adding or removing `www.`.
 */
export async function resolveCanonicalUrl(
  transport: Pick<SiteTransport, 'fetch'>,
  scannedUrl: string,
  probePath: string,
): Promise<CanonicalSite> {
  const response = await sendRequest(transport, { url: scannedUrl + probePath });
  const scanned = new URL(scannedUrl);
  const final = new URL(response.url);
  if (!isSameSite(scanned, final)) throw createRedirectError(scannedUrl);

  // A redirect that drops the probe path, such as one to a login page, says nothing about the root.
  const finalPath = final.pathname + final.search;
  const rootPath = finalPath.endsWith(probePath)
    ? finalPath.slice(0, -probePath.length)
    : scanned.pathname;
  return { baseUrl: (final.origin + rootPath).replace(/\/+$/, ''), response };
}

function isSameSite(scanned: URL, final: URL): boolean {
  const removeWww = (url: URL): string => url.host.replace(/^www\./, '');
  return scanned.protocol === final.protocol && removeWww(scanned) === removeWww(final);
}
