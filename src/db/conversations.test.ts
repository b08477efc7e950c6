import { randomUUID } from 'node:crypto';

import {
  CHAT_ID,
  createSendInput,
  listTexts,
  LOCAL_MODEL,
  seedRegeneration,
  seedToolCall,
  seedTurn,
  seedTurns,
} from '@dev/testing/generation/seed-data';
import { openTestDatabase } from '@dev/testing/node-sql-driver';

import { readWholeBranch } from './branch';
import {
  branchConversation,
  deleteConversationRows,
  findConversation,
  saveRemoteId,
  updateConversationSettings,
} from './conversations';
import type { Database } from './database';
import { storeNewTurn } from './turns';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

test('a model switch is remembered without moving the conversation in the list', async () => {
  await seedTurn(database, 'Hello');
  const before = await findConversation(database, CHAT_ID);

  await updateConversationSettings(database, CHAT_ID, LOCAL_MODEL);

  expect(await findConversation(database, CHAT_ID)).toEqual({ ...before, ...LOCAL_MODEL });
});

test('changing the settings of an untouched chat stores nothing', async () => {
  await updateConversationSettings(database, CHAT_ID, { toolsEnabled: true });

  expect(await findConversation(database, CHAT_ID)).toBeNull();
});

describe('branchConversation', () => {
  test('copies the path up to the message, without its siblings', async () => {
    const first = await seedTurn(database, 'A');
    const regenerated = await seedRegeneration(database, first.replyId, 'Again');
    await seedTurn(database, 'Later');

    const id = await branchConversation(database, regenerated.replyId, randomUUID);

    expect(await readWholeBranch(database, id)).toMatchObject([
      { text: 'A', siblingCount: 1 },
      { text: 'Again', siblingCount: 1 },
    ]);
  });

  test('keeps the settings, and drops the remote id', async () => {
    const { replyId } = await seedTurn(database, 'A', { toolsEnabled: true, extensionIds: ['kb'] });
    await saveRemoteId(database, CHAT_ID, 'remote');

    const id = await branchConversation(database, replyId, randomUUID);

    expect(await findConversation(database, id)).toMatchObject({
      title: 'A (branch)',
      toolsEnabled: true,
      extensionIds: ['kb'],
      remoteId: null,
    });
  });

  test('copies tool calls in order', async () => {
    const turn = await seedTurn(database, 'A');
    const tools = ['wp_get_post', 'wp_update_post', 'wp_delete_post'];
    for (const tool of tools) await seedToolCall(database, turn, { tool });

    const id = await branchConversation(database, turn.replyId, randomUUID);

    const [, reply] = await readWholeBranch(database, id);
    expect(reply?.toolCalls).toMatchObject(tools.map((tool) => ({ tool, status: 'done' })));
  });

  test('keeps local turns local-only', async () => {
    await seedTurn(database, 'Public');
    const { replyId } = await seedTurn(database, 'Private', LOCAL_MODEL);

    const id = await branchConversation(database, replyId, randomUUID);

    const flags = (await readWholeBranch(database, id)).map(({ isLocalOnly }) => isLocalOnly);
    expect(flags).toEqual([false, false, true, true]);
  });

  test('the copy outlives its origin', async () => {
    const [, last] = await seedTurns(database, 2);
    const id = await branchConversation(database, last!.replyId, randomUUID);

    await deleteConversationRows(database, CHAT_ID);

    expect(listTexts(await readWholeBranch(database, id))).toEqual([
      'Q0',
      'Re: Q0',
      'Q1',
      'Re: Q1',
    ]);
  });

  test('refuses an unfinished reply', async () => {
    const { replyId } = await storeNewTurn(database, createSendInput('A'), randomUUID);

    await expect(branchConversation(database, replyId, randomUUID)).rejects.toMatchObject({
      failure: { title: 'This reply isn’t finished' },
    });
  });
});
