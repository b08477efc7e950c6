import { branchConversation } from '@/db/conversations';
import type { Attachment, Upload } from '@/domain/attachment';
import { FailureError } from '@/domain/failure';
import { launchManualApp, type ManualApp, TEXT_MODEL } from '@dev/testing/generation/manual-app';
import { CHAT_ID } from '@dev/testing/generation/seed-data';
import { waitUntil } from '@dev/testing/generation/test-app';
import { readFileAtUri } from '@dev/testing/node-file-storage';

const TOO_LARGE = new FailureError({ kind: 'tooLarge', title: 'Too large', detail: 'Status 413.' });
const DROP = new FailureError({ kind: 'unreachable', title: 'Upload failed', detail: 'Retry.' });
const PHOTO_BYTE_COUNT = 1000;

let app: ManualApp;
let photo: Attachment;

beforeEach(async () => {
  app = await launchManualApp();
  photo = await app.addPhoto('x'.repeat(PHOTO_BYTE_COUNT));
});

function sendPhoto(): Promise<void> {
  return app.sendText('Look', { attachmentIds: [photo.id] });
}

async function takeUploads(): Promise<Upload[] | undefined> {
  return (await app.site.takeReply()).request.messages.at(-1)?.uploads;
}

test('a photo is uploaded on send, and its address is stored', async () => {
  await sendPhoto();

  const uploads = await takeUploads();

  const [question] = await app.readBranch();
  expect(uploads).toMatchObject([{ url: question?.attachments[0]?.uploadedUrl }]);
});

test('progress covers all photos', async () => {
  const secondPhoto = await app.addPhoto();
  app.client.uploadPhoto.mockResolvedValueOnce({ id: '1', url: 'first' });
  app.client.uploadPhoto.mockImplementationOnce(
    ({ onProgress }) => new Promise(() => onProgress(0.5)),
  );

  await app.sendText('Look', { attachmentIds: [photo.id, secondPhoto.id] });

  const getLiveReply = () => app.generation.liveReplies.getState()[CHAT_ID];
  await waitUntil(() => getLiveReply()?.uploadProgress === 0.75);
  expect(getLiveReply()?.status).toBe('Uploading photo 2 of 2');
});

test('a failed upload stops the send, and Retry sends the photo', async () => {
  app.client.uploadPhoto.mockRejectedValueOnce(DROP);
  await sendPhoto();
  const failedReply = await app.waitForEnd();
  expect(failedReply.failure).toEqual(DROP.failure);

  await app.generation.regenerateReply(failedReply.id);

  expect(await takeUploads()).toHaveLength(1);
});

test('a smaller copy is sent when the site refuses the size', async () => {
  let uploadedByteCount = Infinity;
  app.client.uploadPhoto
    .mockRejectedValueOnce(TOO_LARGE)
    .mockImplementationOnce(async ({ uri }) => {
      uploadedByteCount = (await readFileAtUri(uri)).length;
      return { id: 'upload', url: 'https://site.example/upload' };
    });

  await sendPhoto();

  expect(await takeUploads()).toHaveLength(1);
  expect(uploadedByteCount).toBeLessThan(PHOTO_BYTE_COUNT);
});

test('the smaller copy is deleted after its upload', async () => {
  app.client.uploadPhoto.mockRejectedValueOnce(TOO_LARGE);

  await sendPhoto();
  await takeUploads();

  await expect(readFileAtUri(app.client.uploadPhoto.mock.lastCall![0].uri)).rejects.toThrow(
    'ENOENT',
  );
});

test('a refused smaller copy is explained, and the original is kept', async () => {
  app.client.uploadPhoto.mockRejectedValue(TOO_LARGE);

  await sendPhoto();

  expect((await app.waitForEnd()).failure?.detail).toContain('refused a smaller copy too');
  expect(await app.services.files.getSize(photo.localPath)).toBe(PHOTO_BYTE_COUNT);
});

test('a photo whose file is gone is explained', async () => {
  await app.services.files.deletePath(photo.localPath);

  await sendPhoto();

  expect((await app.waitForEnd()).failure?.title).toBe('A photo is missing');
});

test('Stop during an upload sends neither the next photo nor the question', async () => {
  const secondPhoto = await app.addPhoto();
  app.client.uploadPhoto.mockImplementationOnce(async () => {
    await app.generation.stopReply(CHAT_ID);
    return { id: '1', url: 'first' };
  });
  await app.sendText('Look', { attachmentIds: [photo.id, secondPhoto.id] });
  await app.waitForEnd();

  await app.sendText('Unrelated', { conversationId: 'other' });

  expect((await app.site.takeReply()).request.conversationId).toBe('other');
  expect(app.client.uploadPhoto).toHaveBeenCalledTimes(1);
});

test('a model without vision answers the text, with a notice and no upload', async () => {
  await app.sendText('Look', { ...TEXT_MODEL, attachmentIds: [photo.id] });

  expect((await app.answerWith('No photo')).notices).toEqual(['photosOmitted']);
  expect(app.client.uploadPhoto).not.toHaveBeenCalled();
});

test('a model without vision is not asked a question that has only photos', async () => {
  await app.sendText('', { ...TEXT_MODEL, attachmentIds: [photo.id] });

  expect((await app.waitForEnd()).failure?.title).toBe('Text can’t read photos');
});

describe('after an answered photo question', () => {
  let replyId: string;

  beforeEach(async () => {
    await sendPhoto();
    replyId = (await app.answerWith('A loaf')).id;
  });

  test('regenerating reuses the upload', async () => {
    await app.generation.regenerateReply(replyId);

    expect(await takeUploads()).toEqual(app.site.replies[0]?.request.messages[0]?.uploads);
  });

  test('an expired upload is sent again', async () => {
    app.client.filterAvailableUploads.mockResolvedValue([]);
    app.client.uploadPhoto.mockResolvedValue({ id: 'fresh', url: 'fresh' });

    await app.generation.regenerateReply(replyId);

    expect(await takeUploads()).toEqual([{ id: 'fresh', url: 'fresh' }]);
  });

  test('an edit keeps the photo', async () => {
    const [question] = await app.readBranch();

    await app.generation.editMessage(question!.id, { text: 'Again', attachmentIds: [photo.id] });

    expect(await takeUploads()).toHaveLength(1);
  });

  test('a branch keeps the photo', async () => {
    const branchId = await branchConversation(app.database, replyId, app.services.createId);

    await app.generation.regenerateReply((await app.readLeaf(branchId)).id);

    expect(await takeUploads()).toHaveLength(1);
  });
});
