import { setTimeout as delay } from 'node:timers/promises';

import { listSites } from '@/db/sites';
import { parseConnectionCode } from '@/domain/connection-code';
import { type FakeSites, startFakeSites } from '@dev/sites/start-fake-sites';
import { waitUntil } from '@dev/testing/generation/test-app';
import { openTestDatabase } from '@dev/testing/node-sql-driver';
import { catchFailure } from '@dev/testing/sites/record-reply';
import { createTestServices } from '@dev/testing/test-services';

import { createSiteRegistry } from './site-registry';

let sites: FakeSites;

beforeEach(async () => {
  sites = await startFakeSites();
});

afterEach(() => sites.close());

async function setUpRegistry() {
  const services = createTestServices();
  const fetchMock = jest.fn(services.fetch);
  const database = await openTestDatabase();
  const registry = await createSiteRegistry({ ...services, database, fetch: fetchMock });
  const connect = () => registry.connectSite(parseConnectionCode(sites.aiEngine.code));

  /** Starts a sync, and resolves once its first request is held back. */
  async function startHeldSync(siteId: string) {
    let isHeld = true;
    fetchMock.mockClear().mockImplementationOnce(async (url, init) => {
      await waitUntil(() => !isHeld);
      return services.fetch(url, init);
    });
    const ending = catchFailure(registry.syncSite(siteId));
    await waitUntil(() => fetchMock.mock.calls.length > 0);
    return {
      finishSync() {
        isHeld = false;
        return ending;
      },
    };
  }
  return { services, database, registry, connect, startHeldSync };
}

test('two scans of one site at once store it once', async () => {
  const { services, database, connect } = await setUpRegistry();
  // A slow keychain lets the second scan arrive while the first is being stored.
  const { setItem } = services.secureStore;
  services.secureStore.setItem = (key, value) => delay(200).then(() => setItem(key, value));

  await Promise.all([connect(), connect()]);

  expect(await listSites(database)).toHaveLength(1);
});

test('a sync that fails after a newer one succeeded records no failure', async () => {
  const { registry, connect, startHeldSync } = await setUpRegistry();
  const site = await connect();
  const { finishSync } = await startHeldSync(site.id);
  await registry.syncSite(site.id);
  sites.aiEngine.faults.isUnreachable = true;

  await finishSync();

  expect(registry.syncFailures.getState()[site.id]).toBeUndefined();
});

test('a sync with a replaced credential records no failure', async () => {
  const { registry, connect, startHeldSync } = await setUpRegistry();
  const site = await connect();
  const { finishSync } = await startHeldSync(site.id);
  await connect();

  await finishSync();

  expect(registry.syncFailures.getState()[site.id]).toBeUndefined();
});

test('a sync that outlasts its site notifies no listener', async () => {
  const { services, registry, connect, startHeldSync } = await setUpRegistry();
  const site = await connect();
  const { finishSync } = await startHeldSync(site.id);
  services.network.setState({ isOnline: false });
  await registry.disconnectSite(site);
  const listener = jest.fn();
  registry.onSiteSynced(listener);

  await finishSync();

  expect(listener).not.toHaveBeenCalled();
});

test('a request that a new scan interrupts does not ask for another scan', async () => {
  const { registry, connect } = await setUpRegistry();
  const site = await connect();

  const failure = await catchFailure(
    registry.callSite(site.id, async (client) => {
      await connect();
      return client.fetchCatalog();
    }),
  );

  expect(failure).toMatchObject({ kind: 'interrupted', title: 'The site was reconnected' });
});
