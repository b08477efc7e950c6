// Runs SQLite with FTS5 for the preview. The database persists in the origin's private file system.
// dev/preview-server.ts copies the imported file into place.
import loadSqlite from './sqlite/sqlite3.mjs';

// The default OPFS backend, which is unused here, warns that the page is not cross-origin isolated.
globalThis.sqlite3ApiConfig = { warn: () => undefined };

const connection = loadSqlite()
  .then((sqlite) => sqlite.installOpfsSAHPoolVfs())
  .then((pool) => new pool.OpfsSAHPoolDb('/quoin.db'));

globalThis.onmessage = async ({ data: { sql, params }, ports: [replyPort] }) => {
  try {
    const bind = params.length > 0 ? params : undefined;
    const rows = (await connection).exec({ sql, bind, returnValue: 'resultRows' });
    replyPort.postMessage({ rows });
  } catch (error) {
    replyPort.postMessage({ error: String(error) });
  }
};
