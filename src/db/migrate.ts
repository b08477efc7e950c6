import type { SqlDriver } from '@/platform/sql-driver';

/** The SQL statements of one schema version. */
export type Migration = string[];

/** Runs `operation` between BEGIN and COMMIT, and rolls back when it or the commit fails. */
export async function runTransaction<Result>(
  driver: SqlDriver,
  operation: () => Promise<Result>,
): Promise<Result> {
  await driver.executeQuery('BEGIN IMMEDIATE', []);
  try {
    const result = await operation();
    await driver.executeQuery('COMMIT', []);
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction is already rolled back, and ROLLBACK itself fails.
    await driver.executeQuery('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}

/** Applies the migrations above `PRAGMA user_version`: all of them, or none. */
export async function applyMigrations(driver: SqlDriver, migrations: Migration[]): Promise<void> {
  const rows = await driver.executeQuery('PRAGMA user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > migrations.length) {
    throw new Error(`user_version ${storedVersion} exceeds schema version ${migrations.length}`);
  }
  if (storedVersion === migrations.length) return;

  await runTransaction(driver, async () => {
    for (const statement of migrations.slice(storedVersion).flat()) {
      await driver.executeQuery(statement, []);
    }
    await driver.executeQuery(`PRAGMA user_version = ${migrations.length}`, []);
  });
}
