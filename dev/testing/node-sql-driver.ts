import SqliteConnection from 'better-sqlite3';

import { type Database, openDatabase } from '@/db/database';
import type { SqlDriver, SqlValue } from '@/platform/sql-driver';

/** Real SQLite. Foreign keys start off, as they do on a phone. */
export function createNodeSqlDriver(fileName = ':memory:'): SqlDriver {
  const connection = new SqliteConnection(fileName);
  connection.pragma('foreign_keys = OFF');
  return {
    async executeQuery(sql, params) {
      const statement = connection.prepare<SqlValue[], SqlValue[]>(sql);
      if (statement.reader) return statement.raw().all(...params);
      statement.run(...params);
      return [];
    },
  };
}

export function openTestDatabase(): Promise<Database> {
  return openDatabase(createNodeSqlDriver());
}
