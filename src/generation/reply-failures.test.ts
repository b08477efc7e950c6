import { readDraftText, saveDraftText } from '@/db/drafts';
import type { BranchMessage } from '@/domain/message';
import { launchManualApp, type ManualApp, TEXT_MODEL } from '@dev/testing/generation/manual-app';
import { CHAT_ID, listTexts, SITE_ID } from '@dev/testing/generation/seed-data';
import { waitUntil } from '@dev/testing/generation/test-app';

import { applyEndedReply } from './apply-ended-reply';

let app: ManualApp;

beforeEach(async () => {
  app = await launchManualApp();
});

async function readShownLeaf(target = app): Promise<BranchMessage> {
  const row = await target.waitForEnd();
  return applyEndedReply(row, target.generation.endedReplies.getState()[CHAT_ID]);
}

test('an offline send stores the failure and queues nothing', async () => {
  app.services.network.setState({ isOnline: false });
  await app.sendText('Hello');
  await app.waitForEnd();

  app.services.network.setState({ isOnline: true });

  expect(await app.readLeaf()).toMatchObject({ state: 'error', failure: { kind: 'offline' } });
  expect(app.site.replies).toEqual([]);
});

test.each([
  ['server', 'Your site no longer offers Retired'],
  ['local', 'Retired is no longer on this device'],
] as const)('a missing %s model is named on the reply', async (kind, detail) => {
  await app.sendText('Hello', { modelRef: { kind, id: 'retired' }, modelName: 'Retired' });

  expect((await app.waitForEnd()).failure?.detail).toContain(detail);
});

test('an image request to a model without images is explained', async () => {
  await app.sendText('A lighthouse', { ...TEXT_MODEL, isImageRequest: true });

  expect((await app.waitForEnd()).failure?.title).toBe('Text can’t create images');
});

describe('on a full disk', () => {
  test('a send rejects and keeps the draft', async () => {
    await saveDraftText(app.database, SITE_ID, 'Hello');
    app.driver.shouldFailWrite = () => true;

    await expect(app.sendText('Hello')).rejects.toThrow('Couldn’t save');

    expect(await readDraftText(app.database, SITE_ID)).toBe('Hello');
    expect(app.isReplying()).toBe(false);
  });

  test('a rejected send can be repeated once there is space', async () => {
    app.driver.shouldFailWrite = () => true;
    await app.sendText('Hello').catch(() => null);
    app.driver.shouldFailWrite = () => false;

    await app.sendText('Hello');

    expect(await app.readBranch()).toHaveLength(2);
  });

  test('a call whose result cannot be stored ends the reply and stops showing as running', async () => {
    await app.sendText('Hello');
    const { onEvent } = await app.site.takeReply();
    onEvent({
      type: 'toolStarted',
      request: { callId: '1', tool: 'read', args: {}, mutating: false },
    });
    await waitUntil(async () => (await app.readLeaf()).toolCalls[0]);
    app.driver.shouldFailWrite = () => true;

    const outcome = { status: 'done', result: 'OK', isPartial: false, undoRef: null } as const;
    onEvent({ type: 'toolResult', callId: '1', outcome });

    expect(await readShownLeaf()).toMatchObject({
      state: 'error',
      toolCalls: [{ status: 'failed' }],
    });
  });

  describe('a reply that could not be stored', () => {
    beforeEach(async () => {
      await app.sendText('Hello');
      app.driver.shouldFailWrite = () => true;
      await app.answerWith('Answer');
    });

    test('shows its text and the failure', async () => {
      expect(await readShownLeaf()).toMatchObject({
        text: 'Answer',
        state: 'error',
        failure: { kind: 'storage' },
      });
    });

    test('is stored after the next write that succeeds', async () => {
      app.driver.shouldFailWrite = () => false;

      await saveDraftText(app.database, CHAT_ID, 'Thanks');

      expect(await readShownLeaf()).toMatchObject({ text: 'Answer', state: 'done' });
    });

    test('is part of the next prompt', async () => {
      app.driver.shouldFailWrite = () => false;

      await app.sendText('Thanks');

      const { request } = await app.site.takeReply();
      expect(listTexts(request.messages)).toEqual(['Hello', 'Answer', 'Thanks']);
    });

    test('does not prevent a launch, and is not shown as running', async () => {
      const relaunchedApp = await app.relaunch({ shouldFailWrite: () => true });

      expect((await readShownLeaf(relaunchedApp)).state).toBe('error');
    });
  });
});
