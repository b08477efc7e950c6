import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Server, type Socket } from 'node:net';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** Returns a function that starts a server and gives its URL. Each one closes after its test. */
export function setUpLoopbackServers(): (server: Server) => Promise<string> {
  const servers: Server[] = [];
  const connections: Socket[] = [];

  afterEach(() => {
    for (const server of servers.splice(0)) server.close();
    for (const connection of connections.splice(0)) connection.destroy();
  });

  return async function startServer(server) {
    servers.push(server.on('connection', (connection) => connections.push(connection)));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  };
}

/** A TCP proxy that delivers the bytes from `targetUrl` in pieces of `getChunkSize()` bytes. */
export function createChunkingProxy(targetUrl: string, getChunkSize: () => number): Server {
  async function forwardBytes(upstream: Socket, client: Socket): Promise<void> {
    for await (const bytes of upstream as AsyncIterable<Buffer>) {
      for (let start = 0, end = 0; start < bytes.length; start = end) {
        end = start + getChunkSize();
        client.write(bytes.subarray(start, end));
        await yieldToEventLoop();
      }
    }
    client.end();
  }

  return createServer({ noDelay: true }, (client) => {
    const upstream = connect(Number(new URL(targetUrl).port), '127.0.0.1');
    client.on('error', () => upstream.destroy()).pipe(upstream);
    forwardBytes(upstream, client).catch(() => client.destroy());
  });
}
