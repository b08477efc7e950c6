import fc from 'fast-check';

import { readBranchWindow, selectBranchOfMessage, switchSibling } from '@/db/branch';
import { branchConversation } from '@/db/conversations';
import { conversations, messages } from '@/db/schema';
import { isFailureKind } from '@/domain/failure';
import { type BranchMessage, isUnfinished } from '@/domain/message';
import { launchManualApp, type ManualApp } from '@dev/testing/generation/manual-app';
import { CHAT_ID } from '@dev/testing/generation/seed-data';

const ACTION_TYPES = [
  'send',
  'edit',
  'regenerate',
  'stop',
  'branch',
  'previousSibling',
  'nextSibling',
  'openSearchResult',
  'toggleNetwork',
  'relaunch',
] as const;

const actionArbitrary = fc.record({
  type: fc.constantFrom(...ACTION_TYPES),
  conversationIndex: fc.nat(),
  messageIndex: fc.nat(),
  /** Whether the site completes its open replies after the action. */
  isAnswered: fc.boolean(),
});

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type MessageRow = typeof messages.$inferSelect;

interface World {
  app: ManualApp;
  conversationIds: string[];
}

function pickItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

function readRows({ database }: ManualApp): Promise<MessageRow[]> {
  return database.read((session) => session.select().from(messages).orderBy(messages.sequence));
}

async function applyAction(world: World, action: Action, text: string): Promise<unknown> {
  const { app, conversationIds } = world;
  const { database, generation, services } = app;
  const conversationId = pickItem(conversationIds, action.conversationIndex)!;
  const message = pickItem(await app.readBranch(conversationId), action.messageIndex);
  if (!message) return app.sendText(text, { conversationId });

  switch (action.type) {
    case 'send':
      return app.sendText(text, { conversationId });
    case 'edit': {
      const questionId = message.role === 'user' ? message.id : message.parentId!;
      return generation.editMessage(questionId, { text, attachmentIds: [] });
    }
    case 'regenerate':
      return generation.regenerateReply(message.id);
    case 'stop':
      return generation.stopReply(conversationId);
    case 'branch':
      return conversationIds.push(
        await branchConversation(database, message.id, services.createId),
      );
    case 'previousSibling':
      return switchSibling(database, message.id, -1);
    case 'nextSibling':
      return switchSibling(database, message.id, 1);
    case 'openSearchResult':
      return selectBranchOfMessage(
        database,
        pickItem(await readRows(app), action.messageIndex)!.id,
      );
    case 'toggleNetwork':
      return services.network.setState(({ isOnline }) => ({ isOnline: !isOnline }));
    case 'relaunch':
      return (world.app = await app.relaunch());
  }
}

/** Lets started replies reach the site or fail offline. Every step before that is a microtask. */
function flushMicrotasks(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

function expectValidParents(rows: MessageRow[]): void {
  for (const row of rows) {
    const parent = rows.find(({ id }) => id === row.parentId);
    if (row.role === 'assistant') expect(parent?.role).toBe('user');
    if (row.parentId === null) continue;
    expect(parent?.conversationId).toBe(row.conversationId);
    expect(parent!.sequence).toBeLessThan(row.sequence);
    expect(isUnfinished(parent!)).toBe(false);
  }
}

function expectOnlyLiveRepliesUnfinished(app: ManualApp, rows: MessageRow[]): void {
  const liveIds = Object.values(app.generation.liveReplies.getState()).map((r) => r?.messageId);
  expect(new Set(rows.filter(isUnfinished).map(({ id }) => id))).toEqual(new Set(liveIds));
}

function expectPathToLeaf(branch: BranchMessage[], leafId: string, rows: MessageRow[]): void {
  expect(branch.at(-1)?.id).toBe(leafId);
  expect(rows.filter(({ parentId }) => parentId === leafId)).toEqual([]);
  branch.forEach((message, index) => {
    expect(message.parentId).toBe(branch[index - 1]?.id ?? null);
    const siblings = rows.filter(
      (row) => row.conversationId === message.conversationId && row.parentId === message.parentId,
    );
    expect(siblings).toHaveLength(message.siblingCount);
    expect(siblings[message.siblingIndex]?.id).toBe(message.id);
  });
}

async function expectValidBranches(app: ManualApp, rows: MessageRow[]): Promise<void> {
  const stored = await app.database.read((session) => session.select().from(conversations));
  for (const { id, currentLeafId } of stored) {
    const branch = await app.readBranch(id);
    expectPathToLeaf(branch, currentLeafId!, rows);
    const window = await readBranchWindow(app.database, id, { offset: 1, limit: 2 });
    expect(window.messages).toEqual(branch.slice(-3, -1));
  }
}

test('random actions keep the invariants of the message tree', async () => {
  const actionsArbitrary = fc.array(actionArbitrary, { minLength: 10, maxLength: 25 });

  const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
    const world: World = { app: await launchManualApp(), conversationIds: [CHAT_ID] };
    let finishedRows: MessageRow[] = [];

    for (const [index, action] of actions.entries()) {
      await applyAction(world, action, `Question ${index}`).catch((error: unknown) => {
        // The only refusals are those of a conversation with a reply in progress.
        const isBusy = world.conversationIds.some((id) => world.app.isReplying(id));
        if (!isBusy || !isFailureKind(error, 'invalidInput')) throw error;
      });
      await flushMicrotasks();
      for (const reply of world.app.site.replies) {
        reply.emitText(`Delta ${index}. `);
        if (action.isAnswered) reply.finishReply();
      }
      await flushMicrotasks();

      const rows = await readRows(world.app);
      expectValidParents(rows);
      expectOnlyLiveRepliesUnfinished(world.app, rows);
      await expectValidBranches(world.app, rows);
      // A finished message never changes or disappears.
      const finishedIds = finishedRows.map(({ id }) => id);
      expect(rows.filter(({ id }) => finishedIds.includes(id))).toEqual(finishedRows);
      finishedRows = rows.filter((row) => !isUnfinished(row));
    }
  });

  await fc.assert(property, { seed: 2, numRuns: 30 });
});
