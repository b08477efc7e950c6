import { eq, getTableColumns, inArray, or, type SQL, sql } from 'drizzle-orm';

import type { Conversation, ConversationSettings } from '@/domain/conversation';
import { createBranchTitle } from '@/domain/conversation-title';
import { FailureError } from '@/domain/failure';
import { isUnfinished, type Message } from '@/domain/message';
import type { Scope } from '@/domain/scope';

import { copyPath } from './copy-path';
import type { Database, Session } from './database';
import { selectMessage } from './messages';
import { conversations, drafts, folders, messages } from './schema';

export interface StoredConversation extends Conversation {
  /** Set on a branch: the conversation that its chain of branches started from. */
  originId: string | null;
}

const { sequence: _sequence, ...conversationColumns } = getTableColumns(conversations);

export async function selectConversation(
  session: Session,
  id: string,
): Promise<StoredConversation | null> {
  const [conversation] = await session
    .select(conversationColumns)
    .from(conversations)
    .where(eq(conversations.id, id));
  return conversation ?? null;
}

/** Rejects with a `FailureError` when the message has been deleted. */
export async function requireMessage(
  session: Session,
  messageId: string,
): Promise<{ message: Message; conversation: StoredConversation }> {
  const message = await selectMessage(session, messageId);
  const conversation = message && (await selectConversation(session, message.conversationId));
  if (message && conversation) return { message, conversation };
  throw new FailureError({
    kind: 'invalidInput',
    title: 'This chat was deleted',
    detail: 'Start a new chat to continue.',
  });
}

export function findConversation(database: Database, id: string): Promise<Conversation | null> {
  return database.read((session) => selectConversation(session, id));
}

/** Does nothing for a chat that has no row yet. Keeps `updatedAt`, and so the list's order. */
export async function updateConversationSettings(
  database: Database,
  id: string,
  changes: Partial<ConversationSettings>,
): Promise<void> {
  await database.write(['conversations'], (session) =>
    session.update(conversations).set(changes).where(eq(conversations.id, id)),
  );
}

/** Reloads no query: only the next request reads `remoteId`. */
export async function saveRemoteId(
  database: Database,
  id: string,
  remoteId: string | null,
): Promise<void> {
  await database.write([], (session) =>
    session.update(conversations).set({ remoteId }).where(eq(conversations.id, id)),
  );
}

/** Copies the path that ends in `messageId` into a new conversation, and returns its id. */
export function branchConversation(
  database: Database,
  messageId: string,
  createId: () => string,
): Promise<string> {
  return database.write(['conversations', 'messages'], async (session) => {
    const { message, conversation } = await requireMessage(session, messageId);
    // Only a leaf can be unfinished, so this check keeps every open tool call out of the copy.
    if (isUnfinished(message)) {
      throw new FailureError({
        kind: 'invalidInput',
        title: 'This reply isn’t finished',
        detail: 'Wait for it or stop it, then branch.',
      });
    }

    const id = createId();
    const now = new Date();
    await session.insert(conversations).values({
      ...conversation,
      id,
      title: createBranchTitle(conversation.title),
      originId: conversation.originId ?? conversation.id,
      remoteId: null,
      createdAt: now,
      updatedAt: now,
    });
    const currentLeafId = await copyPath(session, messageId, id, createId);
    await session.update(conversations).set({ currentLeafId }).where(eq(conversations.id, id));
    return id;
  });
}

async function deleteMatchingConversations(session: Session, condition: SQL): Promise<void> {
  const ids = session.select({ id: conversations.id }).from(conversations).where(condition);
  const messageIds = session
    .select({ id: messages.id })
    .from(messages)
    .where(inArray(messages.conversationId, ids));
  await session.delete(drafts).where(or(inArray(drafts.key, ids), inArray(drafts.key, messageIds)));
  // The cascade would delete these one statement each, and FTS5 rewrites its tombstones after every
  // statement, which is quadratic.
  await session.run(sql`
    delete from search_entries
    where conversation_sequence in (select sequence from conversations where ${condition})`);
  await session.delete(conversations).where(condition);
}

/** Deletes a conversation with its messages and its drafts. */
export function deleteConversationRows(database: Database, id: string): Promise<void> {
  return database.write(['conversations', 'messages', 'drafts'], (session) =>
    deleteMatchingConversations(session, eq(conversations.id, id)),
  );
}

/** Deletes every conversation, message, draft and folder of a scope. */
export function deleteScopeRows(database: Database, scope: Scope): Promise<void> {
  return database.write(['conversations', 'messages', 'drafts', 'folders'], async (session) => {
    await deleteMatchingConversations(session, eq(conversations.scope, scope));
    await session.delete(drafts).where(eq(drafts.key, scope));
    await session.delete(folders).where(eq(folders.scope, scope));
  });
}
