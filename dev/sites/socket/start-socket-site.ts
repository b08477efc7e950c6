import { Server } from 'socket.io';

import type { SiteSeed } from '../content/seeds';
import type { FakeSite } from '../fake-site';
import { startSiteServer } from '../site-server';
import { createAccounts } from './accounts';
import { handleChatSocket } from './chat-handler';
import { createRestRoutes, sendError } from './rest-routes';

const API_PATH = '/wp-json/ai-chat/v1';

export interface FakeSocketSite extends FakeSite {
  /** QR texts that each fail one connection check. */
  failingCodes: Record<'nonAdministrator' | 'oldWordPress' | 'pluginMissing' | 'revoked', string>;
}

export async function startSocketSite(seed: SiteSeed, port?: number): Promise<FakeSocketSite> {
  const { app, httpServer, site } = await startSiteServer(seed, port);
  const accounts = createAccounts(seed.name.toLowerCase().replace(' ', '-'));

  app.use(API_PATH, createRestRoutes(site, accounts, '6.8.2'));
  app.use(`/old${API_PATH}`, createRestRoutes(site, accounts, '5.9'));
  app.use((_request, response) => sendError(response, 404, 'rest_no_route', 'No route matches.'));

  const io = new Server(httpServer, { maxHttpBufferSize: 20e6, serveClient: false });
  io.use((socket, next) => {
    if (accounts.findAccount(socket.handshake.auth.token)?.role === 'administrator') return next();
    const data = { code: 'unauthorized', message: 'The token is not valid.' };
    next(Object.assign(new Error(data.message), { data }));
  });
  io.on('connection', (socket) => {
    const authorization = `Bearer ${socket.handshake.auth.token}`;
    socket.onAny((path: string, body: unknown) => {
      site.requestLog.push({ method: 'EMIT', path, authorization, body, isUpload: false });
    });
    handleChatSocket(site, socket);
  });

  function createCode(token: string, directory = ''): string {
    const user = accounts.findAccount(token)?.name ?? 'admin';
    return JSON.stringify({ v: 1, url: site.url + directory, user, token });
  }

  return {
    ...site,
    get code() {
      return createCode(accounts.getAdministratorToken());
    },
    get failingCodes() {
      return {
        nonAdministrator: createCode(accounts.editorToken),
        oldWordPress: createCode(accounts.getAdministratorToken(), '/old'),
        pluginMissing: createCode(accounts.getAdministratorToken(), '/no-plugin'),
        revoked: createCode(accounts.revokedToken),
      };
    },
    revokeCredentials: () => accounts.revokeToken(accounts.getAdministratorToken()),
  };
}
