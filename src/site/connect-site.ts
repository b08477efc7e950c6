import { Mutex } from 'async-mutex';

import { saveSite } from '@/db/site-catalog';
import { listSites } from '@/db/sites';
import type { ConnectionCode } from '@/domain/connection-code';
import { FailureError } from '@/domain/failure';
import { formatSiteAddress, type Site } from '@/domain/site';

import type { SiteAccess, SiteDependencies } from './site-access';
import type { SiteCatalog, SiteClient, SiteConnection } from './site-client';
import { connectWithCode, createSiteClient } from './site-protocols';

/** Two scans of one site must not both find it missing. */
const storeMutex = new Mutex();

/**
 * Revokes a credential that the site issued to this device when it paired. A token that came in
 * the code itself has no `credentialId`; it stays valid so that the code can be scanned again.
 */
async function revokeIssuedCredential(
  credentialId: string | null,
  client: SiteClient | null,
): Promise<void> {
  if (credentialId === null) return;
  await client?.revokeCredential().catch(() => undefined);
}

async function storeConnection(
  dependencies: SiteDependencies,
  connection: SiteConnection & Pick<Site, 'protocol'>,
  catalog: SiteCatalog,
): Promise<{ site: Site; replacedSite: Site | undefined }> {
  const { database, secureStore, createId } = dependencies;
  const { token, ...account } = connection.credentials;
  const replacedSite = (await listSites(database)).find(
    (site) => site.baseUrl === account.baseUrl && site.username === account.username,
  );
  const site: Site = {
    ...account,
    id: replacedSite?.id ?? createId(),
    label:
      replacedSite?.label ?? (connection.siteName.trim() || formatSiteAddress(account.baseUrl)),
    protocol: connection.protocol,
    tokenRef: `site-token-${createId()}`,
    pluginVersion: connection.pluginVersion,
    cmsVersion: connection.cmsVersion,
    needsRescan: false,
    lastSyncAt: new Date(),
  };

  await secureStore.setItem(site.tokenRef, token);
  try {
    await saveSite(database, site, catalog);
  } catch (error) {
    await secureStore.removeItem(site.tokenRef);
    throw error;
  }
  return { site, replacedSite };
}

/** Checks a code and stores its site, or replaces the credential of a known address and user. */
export async function connectSite(
  dependencies: SiteDependencies,
  access: SiteAccess,
  code: ConnectionCode,
): Promise<Site> {
  if (!dependencies.network.getState().isOnline) {
    throw new FailureError({
      kind: 'offline',
      title: 'Site unreachable',
      detail: 'You’re offline. Connect to Wi-Fi or mobile data, then try again.',
    });
  }
  const connection = { ...(await connectWithCode(code, dependencies)), protocol: code.protocol };
  const client = createSiteClient(code.protocol, connection.credentials, dependencies);
  const { site, replacedSite } = await client
    .fetchCatalog()
    .then((catalog) =>
      storeMutex.runExclusive(() => storeConnection(dependencies, connection, catalog)),
    )
    .catch(async (error: unknown) => {
      await revokeIssuedCredential(connection.credentials.credentialId, client);
      throw error;
    });
  if (replacedSite) {
    await revokeIssuedCredential(replacedSite.credentialId, await access.deleteToken(replacedSite));
  }
  return site;
}
