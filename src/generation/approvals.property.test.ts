import fc from 'fast-check';

import { toolCalls } from '@/db/schema';
import { findAwaitingToolCall } from '@/db/tool-calls';
import type { ToolCall } from '@/domain/tool-call';
import { type ConnectedApp, withConnectedApp } from '@dev/testing/generation/connected-app';
import { CHAT_ID } from '@dev/testing/generation/seed-data';
import { waitUntil } from '@dev/testing/generation/test-app';
import { PROTOCOLS } from '@dev/testing/sites/contract-fixture';

const actionArbitrary = fc.constantFrom(
  'approve',
  'approveTwice',
  'approveEarlierCalls',
  'reject',
  'stop',
  'leave',
  'disconnect',
);

/** The actions of a step overlap: none waits for the one before it. */
const stepArbitrary = fc.record({
  start: fc.constantFrom('send', 'regenerate', 'relaunch'),
  actions: fc.array(actionArbitrary, { minLength: 1, maxLength: 3 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface World {
  app: ConnectedApp;
  closeChat: () => void;
  /** The calls whose sheet the user has seen, oldest first. */
  shownCalls: ToolCall[];
  /** The calls that the user approved before any action that withdraws the sheet. */
  approvedIds: Set<string>;
}

/** Returns null when the reply ends without another request. */
async function waitForSheet({ app }: World): Promise<ToolCall | null> {
  const findCall = (): Promise<ToolCall | null> => findAwaitingToolCall(app.database, CHAT_ID);
  await waitUntil(async () => !app.isReplying() || (await findCall()));
  return findCall();
}

/** Uses the reply in progress while it still has a call to decide. */
async function showNextSheet(world: World, start: Step['start']): Promise<ToolCall | null> {
  if (start === 'relaunch') world.app = await world.app.relaunch();
  const { app } = world;
  const closePreviousScreen = world.closeChat;
  world.closeChat = app.generation.openConversation(CHAT_ID);
  closePreviousScreen();

  const awaitingCall = await waitForSheet(world);
  if (awaitingCall) return awaitingCall;
  const branch = await app.readBranch();
  if (start === 'regenerate' && branch.length > 0) {
    await app.generation.regenerateReply(branch.at(-1)!.id);
  } else {
    await app.sendText(`Draft two posts about topic ${branch.length}`, { toolsEnabled: true });
  }
  return waitForSheet(world);
}

async function applyActions(world: World, call: ToolCall, actions: Step['actions']): Promise<void> {
  const { generation, site } = world.app;
  const approveCall = ({ id }: ToolCall): Promise<void> => generation.approveToolCall(id, null);
  const handlers: Record<Step['actions'][number], () => unknown> = {
    approve: () => approveCall(call),
    approveTwice: () => Promise.all([call, call].map(approveCall)),
    approveEarlierCalls: () =>
      Promise.all(world.shownCalls.filter(({ id }) => id !== call.id).map(approveCall)),
    reject: () => generation.rejectToolCall(call.id, null),
    stop: () => generation.stopReply(CHAT_ID),
    leave: () => world.closeChat(),
    disconnect: () => site.dropConnections(),
  };
  const decision = actions.find((name) => name !== 'disconnect' && name !== 'approveEarlierCalls');
  if (decision === 'approve' || decision === 'approveTwice') world.approvedIds.add(call.id);
  world.shownCalls.push(call);
  await Promise.all(actions.map((name) => handlers[name]()));
}

async function expectOneApprovalPerChange({ app, approvedIds }: World): Promise<void> {
  const calls = await app.database.read((session) => session.select().from(toolCalls));
  const { changes } = app.site.content;
  const jobIds = changes.map(({ jobId }) => jobId);

  expect(new Set(jobIds).size).toBe(changes.length);
  for (const change of changes) {
    const call = calls.find(({ jobId }) => jobId !== null && jobId === change.jobId);
    expect([...approvedIds]).toContain(call?.id);
    expect(call).toMatchObject({ tool: change.tool, args: { post_title: change.title } });
    expect(['done', 'unknown']).toContain(call?.status);
  }
  for (const call of calls) {
    expect(['awaiting', 'approved', 'running']).not.toContain(call.status);
    if (call.status === 'done') expect(jobIds).toContain(call.jobId);
  }
}

test.each(PROTOCOLS)(
  'every change over %s has its own approval and runs once',
  async (protocol) => {
    let changeCount = 0;
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 4, maxLength: 10 });

    const property = fc.asyncProperty(stepsArbitrary, (steps) =>
      withConnectedApp(protocol, async (app) => {
        const world: World = {
          app,
          closeChat: () => undefined,
          shownCalls: [],
          approvedIds: new Set(),
        };
        for (const { start, actions } of steps) {
          const call = await showNextSheet(world, start);
          if (call) await applyActions(world, call, actions);
        }
        await waitForSheet(world);
        await world.app.generation.stopReply(CHAT_ID);

        await expectOneApprovalPerChange(world);
        changeCount += app.site.content.changes.length;
      }),
    );
    await fc.assert(property, { seed: 3, numRuns: 15 });

    expect(changeCount).toBeGreaterThan(0);
  },
);
