import { existsSync } from 'node:fs';

import type { BranchMessage } from '@/domain/message';
import { launchManualApp, type ManualApp, SITE_URL } from '@dev/testing/generation/manual-app';
import { CHAT_ID } from '@dev/testing/generation/seed-data';
import { waitUntil } from '@dev/testing/generation/test-app';
import { readFileAtUri, writeTemporaryFile } from '@dev/testing/node-file-storage';

const IMAGE_URL = `${SITE_URL}/uploads/image.png`;

const downloadFile = jest.fn<Promise<string>, [string, AbortSignal]>();
let app: ManualApp;

beforeEach(async () => {
  downloadFile.mockReset().mockImplementation(() => writeTemporaryFile('image bytes'));
  app = await launchManualApp({ fileTransfer: { downloadFile, uploadFile: jest.fn() } });
  await app.sendText('A lighthouse', { isImageRequest: true });
});

async function answerWithImage(url: string): Promise<BranchMessage> {
  const reply = await app.site.takeReply();
  reply.onEvent({ type: 'image', url });
  reply.finishReply();
  return app.waitForEnd();
}

test('an image from the site is saved with the reply', async () => {
  const reply = await answerWithImage(IMAGE_URL);

  expect(reply).toMatchObject({
    state: 'done',
    text: '',
    attachments: [{ uploadedUrl: IMAGE_URL }],
  });
  const file = await readFileAtUri(app.services.files.resolveUri(reply.attachments[0]!.localPath));
  expect(file.toString()).toBe('image bytes');
});

test('the download is deleted once the image is saved', async () => {
  await answerWithImage(IMAGE_URL);

  const downloadUri = await downloadFile.mock.results[0]!.value;
  await expect(readFileAtUri(downloadUri)).rejects.toThrow('ENOENT');
});

test('an image that is stopped while it is encoded leaves no copy', async () => {
  const copyUri = await writeTemporaryFile('encoded bytes');
  jest.spyOn(app.services.imageEncoder, 'encodeImage').mockImplementationOnce(async () => {
    await app.generation.stopReply(CHAT_ID);
    return { uri: copyUri, width: 1, height: 1 };
  });

  await answerWithImage(IMAGE_URL);

  await waitUntil(() => !existsSync(new URL(copyUri)));
  expect(await app.services.files.listPaths('attachments')).toEqual([]);
});

test.each([
  'https://images.example/a.png',
  `${SITE_URL}.images.example/a.png`,
  `${SITE_URL}@images.example/a.png`,
  `${SITE_URL}:8443/a.png`,
  'file:///documents/chats.db',
])('%s is not downloaded, and stays a Markdown image', async (url) => {
  const reply = await answerWithImage(url);

  expect(downloadFile).not.toHaveBeenCalled();
  expect(reply).toMatchObject({ state: 'done', text: `![Generated image](<${url}>)` });
});

test('an address cannot add Markdown of its own', async () => {
  const reply = await answerWithImage('https://images.example/a>)\n# b');

  expect(reply.text).toBe('![Generated image](<https://images.example/a%3E)%0A#%20b>)');
});

test('a failed download is reported, and the reply links the site’s copy', async () => {
  downloadFile.mockRejectedValue(new Error('Status 404'));

  expect(await answerWithImage(IMAGE_URL)).toMatchObject({
    text: `![Generated image](<${IMAGE_URL}>)`,
    failure: { title: 'Couldn’t save the image' },
  });
});

test('an image whose row cannot be stored leaves no file', async () => {
  const failingWriteIndex = app.driver.writeCount;
  app.driver.shouldFailWrite = (writeIndex) => writeIndex === failingWriteIndex;

  await answerWithImage(IMAGE_URL);

  expect(await app.services.files.getSize('attachments')).toBe(0);
});

test('Stop cancels the download', async () => {
  downloadFile.mockImplementation(() => new Promise(() => void app.generation.stopReply(CHAT_ID)));

  const reply = await answerWithImage(IMAGE_URL);

  expect(reply.state).toBe('stopped');
  expect(downloadFile.mock.lastCall?.[1].aborted).toBe(true);
});

test('regenerating asks for an image again', async () => {
  const { id } = await answerWithImage(IMAGE_URL);

  await app.generation.regenerateReply(id);

  expect((await app.site.takeReply()).request.isImageRequest).toBe(true);
});
