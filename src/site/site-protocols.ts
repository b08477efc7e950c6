import type { ConnectionCode } from '@/domain/connection-code';
import type { SiteProtocol } from '@/domain/site';

import { connectAiEngineSite, createAiEngineSiteClient } from './ai-engine/ai-engine-protocol';
import type { SiteClient, SiteConnection, SiteCredentials, SiteTransport } from './site-client';
import { connectSocketSite, createSocketSiteClient } from './socket/socket-protocol';

export function connectWithCode(
  code: ConnectionCode,
  transport: SiteTransport,
): Promise<SiteConnection> {
  return code.protocol === 'socket'
    ? connectSocketSite(code, transport)
    : connectAiEngineSite(code, transport);
}

export function createSiteClient(
  protocol: SiteProtocol,
  credentials: SiteCredentials,
  transport: SiteTransport,
): SiteClient {
  return protocol === 'socket'
    ? createSocketSiteClient(credentials, transport)
    : createAiEngineSiteClient(credentials, transport);
}
