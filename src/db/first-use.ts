import { sql } from 'drizzle-orm';

import type { Database } from './database';
import { conversations, localModels, sites } from './schema';

/** True until the user has a site, a conversation or a model whose download has started. */
export async function isDatabaseEmpty(database: Database): Promise<boolean> {
  const rows = await database.read((session) =>
    session.values(sql`
      select 1 from ${sites}
      union all select 1 from ${conversations}
      union all select 1 from ${localModels} where ${localModels.state} != 'notDownloaded'
      limit 1`),
  );
  return rows.length === 0;
}
