import { z } from 'zod';

import { extractJson } from '../http/extract-json';
import type { SiteAuthorization } from '../http/site-authorization';
import { sendRequest, type SiteRequest, type SiteResponse } from '../http/site-request';
import type { SiteCredentials, SiteTransport } from '../site-client';

/** The context of every authenticated call to one site. */
export interface RestApi {
  credentials: SiteCredentials;
  transport: SiteTransport;
}

export interface RouteRequest extends Pick<
  SiteRequest,
  'method' | 'body' | 'signal' | 'timeoutMs'
> {
  /** Without a leading slash, such as `mwai/v1/workspace/prefs`. */
  route: string;
  query?: Record<string, string>;
}

/** WordPress answers `{ code, message }`, and the plugin `{ success: false, message }`. */
const apiErrorSchema = z.union([
  z.object({ success: z.literal(false), message: z.string(), code: z.string().optional() }),
  z.object({ success: z.undefined().optional(), message: z.string(), code: z.string() }),
]);

export type ApiError = z.infer<typeof apiErrorSchema>;

/** Returns null for a successful response and for one that did not come from the REST API. */
export function parseApiError(response: SiteResponse): ApiError | null {
  return apiErrorSchema.safeParse(extractJson(response.body)).data ?? null;
}

/** `apiUrl` is `…/wp-json` or `…?rest_route=`. */
export function buildRouteUrl(
  apiUrl: string,
  route: string,
  query: Record<string, string> = {},
): string {
  const parameters = new URLSearchParams(query).toString();
  const separator = apiUrl.includes('?') ? '&' : '?';
  return `${apiUrl}/${route}${parameters && separator + parameters}`;
}

export function createAuthorization(credentials: SiteCredentials): SiteAuthorization {
  const bytes = new TextEncoder().encode(`${credentials.username}:${credentials.token}`);
  return { baseUrl: credentials.baseUrl, header: `Basic ${btoa(String.fromCharCode(...bytes))}` };
}

/** A request with a `body` defaults to POST. */
export function buildSiteRequest(api: RestApi, request: RouteRequest): SiteRequest {
  const { route, query, method = request.body ? 'POST' : 'GET', ...options } = request;
  // Page caches ignore `Cache-Control` on requests, so each GET has a URL of its own.
  const uniqueQuery = method === 'GET' ? { ...query, _: api.transport.createId() } : query;
  return {
    ...options,
    method,
    url: buildRouteUrl(api.credentials.apiUrl, route, uniqueQuery),
    authorization: createAuthorization(api.credentials),
  };
}

/** Resolves for any HTTP status. */
export function sendRouteRequest(api: RestApi, request: RouteRequest): Promise<SiteResponse> {
  return sendRequest(api.transport, buildSiteRequest(api, request));
}
