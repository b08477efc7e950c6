import { and, eq } from 'drizzle-orm';

import type { ConversationSettings, ModelChoice } from '@/domain/conversation';
import { createConversationTitle } from '@/domain/conversation-title';
import { FailureError } from '@/domain/failure';
import type { Message } from '@/domain/message';
import { assertModelAllowed, isLocalOnlyModel } from '@/domain/privacy';
import type { Scope } from '@/domain/scope';

import { linkAttachments } from './attachments';
import { findBranchOffset } from './branch';
import { requireMessage, selectConversation, type StoredConversation } from './conversations';
import type { Database, Session } from './database';
import { markUnsentQuestionsLocalOnly } from './local-only-questions';
import { conversations, drafts, folders, messages } from './schema';

/** A stored question and its pending reply. */
export interface Turn {
  /** Holds the model and the settings for the reply. */
  conversation: StoredConversation;
  questionId: string;
  replyId: string;
  isImageRequest: boolean;
}

interface Question {
  text: string;
  attachmentIds: string[];
}

interface NewQuestion extends Question {
  conversationId: string;
  scope: Scope;
  settings: ConversationSettings;
  isImageRequest: boolean;
}

type MessageFields = Pick<
  Message,
  'id' | 'parentId' | 'role' | 'text' | 'state' | 'isImageRequest'
>;

async function insertMessage(
  session: Session,
  conversation: StoredConversation,
  fields: MessageFields,
): Promise<void> {
  const { id: conversationId, modelRef, modelName } = conversation;
  if (fields.isImageRequest && modelRef.kind === 'local') {
    throw new FailureError({
      kind: 'model',
      title: 'On-device models can’t create images',
      detail: 'Pick one of your site’s image models, then try again.',
    });
  }
  await session.insert(messages).values({
    ...fields,
    conversationId,
    modelRef,
    modelName,
    isLocalOnly: isLocalOnlyModel(modelRef),
    createdAt: new Date(),
  });
}

/** Adds the pending reply as the new leaf, and stores the settings in `turn.conversation`. */
async function insertReply(session: Session, turn: Turn): Promise<Turn> {
  const { conversation, questionId, replyId, isImageRequest } = turn;
  await markUnsentQuestionsLocalOnly(session, questionId, conversation.modelRef);
  await insertMessage(session, conversation, {
    id: replyId,
    parentId: questionId,
    role: 'assistant',
    text: '',
    state: 'pending',
    isImageRequest,
  });
  const { modelRef, modelName, toolsEnabled, extensionIds } = conversation;
  const settings = { modelRef, modelName, toolsEnabled, extensionIds };
  await session
    .update(conversations)
    .set({ ...settings, currentLeafId: replyId, updatedAt: new Date() })
    .where(eq(conversations.id, conversation.id));
  return turn;
}

async function insertQuestionAndReply(
  session: Session,
  conversation: StoredConversation,
  question: Question & Pick<Message, 'parentId' | 'isImageRequest'>,
  createId: () => string,
): Promise<Turn> {
  const { parentId, isImageRequest } = question;
  const questionId = createId();
  await insertMessage(session, conversation, {
    id: questionId,
    parentId,
    role: 'user',
    text: question.text.trim(),
    state: 'done',
    isImageRequest,
  });
  await linkAttachments(session, questionId, question.attachmentIds);
  return insertReply(session, { conversation, questionId, replyId: createId(), isImageRequest });
}

async function insertConversation(
  session: Session,
  { conversationId, scope, settings, text }: NewQuestion,
): Promise<StoredConversation> {
  // The folder can be deleted, or the scope switched, while the first message is being written.
  const [folder] = await session
    .select({ id: folders.id })
    .from(folders)
    .where(and(eq(folders.id, settings.folderId ?? ''), eq(folders.scope, scope)));
  const now = new Date();
  const conversation: StoredConversation = {
    ...settings,
    id: conversationId,
    scope,
    folderId: folder?.id ?? null,
    title: createConversationTitle(text),
    currentLeafId: null,
    remoteId: null,
    originId: null,
    createdAt: now,
    updatedAt: now,
  };
  await session.insert(conversations).values(conversation);
  return conversation;
}

/** Appends a turn to the visible branch and deletes the draft that it was written in. */
export function storeNewTurn(
  database: Database,
  question: NewQuestion,
  createId: () => string,
): Promise<Turn> {
  return database.write(['conversations', 'messages', 'drafts'], async (session) => {
    const existing = await selectConversation(session, question.conversationId);
    const conversation = existing
      ? { ...existing, ...question.settings }
      : await insertConversation(session, question);
    assertModelAllowed(conversation.scope, null, conversation.modelRef);

    await session.delete(drafts).where(eq(drafts.key, existing?.id ?? question.scope));
    const fields = { ...question, parentId: conversation.currentLeafId };
    return insertQuestionAndReply(session, conversation, fields, createId);
  });
}

async function requireAnswerableMessage(
  session: Session,
  messageId: string,
  model: ModelChoice | undefined,
): Promise<{ message: Message; conversation: StoredConversation }> {
  const { message, conversation } = await requireMessage(session, messageId);
  const { modelRef, modelName } = model ?? conversation;
  assertModelAllowed(conversation.scope, message, modelRef);
  return { message, conversation: { ...conversation, modelRef, modelName } };
}

/** Adds a turn whose question is a sibling of the question `messageId`, and deletes its draft. */
export function storeEditedTurn(
  database: Database,
  edit: Question & { messageId: string; model?: ModelChoice },
  createId: () => string,
): Promise<Turn> {
  return database.write(['conversations', 'messages', 'drafts'], async (session) => {
    const { message, conversation } = await requireAnswerableMessage(
      session,
      edit.messageId,
      edit.model,
    );
    if (message.role !== 'user') throw new Error(`Message ${message.id} is not a question`);
    await session.delete(drafts).where(eq(drafts.key, message.id));
    const fields = { ...edit, parentId: message.parentId, isImageRequest: message.isImageRequest };
    return insertQuestionAndReply(session, conversation, fields, createId);
  });
}

/**
 * Adds a reply to the question `messageId`, or to the question of the reply `messageId`. Returns
 * null when the message is not on the visible branch, as after the first of two quick taps.
 */
export function storeRegeneratedTurn(
  database: Database,
  { messageId, model }: { messageId: string; model?: ModelChoice },
  createId: () => string,
): Promise<Turn | null> {
  return database.write(['conversations', 'messages'], async (session) => {
    const { message, conversation } = await requireAnswerableMessage(session, messageId, model);
    const questionId = message.role === 'user' ? message.id : message.parentId;
    if (questionId === null || (await findBranchOffset(session, messageId)) === null) return null;

    const { isImageRequest } = message;
    const turn = { conversation, questionId, replyId: createId(), isImageRequest };
    return insertReply(session, turn);
  });
}
