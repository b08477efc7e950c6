import { assert, asyncProperty, constantFrom, oneof, string } from 'fast-check';

import { extractTerms } from '@/domain/search-terms';
import {
  LOCAL_MODEL,
  seedRegeneration,
  seedTurn,
  SITE_ID,
} from '@dev/testing/generation/seed-data';
import { openTestDatabase } from '@dev/testing/node-sql-driver';

import { updateConversationTitle } from './conversation-list';
import type { Database } from './database';
import { createFolder } from './folders';
import { searchConversations, type SearchCursor, type SearchResult } from './search';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function searchAllPages(query: string): Promise<SearchResult[]> {
  const results: SearchResult[] = [];
  let cursor: SearchCursor | null = null;
  do {
    const page = await searchConversations(database, { scope: SITE_ID, query }, cursor);
    results.push(...page.results);
    cursor = page.nextCursor;
  } while (cursor);
  return results;
}

async function searchIds(query: string): Promise<string[]> {
  return (await searchAllPages(query)).map(({ conversationId }) => conversationId);
}

test.each([
  ["can't", 'I can’t log in'],
  ['wp-admin', 'Open /wp-admin/ first'],
  ['shop.example', 'Mail info@shop.example today'],
  ['wp', 'wp-admin'],
  ['cant log', 'I can’t log in'],
  ['email', 'Send an e-mail'],
  ['1250', 'It costs $1,250.00'],
  ['ete', 'Pendant l’été'],
  ['請求書', '明日までに請求書を送る'],
  ['請求', '明日までに請求書を送る'],
  ['pdf', '請求書PDFを送る'],
  ['ガイド', 'ｶﾞｲﾄﾞを読む'],
  ['청구서', '내일청구서를 보내세요'],
  ['ขนมปัง', 'ฉันชอบขนมปังมาก'],
  ['cafe', 'At the café'],
  ['CAFÉ', 'At the cafe'],
  ['strasse', 'Hauptplatz, Straße 5'],
  ['lodz', 'Łódź'],
  ['οδος', 'ΟΔΌΣ'],
  ['مرحبا', 'مَرْحَبًا'],
  ['seo', 'ＳＥＯ'],
  ['🥐', 'Fresh🥐croissants'],
  ['i', 'Invoice'],
  ['invoi', 'Two invoices'],
  ['wp-admi', 'Open wp-admin'],
  ['  friday   "invoice" ', 'The invoice is due on Friday'],
  ['AND', 'Salt and pepper'],
])('the query %j finds %j', async (query, text) => {
  await seedTurn(database, text, { conversationId: 'match' });
  await seedTurn(database, 'Other words', { conversationId: 'other' });

  expect(await searchIds(query)).toEqual(['match']);
});

test.each(['"', 'AND', '*', 'NEAR(', 'terms:x', '-', '', 'site', '書求', 'invoice OR bread'])(
  'the query %j is plain text and finds nothing',
  async (query) => {
    await seedTurn(database, 'The invoice 請求書');

    expect(await searchIds(query)).toEqual([]);
  },
);

test('no query throws', async () => {
  await seedTurn(database, 'Salt and pepper, or not');
  const syntax = constantFrom(
    ...'" * ( ) ^ : - + { } , \' \0 \uD800 AND OR NOT NEAR salt'.split(' '),
    ' ',
  );
  const query = oneof(
    string({ unit: 'binary' }),
    string({ unit: 'grapheme' }),
    string({ unit: syntax }),
  );

  await assert(
    asyncProperty(query, async (text) => {
      expect((await searchIds(text)).length).toBeLessThanOrEqual(1);
    }),
    { seed: 7, numRuns: 1000 },
  );
});

test('any text that has a term finds itself', async () => {
  let conversationCount = 0;
  const searchableText = string({ unit: 'grapheme' }).filter(
    (text) => extractTerms(text).length > 0,
  );

  await assert(
    asyncProperty(searchableText, async (text) => {
      const conversationId = `chat-${conversationCount++}`;
      await seedTurn(database, text, { conversationId });
      expect(await searchIds(text)).toContain(conversationId);
    }),
    { seed: 7, numRuns: 200 },
  );
});

test('a pasted page of text is a valid query', async () => {
  const text = Array.from({ length: 3000 }, (_, index) => `word${index}`).join(' ');
  await seedTurn(database, text, { conversationId: 'match' });

  expect(await searchIds(text)).toEqual(['match']);
});

test.each([3, 30])('a prefix finds all of its %i completions', async (completionCount) => {
  for (let index = 0; index < completionCount; index++) {
    await seedTurn(database, `order${index}`, { conversationId: `chat-${index}` });
  }

  expect(await searchIds('orde')).toHaveLength(completionCount);
});

test('search covers the active site and the device, but no other site', async () => {
  for (const scope of [SITE_ID, 'device', 'other-site']) {
    await seedTurn(database, 'invoice', { conversationId: scope, scope, ...LOCAL_MODEL });
  }

  expect(await searchIds('invoice')).toEqual(['device', SITE_ID]);
});

test('a result has its folder and the newest matching message', async () => {
  await createFolder(database, { id: 'orders', scope: SITE_ID, name: 'Orders' });
  await seedTurn(database, 'First invoice', { folderId: 'orders' });
  const { replyId } = await seedTurn(database, 'Second invoice');
  await seedTurn(database, 'Thanks');

  expect(await searchAllPages('invoice')).toMatchObject([
    { title: 'First invoice', folderName: 'Orders', message: { id: replyId } },
  ]);
});

test('a reply on a hidden branch is found', async () => {
  const { replyId } = await seedTurn(database, 'Hello');
  const hiddenTurn = await seedRegeneration(database, replyId, 'Sourdough');
  await seedRegeneration(database, hiddenTurn.replyId, 'Rye');

  expect(await searchAllPages('sourdough')).toMatchObject([
    { message: { id: hiddenTurn.replyId } },
  ]);
});

test('a result that matches only by its title has no message', async () => {
  await seedTurn(database, 'Hello', { conversationId: 'chat' });
  await updateConversationTitle(database, 'chat', 'Taxes');

  expect(await searchAllPages('taxes')).toMatchObject([{ title: 'Taxes', message: null }]);
});

test('paging lists each conversation once, around one with hundreds of matches', async () => {
  const ids = Array.from({ length: 40 }, (_, index) => `chat-${index}`);
  await seedTurn(database, 'invoice', { conversationId: 'long' });
  for (const conversationId of ids) await seedTurn(database, 'invoice', { conversationId });
  for (let index = 0; index < 300; index++) {
    await seedTurn(database, 'invoice', { conversationId: 'long' });
  }

  expect(await searchIds('invoice')).toEqual(['long', ...ids.reverse()]);
});
