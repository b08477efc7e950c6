import { eq, sql } from 'drizzle-orm';

import type { LocalModel } from '@/domain/local-model';

import type { Database } from './database';
import { localModels } from './schema';

export function listReadyLocalModels(database: Database): Promise<LocalModel[]> {
  return database.read((session) =>
    session
      .select()
      .from(localModels)
      .where(eq(localModels.state, 'ready'))
      .orderBy(sql`rowid`),
  );
}
