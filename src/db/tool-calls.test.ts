import { randomUUID } from 'node:crypto';

import type { ToolCall, ToolOutcome } from '@/domain/tool-call';
import {
  CHAT_ID,
  seedEdit,
  seedRegeneration,
  seedToolCall,
  seedTurn,
} from '@dev/testing/generation/seed-data';
import { openTestDatabase } from '@dev/testing/node-sql-driver';

import { readWholeBranch } from './branch';
import { branchConversation } from './conversations';
import type { Database } from './database';
import { findAwaitingToolCall, markToolCallUndone, recordToolOutcome } from './tool-calls';
import type { Turn } from './turns';

const OUTCOME: ToolOutcome = { status: 'done', result: 'Saved', isPartial: false, undoRef: '7' };

let database: Database;
let turn: Turn;

beforeEach(async () => {
  database = await openTestDatabase();
  turn = await seedTurn(database, 'Publish it');
});

async function readLastCall(conversationId = CHAT_ID): Promise<ToolCall> {
  const branch = await readWholeBranch(database, conversationId);
  return branch.flatMap(({ toolCalls }) => toolCalls).at(-1)!;
}

test('findAwaitingToolCall returns the first awaiting call of that conversation', async () => {
  const otherTurn = await seedTurn(database, 'Other', { conversationId: 'other' });
  await seedToolCall(database, otherTurn, { status: 'awaiting' });
  const firstId = await seedToolCall(database, turn, { status: 'awaiting' });
  await seedToolCall(database, turn, { status: 'awaiting' });

  expect((await findAwaitingToolCall(database, CHAT_ID))?.id).toBe(firstId);
});

test('an outcome found later replaces unknown in the call and its copies', async () => {
  const id = await seedToolCall(database, turn, { status: 'unknown' });
  const branchId = await branchConversation(database, turn.replyId, randomUUID);

  await recordToolOutcome(database, id, OUTCOME);

  expect([await readLastCall(), await readLastCall(branchId)]).toMatchObject([OUTCOME, OUTCOME]);
});

test('a failure never overwrites a rejection', async () => {
  const id = await seedToolCall(database, turn, { status: 'rejected', rejectionReason: 'user' });

  await recordToolOutcome(database, id, { ...OUTCOME, status: 'failed' });

  expect((await readLastCall()).status).toBe('rejected');
});

test('a rejected call that the site ran anyway is stored as done, without a job', async () => {
  const id = await seedToolCall(database, turn, { status: 'rejected', rejectionReason: 'user' });

  await recordToolOutcome(database, id, OUTCOME);

  expect(await readLastCall()).toMatchObject({ status: 'done', jobId: null });
});

test('Undo in a branch marks the original call too', async () => {
  await seedToolCall(database, turn);
  const branchId = await branchConversation(database, turn.replyId, randomUUID);

  await markToolCallUndone(database, (await readLastCall(branchId)).id);

  expect((await readLastCall()).isUndone).toBe(true);
});

describe('isRepeat', () => {
  async function requestCall(target: Turn, args = { status: 'publish', ID: 1 }): Promise<boolean> {
    await seedToolCall(database, target, { status: 'awaiting', args });
    return (await readLastCall(target.conversation.id)).isRepeat;
  }

  test.each([
    ['done', true],
    ['unknown', true],
    ['failed', false],
    ['rejected', false],
  ] as const)('after an identical call that is %s it is %s', async (status, expected) => {
    await seedToolCall(database, turn, { status });

    expect(await requestCall(turn)).toBe(expected);
  });

  test('is false for other arguments', async () => {
    await seedToolCall(database, turn);

    expect(await requestCall(turn, { status: 'publish', ID: 2 })).toBe(false);
  });

  test('is false after Undo', async () => {
    await markToolCallUndone(database, await seedToolCall(database, turn));

    expect(await requestCall(turn)).toBe(false);
  });

  test('is false in an unrelated conversation', async () => {
    await seedToolCall(database, turn);

    expect(await requestCall(await seedTurn(database, 'Hi', { conversationId: 'new' }))).toBe(
      false,
    );
  });

  test('holds across a regeneration', async () => {
    await seedToolCall(database, turn);

    expect(await requestCall(await seedRegeneration(database, turn.replyId, 'Again'))).toBe(true);
  });

  test('holds across an edit', async () => {
    await seedToolCall(database, turn);

    expect(await requestCall(await seedEdit(database, turn.questionId, 'Now'))).toBe(true);
  });

  test('holds in a branch of a branch that was made before the call', async () => {
    await seedToolCall(database, turn);
    const firstId = await branchConversation(database, turn.questionId, randomUUID);
    const [question] = await readWholeBranch(database, firstId);
    const conversationId = await branchConversation(database, question!.id, randomUUID);

    expect(await requestCall(await seedTurn(database, 'Do it', { conversationId }))).toBe(true);
  });
});
