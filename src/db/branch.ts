import { eq, inArray } from 'drizzle-orm';

import type { BranchMessage, Message } from '@/domain/message';

import { selectConversation } from './conversations';
import type { Database, Session } from './database';
import { selectBranchOffset, selectNewestLeafId, selectPathSequences } from './message-tree-sql';
import { matchChildrenOf, selectBranchMessages, selectMessage } from './messages';
import { conversations, messages } from './schema';

export interface BranchRange {
  /** The number of newer messages to skip. Only their ids are read. */
  offset: number;
  limit: number;
}

export interface BranchWindow {
  /** Oldest first. */
  messages: BranchMessage[];
  hasOlder: boolean;
}

async function selectWindow(
  session: Session,
  leafId: string,
  range: Partial<BranchRange>,
): Promise<BranchWindow> {
  const isInRange = inArray(messages.sequence, selectPathSequences(leafId, range));
  const rows = await selectBranchMessages(session, isInRange);
  return { messages: rows, hasOlder: Boolean(rows[0]?.parentId) };
}

/** Reads part of the visible branch, by default all of it. Empty for an unknown conversation. */
export function readBranchWindow(
  database: Database,
  conversationId: string,
  range: Partial<BranchRange> = {},
): Promise<BranchWindow> {
  return database.read(async (session) => {
    const conversation = await selectConversation(session, conversationId);
    if (!conversation?.currentLeafId) return { messages: [], hasOlder: false };
    return selectWindow(session, conversation.currentLeafId, range);
  });
}

/** The visible branch, oldest first. */
export async function readWholeBranch(
  database: Database,
  conversationId: string,
): Promise<BranchMessage[]> {
  return (await readBranchWindow(database, conversationId)).messages;
}

/** Reads the last `limit` messages of the path that ends in `messageId`, visible or not. */
export function readPathEnd(
  database: Database,
  messageId: string,
  limit: number,
): Promise<BranchWindow> {
  return database.read((session) => selectWindow(session, messageId, { limit }));
}

/** The steps from the visible leaf to a message; null when it is not on the visible branch. */
export async function findBranchOffset(
  session: Session,
  messageId: string,
): Promise<number | null> {
  const [row] = await session.values<[number]>(selectBranchOffset(messageId));
  return row?.[0] ?? null;
}

/** Returns the offset of `message` on the branch that it shows. */
async function showNewestLeaf(
  session: Session,
  message: Pick<Message, 'id' | 'conversationId'>,
): Promise<number> {
  await session
    .update(conversations)
    .set({ currentLeafId: selectNewestLeafId(message.id) })
    .where(eq(conversations.id, message.conversationId));
  return (await findBranchOffset(session, message.id)) ?? 0;
}

/**
 * Shows the newest leaf of the previous or next sibling, and returns that sibling's offset from the
 * leaf. Past either end nothing changes, and the offset is that of `messageId`.
 */
export function switchSibling(
  database: Database,
  messageId: string,
  direction: -1 | 1,
): Promise<number> {
  return database.write(['conversations', 'messages'], async (session) => {
    const message = await selectMessage(session, messageId);
    if (!message) return 0;
    const siblings = await session
      .select({ id: messages.id, conversationId: messages.conversationId })
      .from(messages)
      .where(matchChildrenOf(message.conversationId, message.parentId))
      .orderBy(messages.sequence);
    const sibling = siblings[siblings.findIndex(({ id }) => id === messageId) + direction];
    if (sibling) return showNewestLeaf(session, sibling);
    return (await findBranchOffset(session, messageId)) ?? 0;
  });
}

/**
 * Makes a message visible and returns its offset from the leaf, or 0 for an unknown message. The
 * leaf stays when the message is already on the visible branch.
 */
export async function selectBranchOfMessage(
  database: Database,
  messageId: string,
): Promise<number> {
  const offset = await database.read((session) => findBranchOffset(session, messageId));
  if (offset !== null) return offset;
  return database.write(['conversations', 'messages'], async (session) => {
    const message = await selectMessage(session, messageId);
    return message ? showNewestLeaf(session, message) : 0;
  });
}
