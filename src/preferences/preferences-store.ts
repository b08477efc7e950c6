import { Mutex } from 'async-mutex';
import { dequal } from 'dequal';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { ModelRef } from '@/domain/model';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import { DEVICE_SCOPE, type Scope } from '@/domain/scope';
import type { KeyValueStore } from '@/platform/key-value-store';
import type { SiteRegistry } from '@/site/site-registry';

import {
  applyFetchedValues,
  applyLocalChange,
  applySavedValues,
  createScopePreferences,
  getSyncState,
  type ScopePreferences,
  scopePreferencesSchema,
  type SyncState,
} from './scope-preferences';

const STORAGE_KEY = 'preferences';

type Records = Record<Scope, ScopePreferences>;

export interface PreferencesDependencies {
  keyValueStore: KeyValueStore;
  sites: Pick<SiteRegistry, 'activeScope' | 'callSite' | 'onSiteSynced'>;
}

export interface PreferencesStore {
  /** The theme and accent of the active scope. */
  appearance: StoreApi<Preferences>;
  /** How the active scope's appearance relates to its site's copy. */
  sync: StoreApi<{ state: SyncState }>;
  defaultModels: StoreApi<Record<Scope, ModelRef | undefined>>;
  /** Applies to the active scope at once. A failed save to its site is retried at the next sync. */
  setAppearance(change: Partial<Preferences>): Promise<void>;
  setDefaultModel(scope: Scope, modelRef: ModelRef): Promise<void>;
  forgetScope(scope: Scope): Promise<void>;
}

export async function createPreferencesStore({
  keyValueStore,
  sites,
}: PreferencesDependencies): Promise<PreferencesStore> {
  const records = parseRecords(await keyValueStore.getItem(STORAGE_KEY));
  const syncMutexes = new Map<Scope, Mutex>();

  /** A site starts with the device's appearance, until its own arrives. */
  function getRecord(scope: Scope): ScopePreferences {
    return (
      records[scope] ??
      createScopePreferences(records[DEVICE_SCOPE]?.appearance ?? DEFAULT_PREFERENCES)
    );
  }

  const getActiveRecord = (): ScopePreferences => getRecord(sites.activeScope.getState().scope);
  const getDefaultModels = (): Record<Scope, ModelRef | undefined> =>
    Object.fromEntries(
      Object.entries(records).map(([scope, record]) => [scope, record.defaultModel]),
    );

  const appearance = createStore(() => getActiveRecord().appearance);
  const sync = createStore(() => ({ state: getSyncState(getActiveRecord()) }));
  const defaultModels = createStore(getDefaultModels);

  function updateStores(): void {
    replaceChangedState(appearance, getActiveRecord().appearance);
    replaceChangedState(sync, { state: getSyncState(getActiveRecord()) });
    replaceChangedState(defaultModels, getDefaultModels());
  }

  function saveRecords(): Promise<void> {
    updateStores();
    return keyValueStore.setItem(STORAGE_KEY, JSON.stringify(records));
  }

  /** Does nothing when the site was removed during a request. */
  async function updateRecord(
    siteId: string,
    update: (record: ScopePreferences) => ScopePreferences,
  ): Promise<void> {
    const record = records[siteId];
    if (!record) return;
    records[siteId] = update(record);
    await saveRecords();
  }

  /** Fetches first, so that saving one field does not revert another device's change to the other. */
  async function exchangePreferences(siteId: string): Promise<void> {
    const fetchedValues = await sites.callSite(siteId, (client) => client.fetchPreferences());
    await updateRecord(siteId, (record) => applyFetchedValues(record, fetchedValues));

    const { appearance: sentValues, unsavedFields } = getRecord(siteId);
    if (unsavedFields.length === 0) return;
    const savedValues = await sites.callSite(siteId, (client) =>
      client.savePreferences(sentValues),
    );
    await updateRecord(siteId, (record) => applySavedValues(record, sentValues, savedValues));
  }

  function startSync(siteId: string): void {
    records[siteId] = getRecord(siteId);
    const mutex = syncMutexes.get(siteId) ?? new Mutex();
    syncMutexes.set(siteId, mutex);
    mutex
      .runExclusive(() => exchangePreferences(siteId))
      .catch(() => {
        const record = records[siteId];
        if (record) record.hasSaveFailed = record.unsavedFields.length > 0;
        updateStores();
      });
  }

  sites.activeScope.subscribe(updateStores);
  sites.onSiteSynced(startSync);

  return {
    appearance,
    sync,
    defaultModels,
    setAppearance(change) {
      const { scope } = sites.activeScope.getState();
      records[scope] = applyLocalChange(getRecord(scope), change);
      if (scope !== DEVICE_SCOPE) startSync(scope);
      return saveRecords();
    },
    setDefaultModel(scope, { kind, id }) {
      records[scope] = { ...getRecord(scope), defaultModel: { kind, id } };
      return saveRecords();
    },
    forgetScope(scope) {
      delete records[scope];
      return saveRecords();
    },
  };
}

function replaceChangedState<State>(store: StoreApi<State>, state: State): void {
  if (!dequal(store.getState(), state)) store.setState(state, true);
}

/** An unreadable value gives the defaults, because it must not prevent a launch. */
function parseRecords(storedText: string | null): Records {
  try {
    return z.record(z.string(), scopePreferencesSchema).parse(JSON.parse(storedText ?? '{}'));
  } catch {
    return {};
  }
}
