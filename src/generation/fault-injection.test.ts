import { listDraftAttachments } from '@/db/draft-attachments';
import { readDraftText, saveDraftText } from '@/db/drafts';
import { listUnfinishedReplies } from '@/db/messages';
import { findAwaitingToolCall } from '@/db/tool-calls';
import type { Attachment } from '@/domain/attachment';
import { isFailureKind } from '@/domain/failure';
import { callTool, type ReplyStep } from '@dev/sites/model/reply-step';
import { type ConnectedApp, withConnectedApp } from '@dev/testing/generation/connected-app';
import { CHAT_ID } from '@dev/testing/generation/seed-data';
import { waitUntil } from '@dev/testing/generation/test-app';
import { PROTOCOLS } from '@dev/testing/sites/contract-fixture';

const QUESTION = 'Announce this loaf';

const SCRIPT: ReplyStep[] = [
  'Let me look.',
  callTool('wp_get_post', { ID: 214 }),
  callTool('wp_create_post', { post_title: 'New loaf', post_status: 'draft' }),
  'Saved as a draft.',
];

/** Arms a fault at one step of a turn. The result says whether the turn reached that step. */
type FaultInjector = (app: ConnectedApp, stepIndex: number) => () => boolean;

/** Calls `shouldFail` with the distance of each write from the write at `stepIndex`. */
function interceptWrites(
  { driver }: ConnectedApp,
  stepIndex: number,
  shouldFail: (distance: number) => boolean,
): () => boolean {
  const targetIndex = driver.writeCount + stepIndex;
  driver.shouldFailWrite = (writeIndex) => shouldFail(writeIndex - targetIndex);
  return () => driver.writeCount > targetIndex;
}

const dropAtRequest: FaultInjector = ({ site }, stepIndex) => {
  let requestCount = 0;
  jest.spyOn(site.requestLog, 'push').mockImplementation(() => {
    if (requestCount++ === stepIndex) site.dropConnections();
    return requestCount;
  });
  return () => requestCount > stepIndex;
};

const dropAtWrite: FaultInjector = (app, stepIndex) =>
  interceptWrites(app, stepIndex, (distance) => {
    if (distance === 0) app.site.dropConnections();
    return false;
  });

const dropAtModelStep: FaultInjector = ({ site }, stepIndex) => {
  site.model.queueReply(...SCRIPT.slice(0, stepIndex), { type: 'dropConnection' });
  return () => stepIndex <= SCRIPT.length;
};

const failOneWrite: FaultInjector = (app, stepIndex) =>
  interceptWrites(app, stepIndex, (distance) => distance === 0);

/** The storage is left as a process that ends at that write would leave it. */
const failAllLaterWrites: FaultInjector = (app, stepIndex) =>
  interceptWrites(app, stepIndex, (distance) => distance >= 0);

/** Approves each call, except one that the sheet shows as having run already. */
async function completeReply(app: ConnectedApp): Promise<void> {
  app.generation.openConversation(CHAT_ID);
  await waitUntil(async () => {
    const call = await findAwaitingToolCall(app.database, CHAT_ID);
    const decideCall = call?.isRepeat ? 'rejectToolCall' : 'approveToolCall';
    if (call) await app.generation[decideCall](call.id, null).catch(ignoreStorageFailure);
    return !app.isReplying();
  });
}

function ignoreStorageFailure(error: unknown): void {
  if (!isFailureKind(error, 'storage')) throw error;
}

async function sendTurn(app: ConnectedApp, photo: Attachment): Promise<void> {
  app.site.model.queueReply(...SCRIPT);
  await app
    .sendText(QUESTION, { attachmentIds: [photo.id], toolsEnabled: true })
    .catch(ignoreStorageFailure);
  await completeReply(app);
}

async function expectNothingLost(app: ConnectedApp, photo: Attachment): Promise<void> {
  const [question] = await app.readBranch();
  const draft = {
    text: await readDraftText(app.database, app.scope),
    attachments: await listDraftAttachments(app.database, app.scope),
  };
  expect(question ?? draft).toMatchObject({ text: QUESTION, attachments: [{ id: photo.id }] });
  expect(await app.services.files.getSize(photo.localPath)).toBeGreaterThan(0);
}

async function expectNothingStuck(app: ConnectedApp): Promise<void> {
  expect(await listUnfinishedReplies(app.database)).toEqual([]);
  for (const call of (await app.readBranch()).flatMap(({ toolCalls }) => toolCalls)) {
    expect(['done', 'failed', 'rejected', 'unknown']).toContain(call.status);
  }
}

async function expectRetryToFinish(app: ConnectedApp, photo: Attachment): Promise<void> {
  const [, reply] = await app.readBranch();
  if (reply) {
    app.site.model.queueReply(...SCRIPT);
    await app.generation.regenerateReply(reply.id);
    await completeReply(app);
  } else {
    await sendTurn(app, photo);
  }
  const { state, failure } = await app.readLeaf();
  expect({ state, failure }).toEqual({ state: 'done', failure: null });
  expect(app.site.model.prompts.at(-1)?.photoCount).toBe(1);
}

/** Returns whether the turn reached the step. */
async function runFaultyTurn(
  firstApp: ConnectedApp,
  injectFault: FaultInjector,
  stepIndex: number,
): Promise<boolean> {
  const photo = await firstApp.addPhoto();
  await saveDraftText(firstApp.database, firstApp.scope, QUESTION);
  const hasReachedStep = injectFault(firstApp, stepIndex);
  await sendTurn(firstApp, photo);
  if (!hasReachedStep()) return false;

  const app = await firstApp.relaunch();
  await expectNothingLost(app, photo);
  await expectNothingStuck(app);
  await expectRetryToFinish(app, photo);
  expect(app.site.content.changes.length).toBeLessThanOrEqual(1);
  return true;
}

describe.each(PROTOCOLS)('a turn with a photo and a tool call over %s', (protocol) => {
  test.each([
    ['a dropped connection at each request', dropAtRequest],
    ['a dropped connection at each write', dropAtWrite],
    ['a dropped connection at each step of the model', dropAtModelStep],
    ['one failure of each write', failOneWrite],
    ['the end of the process at each write', failAllLaterWrites],
  ])('loses nothing and changes the site at most once after %s', async (_, injectFault) => {
    let stepCount = 0;
    while (await withConnectedApp(protocol, (app) => runFaultyTurn(app, injectFault, stepCount))) {
      stepCount++;
    }

    expect(stepCount).toBeGreaterThanOrEqual(3);
  });
});
