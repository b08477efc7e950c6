import { parseConnectionCode } from '@/domain/connection-code';
import type { SiteProtocol } from '@/domain/site';
import type { SiteClient, SiteConnection } from '@/site/site-client';
import { connectWithCode, createSiteClient } from '@/site/site-protocols';

import { type FakeSites, startFakeSites } from '../../sites/start-fake-sites';
import { createTestServices } from '../test-services';
import { type RecordedReply, recordReply, type ReplyOptions } from './record-reply';

export const PROTOCOLS: SiteProtocol[] = ['socket', 'aiEngine'];

export interface ConnectedSite {
  site: FakeSites[SiteProtocol];
  connection: SiteConnection;
  client: SiteClient;
  connectCode(codeText: string): Promise<SiteConnection>;
  /** A client with the same credential that reaches the site through `origin`. */
  createClientAt(origin: string): SiteClient;
  /** Uses a model that has every capability. */
  startReply(options?: ReplyOptions, client?: SiteClient): RecordedReply;
}

/** Returns an object that holds a fresh fake site and its connected client during each test. */
export function setUpConnectedSite(protocol: SiteProtocol): ConnectedSite {
  const fixture = {} as ConnectedSite;
  const transport = createTestServices();
  const connectCode = (codeText: string) =>
    connectWithCode(parseConnectionCode(codeText), transport);
  let sites: FakeSites;

  beforeEach(async () => {
    sites = await startFakeSites();
    const site = sites[protocol];
    site.model.wordDelayMs = 0;
    const connection = await connectCode(site.code);
    const { credentials } = connection;
    const createClientAt = (origin: string): SiteClient => {
      const apiUrl = credentials.apiUrl.replace(site.url, origin);
      return createSiteClient(protocol, { ...credentials, baseUrl: origin, apiUrl }, transport);
    };
    const client = createClientAt(site.url);
    const { models } = await client.fetchCatalog();
    const modelId = models.find(({ name }) => name === 'GPT-5')!.id;

    Object.assign(fixture, {
      site,
      connection,
      client,
      connectCode,
      createClientAt,
      startReply: (options, replyClient = client) =>
        recordReply(replyClient, { modelId, ...options }),
    } satisfies ConnectedSite);
  });
  afterEach(() => sites.close());

  return fixture;
}
