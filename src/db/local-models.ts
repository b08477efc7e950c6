import { eq, sql } from 'drizzle-orm';

import type { LocalModel } from '@/domain/local-model';

import type { Database } from './database';
import { localModels } from './schema';

/** A catalog model has a row from the start of its download until it is cancelled or deleted. */
export interface StoredLocalModel extends LocalModel {
  resumeData: string | null;
}

export function listReadyLocalModels(database: Database): Promise<LocalModel[]> {
  return database.read((session) =>
    session
      .select()
      .from(localModels)
      .where(eq(localModels.state, 'ready'))
      .orderBy(sql`rowid`),
  );
}

export function listStoredLocalModels(database: Database): Promise<StoredLocalModel[]> {
  return database.read((session) =>
    session
      .select()
      .from(localModels)
      .orderBy(sql`rowid`),
  );
}

export async function saveLocalModel(database: Database, model: StoredLocalModel): Promise<void> {
  await database.write(['localModels'], (session) =>
    session
      .insert(localModels)
      .values(model)
      .onConflictDoUpdate({ target: localModels.id, set: model }),
  );
}

export async function updateLocalModel(
  database: Database,
  id: string,
  changes: Partial<StoredLocalModel>,
): Promise<void> {
  await database.write(['localModels'], (session) =>
    session.update(localModels).set(changes).where(eq(localModels.id, id)),
  );
}

export async function deleteLocalModel(database: Database, id: string): Promise<void> {
  await database.write(['localModels'], (session) =>
    session.delete(localModels).where(eq(localModels.id, id)),
  );
}
