import type { z } from 'zod';

import { parseResponse } from '../http/parse-response';
import type { SiteAuthorization } from '../http/site-authorization';
import { sendRequest, type SiteRequest, type SiteResponse } from '../http/site-request';
import type { SiteCredentials, SiteTransport } from '../site-client';
import { createResponseError } from './socket-failures';

export const API_PATH = '/wp-json/ai-chat/v1';

type RequestOptions = Pick<SiteRequest, 'method' | 'body' | 'signal'>;

/** The REST half of the protocol. Each `route` is relative to the API root. */
export interface SocketApi {
  authorization: SiteAuthorization;
  sendRequest(route: string, options?: RequestOptions): Promise<SiteResponse>;
  requestJson<Body>(
    route: string,
    schema: z.ZodType<Body>,
    options?: RequestOptions,
  ): Promise<Body>;
}

export function createSocketApi(
  { baseUrl, apiUrl, token }: Pick<SiteCredentials, 'baseUrl' | 'apiUrl' | 'token'>,
  transport: SiteTransport,
): SocketApi {
  const authorization = { baseUrl, header: `Bearer ${token}` };
  const api: SocketApi = {
    authorization,
    sendRequest: (route, options) =>
      sendRequest(transport, { ...options, url: apiUrl + route, authorization }),
    requestJson: async (route, schema, options) =>
      parseApiResponse(await api.sendRequest(route, options), schema),
  };
  return api;
}

export function parseApiResponse<Body>(response: SiteResponse, schema: z.ZodType<Body>): Body {
  if (response.status >= 400) throw createResponseError(response);
  return parseResponse(response, schema);
}
