import type { Attachment } from '@/domain/attachment';
import { CHAT_ID, seedEdit, seedTurn } from '@dev/testing/generation/seed-data';
import { openTestDatabase } from '@dev/testing/node-sql-driver';

import { listUnreferencedAttachments } from './attachments';
import { readWholeBranch } from './branch';
import { deleteConversationRows } from './conversations';
import type { Database } from './database';
import { addDraftAttachment, removeDraftAttachment } from './draft-attachments';
import { deleteOrphanedDrafts } from './drafts';
import {
  createEditDraft,
  deleteEditDraft,
  findEditDraft,
  hasEditChanges,
  updateEditDraftText,
} from './edit-drafts';

const PHOTO: Attachment = {
  id: 'photo',
  localPath: 'attachments/photo.jpg',
  mime: 'image/jpeg',
  width: 4,
  height: 3,
  uploadedUrl: null,
  uploadId: null,
};

let database: Database;
let questionId: string;

async function hasChanges(): Promise<boolean> {
  return hasEditChanges(database, (await findEditDraft(database, CHAT_ID))!);
}

beforeEach(async () => {
  database = await openTestDatabase();
  await addDraftAttachment(database, 'site', PHOTO);
  ({ questionId } = await seedTurn(database, 'Question', { attachmentIds: [PHOTO.id] }));
  const [question] = await readWholeBranch(database, CHAT_ID);
  await createEditDraft(database, question!);
});

test('a new edit has no changes', async () => {
  expect(await hasChanges()).toBe(false);
});

test('removing a photo is a change', async () => {
  await removeDraftAttachment(database, questionId, PHOTO.id);

  expect(await hasChanges()).toBe(true);
});

test('an edit belongs to one conversation', async () => {
  await seedTurn(database, 'Other question', { conversationId: 'other' });

  expect(await findEditDraft(database, 'other')).toBeNull();
});

test('an edit with no text and no photos stays open', async () => {
  await removeDraftAttachment(database, questionId, PHOTO.id);

  await updateEditDraftText(database, questionId, '');

  expect(await findEditDraft(database, CHAT_ID)).toMatchObject({ questionId, text: '' });
});

test('a late save does not reopen a cancelled edit', async () => {
  await deleteEditDraft(database, questionId);

  await updateEditDraftText(database, questionId, 'Late');

  expect(await findEditDraft(database, CHAT_ID)).toBeNull();
});

test('storing the edited turn ends the edit', async () => {
  await seedEdit(database, questionId, 'Edited');

  expect(await findEditDraft(database, CHAT_ID)).toBeNull();
});

test('the cleanup at launch keeps an edit', async () => {
  await deleteOrphanedDrafts(database);

  expect(await findEditDraft(database, CHAT_ID)).toMatchObject({ questionId });
});

test('deleting the conversation releases the photos of its edit', async () => {
  await deleteConversationRows(database, CHAT_ID);

  expect(await listUnreferencedAttachments(database)).toEqual([PHOTO]);
});
