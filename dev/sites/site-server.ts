import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';

import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';

import { renderPostPage } from './content/post-page';
import type { SiteSeed } from './content/seeds';
import { createSiteContent } from './content/site-content';
import type { FakeSite, LoggedRequest, SiteFaults } from './fake-site';
import { createScriptedModel } from './model/scripted-model';

/** The part of a fake site that does not depend on its protocol. */
export interface SiteServer {
  /** Has CORS, JSON parsing, the request log, media files and post pages. Add the API to it. */
  app: Express;
  httpServer: Server;
  site: Omit<FakeSite, 'code' | 'revokeCredentials'>;
}

/** Listens on loopback. Port 0 selects a free port. */
export async function startSiteServer(seed: SiteSeed, port = 0): Promise<SiteServer> {
  const app = express();
  const httpServer = createServer(app);
  const connections = new Set<Socket>();
  const requestLog: LoggedRequest[] = [];
  const faults: SiteFaults = {
    isUnreachable: false,
    failsPostReads: false,
    failsPreferenceWrites: false,
    failsUploads: false,
    maxUploadByteCount: 8 * 1024 * 1024,
    dropsAfterToolRun: false,
  };

  httpServer.on('connection', (connection) => {
    connections.add(connection);
    connection.on('close', () => connections.delete(connection));
    if (faults.isUnreachable) connection.destroy();
  });
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  const content = createSiteContent(seed, url);

  app.set('etag', false);
  app.use((request, _response, next) => (faults.isUnreachable ? request.socket.destroy() : next()));
  app.use(cors(), express.json({ limit: '20mb' }), logRequests(requestLog), failUploads(faults));
  app.get('/wp-content/uploads/:fileName', (request, response) => {
    const file = content.media.get(request.params.fileName);
    if (file) response.type(file.mime).send(file.bytes);
    else response.sendStatus(404);
  });
  app.get('/', (request, response, next) => {
    const post = content.findPost(Number(request.query.p));
    if (post) response.send(renderPostPage(content.name, post));
    else next();
  });

  function dropConnections(): void {
    for (const connection of connections) connection.destroy();
  }

  async function close(): Promise<void> {
    if (!httpServer.listening) return;
    httpServer.close();
    dropConnections();
    await once(httpServer, 'close');
  }

  const model = createScriptedModel(content);
  const site = { url, requestLog, content, model, faults, dropConnections, close };
  return { app, httpServer, site };
}

function logRequests(requestLog: LoggedRequest[]): RequestHandler {
  return (request, _response, next) => {
    requestLog.push({
      method: request.method,
      path: request.originalUrl,
      authorization: request.get('Authorization') ?? null,
      body: request.body,
      isUpload: Boolean(request.is('multipart')),
    });
    next();
  };
}

/** Answers as the web server in front of WordPress would, with an HTML page. */
function failUploads(faults: SiteFaults): RequestHandler {
  return (request, response, next) => {
    const isTooLarge = Number(request.get('Content-Length')) > faults.maxUploadByteCount;
    if (!request.is('multipart') || !(isTooLarge || faults.failsUploads)) return next();

    const status = isTooLarge ? 413 : 500;
    request.resume().on('end', () => {
      response.status(status).send(`<html><body><h1>Error ${status}</h1></body></html>`);
    });
  };
}
