import { eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';

import type { Session } from './database';
import { selectIdList, selectPathSequences } from './message-tree-sql';
import { messageAttachments, messages, toolCalls } from './schema';

/** `parentCopyId` is the copy of a message's parent, or of a tool call's message. */
interface CopyIds {
  sourceId: string;
  copyId: string;
  parentCopyId: string | null;
}

const SOURCE_ID = sql<string>`copy.value ->> 'sourceId'`;
const COPY_ID = sql<string>`copy.value ->> 'copyId'`.as('copy_id');
const PARENT_COPY_ID = sql<string>`copy.value ->> 'parentCopyId'`.as('parent_copy_id');

/** The table `copy`, with a row for each entry. The content itself never leaves SQLite. */
function createCopyTable(entries: CopyIds[]): SQL {
  return sql`json_each(${JSON.stringify(entries)}) copy`;
}

async function copyMessages(
  session: Session,
  entries: CopyIds[],
  conversationId: string,
): Promise<void> {
  await session.insert(messages).select(
    session
      .select({
        ...getTableColumns(messages),
        sequence: sql`null`.as('sequence'),
        id: COPY_ID,
        conversationId: sql`${conversationId}`.as('conversation_id'),
        parentId: PARENT_COPY_ID,
      })
      .from(createCopyTable(entries))
      .crossJoin(messages)
      .where(eq(messages.id, SOURCE_ID))
      .orderBy(messages.sequence),
  );
}

async function copyAttachmentLinks(session: Session, messageEntries: CopyIds[]): Promise<void> {
  await session.insert(messageAttachments).select(
    session
      .select({ messageId: COPY_ID, attachmentId: messageAttachments.attachmentId })
      .from(createCopyTable(messageEntries))
      .crossJoin(messageAttachments)
      .where(eq(messageAttachments.messageId, SOURCE_ID))
      .orderBy(sql`message_attachments.rowid`),
  );
}

async function copyToolCalls(
  session: Session,
  messageEntries: CopyIds[],
  createId: () => string,
): Promise<void> {
  const messageCopyIds = new Map(messageEntries.map((entry) => [entry.sourceId, entry.copyId]));
  const calls = await session
    .select({ id: toolCalls.id, messageId: toolCalls.messageId })
    .from(toolCalls)
    .where(inArray(toolCalls.messageId, selectIdList([...messageCopyIds.keys()])));
  const entries = calls.map((call) => ({
    sourceId: call.id,
    copyId: createId(),
    parentCopyId: messageCopyIds.get(call.messageId) ?? null,
  }));
  await session.insert(toolCalls).select(
    session
      .select({ ...getTableColumns(toolCalls), id: COPY_ID, messageId: PARENT_COPY_ID })
      .from(createCopyTable(entries))
      .crossJoin(toolCalls)
      .where(eq(toolCalls.id, SOURCE_ID))
      .orderBy(sql`tool_calls.rowid`),
  );
}

/** Copies the path from the root to `messageId` into a conversation, and returns the new leaf. */
export async function copyPath(
  session: Session,
  messageId: string,
  conversationId: string,
  createId: () => string,
): Promise<string | null> {
  const path = await session
    .select({ id: messages.id })
    .from(messages)
    .where(inArray(messages.sequence, selectPathSequences(messageId)))
    .orderBy(messages.sequence);

  const entries: CopyIds[] = [];
  for (const { id } of path) {
    entries.push({
      sourceId: id,
      copyId: createId(),
      parentCopyId: entries.at(-1)?.copyId ?? null,
    });
  }
  await copyMessages(session, entries, conversationId);
  await copyAttachmentLinks(session, entries);
  await copyToolCalls(session, entries, createId);
  return entries.at(-1)?.copyId ?? null;
}
