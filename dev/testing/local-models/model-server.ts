import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createTinyModel, createTinyProjector } from './tiny-model';

/** A static host on loopback that serves generated files under every name, with Range support. */
export interface ModelServer {
  url: string;
  requests: IncomingMessage[];
  weights: Buffer;
  projector: Buffer;
  supportsRange: boolean;
  /** When set, a response for the weights stops at this fraction of the file and stays open. */
  stallFraction: number | null;
  /** When set, it answers every request for the weights. */
  handleWeightsRequest: ((response: ServerResponse) => void) | null;
  dropConnections(): void;
  close(): Promise<void>;
}

export async function startModelServer(): Promise<ModelServer> {
  const httpServer = createServer((request, response) => {
    server.requests.push(request);
    const isProjector = request.url!.includes('mmproj');
    if (!isProjector && server.handleWeightsRequest) return server.handleWeightsRequest(response);

    const body = isProjector ? server.projector : server.weights;
    const range = server.supportsRange && /^bytes=(\d+)-$/.exec(request.headers.range ?? '');
    const start = range ? Number(range[1]) : 0;
    response.writeHead(range ? 206 : 200, {
      'Content-Length': body.length - start,
      ...(range && { 'Content-Range': `bytes ${start}-${body.length - 1}/${body.length}` }),
    });
    if (isProjector || server.stallFraction === null) response.end(body.subarray(start));
    else response.write(body.subarray(start, Math.ceil(body.length * server.stallFraction)));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const server: ModelServer = {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    requests: [],
    weights: createTinyModel(),
    projector: createTinyProjector(),
    supportsRange: true,
    stallFraction: null,
    handleWeightsRequest: null,
    dropConnections: () => httpServer.closeAllConnections(),
    async close() {
      httpServer.closeAllConnections();
      await once(httpServer.close(), 'close');
    },
  };
  return server;
}
