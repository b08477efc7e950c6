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

export async function updateSite(
  database: Database,
  siteId: string,
  changes: Partial<Omit<Site, 'id'>>,
): Promise<void> {
  await database.write(['sites'], (session) =>
    session.update(sites).set(changes).where(eq(sites.id, siteId)),
  );
}

/** Also deletes the site's catalog. */
export async function deleteSite(database: Database, siteId: string): Promise<void> {
  await database.write(['sites', 'siteCatalog'], (session) =>
    session.delete(sites).where(eq(sites.id, siteId)),
  );
}
