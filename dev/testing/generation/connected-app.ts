import { setImmediate as waitForImmediate } from 'node:timers/promises';

import { openDatabase } from '@/db/database';
import { readCatalog } from '@/db/site-catalog';
import { parseConnectionCode } from '@/domain/connection-code';
import type { ModelChoice } from '@/domain/conversation';
import type { Scope } from '@/domain/scope';
import type { SiteProtocol } from '@/domain/site';
import type { LocalReplySource } from '@/inference/local-reply';
import { connectSite } from '@/site/connect-site';
import { createSiteAccess } from '@/site/site-access';

import type { FakeSite } from '../../sites/fake-site';
import { startFakeSites } from '../../sites/start-fake-sites';
import { createTestServices } from '../test-services';
import { launchTestApp, seedLocalModel, type TestApp } from './test-app';

/** The start of every on-device reply. */
export const LOCAL_REPLY_PREFIX = 'On-device answer';

const localReplySource: LocalReplySource = {
  async generate({ messages }, { onEvent }) {
    onEvent({ type: 'textDelta', text: `${LOCAL_REPLY_PREFIX} to ${messages.at(-1)?.text}` });
  },
};

/** An app with the production client, connected to a fake site of its own. */
export interface ConnectedApp extends TestApp {
  site: FakeSite;
  scope: Scope;
  /** The default of `sendText`. It has vision, tools and images. */
  serverModel: ModelChoice;
  /** Starts a new process on the same storage. This one can no longer write. */
  relaunch(): Promise<ConnectedApp>;
}

async function connectApp(site: FakeSite): Promise<ConnectedApp> {
  const services = createTestServices();
  const database = await openDatabase(await services.openSqlDriver());
  const dependencies = { ...services, database };
  const code = parseConnectionCode(site.code);
  const { id: scope } = await connectSite(dependencies, createSiteAccess(dependencies), code);
  await seedLocalModel(database);

  const { models } = await readCatalog(database, scope);
  const { id, name } = models.find((model) => model.supportsImages && model.supportsTools)!;
  const serverModel: ModelChoice = { modelRef: { kind: 'server', id }, modelName: name };

  async function launchApp(): Promise<ConnectedApp> {
    const app = await launchTestApp(
      services,
      (appDatabase) => ({
        localReplySource,
        callSite: createSiteAccess({ ...services, database: appDatabase }).callSite,
      }),
      { defaults: { scope, ...serverModel } },
    );
    async function relaunch(): Promise<ConnectedApp> {
      // The read waits for a transaction in progress, which would otherwise stay open.
      await app.database.read(async () => app.driver.endProcess());
      site.dropConnections();
      // A new process has no pooled connections. Two immediates span one poll phase of the event
      // loop, in which Node's fetch discards those that were just closed.
      await waitForImmediate();
      await waitForImmediate();
      return launchApp();
    }
    return { ...app, site, scope, serverModel, relaunch };
  }
  return launchApp();
}

export async function withConnectedApp<Result>(
  protocol: SiteProtocol,
  operation: (app: ConnectedApp) => Promise<Result>,
): Promise<Result> {
  const sites = await startFakeSites();
  try {
    sites[protocol].model.wordDelayMs = 0;
    return await operation(await connectApp(sites[protocol]));
  } finally {
    await sites.close();
  }
}
