import { dequal } from 'dequal';
import { and, eq } from 'drizzle-orm';

import type { BranchMessage, Message } from '@/domain/message';

import { selectAttachmentsOfMessages } from './attachments';
import type { Database } from './database';
import { listDraftAttachments } from './draft-attachments';
import { draftAttachments, drafts, messages } from './schema';

/** An edit in progress. It is a draft whose key is `questionId`. */
export interface EditDraft extends Pick<Message, 'isImageRequest' | 'isLocalOnly'> {
  questionId: string;
  text: string;
  originalText: string;
}

/** Copies the text and the photo links of `question` into a draft. */
export function createEditDraft(database: Database, question: BranchMessage): Promise<void> {
  return database.write(['drafts'], async (session) => {
    await session.insert(drafts).values({ key: question.id, text: question.text });
    for (const { id } of question.attachments) {
      await session.insert(draftAttachments).values({ draftKey: question.id, attachmentId: id });
    }
  });
}

export async function findEditDraft(
  database: Database,
  conversationId: string,
): Promise<EditDraft | null> {
  const [draft] = await database.read((session) =>
    session
      .select({
        questionId: drafts.key,
        text: drafts.text,
        originalText: messages.text,
        isImageRequest: messages.isImageRequest,
        isLocalOnly: messages.isLocalOnly,
      })
      .from(drafts)
      // CROSS JOIN makes SQLite scan the few drafts instead of the conversation's messages.
      .crossJoin(messages)
      .where(and(eq(messages.id, drafts.key), eq(messages.conversationId, conversationId))),
  );
  return draft ?? null;
}

export async function hasEditChanges(database: Database, draft: EditDraft): Promise<boolean> {
  if (draft.text !== draft.originalText) return true;
  const photos = await listDraftAttachments(database, draft.questionId);
  const originalPhotos = await database.read((session) =>
    selectAttachmentsOfMessages(session, [draft.questionId]),
  );
  return !dequal(
    photos.map(({ id }) => id),
    originalPhotos.map(({ id }) => id),
  );
}

/** Never inserts or deletes the row: empty `text` keeps the edit, and an ended edit stays ended. */
export async function updateEditDraftText(
  database: Database,
  questionId: string,
  text: string,
): Promise<void> {
  await database.write(['drafts'], (session) =>
    session.update(drafts).set({ text }).where(eq(drafts.key, questionId)),
  );
}

export async function deleteEditDraft(database: Database, questionId: string): Promise<void> {
  await database.write(['drafts'], (session) =>
    session.delete(drafts).where(eq(drafts.key, questionId)),
  );
}
