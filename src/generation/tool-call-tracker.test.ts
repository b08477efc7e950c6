import { FailureError } from '@/domain/failure';
import type { ToolCall, ToolOutcome, ToolRequest } from '@/domain/tool-call';
import type { ToolDecision } from '@/site/site-client';
import {
  launchManualApp,
  type ManualApp,
  type ManualSiteReply,
} from '@dev/testing/generation/manual-app';
import { CHAT_ID } from '@dev/testing/generation/seed-data';
import { waitUntil } from '@dev/testing/generation/test-app';

const PUBLISH: ToolRequest = { callId: '1', tool: 'publish', args: { ID: 1 }, mutating: true };
const DELETE: ToolRequest = { callId: '2', tool: 'delete', args: { ID: 2 }, mutating: true };
const READ: ToolRequest = { callId: '3', tool: 'read', args: {}, mutating: false };
const OUTCOME: ToolOutcome = { status: 'done', result: 'OK', isPartial: false, undoRef: '9' };
const REJECTION: ToolDecision = { isApproved: false };
const DROP = new FailureError({ kind: 'interrupted', title: 'Connection lost', detail: 'Retry.' });

let app: ManualApp;
let reply: ManualSiteReply;
let closeChat: () => void;

beforeEach(async () => {
  app = await launchManualApp();
  closeChat = app.generation.openConversation(CHAT_ID);
  await app.sendText('Publish it', { toolsEnabled: true });
  reply = await app.site.takeReply();
});

async function readCalls(target = app): Promise<ToolCall[]> {
  return (await target.readLeaf()).toolCalls;
}

async function requestCall(
  request = PUBLISH,
): Promise<{ id: string; decision: Promise<ToolDecision> }> {
  const index = (await readCalls()).length;
  const decision = reply.requestApproval(request);
  const { id } = await waitUntil(async () => (await readCalls())[index]);
  return { id, decision };
}

async function approveCall(): Promise<void> {
  await app.generation.approveToolCall((await requestCall()).id, null);
}

test('a read-only call is stored with its result', async () => {
  reply.onEvent({ type: 'toolStarted', request: READ });
  reply.onEvent({ type: 'toolResult', callId: READ.callId, outcome: OUTCOME });
  reply.finishReply();

  expect(await app.waitForEnd()).toMatchObject({ state: 'done', toolCalls: [OUTCOME] });
});

test('a read-only call without a result fails when the reply ends', async () => {
  reply.onEvent({ type: 'toolStarted', request: READ });
  reply.failReply(DROP);

  expect((await app.waitForEnd()).toolCalls).toMatchObject([{ status: 'failed' }]);
});

test('an approval is stored with its job id before the client is told', async () => {
  const { id, decision } = await requestCall();
  const whenTold = decision.then(async (value) => ({ value, calls: await readCalls() }));

  void app.generation.approveToolCall(id, 'Winter menu');

  const { value, calls } = await whenTold;
  expect(calls).toMatchObject([{ status: 'approved', subjectTitle: 'Winter menu' }]);
  expect(value).toEqual({ isApproved: true, jobId: calls[0]?.jobId });
});

test('Reject tells the client and stores the reason', async () => {
  const { id, decision } = await requestCall();

  await app.generation.rejectToolCall(id, null);

  expect(await decision).toEqual(REJECTION);
  expect(await readCalls()).toMatchObject([{ status: 'rejected', rejectionReason: 'user' }]);
});

test('the first of two decisions for one call wins', async () => {
  const { id, decision } = await requestCall();

  await Promise.all([
    app.generation.rejectToolCall(id, null),
    app.generation.approveToolCall(id, null),
  ]);

  expect(await decision).toEqual(REJECTION);
  expect(await readCalls()).toMatchObject([{ status: 'rejected' }]);
});

test('a double tap on Approve does not approve the next call', async () => {
  const { id } = await requestCall(PUBLISH);
  await requestCall(DELETE);

  await Promise.all([id, id].map((callId) => app.generation.approveToolCall(callId, null)));

  expect(await readCalls()).toMatchObject([{ status: 'approved' }, { status: 'awaiting' }]);
});

test('a call cannot be decided before the one ahead of it', async () => {
  await requestCall(PUBLISH);
  const { id } = await requestCall(DELETE);

  await app.generation.approveToolCall(id, null);

  expect(await readCalls()).toMatchObject([{ status: 'awaiting' }, { status: 'awaiting' }]);
});

test('a repeated request gets neither a row nor the approval of the first', async () => {
  const { id } = await requestCall();
  const repeatedDecision = reply.requestApproval(PUBLISH);

  await app.generation.approveToolCall(id, null);

  expect(await repeatedDecision).toEqual(REJECTION);
  expect(await readCalls()).toHaveLength(1);
});

test('an identical call that waits behind an approved one becomes a repeat', async () => {
  const { id } = await requestCall();
  await requestCall({ ...PUBLISH, callId: 'again' });

  await app.generation.approveToolCall(id, null);

  expect(await readCalls()).toMatchObject([{ isRepeat: false }, { isRepeat: true }]);
});

test.each([
  ['leftChat', () => closeChat()],
  ['stopped', () => void app.generation.stopReply(CHAT_ID)],
  ['disconnected', () => reply.failReply(DROP)],
  ['disconnected', () => app.services.network.setState({ isOnline: false })],
])('an awaiting call is rejected as %s (case %#)', async (rejectionReason, interrupt) => {
  const { id, decision } = await requestCall();

  interrupt();
  expect(await decision).toEqual(REJECTION);
  await app.generation.approveToolCall(id, null);

  expect(await readCalls()).toMatchObject([{ status: 'rejected', rejectionReason }]);
});

test('a request for a closed chat is rejected, and says why', async () => {
  closeChat();

  expect(await reply.requestApproval(PUBLISH)).toEqual(REJECTION);
  expect(await readCalls()).toMatchObject([{ status: 'rejected', rejectionReason: 'chatClosed' }]);
});

test('a call keeps waiting while another screen still shows the chat', async () => {
  const { id, decision } = await requestCall();
  app.generation.openConversation(CHAT_ID);

  closeChat();
  await app.generation.approveToolCall(id, null);

  expect((await decision).isApproved).toBe(true);
});

test('Stop while the approval is being stored sends no approval', async () => {
  const { id, decision } = await requestCall();
  const unsubscribe = app.database.subscribe(() => {
    unsubscribe();
    void app.generation.stopReply(CHAT_ID);
  });

  await app.generation.approveToolCall(id, null);

  expect(await decision).toEqual(REJECTION);
  expect((await app.waitForEnd()).toolCalls).toMatchObject([{ status: 'rejected', jobId: null }]);
});

test('an approval that cannot be stored is not sent', async () => {
  const { id, decision } = await requestCall();
  const failingWriteIndex = app.driver.writeCount;
  app.driver.shouldFailWrite = (writeIndex) => writeIndex === failingWriteIndex;

  await app.generation.approveToolCall(id, null);

  expect(await decision).toEqual(REJECTION);
  expect((await app.waitForEnd()).failure?.kind).toBe('storage');
});

test('a drop after Approve leaves the outcome unknown', async () => {
  await approveCall();

  reply.failReply(DROP);

  expect((await app.waitForEnd()).toolCalls).toMatchObject([{ status: 'unknown' }]);
});

test('an outcome that arrives after Stop is still stored', async () => {
  await approveCall();
  await app.generation.stopReply(CHAT_ID);

  reply.onEvent({ type: 'toolResult', callId: PUBLISH.callId, outcome: OUTCOME });

  expect(await waitUntil(async () => (await readCalls())[0]?.undoRef)).toBe(OUTCOME.undoRef);
});

test('a relaunch rejects an awaiting call, and never resends an approved one', async () => {
  await approveCall();
  await requestCall(DELETE);

  const relaunchedApp = await app.relaunch();

  expect(await readCalls(relaunchedApp)).toMatchObject([
    { status: 'unknown', jobId: expect.any(String) as string },
    { status: 'rejected', rejectionReason: 'relaunched' },
  ]);
  expect(relaunchedApp.site.replies).toEqual([]);
});

test('the next prompt says what became of earlier calls', async () => {
  await requestCall();
  await app.generation.stopReply(CHAT_ID);

  await app.sendText('What happened?');

  const { request } = await app.site.takeReply();
  expect(request.messages[1]?.toolCalls).toMatchObject([{ tool: 'publish', status: 'rejected' }]);
});
