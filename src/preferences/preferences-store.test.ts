import { openDatabase } from '@/db/database';
import { parseConnectionCode } from '@/domain/connection-code';
import { DEFAULT_PREFERENCES } from '@/domain/preferences';
import { DEVICE_SCOPE } from '@/domain/scope';
import { createSiteRegistry } from '@/site/site-registry';
import { type FakeSites, startFakeSites } from '@dev/sites/start-fake-sites';
import { waitUntil } from '@dev/testing/generation/test-app';
import { PROTOCOLS } from '@dev/testing/sites/contract-fixture';
import { createTestServices } from '@dev/testing/test-services';

import { createPreferencesStore } from './preferences-store';

let fakeSites: FakeSites;

beforeEach(async () => {
  fakeSites = await startFakeSites();
});
afterEach(() => fakeSites.close());

/** Passing the `services` of an earlier launch imitates a relaunch. */
async function launchDevice(services = createTestServices()) {
  const database = await openDatabase(await services.openSqlDriver());
  const sites = await createSiteRegistry({ ...services, database });
  const store = await createPreferencesStore({ ...services, sites });
  return { services, sites, store, getAppearance: store.appearance.getState };
}

/** Connects a site that holds dark and brass, and waits until the device shows them. */
async function launchConnectedDevice(site: FakeSites['secondSite']) {
  site.content.preferences = { theme: 'dark', accent: 'a2' };
  const device = await launchDevice();
  const { id: siteId } = await device.sites.connectSite(parseConnectionCode(site.code));
  await waitUntil(() => device.getAppearance().accent === 'a2');
  return { ...device, siteId };
}

test('without a site, the appearance is ready as soon as a relaunch resolves', async () => {
  const { store, services } = await launchDevice();

  await store.setAppearance({ theme: 'dark', accent: 'a4' });

  expect((await launchDevice(services)).getAppearance()).toEqual({ theme: 'dark', accent: 'a4' });
});

test('an unreadable stored value gives the defaults', async () => {
  const services = createTestServices();
  await services.keyValueStore.setItem('preferences', '{"device":');

  expect((await launchDevice(services)).getAppearance()).toEqual(DEFAULT_PREFERENCES);
});

test('each scope keeps its own appearance', async () => {
  const { sites, getAppearance } = await launchConnectedDevice(fakeSites.socket);

  await sites.setActiveScope(DEVICE_SCOPE);

  expect(getAppearance()).toEqual(DEFAULT_PREFERENCES);
});

test('a default model survives a relaunch, in its own scope only', async () => {
  const { store, services, siteId } = await launchConnectedDevice(fakeSites.socket);

  await store.setDefaultModel(siteId, { kind: 'server', id: 'gpt-5' });

  const { defaultModels } = (await launchDevice(services)).store;
  expect(defaultModels.getState()).toEqual({ [siteId]: { kind: 'server', id: 'gpt-5' } });
});

test('forgetScope removes everything stored for a site', async () => {
  const { store, services, siteId } = await launchConnectedDevice(fakeSites.socket);

  await store.forgetScope(siteId);

  expect(await services.keyValueStore.getItem('preferences')).not.toContain(siteId);
});

describe.each(PROTOCOLS)('over %s', (protocol) => {
  const getSiteValues = () => fakeSites[protocol].content.preferences;

  test('a change applies at once and then reaches the site', async () => {
    const { store, getAppearance } = await launchConnectedDevice(fakeSites[protocol]);

    void store.setAppearance({ theme: 'light' });

    expect(getAppearance().theme).toBe('light');
    await waitUntil(() => getSiteValues().theme === 'light');
  });

  test('a failed save is retried after a relaunch, and the older site value never shows', async () => {
    const { store, services, siteId } = await launchConnectedDevice(fakeSites[protocol]);
    fakeSites[protocol].faults.failsPreferenceWrites = true;
    await store.setAppearance({ accent: 'a5' });
    await waitUntil(() => store.sync.getState().state === 'saveFailed');
    fakeSites[protocol].faults.failsPreferenceWrites = false;

    const relaunched = await launchDevice(services);
    const onAppearanceChange = jest.fn();
    relaunched.store.appearance.subscribe(onAppearanceChange);
    await relaunched.sites.syncSite(siteId);
    await waitUntil(() => getSiteValues().accent === 'a5');

    expect(relaunched.getAppearance().accent).toBe('a5');
    expect(onAppearanceChange).not.toHaveBeenCalled();
  });

  test('saving the accent keeps a theme that another device changed', async () => {
    const { store, getAppearance } = await launchConnectedDevice(fakeSites[protocol]);
    getSiteValues().theme = 'light';

    await store.setAppearance({ accent: 'a3' });
    await waitUntil(() => getSiteValues().accent === 'a3');

    expect(getSiteValues().theme).toBe('light');
    expect(getAppearance()).toEqual({ theme: 'light', accent: 'a3' });
  });
});

describe('the System theme on AI Engine', () => {
  async function selectSystemTheme() {
    const device = await launchConnectedDevice(fakeSites.aiEngine);
    await device.store.setAppearance({ theme: 'system' });
    await waitUntil(() => device.store.sync.getState().state === 'themeUnsupported');
    return device;
  }

  test('stays while the site’s theme is unchanged', async () => {
    const { sites, siteId, getAppearance } = await selectSystemTheme();
    fakeSites.aiEngine.content.preferences.accent = 'a4';

    await sites.syncSite(siteId);
    await waitUntil(() => getAppearance().accent === 'a4');

    expect(getAppearance().theme).toBe('system');
  });

  test('gives way when the site’s theme changes', async () => {
    const { sites, siteId, getAppearance } = await selectSystemTheme();
    fakeSites.aiEngine.content.preferences.theme = 'light';

    await sites.syncSite(siteId);
    await waitUntil(() => getAppearance().theme !== 'system');

    expect(getAppearance().theme).toBe('light');
  });
});
