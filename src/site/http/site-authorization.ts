import { createRedirectError } from './site-failures';

export interface SiteAuthorization {
  /** The header is sent only to the origin of this URL. */
  baseUrl: string;
  /** The value of the `Authorization` header. */
  header: string;
}

export function isSameOrigin(firstUrl: string, secondUrl: string): boolean {
  return new URL(firstUrl).origin === new URL(secondUrl).origin;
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
