import type { SqlDriver } from '@/platform/sql-driver';
import { LOCAL_MODEL, seedTurn, SITE_ID } from '@dev/testing/generation/seed-data';
import { createNodeSqlDriver } from '@dev/testing/node-sql-driver';

import {
  type ConversationCursor,
  countConversations,
  readConversationPage,
  updateConversationFolder,
  updateConversationTitle,
} from './conversation-list';
import { type Database, openDatabase } from './database';
import { createFolder } from './folders';

let driver: SqlDriver;
let database: Database;

beforeEach(async () => {
  driver = createNodeSqlDriver();
  database = await openDatabase(driver);
});

async function seedConversation(title: string, updatedAt: number, scope = SITE_ID): Promise<void> {
  await seedTurn(database, title, { conversationId: title, scope, ...LOCAL_MODEL });
  await driver.executeQuery('UPDATE conversations SET updated_at = ? WHERE id = ?', [
    updatedAt,
    title,
  ]);
}

async function listAllTitles(folderId: string | null = null): Promise<string[]> {
  const titles: string[] = [];
  let cursor: ConversationCursor | null = null;
  do {
    const page = await readConversationPage(database, { scope: SITE_ID, folderId }, cursor);
    titles.push(...page.conversations.map(({ title }) => title));
    cursor = page.nextCursor;
  } while (cursor);
  return titles;
}

test('the most recently updated conversation is first', async () => {
  await seedConversation('Newer', 2);
  await seedConversation('Older', 1);

  expect(await listAllTitles()).toEqual(['Newer', 'Older']);
});

test('conversations of another scope are neither listed nor counted', async () => {
  await seedConversation('Site chat', 1);
  await seedConversation('Device chat', 2, 'device');

  expect(await listAllTitles()).toEqual(['Site chat']);
  expect(await countConversations(database, SITE_ID)).toBe(1);
});

test('paging lists each conversation once, also when many share a timestamp', async () => {
  const titles = Array.from({ length: 70 }, (_, index) => `Chat ${index}`);
  for (const title of titles) await seedConversation(title, 1);

  expect(await listAllTitles()).toEqual(titles.reverse());
});

test.each([null, 'blog'])('a page of folder %j is one index range', async (folderId) => {
  const executeQuery = jest.spyOn(driver, 'executeQuery');
  await readConversationPage(database, { scope: SITE_ID, folderId }, { updatedAt: 5, sequence: 5 });
  const [statement, params] = executeQuery.mock.lastCall!;

  const plan = await driver.executeQuery(`EXPLAIN QUERY PLAN ${statement}`, params);

  expect(plan.map((row) => row[3])).toEqual([expect.stringMatching(/USING INDEX .*updated_at<\?/)]);
});

test('a folder lists only the conversations that were moved to it', async () => {
  await createFolder(database, { id: 'blog', scope: SITE_ID, name: 'Blog' });
  await seedConversation('Moved', 1);
  await seedConversation('Unfiled', 2);

  await updateConversationFolder(database, 'Moved', 'blog');

  expect(await listAllTitles('blog')).toEqual(['Moved']);
});

test('a renamed conversation keeps its position', async () => {
  await seedConversation('Older', 1);
  await seedConversation('Newer', 2);

  await updateConversationTitle(database, 'Older', ' Renamed ');

  expect(await listAllTitles()).toEqual(['Newer', 'Renamed']);
});
