import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { type Failure, FailureError } from '@/domain/failure';
import type { SqlDriver, SqlValue } from '@/platform/sql-driver';

import { applyMigrations, runTransaction } from './migrate';
import migrations from './migrations/statements.json';

/** A group of tables. A write names the topics that it changes, and their queries reload. */
export type Topic =
  'sites' | 'siteCatalog' | 'localModels' | 'folders' | 'conversations' | 'messages' | 'drafts';

export type Session = SqliteRemoteDatabase;

/**
 * Serializes access to the single connection, so a read never sees half of a write. An operation
 * uses only the `session` that it receives: a nested `read` or `write` would deadlock.
 */
export interface Database {
  read<Result>(operation: (session: Session) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in one transaction. Rejects with a `FailureError`. */
  write<Result>(topics: Topic[], operation: (session: Session) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each committed write, and returns the unsubscribe function. */
  subscribe(listener: (topics: Topic[]) => void): () => void;
}

const WRITE_FAILURE: Failure = {
  kind: 'storage',
  title: 'Couldn’t save',
  detail: 'This device may be out of storage. Free up some space, then try again.',
};

function createSession(driver: SqlDriver): Session {
  return drizzle(
    async (sql, params: SqlValue[], method) => {
      const rows = await driver.executeQuery(sql, params);
      // For `get`, drizzle expects the row itself, or undefined when there is none.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
}

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  await driver.executeQuery('PRAGMA foreign_keys = ON', []);
  await applyMigrations(driver, migrations);

  const session = createSession(driver);
  const mutex = new Mutex();
  const listeners = new Set<(topics: Topic[]) => void>();

  return {
    read: (operation) => mutex.runExclusive(() => operation(session)),

    async write(topics, operation) {
      const result = await mutex
        .runExclusive(() => runTransaction(driver, () => operation(session)))
        .catch((cause: unknown) => {
          throw cause instanceof FailureError ? cause : new FailureError(WRITE_FAILURE, { cause });
        });
      listeners.forEach((listener) => listener(topics));
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
