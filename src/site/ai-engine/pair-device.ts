import { z } from 'zod';

import type { AiEngineConnectionCode } from '@/domain/connection-code';
import { FailureError } from '@/domain/failure';

import { resolveCanonicalUrl } from '../http/canonical-url';
import { extractJson } from '../http/extract-json';
import { parseResponse } from '../http/parse-response';
import { isSameOrigin } from '../http/site-authorization';
import { createNotAdministratorError } from '../http/site-failures';
import { sendRequest, type SiteResponse } from '../http/site-request';
import type { SiteConnection, SiteTransport } from '../site-client';
import { createSiteRefusal, PAIRING_CODE_EXPIRED_FAILURE } from './ai-engine-failures';
import { AUTH_CHECK_ROUTE, parseAuthCheck } from './call-route';
import { buildRouteUrl, parseApiError } from './rest-api';

const QUERY_ROOT = '/?rest_route=';
const PATH_ROOT = '/wp-json';
const DEVICE_SUFFIX_LENGTH = 8;

const pairingSchema = z.object({
  rest_url: z.string(),
  site_name: z.string(),
  user: z.string(),
  app_password: z.string(),
  uuid: z.string(),
});

interface ApiProbe {
  baseUrl: string;
  apiUrl: string;
  response: SiteResponse;
}

/** Exchanges the single-use code for an Application Password. */
export async function pairDevice(
  code: AiEngineConnectionCode,
  transport: SiteTransport,
): Promise<Pick<SiteConnection, 'siteName' | 'credentials'>> {
  const { baseUrl, apiUrl } = await discoverApi(code.url, transport);

  // A name that the user has paired before fails and still consumes the code.
  const device = `Quoin ${transport.createId().slice(-DEVICE_SUFFIX_LENGTH)}`;
  const response = await sendRequest(transport, {
    url: buildRouteUrl(apiUrl, 'mwai/v1/workspace/pair'),
    method: 'POST',
    body: { token: code.pairingToken, device },
  });
  assertPaired(response);
  const pairing = parseResponse(response, pairingSchema);

  // Behind a proxy, WordPress can report an internal or plain HTTP address as its REST root.
  const isRestUrlUsable = isSameOrigin(pairing.rest_url, baseUrl);
  return {
    siteName: decodeHtmlEscapes(pairing.site_name),
    credentials: {
      baseUrl,
      apiUrl: isRestUrlUsable ? pairing.rest_url.replace(/\/$/, '') : apiUrl,
      username: pairing.user,
      token: pairing.app_password,
      credentialId: pairing.uuid,
    },
  };
}

/** `?rest_route=` works with any permalink setting, unless a cache serves the home page for it. */
async function discoverApi(scannedUrl: string, transport: SiteTransport): Promise<ApiProbe> {
  let probe = await probeApi(scannedUrl, QUERY_ROOT, transport);
  if (extractJson(probe.response.body) === undefined) {
    const pathProbe = await probeApi(scannedUrl, PATH_ROOT, transport);
    if (extractJson(pathProbe.response.body) !== undefined) probe = pathProbe;
  }
  parseAuthCheck(probe.response);
  return probe;
}

async function probeApi(url: string, root: string, transport: SiteTransport): Promise<ApiProbe> {
  const probePath = buildRouteUrl(root, AUTH_CHECK_ROUTE, { _: transport.createId() });
  const { baseUrl, response } = await resolveCanonicalUrl(transport, url, probePath);
  return { baseUrl, apiUrl: baseUrl + root, response };
}

function assertPaired(response: SiteResponse): void {
  const error = parseApiError(response);
  if (error?.success !== false || response.status === 429) return;
  if (response.status === 403) throw createNotAdministratorError();
  const isCodeInvalid = /^(Invalid pairing code|This pairing code has expired)/.test(error.message);
  throw new FailureError(
    isCodeInvalid ? PAIRING_CODE_EXPIRED_FAILURE : createSiteRefusal(error.message),
  );
}

/** WordPress stores the site's name escaped by `esc_html`. */
function decodeHtmlEscapes(text: string): string {
  return text
    .replaceAll('&#039;', "'")
    .replaceAll('&quot;', '"')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&amp;', '&');
}
