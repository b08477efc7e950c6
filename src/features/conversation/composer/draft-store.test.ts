import { type Database, openDatabase } from '@/db/database';
import { readDraftText, saveDraftText } from '@/db/drafts';
import { createNodeSqlDriver } from '@dev/testing/node-sql-driver';

import { createDraftStore, type DraftState } from './draft-store';

const KEY = 'device';

let database: Database;
let getDraft: () => DraftState;

/** Deletes the stored draft, as the transaction that stores a message does. */
async function storeMessage(): Promise<boolean> {
  await saveDraftText(database, KEY, '');
  return true;
}

async function readAfterSaveDelay(): Promise<string> {
  await jest.runAllTimersAsync();
  return readDraftText(database, KEY);
}

beforeEach(async () => {
  database = await openDatabase(createNodeSqlDriver());
  getDraft = createDraftStore(database, jest.fn()).getState;
  await getDraft().open(KEY);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('a burst of keystrokes is saved once', async () => {
  const onWrite = jest.fn();
  database.subscribe(onWrite);

  ['H', 'He', 'Hey'].forEach((text) => getDraft().setText(text));

  expect(await readAfterSaveDelay()).toBe('Hey');
  expect(onWrite).toHaveBeenCalledTimes(1);
});

test('flush saves without waiting for the delay', async () => {
  getDraft().setText('Hey');

  getDraft().flush();

  expect(await readDraftText(database, KEY)).toBe('Hey');
});

test('open does not overwrite text that was typed while it was reading', async () => {
  await saveDraftText(database, 'other', 'Stored');

  const opening = getDraft().open('other');
  getDraft().setText('Typed');
  await opening;

  expect(getDraft().text).toBe('Typed');
});

test('a flush during a send does not restore the sent text', async () => {
  getDraft().setText('Hey');

  await getDraft().send(async () => {
    await storeMessage();
    getDraft().setText('Hey');
    getDraft().flush();
    return true;
  });

  expect(await readAfterSaveDelay()).toBe('');
});

test('text typed during a send starts the next draft', async () => {
  getDraft().setText('Hey');

  const sending = getDraft().send(storeMessage);
  getDraft().setText('HeyAnd');
  await sending;

  expect(await readAfterSaveDelay()).toBe('And');
});

test('a send that fails keeps the text and its stored draft', async () => {
  getDraft().setText('Hey');

  await expect(getDraft().send(() => Promise.reject(new Error('disk full')))).rejects.toThrow();

  expect(getDraft().text).toBe('Hey');
  expect(await readDraftText(database, KEY)).toBe('Hey');
});

test('a double tap sends once', async () => {
  const onSend = jest.fn(storeMessage);
  getDraft().setText('Hey');

  await Promise.all([getDraft().send(onSend), getDraft().send(onSend)]);

  expect(onSend).toHaveBeenCalledTimes(1);
});

test('text is saved while typing continues', async () => {
  for (const text of ['a', 'ab', 'abc', 'abcd', 'abcde']) {
    getDraft().setText(text);
    await jest.advanceTimersByTimeAsync(200);
  }

  expect(await readDraftText(database, KEY)).toMatch(/^abc/);
});
