import { and, eq, inArray, isNull, or } from 'drizzle-orm';

import type { ModelRef } from '@/domain/model';
import { isLocalOnlyModel, isUnsentQuestion } from '@/domain/privacy';

import type { Session } from './database';
import { matchChildrenOf, selectBranchMessages } from './messages';
import { attachments, messageAttachments, messages } from './schema';

/** The question, and its edits and copies that share a photo of it that was never uploaded. */
function selectRelatedQuestions(
  session: Session,
  questionId: string,
): Promise<{ id: string; conversationId: string }[]> {
  const unsentPhotoIds = session
    .select({ id: attachments.id })
    .from(messageAttachments)
    .innerJoin(attachments, eq(attachments.id, messageAttachments.attachmentId))
    .where(and(eq(messageAttachments.messageId, questionId), isNull(attachments.uploadId)));
  const sharingIds = session
    .select({ id: messageAttachments.messageId })
    .from(messageAttachments)
    .where(inArray(messageAttachments.attachmentId, unsentPhotoIds));
  return session
    .select({ id: messages.id, conversationId: messages.conversationId })
    .from(messages)
    .where(or(eq(messages.id, questionId), inArray(messages.id, sharingIds)));
}

/** When an on-device model answers `questionId`, keeps what was never sent on the device for good. */
export async function markUnsentQuestionsLocalOnly(
  session: Session,
  questionId: string,
  modelRef: ModelRef,
): Promise<void> {
  if (!isLocalOnlyModel(modelRef)) return;
  for (const { id, conversationId } of await selectRelatedQuestions(session, questionId)) {
    const isChild = matchChildrenOf(conversationId, id);
    if (!isUnsentQuestion(await selectBranchMessages(session, isChild))) continue;
    await session
      .update(messages)
      .set({ isLocalOnly: true })
      .where(or(eq(messages.id, id), and(isChild, eq(messages.role, 'assistant'))));
  }
}
