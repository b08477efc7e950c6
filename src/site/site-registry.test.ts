import { readCatalog } from '@/db/site-catalog';
import { findSite, listSites, renameSite } from '@/db/sites';
import { parseConnectionCode } from '@/domain/connection-code';
import { DEVICE_SCOPE } from '@/domain/scope';
import { type FakeSites, startFakeSites } from '@dev/sites/start-fake-sites';
import { createMemoryStore } from '@dev/testing/memory-store';
import { openTestDatabase } from '@dev/testing/node-sql-driver';
import { PROTOCOLS } from '@dev/testing/sites/contract-fixture';
import { createTestServices } from '@dev/testing/test-services';

import { createSiteRegistry } from './site-registry';

let sites: FakeSites;

beforeEach(async () => {
  sites = await startFakeSites();
});

afterEach(() => sites.close());

async function setUpRegistry() {
  const tokens = new Map<string, string>();
  const settings = new Map<string, string>();
  const dependencies = {
    ...createTestServices(),
    database: await openTestDatabase(),
    secureStore: createMemoryStore(tokens),
    keyValueStore: createMemoryStore(settings),
  };
  const registry = await createSiteRegistry(dependencies);
  const connect = (code: string) => registry.connectSite(parseConnectionCode(code));
  return { ...dependencies, dependencies, tokens, settings, registry, connect };
}

describe.each(PROTOCOLS)('over %s', (protocol) => {
  test('a connected site becomes active', async () => {
    const { registry, connect } = await setUpRegistry();

    const site = await connect(sites[protocol].code);

    expect(registry.activeScope.getState().scope).toBe(site.id);
  });

  test('the token is stored only in the secure store', async () => {
    const { database, tokens, settings, connect } = await setUpRegistry();

    const site = await connect(sites[protocol].code);

    const otherStorage = JSON.stringify([await listSites(database), [...settings]]);
    expect([...tokens.keys()]).toEqual([site.tokenRef]);
    expect(otherStorage).not.toContain(tokens.get(site.tokenRef));
  });

  test('a failed save leaves no token', async () => {
    const { database, tokens, connect } = await setUpRegistry();
    jest.spyOn(database, 'write').mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(connect(sites[protocol].code)).rejects.toThrow('SQLITE_FULL');

    expect(tokens.size).toBe(0);
  });

  test('a rejected credential marks the site as needing a scan', async () => {
    const { database, registry, connect } = await setUpRegistry();
    const site = await connect(sites[protocol].code);
    sites[protocol].revokeCredentials();

    await expect(registry.syncSite(site.id)).rejects.toThrow('credentialRejected');

    expect(await findSite(database, site.id)).toMatchObject({ needsRescan: true });
  });

  test('an unreachable site does not need a scan', async () => {
    const { database, registry, connect } = await setUpRegistry();
    const site = await connect(sites[protocol].code);
    sites[protocol].faults.isUnreachable = true;

    await expect(registry.syncSite(site.id)).rejects.toThrow('unreachable');

    expect(await findSite(database, site.id)).toMatchObject({ needsRescan: false });
  });

  test('scanning a known site again keeps its id and label', async () => {
    const { database, connect } = await setUpRegistry();
    const { id } = await connect(sites[protocol].code);
    await renameSite(database, id, 'Shop');

    await connect(sites[protocol].code);

    expect(await listSites(database)).toMatchObject([{ id, label: 'Shop' }]);
  });

  test('scanning a known site again leaves one working token', async () => {
    const { registry, tokens, connect } = await setUpRegistry();
    await connect(sites[protocol].code);

    const site = await connect(sites[protocol].code);

    expect([...tokens.keys()]).toEqual([site.tokenRef]);
    await expect(registry.syncSite(site.id)).resolves.toBeUndefined();
  });

  test('disconnectSite revokes the credential', async () => {
    const { registry, connect } = await setUpRegistry();
    const site = await connect(sites[protocol].code);
    const client = await registry.callSite(site.id, async (siteClient) => siteClient);

    expect(await registry.disconnectSite(site)).toEqual({ isRevoked: true });

    await expect(client.fetchCatalog()).rejects.toThrow('credentialRejected');
  });
});

test('a failed connection stores nothing', async () => {
  const { database, tokens, connect } = await setUpRegistry();

  await expect(connect(sites.socket.failingCodes.nonAdministrator)).rejects.toThrow(
    'Account is not an administrator',
  );

  expect([await listSites(database), tokens.size]).toEqual([[], 0]);
});

test('callSite makes no request while offline', async () => {
  const { registry, network, connect } = await setUpRegistry();
  const site = await connect(sites.socket.code);
  sites.socket.requestLog.length = 0;
  network.setState({ isOnline: false });

  await expect(registry.syncSite(site.id)).rejects.toThrow('offline');

  expect(sites.socket.requestLog).toEqual([]);
});

test('disconnectSite deletes the site and its token while offline', async () => {
  const { database, registry, network, tokens, connect } = await setUpRegistry();
  const site = await connect(sites.socket.code);
  network.setState({ isOnline: false });

  expect(await registry.disconnectSite(site)).toEqual({ isRevoked: false });

  expect([await listSites(database), tokens.size]).toEqual([[], 0]);
});

test('disconnecting the last site activates the device', async () => {
  const { registry, connect } = await setUpRegistry();

  await registry.disconnectSite(await connect(sites.socket.code));

  expect(registry.activeScope.getState().scope).toBe(DEVICE_SCOPE);
});

test('each site has only its own models', async () => {
  const { database, connect } = await setUpRegistry();
  await connect(sites.socket.code);

  const secondSite = await connect(sites.secondSite.code);

  const { models } = await readCatalog(database, secondSite.id);
  expect(models.map(({ name }) => name)).toEqual(
    sites.secondSite.content.models.map(({ name }) => name),
  );
});

test('a site never receives the token of another site', async () => {
  const { registry, tokens, connect } = await setUpRegistry();
  const firstSite = await connect(sites.socket.code);
  const secondSite = await connect(sites.secondSite.code);

  await Promise.all([registry.syncSite(firstSite.id), registry.syncSite(secondSite.id)]);

  expect(JSON.stringify(sites.secondSite.requestLog)).not.toContain(tokens.get(firstSite.tokenRef));
});

test('the active scope survives a relaunch', async () => {
  const { dependencies, registry, connect } = await setUpRegistry();
  await connect(sites.socket.code);
  await registry.setActiveScope(DEVICE_SCOPE);

  const relaunchedRegistry = await createSiteRegistry(dependencies);

  expect(relaunchedRegistry.activeScope.getState().scope).toBe(DEVICE_SCOPE);
});
