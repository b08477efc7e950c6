import { FailureError } from '@/domain/failure';
import {
  launchManualApp,
  type ManualApp,
  type ManualSiteReply,
} from '@dev/testing/generation/manual-app';
import { CHAT_ID, listTexts } from '@dev/testing/generation/seed-data';

import { applyEndedReply } from './apply-ended-reply';
import type { LiveReply } from './generation-manager';

let app: ManualApp;
let reply: ManualSiteReply;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask'] });
  app = await launchManualApp();
  await app.sendText('Hello');
  reply = await app.site.takeReply();
});

afterEach(() => jest.useRealTimers());

function getLiveReply(): LiveReply | undefined {
  return app.generation.liveReplies.getState()[CHAT_ID];
}

async function streamForDuration(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 10) {
    reply.emitText('x');
    await jest.advanceTimersByTimeAsync(10);
  }
}

test('the deltas of one frame make one live update', () => {
  const listener = jest.fn();
  app.generation.liveReplies.subscribe(listener);

  ['a', 'b', 'c'].forEach(reply.emitText);
  jest.advanceTimersByTime(16);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(getLiveReply()?.text).toBe('abc');
});

test('a status shows until text arrives', () => {
  reply.onEvent({ type: 'status', text: 'Loading model' });
  jest.advanceTimersByTime(16);
  const statusBeforeText = getLiveReply()?.status;

  reply.emitText('Hi');
  jest.advanceTimersByTime(16);

  expect([statusBeforeText, getLiveReply()?.status]).toEqual(['Loading model', null]);
});

test('streaming writes once a second and reloads no query', async () => {
  const listener = jest.fn();
  app.database.subscribe(listener);

  await streamForDuration(3000);

  expect(listener.mock.calls).toEqual([[[]], [[]], [[]]]);
});

test('a relaunch keeps all but the last second of text, with Retry', async () => {
  await streamForDuration(2500);

  const relaunchedApp = await app.relaunch();

  expect(await relaunchedApp.readLeaf()).toMatchObject({
    text: 'x'.repeat(200),
    state: 'error',
    failure: { kind: 'interrupted' },
  });
});

test('a finished reply stores its text and reasoning', async () => {
  reply.onEvent({ type: 'reasoningDelta', text: 'Thinking' });
  reply.emitText('Draft');
  reply.onEvent({ type: 'textReplaced', text: 'Final' });
  reply.finishReply();

  expect(await app.waitForEnd()).toMatchObject({
    text: 'Final',
    reasoning: 'Thinking',
    state: 'done',
  });
});

test('the stale row shows the final text when the live entry is removed', async () => {
  const staleRow = await app.readLeaf();
  const shownTexts: string[] = [];
  app.generation.liveReplies.subscribe(() => {
    const ended = app.generation.endedReplies.getState()[CHAT_ID];
    shownTexts.push(getLiveReply()?.text ?? applyEndedReply(staleRow, ended).text);
  });

  reply.emitText('Complete');
  reply.finishReply();
  await app.waitForEnd();

  expect(shownTexts).toEqual(['Complete']);
});

test('applyEndedReply returns a finished row unchanged', async () => {
  await app.generation.stopReply(CHAT_ID);
  const row = await app.readLeaf();

  expect(applyEndedReply(row, app.generation.endedReplies.getState()[CHAT_ID])).toBe(row);
});

test('Stop aborts the source and keeps the partial text, without waiting for it', async () => {
  reply.emitText('Partial');

  await app.generation.stopReply(CHAT_ID);

  expect(reply.signal.aborted).toBe(true);
  expect(await app.readLeaf()).toMatchObject({ text: 'Partial', state: 'stopped' });
});

test('deltas and errors after Stop are ignored', async () => {
  reply.emitText('Partial');
  const stopping = app.generation.stopReply(CHAT_ID);

  reply.emitText(' late');
  await stopping;
  reply.emitText(' later');
  reply.failReply(new Error('Aborted'));
  await jest.advanceTimersByTimeAsync(2000);

  expect(getLiveReply()).toBeUndefined();
  expect(await app.readLeaf()).toMatchObject({ text: 'Partial', state: 'stopped' });
});

test('Stop right after a send stops that reply before any request', async () => {
  await app.generation.stopReply(CHAT_ID);

  await Promise.all([app.sendText('Second'), app.generation.stopReply(CHAT_ID)]);
  await jest.advanceTimersByTimeAsync(100);

  expect((await app.readLeaf()).state).toBe('stopped');
  expect(app.site.replies).toHaveLength(1);
});

test('a failure is stored on the reply with its partial text', async () => {
  const failure = { kind: 'interrupted', title: 'Connection lost', detail: 'Retry.' } as const;

  reply.emitText('Partial');
  reply.failReply(new FailureError(failure));

  expect(await app.waitForEnd()).toMatchObject({ text: 'Partial', state: 'error', failure });
});

test('a reply without an answer is explained', async () => {
  reply.emitText('\n');
  reply.finishReply();

  expect((await app.waitForEnd()).failure?.title).toBe('The model gave no answer');
});

test('a notice from the source is stored once, while the reply still runs', async () => {
  reply.onEvent({ type: 'notice', notice: 'historyTrimmed' });
  reply.onEvent({ type: 'notice', notice: 'historyTrimmed' });

  expect((await app.readLeaf()).notices).toEqual(['historyTrimmed']);
});

test('replies in two conversations run at once and stay apart', async () => {
  await app.sendText('Elsewhere', { conversationId: 'other' });

  reply.emitText('First');
  await app.answerWith('Second');
  reply.finishReply();
  await app.waitForEnd();

  expect(listTexts(await app.readBranch())).toEqual(['Hello', 'First']);
  expect(listTexts(await app.readBranch('other'))).toEqual(['Elsewhere', 'Second']);
});
