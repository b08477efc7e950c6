import { createStore, type StoreApi } from 'zustand';

import { saveCatalog } from '@/db/site-catalog';
import { deleteSite, listSites } from '@/db/sites';
import type { ConnectionCode } from '@/domain/connection-code';
import { type Failure, isFailureKind, toFailure } from '@/domain/failure';
import { DEVICE_SCOPE, type Scope } from '@/domain/scope';
import type { Site } from '@/domain/site';

import { connectSite } from './connect-site';
import { createSiteAccess, type SiteDependencies } from './site-access';
import type { CallSite, SiteClient } from './site-client';

const ACTIVE_SCOPE_KEY = 'activeScope';

/** The connected sites, and which of them is active. */
export interface SiteRegistry {
  activeScope: StoreApi<{ scope: Scope }>;
  /** Why the latest sync of each site failed, by site id. */
  syncFailures: StoreApi<Record<string, Failure | undefined>>;
  callSite: CallSite;
  setActiveScope(scope: Scope): Promise<void>;
  /** Makes the site active. Stores nothing when it rejects. */
  connectSite(code: ConnectionCode): Promise<Site>;
  /** Refreshes the site's models, tools and extensions. Rejects with a `FailureError`. */
  syncSite(siteId: string): Promise<void>;
  /** Calls `listener` after each successful connection or sync. Returns the unsubscribe function. */
  onSiteSynced(listener: (siteId: string) => void): () => void;
  /** Deletes the site and its token, then asks the site to revoke the token. */
  disconnectSite(site: Site): Promise<{ isRevoked: boolean }>;
}

export async function createSiteRegistry(dependencies: SiteDependencies): Promise<SiteRegistry> {
  const { database, keyValueStore, network, createId } = dependencies;
  const access = createSiteAccess(dependencies);
  const syncListeners = new Set<(siteId: string) => void>();
  /** A newer sync, a new scan or a removal supersedes a sync, whose result is then discarded. */
  const latestSyncIds = new Map<string, string>();
  const syncFailures = createStore<Record<string, Failure | undefined>>(() => ({}));

  async function resolveScope(preferredScope: Scope | null): Promise<Scope> {
    const scopes = [...(await listSites(database)).map((site) => site.id), DEVICE_SCOPE];
    return scopes.find((scope) => scope === preferredScope) ?? scopes[0] ?? DEVICE_SCOPE;
  }

  const initialScope = await resolveScope(await keyValueStore.getItem(ACTIVE_SCOPE_KEY));
  const activeScope = createStore(() => ({ scope: initialScope }));

  function setActiveScope(scope: Scope): Promise<void> {
    activeScope.setState({ scope });
    return keyValueStore.setItem(ACTIVE_SCOPE_KEY, scope);
  }

  function reportSync(siteId: string): void {
    syncFailures.setState({ [siteId]: undefined });
    syncListeners.forEach((listener) => listener(siteId));
  }

  async function revokeCredential(client: SiteClient | null): Promise<boolean> {
    if (!client || !network.getState().isOnline) return false;
    return client.revokeCredential().then(
      () => true,
      (error: unknown) => isFailureKind(error, 'credentialRejected'),
    );
  }

  return {
    activeScope,
    syncFailures,
    callSite: access.callSite,
    setActiveScope,

    async connectSite(code) {
      const site = await connectSite(dependencies, access, code);
      latestSyncIds.delete(site.id);
      await setActiveScope(site.id);
      reportSync(site.id);
      return site;
    },

    async syncSite(siteId) {
      const syncId = createId();
      latestSyncIds.set(siteId, syncId);
      const isLatest = (): boolean => latestSyncIds.get(siteId) === syncId;
      try {
        const catalog = await access.callSite(siteId, (client) => client.fetchCatalog());
        if (isLatest()) await saveCatalog(database, siteId, catalog);
      } catch (error) {
        if (isLatest()) syncFailures.setState({ [siteId]: toFailure(error) });
        throw error;
      }
      if (isLatest()) reportSync(siteId);
    },

    onSiteSynced(listener) {
      syncListeners.add(listener);
      return () => syncListeners.delete(listener);
    },

    async disconnectSite(site) {
      latestSyncIds.delete(site.id);
      const client = await access.deleteToken(site);
      await deleteSite(database, site.id);
      await setActiveScope(await resolveScope(activeScope.getState().scope));
      return { isRevoked: await revokeCredential(client) };
    },
  };
}
