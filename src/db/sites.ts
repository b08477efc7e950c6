import { eq, sql } from 'drizzle-orm';

import type { Site } from '@/domain/site';

import type { Database } from './database';
import { sites } from './schema';

/** In the order they were connected. */
export function listSites(database: Database): Promise<Site[]> {
  return database.read((session) =>
    session
      .select()
      .from(sites)
      .orderBy(sql`rowid`),
  );
}

export async function findSite(database: Database, siteId: string): Promise<Site | null> {
  const [site] = await database.read((session) =>
    session.select().from(sites).where(eq(sites.id, siteId)),
  );
  return site ?? null;
}

export async function renameSite(database: Database, siteId: string, label: string): Promise<void> {
  await database.write(['sites'], (session) =>
    session.update(sites).set({ label }).where(eq(sites.id, siteId)),
  );
}

/** Matches by `tokenRef`, so a late rejection of a replaced token leaves the new one alone. */
export async function markCredentialRejected(database: Database, tokenRef: string): Promise<void> {
  await database.write(['sites'], (session) =>
    session.update(sites).set({ needsRescan: true }).where(eq(sites.tokenRef, tokenRef)),
  );
}

/** Also deletes the site's catalog. */
export async function deleteSite(database: Database, siteId: string): Promise<void> {
  await database.write(['sites', 'siteCatalog'], (session) =>
    session.delete(sites).where(eq(sites.id, siteId)),
  );
}
