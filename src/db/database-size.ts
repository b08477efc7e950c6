import { sql } from 'drizzle-orm';

import type { Database } from './database';

/** The bytes in use, without the free pages that deleted rows leave for later writes. */
export async function readDatabaseSize(database: Database): Promise<number> {
  const [row] = await database.read((session) =>
    session.values<[number]>(sql`
      SELECT (page_count - freelist_count) * page_size
      FROM pragma_page_count(), pragma_freelist_count(), pragma_page_size()`),
  );
  return row?.[0] ?? 0;
}
