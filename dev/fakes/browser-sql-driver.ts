import type { SqlDriver, SqlValue } from '@/platform/sql-driver';

type WorkerReply = { rows: SqlValue[][] } | { error: string };

/** SQLite's WebAssembly build, because expo-sqlite has no FTS5 in a browser. One tab at a time. */
export async function openBrowserSqlDriver(): Promise<SqlDriver> {
  const worker = new globalThis.Worker('/sqlite-worker.js', { type: 'module' });
  return {
    executeQuery: (sql, params) =>
      new Promise((resolve, reject) => {
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = ({ data }: MessageEvent<WorkerReply>) => {
          port1.close();
          if ('error' in data) reject(new Error(data.error));
          else resolve(data.rows);
        };
        worker.postMessage({ sql, params }, [port2]);
      }),
  };
}
