import { createNodeSqlDriver, openTestDatabase } from '@dev/testing/node-sql-driver';

import { openDatabase } from './database';
import { readDraftText, saveDraftText } from './drafts';
import { draftAttachments, drafts } from './schema';

test('a write that throws is rolled back', async () => {
  const database = await openTestDatabase();

  const write = database.write(['drafts'], async (session) => {
    await session.insert(drafts).values({ key: 'device', text: 'half' });
    throw new Error('The second statement failed');
  });

  await expect(write).rejects.toMatchObject({ failure: { kind: 'storage' } });
  expect(await readDraftText(database, 'device')).toBe('');
});

test('a full database rejects the write, and accepts it once there is space', async () => {
  const driver = createNodeSqlDriver();
  const database = await openDatabase(driver);
  const longText = 'x'.repeat(100_000);
  await driver.executeQuery('PRAGMA max_page_count = 1', []);

  await expect(saveDraftText(database, 'device', longText)).rejects.toMatchObject({
    failure: { kind: 'storage', title: 'Couldn’t save' },
  });
  await driver.executeQuery('PRAGMA max_page_count = 100000', []);
  await saveDraftText(database, 'device', longText);

  expect(await readDraftText(database, 'device')).toBe(longText);
});

test('concurrent writes apply in the order of their calls', async () => {
  const database = await openTestDatabase();

  await Promise.all(['a', 'b', 'c'].map((text) => saveDraftText(database, 'device', text)));

  expect(await readDraftText(database, 'device')).toBe('c');
});

test('subscribers receive the topics of committed writes only', async () => {
  const database = await openTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write(['folders'], () => Promise.reject(new Error('Failed'))).catch(() => null);
  await saveDraftText(database, 'device', 'text');

  expect(listener.mock.calls).toEqual([[['drafts']]]);
});

test('foreign keys are enforced', async () => {
  const database = await openTestDatabase();

  const write = database.write([], (session) =>
    session.insert(draftAttachments).values({ draftKey: 'missing', attachmentId: 'missing' }),
  );

  await expect(write).rejects.toMatchObject({ failure: { kind: 'storage' } });
});
