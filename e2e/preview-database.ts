import type { Page } from '@playwright/test';

type SqlRows = (string | number | null)[][];

const WORKER_PATH = '/sqlite-worker.js';

/** Runs `sql` on the preview's own connection. For a write, call it inside `seedDatabase`. */
export async function executeSql(
  page: Page,
  sql: string,
  params: (string | number)[] = [],
): Promise<SqlRows> {
  const worker = page.workers().findLast((entry) => entry.url().endsWith(WORKER_PATH))!;
  return worker.evaluate(
    (data) =>
      new Promise<SqlRows>((resolve, reject) => {
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = (reply: MessageEvent<{ rows: SqlRows; error?: string }>) =>
          reply.data.error ? reject(new Error(reply.data.error)) : resolve(reply.data.rows);
        globalThis.dispatchEvent(new MessageEvent('message', { data, ports: [port2] }));
      }),
    { sql, params },
  );
}

/** Runs `seed` while the app is closed, outside its transactions, then relaunches the app. */
export async function seedDatabase(page: Page, seed: () => Promise<unknown>): Promise<void> {
  const appUrl = page.url();
  await page.goto(WORKER_PATH);
  await page.evaluate(
    (path) =>
      new Promise<void>((resolve) => {
        const worker = new Worker(path, { type: 'module' });
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = () => resolve();
        worker.postMessage({ sql: 'SELECT 1', params: [] }, [port2]);
        // An unreferenced worker can be garbage-collected.
        Object.assign(globalThis, { worker });
      }),
    WORKER_PATH,
  );
  await seed();
  await page.goto(appUrl);
}

/**
 * Appends `messageCount` alternating questions and replies to the only conversation. Message N has
 * the id `seed-N` and the text `Message N.` Relaunches the app.
 */
export async function appendMessages(page: Page, messageCount: number): Promise<void> {
  await seedDatabase(page, async () => {
    await executeSql(
      page,
      `WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ?)
     INSERT INTO messages
       (id, conversation_id, parent_id, role, text, model_ref, model_name, state, created_at)
     SELECT 'seed-' || n, id, iif(n = 1, current_leaf_id, 'seed-' || (n - 1)),
       iif(n % 2, 'user', 'assistant'), 'Message ' || n || '.', model_ref, model_name, 'done',
       updated_at
     FROM numbers, conversations ORDER BY n`,
      [messageCount],
    );
    await executeSql(page, 'UPDATE conversations SET current_leaf_id = ?', [
      `seed-${messageCount}`,
    ]);
  });
}
