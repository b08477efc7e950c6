import type { Database } from '@/db/database';
import { findSite, markCredentialRejected } from '@/db/sites';
import { type Failure, FailureError, isFailureKind } from '@/domain/failure';
import type { Site } from '@/domain/site';
import type { KeyValueStore } from '@/platform/key-value-store';
import type { NetworkStatus } from '@/platform/network-status';

import type { CallSite, SiteClient, SiteTransport } from './site-client';
import { createSiteClient } from './site-protocols';

export interface SiteDependencies extends SiteTransport {
  database: Database;
  secureStore: KeyValueStore;
  keyValueStore: KeyValueStore;
  network: NetworkStatus;
}

export interface SiteAccess {
  callSite: CallSite;
  /** Deletes a site's token. Returns a client that can still revoke it, unless it was missing. */
  deleteToken(site: Site): Promise<SiteClient | null>;
}

const OFFLINE_FAILURE: Failure = {
  kind: 'offline',
  title: 'You’re offline',
  detail: 'Nothing was sent. Try again when you’re connected.',
};

const MISSING_TOKEN_FAILURE: Failure = {
  kind: 'credentialRejected',
  title: 'This site needs a new code',
  detail: 'Its sign-in is no longer on this device. Scan a new code to reconnect.',
};

const REPLACED_TOKEN_FAILURE: Failure = {
  kind: 'interrupted',
  title: 'The site was reconnected',
  detail: 'A new code replaced the sign-in that this request used. Try again.',
};

/** The only reader of stored tokens. */
export function createSiteAccess(dependencies: SiteDependencies): SiteAccess {
  const { database, secureStore, network } = dependencies;
  const clientsByTokenRef = new Map<string, SiteClient>();

  async function findClient(site: Site): Promise<SiteClient | null> {
    const cachedClient = clientsByTokenRef.get(site.tokenRef);
    if (cachedClient) return cachedClient;
    const token = await secureStore.getItem(site.tokenRef);
    if (token === null) return null;
    const client = createSiteClient(site.protocol, { ...site, token }, dependencies);
    clientsByTokenRef.set(site.tokenRef, client);
    return client;
  }

  return {
    async callSite(siteId, operation) {
      if (!network.getState().isOnline) throw new FailureError(OFFLINE_FAILURE);
      const site = await findSite(database, siteId);
      if (!site) throw new FailureError(MISSING_TOKEN_FAILURE);
      try {
        const client = await findClient(site);
        if (!client) throw new FailureError(MISSING_TOKEN_FAILURE);
        return await operation(client, site);
      } catch (error) {
        if (!isFailureKind(error, 'credentialRejected')) throw error;
        const currentSite = await findSite(database, siteId);
        if (currentSite && currentSite.tokenRef !== site.tokenRef) {
          throw new FailureError(REPLACED_TOKEN_FAILURE, { cause: error });
        }
        await markCredentialRejected(database, site.tokenRef);
        throw error;
      }
    },

    async deleteToken(site) {
      const client = await findClient(site);
      await secureStore.removeItem(site.tokenRef);
      clientsByTokenRef.delete(site.tokenRef);
      return client;
    },
  };
}
