import { selectBranchOfMessage, switchSibling } from '@/db/branch';
import { DEVICE_SCOPE } from '@/domain/scope';
import { launchManualApp, type ManualApp } from '@dev/testing/generation/manual-app';
import {
  listTexts,
  LOCAL_MODEL,
  seedTurn,
  type SendOptions,
  SERVER_MODEL,
} from '@dev/testing/generation/seed-data';

const REFUSAL = 'This message stays on this device';

let app: ManualApp;

beforeEach(async () => {
  app = await launchManualApp();
});

async function readLocalOnlyFlags(): Promise<boolean[]> {
  return (await app.readBranch()).map(({ isLocalOnly }) => isLocalOnly);
}

test('a device chat refuses a server model and stores nothing', async () => {
  await expect(app.sendText('Hello', { scope: DEVICE_SCOPE })).rejects.toThrow(REFUSAL);

  expect(await app.readBranch()).toEqual([]);
});

test('an on-device model receives photos as files, with no upload', async () => {
  const photo = await app.addPhoto();

  await app.sendText('Look', { ...LOCAL_MODEL, attachmentIds: [photo.id] });

  const { request } = await app.device.takeReply();
  expect(request.messages[0]?.photoUris).toEqual([app.services.files.resolveUri(photo.localPath)]);
  expect(app.client.uploadPhoto).not.toHaveBeenCalled();
});

test('after a switch back to a server model, local turns and their photos are left out', async () => {
  const photo = await app.addPhoto();
  await seedTurn(app.database, 'Secret', { ...LOCAL_MODEL, attachmentIds: [photo.id] });
  await app.sendText('Public');

  const reply = await app.answerWith('Answer');

  expect(listTexts(app.site.replies[0]!.request.messages)).toEqual(['Public']);
  expect(app.client.uploadPhoto).not.toHaveBeenCalled();
  expect(reply.notices).toEqual(['localTurnsOmitted']);
});

test('a local turn cannot be edited with the conversation’s server model', async () => {
  const { questionId } = await seedTurn(app.database, 'Secret', LOCAL_MODEL);
  await seedTurn(app.database, 'Public');

  const edit = app.generation.editMessage(questionId, { text: 'Edited', attachmentIds: [] });

  await expect(edit).rejects.toThrow(REFUSAL);
});

test.each(['questionId', 'replyId'] as const)(
  'a local turn cannot be regenerated from its %s with a server model',
  async (key) => {
    const turn = await seedTurn(app.database, 'Secret', LOCAL_MODEL);

    await expect(app.generation.regenerateReply(turn[key], SERVER_MODEL)).rejects.toThrow(REFUSAL);
  },
);

test('a sent question stays shareable when an on-device model answers it again', async () => {
  const { replyId } = await seedTurn(app.database, 'Public');

  await app.generation.regenerateReply(replyId, LOCAL_MODEL);

  expect(await readLocalOnlyFlags()).toEqual([false, true]);
});

describe('a question that failed offline', () => {
  async function failOffline(options?: SendOptions): Promise<string> {
    app.services.network.setState({ isOnline: false });
    await app.sendText('Unsent', options);
    const { id } = await app.waitForEnd();
    app.services.network.setState({ isOnline: true });
    return id;
  }

  test('becomes local-only when an on-device model answers it', async () => {
    await app.generation.regenerateReply(await failOffline(), LOCAL_MODEL);

    expect(await readLocalOnlyFlags()).toEqual([true, true]);
  });

  test('cannot be sent afterwards through Retry on its failed reply', async () => {
    const failedReplyId = await failOffline();
    await app.generation.regenerateReply(failedReplyId, LOCAL_MODEL);
    await switchSibling(app.database, (await app.answerWith('Local', 'device')).id, -1);

    const retry = app.generation.regenerateReply(failedReplyId, SERVER_MODEL);

    await expect(retry).rejects.toThrow(REFUSAL);
  });

  test('becomes local-only when an on-device model answers an edit with its photo', async () => {
    const attachmentIds = [(await app.addPhoto()).id];
    const failedReplyId = await failOffline({ attachmentIds });
    const [question] = await app.readBranch();

    await app.generation.editMessage(question!.id, { text: 'Edited', attachmentIds }, LOCAL_MODEL);

    await selectBranchOfMessage(app.database, failedReplyId);
    expect(await readLocalOnlyFlags()).toEqual([true, true]);
  });

  test('stays sendable when it asks for an image, which no on-device model can create', async () => {
    const retry = app.generation.regenerateReply(
      await failOffline({ isImageRequest: true }),
      LOCAL_MODEL,
    );

    await expect(retry).rejects.toThrow('On-device models can’t create images');
    expect(await readLocalOnlyFlags()).toEqual([false, false]);
  });
});
