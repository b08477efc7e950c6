import { type FakeAiEngineSite, startAiEngineSite } from './ai-engine/start-ai-engine-site';
import { HARBOR_BAKERY, TRAIL_JOURNAL } from './content/seeds';
import type { FakeSite, TestCode } from './fake-site';
import { type FakeSocketSite, startSocketSite } from './socket/start-socket-site';

export interface FakeSites {
  /** Harbor Bakery, over Socket.IO. */
  socket: FakeSocketSite;
  /** Harbor Bakery, over the stock AI Engine plugin's REST API. */
  aiEngine: FakeAiEngineSite;
  /** Trail Journal, over Socket.IO. */
  secondSite: FakeSite;
  /** Read it for each scan: removing a site in the app revokes the code that connected it. */
  readonly testCodes: TestCode[];
  close(): Promise<void>;
}

/** Uses three ports from `basePort`, or free ports without it. */
export async function startFakeSites({ basePort }: { basePort?: number } = {}): Promise<FakeSites> {
  const getPort = (offset: number): number => (basePort === undefined ? 0 : basePort + offset);
  const socket = await startSocketSite(HARBOR_BAKERY, getPort(0));
  const aiEngine = await startAiEngineSite({ port: getPort(1) });
  const secondSite = await startSocketSite(TRAIL_JOURNAL, getPort(2));

  return {
    socket,
    aiEngine,
    secondSite,
    get testCodes() {
      return [
        { label: 'Harbor Bakery', payload: socket.code },
        { label: 'Trail Journal', payload: secondSite.code },
        { label: 'Not an administrator', payload: socket.failingCodes.nonAdministrator },
        { label: 'WordPress 5.9', payload: socket.failingCodes.oldWordPress },
        { label: 'Plugin missing', payload: socket.failingCodes.pluginMissing },
        { label: 'Revoked token', payload: socket.failingCodes.revoked },
        ...aiEngine.testCodes,
      ];
    },
    async close() {
      await Promise.all([socket, aiEngine, secondSite].map((site) => site.close()));
    },
  };
}
