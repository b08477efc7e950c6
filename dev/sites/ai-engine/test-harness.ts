import { randomUUID } from 'node:crypto';

import type { AiEngineConnectionCode } from '@/domain/connection-code';
import type { Failure } from '@/domain/failure';
import { connectAiEngineSite, createAiEngineSiteClient } from '@/site/ai-engine/ai-engine-protocol';
import type { SiteClient, SiteTransport, ToolDecision } from '@/site/site-client';

import { createFetchFileTransfer } from '../../fakes/fetch-file-transfer';
import {
  type RecordedReply,
  recordReply,
  type ReplyOptions,
} from '../../testing/sites/record-reply';
import { type FakeAiEngineSite, startAiEngineSite } from './start-ai-engine-site';

export const DRAFT_ID = 214;

export interface CollectedReply extends RecordedReply {
  failure: Failure | null;
}

export function createTransport(fetchImplementation: typeof fetch = fetch): SiteTransport {
  return {
    fetch: fetchImplementation,
    createId: randomUUID,
    fileTransfer: createFetchFileTransfer({
      fetch: fetchImplementation,
      readBlob: async (uri) => new Blob([`The bytes of ${uri}`]),
      writeBlob: async () => 'file:///download',
    }),
  };
}

/** Gives each test of the file a new site. */
export function startSiteForEachTest(): { site: FakeAiEngineSite } {
  const fixture = {} as { site: FakeAiEngineSite };
  beforeEach(async () => {
    fixture.site = await startAiEngineSite();
    fixture.site.model.wordDelayMs = 0;
  });
  afterEach(() => fixture.site.close());
  return fixture;
}

export function parseCode(payload: string): AiEngineConnectionCode {
  const { url, pair } = JSON.parse(payload) as { url: string; pair: string };
  return { protocol: 'aiEngine', url, pairingToken: pair };
}

/** Pairs over Node's fetch, then empties the request log. The client uses `transport`. */
export async function connectClient(
  site: FakeAiEngineSite,
  transport = createTransport(),
): Promise<SiteClient> {
  const code = { ...parseCode(site.code), url: site.url + site.settings.directory };
  const { credentials } = await connectAiEngineSite(code, createTransport());
  site.requestLog.length = 0;
  return createAiEngineSiteClient(credentials, transport);
}

export function approveCall(): ToolDecision {
  return { isApproved: true, jobId: randomUUID() };
}

export function rejectCall(): ToolDecision {
  return { isApproved: false };
}

/** Resolves when the reply has ended. Approves every call by default. */
export async function collectReply(
  client: SiteClient,
  options: ReplyOptions = {},
): Promise<CollectedReply> {
  const reply = recordReply(client, { modelId: 'openai/gpt-5', decide: approveCall, ...options });
  return Object.assign(reply, { failure: await reply.ending });
}

/** Returns the bodies of the logged requests whose path contains `route`. */
export function listBodies(site: FakeAiEngineSite, route: string): Record<string, unknown>[] {
  return site.requestLog
    .filter(({ path }) => path.includes(route))
    .map(({ body }) => body as Record<string, unknown>);
}

/** Returns the `params` of every `tools/call` request. */
export function listToolCalls(site: FakeAiEngineSite): unknown[] {
  return listBodies(site, 'mcp/v1/http')
    .filter(({ method }) => method === 'tools/call')
    .map(({ params }) => params);
}
