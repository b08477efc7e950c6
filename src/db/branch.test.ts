import {
  CHAT_ID,
  listTexts,
  seedEdit,
  seedRegeneration,
  seedTurn,
  seedTurns,
} from '@dev/testing/generation/seed-data';
import { openTestDatabase } from '@dev/testing/node-sql-driver';

import { readBranchWindow, readWholeBranch, selectBranchOfMessage, switchSibling } from './branch';
import type { Database } from './database';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function readVisibleTexts(): Promise<string[]> {
  return listTexts(await readWholeBranch(database, CHAT_ID));
}

describe('readBranchWindow', () => {
  test.each([
    { offset: 0, limit: 3, texts: ['Re: Q1', 'Q2', 'Re: Q2'], hasOlder: true },
    { offset: 2, limit: 2, texts: ['Q1', 'Re: Q1'], hasOlder: true },
    { offset: 4, limit: 50, texts: ['Q0', 'Re: Q0'], hasOlder: false },
    { offset: 9, limit: 50, texts: [], hasOlder: false },
  ])('reads $limit messages after $offset', async ({ offset, limit, texts, hasOlder }) => {
    await seedTurns(database, 3);

    const window = await readBranchWindow(database, CHAT_ID, { offset, limit });

    expect(listTexts(window.messages)).toEqual(texts);
    expect(window.hasOlder).toBe(hasOlder);
  });

  test('is empty for a chat that has no row', async () => {
    expect(await readBranchWindow(database, 'new')).toEqual({ messages: [], hasOlder: false });
  });

  test('counts only the siblings in the same conversation', async () => {
    const { questionId } = await seedTurn(database, 'First');
    await seedTurn(database, 'Elsewhere', { conversationId: 'other' });
    await seedEdit(database, questionId, 'Second');

    const { messages } = await readBranchWindow(database, CHAT_ID);

    expect(messages).toMatchObject([
      { text: 'Second', siblingIndex: 1, siblingCount: 2 },
      { text: 'Re: Second', siblingIndex: 0, siblingCount: 1 },
    ]);
  });
});

describe('switchSibling', () => {
  test('shows the newest leaf of the sibling, even below an older child', async () => {
    const first = await seedTurn(database, 'A');
    const regenerated = await seedRegeneration(database, first.replyId, 'Again');
    await switchSibling(database, regenerated.replyId, -1);
    await seedTurn(database, 'Newest');
    const edit = await seedEdit(database, first.questionId, 'B');

    await switchSibling(database, edit.questionId, -1);

    expect(await readVisibleTexts()).toEqual(['A', 'Re: A', 'Newest', 'Re: Newest']);
  });

  test('returns the offset of the sibling from the new leaf', async () => {
    const [first] = await seedTurns(database, 3);
    const edit = await seedEdit(database, first!.questionId, 'B');

    expect(await switchSibling(database, edit.questionId, -1)).toBe(5);
  });

  test.each([-1, 1] as const)('changes nothing past the end in direction %d', async (direction) => {
    const { questionId } = await seedTurn(database, 'A');

    await switchSibling(database, questionId, direction);

    expect(await readVisibleTexts()).toEqual(['A', 'Re: A']);
  });
});

describe('selectBranchOfMessage', () => {
  test('shows the branch of a hidden message and returns its offset', async () => {
    const [first, second] = await seedTurns(database, 2);
    await seedEdit(database, first!.questionId, 'B');

    expect(await selectBranchOfMessage(database, second!.questionId)).toBe(1);
    expect(await readVisibleTexts()).toEqual(['Q0', 'Re: Q0', 'Q1', 'Re: Q1']);
  });

  test('keeps the leaf when the message is already visible', async () => {
    const first = await seedTurn(database, 'A');
    const regenerated = await seedRegeneration(database, first.replyId, 'Again');
    await switchSibling(database, regenerated.replyId, -1);

    await selectBranchOfMessage(database, first.questionId);

    expect(await readVisibleTexts()).toEqual(['A', 'Re: A']);
  });

  test('returns 0 for an unknown message', async () => {
    expect(await selectBranchOfMessage(database, 'missing')).toBe(0);
  });
});
