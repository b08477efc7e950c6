import type { SqlDriver } from '@/platform/sql-driver';

export interface FaultySqlDriver extends SqlDriver {
  /** The transactions begun since the driver was created. */
  writeCount: number;
  /** Whether the transaction with this zero-based index fails at its commit, as on a full disk. */
  shouldFailWrite: (writeIndex: number) => boolean;
  /** Fails every later statement, so that a second launch has the connection to itself. */
  endProcess(): void;
}

export function createFaultySqlDriver(driver: SqlDriver): FaultySqlDriver {
  let hasEnded = false;
  const faultyDriver: FaultySqlDriver = {
    writeCount: 0,
    shouldFailWrite: () => false,
    endProcess: () => void (hasEnded = true),
    async executeQuery(sql, params) {
      if (hasEnded) throw new Error('The process has ended');
      if (sql.startsWith('BEGIN')) faultyDriver.writeCount++;
      if (sql === 'COMMIT' && faultyDriver.shouldFailWrite(faultyDriver.writeCount - 1)) {
        // SQLite rolls the transaction back itself after SQLITE_FULL.
        await driver.executeQuery('ROLLBACK', []);
        throw new Error('SQLITE_FULL: database or disk is full');
      }
      return driver.executeQuery(sql, params);
    },
  };
  return faultyDriver;
}
