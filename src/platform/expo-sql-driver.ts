import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from './sql-driver';

const DATABASE_NAME = 'quoin.db';

export async function openExpoSqlDriver(): Promise<SqlDriver> {
  // FTS5 owns internal statements, and finalizing them before a close crashes.
  const connection = await openDatabaseAsync(DATABASE_NAME, {
    finalizeUnusedStatementsBeforeClosing: false,
  });
  await connection.execAsync('PRAGMA journal_mode = WAL');

  return {
    async executeQuery(sql, params) {
      const statement = await connection.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(params);
        return (await result.getAllAsync()) as SqlValue[][];
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
