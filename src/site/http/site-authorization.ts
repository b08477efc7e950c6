import { createRedirectError } from './site-failures';

export interface SiteAuthorization {
  /** The header is sent only to the origin of this URL. */
  baseUrl: string;
  /** The value of the `Authorization` header. */
  header: string;
}

/** False for a `url` that cannot be parsed. */
export function isSameOrigin(url: string, baseUrl: string): boolean {
  return URL.canParse(url) && new URL(url).origin === new URL(baseUrl).origin;
}

/** Throws when `url` is not on the origin that `authorization` belongs to. */
export function createAuthorizationHeaders(
  url: string,
  authorization: SiteAuthorization | undefined,
): Record<string, string> {
  if (!authorization) return {};
  if (!isSameOrigin(url, authorization.baseUrl)) throw createRedirectError(authorization.baseUrl);
  return { Authorization: authorization.header };
}
