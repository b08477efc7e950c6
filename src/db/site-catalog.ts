import { eq, sql } from 'drizzle-orm';

import type { Extension } from '@/domain/extension';
import type { ServerModel } from '@/domain/model';
import type { Site } from '@/domain/site';
import type { SiteTool } from '@/domain/tool-call';

import type { Database, Session } from './database';
import { extensions, serverModels, sites, siteTools } from './schema';

/** The cached copy of what a site offers, in the site's order. */
export interface StoredCatalog {
  models: ServerModel[];
  tools: SiteTool[];
  extensions: Extension[];
}

const INSERTION_ORDER = sql`rowid`;

/** Every list is empty for the device scope. */
export function readCatalog(database: Database, siteId: string): Promise<StoredCatalog> {
  return database.read(async (session) => ({
    models: await session
      .select()
      .from(serverModels)
      .where(eq(serverModels.siteId, siteId))
      .orderBy(INSERTION_ORDER),
    tools: await session
      .select()
      .from(siteTools)
      .where(eq(siteTools.siteId, siteId))
      .orderBy(INSERTION_ORDER),
    extensions: await session
      .select()
      .from(extensions)
      .where(eq(extensions.siteId, siteId))
      .orderBy(INSERTION_ORDER),
  }));
}

async function replaceCatalog(
  session: Session,
  siteId: string,
  catalog: StoredCatalog,
): Promise<void> {
  const entriesByTable = [
    [serverModels, catalog.models],
    [siteTools, catalog.tools],
    [extensions, catalog.extensions],
  ] as const;
  for (const [table, entries] of entriesByTable) {
    await session.delete(table).where(eq(table.siteId, siteId));
    if (entries.length === 0) continue;
    await session
      .insert(table)
      .values(entries.map((entry) => ({ ...entry, siteId })))
      .onConflictDoNothing();
  }
}

/** Inserts a site with its catalog, or replaces both when the id exists. */
export function saveSite(database: Database, site: Site, catalog: StoredCatalog): Promise<void> {
  return database.write(['sites', 'siteCatalog'], async (session) => {
    await session.insert(sites).values(site).onConflictDoUpdate({ target: sites.id, set: site });
    await replaceCatalog(session, site.id, catalog);
  });
}

/** Stores a refreshed catalog. Does nothing when the site was removed meanwhile. */
export function saveCatalog(
  database: Database,
  siteId: string,
  catalog: StoredCatalog & Pick<Site, 'pluginVersion'>,
): Promise<void> {
  return database.write(['sites', 'siteCatalog'], async (session) => {
    const updatedRows = await session
      .update(sites)
      .set({ pluginVersion: catalog.pluginVersion, lastSyncAt: new Date(), needsRescan: false })
      .where(eq(sites.id, siteId))
      .returning({ id: sites.id });
    if (updatedRows.length > 0) await replaceCatalog(session, siteId, catalog);
  });
}
