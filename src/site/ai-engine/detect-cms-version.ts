import { sendRequest } from '../http/site-request';
import { callReadOnlyTool } from './mcp';
import { createAuthorization, type RestApi } from './rest-api';

const DIAGNOSTICS_VERSION_PATTERN = /"wordpress":\s*"([^"]+)"/;
const FEED_VERSION_PATTERN = /<generator>https:\/\/wordpress\.org\/\?v=([^<]+)</;

/** No REST route reports the WordPress version. Returns null when neither source reveals it. */
export async function detectCmsVersion(api: RestApi): Promise<string | null> {
  for (const readVersion of [readDiagnosticsVersion, readFeedVersion]) {
    const version = await readVersion(api).catch(() => undefined);
    if (version) return version;
  }
  return null;
}

/** Needs the MCP module at its default access level. */
async function readDiagnosticsVersion(api: RestApi): Promise<string | undefined> {
  const args = { only: 'environment' };
  const output = await callReadOnlyTool(api, { tool: 'wp_get_diagnostics', args });
  return DIAGNOSTICS_VERSION_PATTERN.exec(output.text)?.[1];
}

async function readFeedVersion({ credentials, transport }: RestApi): Promise<string | undefined> {
  const response = await sendRequest(transport, {
    url: `${credentials.baseUrl}/?feed=rss2`,
    // An authorized request stays on the site's origin, even when the feed redirects to a service.
    authorization: createAuthorization(credentials),
  });
  return FEED_VERSION_PATTERN.exec(response.body)?.[1];
}
