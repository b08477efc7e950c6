import { randomUUID } from 'node:crypto';

import type { MessageState } from '@/domain/message';
import type { SqlDriver } from '@/platform/sql-driver';
import { CHAT_ID, createSendInput, seedTurn, SITE_ID } from '@dev/testing/generation/seed-data';
import { createNodeSqlDriver } from '@dev/testing/node-sql-driver';

import { updateConversationTitle } from './conversation-list';
import { branchConversation } from './conversations';
import { type Database, openDatabase } from './database';
import { searchConversations } from './search';
import { startSearchIndexing, updateSearchIndex } from './search-index';
import { storeNewTurn } from './turns';

let driver: SqlDriver;
let database: Database;

beforeEach(async () => {
  driver = createNodeSqlDriver();
  database = await openDatabase(driver);
});

async function countResults(query: string): Promise<number> {
  return (await searchConversations(database, { scope: SITE_ID, query }, null)).results.length;
}

async function readNumber(statement: string): Promise<number> {
  return Number((await driver.executeQuery(statement, []))[0]?.[0]);
}

async function updateMessage(id: string, text: string, state: MessageState): Promise<void> {
  await driver.executeQuery('UPDATE messages SET text = ?, state = ? WHERE id = ?', [
    text,
    state,
    id,
  ]);
}

test('a checkpoint of a running reply changes no row but its message', async () => {
  const { replyId } = await storeNewTurn(database, createSendInput('Hello'), randomUUID);
  const previousChangeCount = await readNumber('SELECT total_changes()');

  await updateMessage(replyId, 'Sourdough', 'streaming');

  expect(await readNumber('SELECT total_changes()')).toBe(previousChangeCount + 1);
});

test.each(['done', 'stopped', 'error'] as const)('a reply that ends %s is found', async (state) => {
  const { replyId } = await storeNewTurn(database, createSendInput('Hello'), randomUUID);

  await updateMessage(replyId, 'Sourdough', state);

  expect(await countResults('sourdough')).toBe(1);
});

test('the copy that Branch makes is found', async () => {
  await seedTurn(database, 'Hello');
  const { replyId } = await seedTurn(database, 'Sourdough');

  await branchConversation(database, replyId, randomUUID);

  expect(await countResults('sourdough')).toBe(2);
});

test('a previous title is no longer found', async () => {
  await seedTurn(database, 'Hello');
  await updateConversationTitle(database, CHAT_ID, 'Taxes');
  await updateSearchIndex(database);

  await updateConversationTitle(database, CHAT_ID, 'Recipes');

  expect([await countResults('taxes'), await countResults('recipes')]).toEqual([0, 1]);
});

test('deleting a conversation removes its entries and terms', async () => {
  await seedTurn(database, 'Indexed');
  await updateSearchIndex(database);
  await seedTurn(database, 'Not indexed yet');

  await driver.executeQuery('DELETE FROM conversations', []);

  expect(await readNumber('SELECT count(*) FROM search_entries')).toBe(0);
  expect(await readNumber('SELECT count(*) FROM search_terms')).toBe(0);
});

test('startSearchIndexing indexes a write without waiting for a search', async () => {
  startSearchIndexing(database);

  await seedTurn(database, 'Sourdough');
  // This driver is synchronous, so the indexing ends within the current macrotask.
  await new Promise(setImmediate);

  expect(await readNumber('SELECT count(*) FROM search_entries WHERE NOT is_indexed')).toBe(0);
});
