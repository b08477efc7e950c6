import { and, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';

import { type BranchMessage, type Message, UNFINISHED_STATES } from '@/domain/message';
import type { RejectionReason } from '@/domain/tool-call';

import { selectAttachmentsOfMessages } from './attachments';
import type { Database, Session, Topic } from './database';
import { messages } from './schema';
import { closeToolCalls } from './tool-call-decisions';
import { selectToolCallsOfMessages } from './tool-calls';

export type ReplyContent = Pick<Message, 'text' | 'reasoning' | 'notices'>;

const { sequence, ...messageColumns } = getTableColumns(messages);

const SIBLINGS = sql`
  from messages sibling
  where sibling.conversation_id = messages.conversation_id
    and sibling.parent_id is messages.parent_id`;

export async function selectMessage(session: Session, id: string): Promise<Message | null> {
  const [message] = await session.select(messageColumns).from(messages).where(eq(messages.id, id));
  return message ?? null;
}

export function matchChildrenOf(conversationId: string, parentId: string | null): SQL {
  return sql`${messages.conversationId} = ${conversationId} and ${messages.parentId} is ${parentId}`;
}

/** The messages that match `condition`, oldest first. */
export async function selectBranchMessages(
  session: Session,
  condition: SQL,
): Promise<BranchMessage[]> {
  const rows = await session
    .select({
      ...messageColumns,
      siblingIndex: sql<number>`(select count(*) ${SIBLINGS} and sibling.sequence < messages.sequence)`,
      siblingCount: sql<number>`(select count(*) ${SIBLINGS})`,
    })
    .from(messages)
    .where(condition)
    .orderBy(sequence);

  const messagesById = new Map<string, BranchMessage>(
    rows.map((row) => [row.id, { ...row, attachments: [], toolCalls: [] }]),
  );
  const ids = [...messagesById.keys()];
  for (const { messageId, ...attachment } of await selectAttachmentsOfMessages(session, ids)) {
    messagesById.get(messageId)?.attachments.push(attachment);
  }
  for (const call of await selectToolCallsOfMessages(session, ids)) {
    messagesById.get(call.messageId)?.toolCalls.push(call);
  }
  return [...messagesById.values()];
}

export function listUnfinishedReplies(database: Database): Promise<Message[]> {
  return database.read((session) =>
    session.select(messageColumns).from(messages).where(inArray(messages.state, UNFINISHED_STATES)),
  );
}

/** Does nothing once the reply has ended. */
export async function saveReplyCheckpoint(
  database: Database,
  topics: Topic[],
  messageId: string,
  content: ReplyContent,
): Promise<void> {
  await database.write(topics, (session) =>
    session
      .update(messages)
      .set({ ...content, state: 'streaming' })
      .where(and(eq(messages.id, messageId), inArray(messages.state, UNFINISHED_STATES))),
  );
}

/** Stores the final state, and rejects the calls that still await a decision. */
export function saveReplyEnd(
  database: Database,
  messageId: string,
  end: ReplyContent & Pick<Message, 'state' | 'failure'>,
  rejectionReason: RejectionReason,
): Promise<void> {
  return database.write(['messages'], async (session) => {
    await session.update(messages).set(end).where(eq(messages.id, messageId));
    await closeToolCalls(session, messageId, rejectionReason);
  });
}
