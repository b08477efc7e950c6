export type SqlValue = string | number | null;

/** One SQLite connection with FTS5. */
export interface SqlDriver {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeQuery(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
}
