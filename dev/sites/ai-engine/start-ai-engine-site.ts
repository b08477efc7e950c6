import { randomBytes } from 'node:crypto';

import { type RequestHandler, Router } from 'express';

import { HARBOR_BAKERY } from '../content/seeds';
import type { FakeSite, TestCode } from '../fake-site';
import { startSiteServer } from '../site-server';
import { authenticate, revokeDevice, sendWordPressError } from './accounts';
import { createChatRoute } from './chat-route';
import { createCoreRoutes } from './core-routes';
import { createJournalRoutes } from './journal-routes';
import { createMcpRoutes } from './mcp-routes';
import { createAuthCheckRoute, createPairingRoutes } from './pairing-routes';
import { createPluginState, type PluginSettings, type PluginState } from './plugin-state';
import { createUploadRoute } from './upload-route';
import { applyHostFaults, createHostFaults, type HostFaults, sendHtmlPage } from './web-host';
import { createWorkspaceRoutes } from './workspace-routes';

export interface FakeAiEngineSite
  extends FakeSite, Pick<PluginState, 'settings' | 'accounts' | 'devices' | 'confirmations'> {
  host: HostFaults;
  failingCodes: { nonAdministrator: string; oldWordPress: string };
  testCodes: TestCode[];
  /** An administrator's code that, like a real one, pairs only once. */
  createSingleUseCode(): string;
}

/** Starts a stand-in for WordPress with AI Engine 4.0.3. It uses a free port without `port`. */
export async function startAiEngineSite({
  port,
}: { port?: number } = {}): Promise<FakeAiEngineSite> {
  const { app, site } = await startSiteServer(HARBOR_BAKERY, port);
  const state = createPluginState(site);
  const { settings, accounts, devices, confirmations } = state;
  const host = createHostFaults();

  app.use(applyHostFaults(host), resolveRestUrl(settings));
  app.use('/wp-json', createRestApi(state));
  app.get('/', (request, response) => {
    if (!request.query.feed) return sendHtmlPage(response, 200);
    const { cmsVersion } = authenticate(state, request) ?? accounts.administrator;
    const generator = `<generator>https://wordpress.org/?v=${cmsVersion}</generator>`;
    response.type('xml').send(`<rss>${settings.hidesVersion ? '' : generator}</rss>`);
  });

  const createCode = (pair: string): string => JSON.stringify({ v: 1, url: site.url, pair });
  const code = createCode(accounts.administrator.pairingToken);
  const failingCodes = {
    nonAdministrator: createCode(accounts.editor.pairingToken),
    oldWordPress: createCode(accounts.oldWordPress.pairingToken),
  };

  return {
    ...site,
    settings,
    accounts,
    devices,
    confirmations,
    host,
    failingCodes,
    code,
    testCodes: [
      { label: 'Harbor Bakery (AI Engine)', payload: code },
      { label: 'Not an administrator (AI Engine)', payload: failingCodes.nonAdministrator },
      { label: 'WordPress 5.9 (AI Engine)', payload: failingCodes.oldWordPress },
      { label: 'Expired code (AI Engine)', payload: createCode('0'.repeat(48)) },
    ],
    createSingleUseCode() {
      const token = randomBytes(24).toString('hex');
      state.singleUseTokens.add(token);
      return createCode(token);
    },
    revokeCredentials() {
      for (const { uuid } of [...devices]) revokeDevice(state, uuid);
    },
  };
}

/** Rewrites both forms of a REST URL, under the site's directory, to `/wp-json/…`. */
function resolveRestUrl(settings: PluginSettings): RequestHandler {
  return (request, response, next) => {
    if (!request.url.startsWith(`${settings.directory}/`)) return sendHtmlPage(response, 404);
    const url = new URL(request.url.slice(settings.directory.length), 'http://localhost');
    if (settings.usesPlainPermalinks && url.pathname.startsWith('/wp-json')) {
      return sendHtmlPage(response, 404);
    }
    const route = url.searchParams.get('rest_route');
    request.url = (route === null ? url.pathname : `/wp-json${route}`) + url.search;
    next();
  };
}

function createRestApi(state: PluginState): Router {
  const { settings } = state;
  const mountWhen =
    (setting: keyof PluginSettings, ...routers: Router[]): RequestHandler =>
    (request, response, next) =>
      settings[setting] ? Router().use(routers)(request, response, next) : next();

  const pluginRoutes = Router().use(
    createAuthCheckRoute(state),
    createUploadRoute(state),
    createJournalRoutes(state),
    mountWhen('hasWorkspaceModule', createPairingRoutes(state), createWorkspaceRoutes(state)),
    mountWhen('hasChatbotsModule', createChatRoute(state)),
    mountWhen('hasMcpModule', createMcpRoutes(state)),
  );
  return Router()
    .use(createCoreRoutes(state), mountWhen('isPluginActive', pluginRoutes))
    .use((_request, response) => sendWordPressError(response, 404, 'rest_no_route'));
}
