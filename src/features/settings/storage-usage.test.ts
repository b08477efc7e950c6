import { openDatabase } from '@/db/database';
import { createNodeFileStorage, writeTemporaryFile } from '@dev/testing/node-file-storage';
import { createNodeSqlDriver } from '@dev/testing/node-sql-driver';

import { formatByteCount, readStorageUsage } from './storage-usage';

test('readStorageUsage counts models, photos and temporary files in their own categories', async () => {
  const database = await openDatabase(createNodeSqlDriver());
  const files = createNodeFileStorage();
  const databaseSize = (await readStorageUsage(database, files)).chats;
  await files.importFile(await writeTemporaryFile(new Uint8Array(500)), 'models/a/weights.gguf');
  await files.importFile(await writeTemporaryFile(new Uint8Array(70)), 'attachments/a.jpg');
  await files.writeCacheFile('export.md', 'abc');

  const usage = await readStorageUsage(database, files);

  expect(databaseSize).toBeGreaterThan(0);
  expect(usage).toMatchObject({ models: 500, chats: databaseSize + 70, cache: 3 });
});

test.each([
  [0, '0 KB'],
  [12, '1 KB'],
  [999_600, '1 MB'],
  [148_000_000, '148 MB'],
  [999_600_000, '1.0 GB'],
  [1_949_000_000, '1.9 GB'],
])('formatByteCount(%i) is %s', (byteCount, text) => {
  expect(formatByteCount(byteCount)).toBe(text);
});
