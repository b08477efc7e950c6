import { branchConversation, deleteConversationRows, findConversation } from '@/db/conversations';
import { readDraftText, saveDraftText } from '@/db/drafts';
import { folders } from '@/db/schema';
import type { Attachment } from '@/domain/attachment';
import { DEVICE_SCOPE } from '@/domain/scope';
import { launchManualApp, type ManualApp } from '@dev/testing/generation/manual-app';
import { CHAT_ID, LOCAL_MODEL, seedTurn, SITE_ID } from '@dev/testing/generation/seed-data';
import { writeTemporaryFile } from '@dev/testing/node-file-storage';

let app: ManualApp;
let photo: Attachment;
let replyId: string;

beforeEach(async () => {
  app = await launchManualApp();
  photo = await app.addPhoto();
  ({ replyId } = await seedTurn(app.database, 'Look', { attachmentIds: [photo.id] }));
});

async function hasFile({ localPath }: Attachment): Promise<boolean> {
  return (await app.services.files.getSize(localPath)) !== null;
}

test('deleting a conversation stops its reply', async () => {
  await app.sendText('More');
  const reply = await app.site.takeReply();

  await app.generation.deleteConversation(CHAT_ID);

  expect(reply.signal.aborted).toBe(true);
  expect(app.isReplying()).toBe(false);
  expect(await findConversation(app.database, CHAT_ID)).toBeNull();
});

test('deleting a conversation deletes its draft and the photos of both', async () => {
  const draftPhoto = await app.addPhoto('draft', CHAT_ID);
  await saveDraftText(app.database, CHAT_ID, 'Unsent');

  await app.generation.deleteConversation(CHAT_ID);

  expect(await readDraftText(app.database, CHAT_ID)).toBe('');
  expect([await hasFile(photo), await hasFile(draftPhoto)]).toEqual([false, false]);
});

test('a file is deleted with the last message that refers to it', async () => {
  const branchId = await branchConversation(app.database, replyId, app.services.createId);

  await app.generation.deleteConversation(CHAT_ID);
  expect(await hasFile(photo)).toBe(true);

  await app.generation.deleteConversation(branchId);
  expect(await hasFile(photo)).toBe(false);
});

test('a photo survives in a draft whose text is cleared', async () => {
  const draftPhoto = await app.addPhoto('draft', SITE_ID);
  await saveDraftText(app.database, SITE_ID, '');

  await app.generation.deleteConversation(CHAT_ID);

  expect(await hasFile(draftPhoto)).toBe(true);
});

test('deleting a scope deletes its chats, folders, drafts and files', async () => {
  const folder = { id: 'folder', scope: SITE_ID, name: 'Recipes', order: 0 };
  await app.database.write([], (session) => session.insert(folders).values(folder));
  await app.addPhoto('draft', SITE_ID);
  await app.addPhoto('draft', CHAT_ID);

  await app.generation.deleteScope(SITE_ID);

  expect(await findConversation(app.database, CHAT_ID)).toBeNull();
  expect(await app.database.read((session) => session.select().from(folders))).toEqual([]);
  expect(await app.services.files.getSize('attachments')).toBe(0);
});

test('deleting a scope leaves the reply and the photos of another scope', async () => {
  const devicePhoto = await app.addPhoto('device', DEVICE_SCOPE);
  const deviceChat = { ...LOCAL_MODEL, scope: DEVICE_SCOPE, conversationId: 'device-chat' };
  await app.sendText('Look', { ...deviceChat, attachmentIds: [devicePhoto.id] });

  await app.generation.deleteScope(SITE_ID);

  expect((await app.answerWith('A loaf', 'device')).state).toBe('done');
  expect(await hasFile(devicePhoto)).toBe(true);
});

test('a launch deletes the files of an interrupted deletion', async () => {
  await deleteConversationRows(app.database, CHAT_ID);

  await app.relaunch();

  expect(await hasFile(photo)).toBe(false);
});

test('a launch deletes only the drafts whose conversation or site is gone', async () => {
  const keys = [CHAT_ID, SITE_ID, DEVICE_SCOPE, 'deleted'];
  for (const key of keys) await saveDraftText(app.database, key, 'Text');

  const { database } = await app.relaunch();

  const texts = await Promise.all(keys.map((key) => readDraftText(database, key)));
  expect(texts).toEqual(['Text', 'Text', 'Text', '']);
});

test('a launch deletes only the file whose row was never stored', async () => {
  const { files } = app.services;
  await files.importFile(await writeTemporaryFile('image'), 'attachments/orphan.png');

  await app.relaunch();

  expect(await files.listPaths('attachments')).toEqual([photo.localPath]);
});
