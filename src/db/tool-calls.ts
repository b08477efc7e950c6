import { and, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';

import type { ToolCall, ToolCallStatus, ToolOutcome } from '@/domain/tool-call';

import type { Database, Session } from './database';
import { selectIdList } from './message-tree-sql';
import { messages, toolCalls } from './schema';

const { originalId, originId: _originId, ...toolCallColumns } = getTableColumns(toolCalls);

const REQUEST_ORDER = sql`tool_calls.rowid`;

const STATUSES_WITHOUT_OUTCOME: ToolCallStatus[] = ['running', 'awaiting', 'approved', 'unknown'];

/** Matches a call and its copies in branched conversations. */
function matchCopiesOf(id: string): SQL {
  return eq(originalId, sql`(select original_id from tool_calls where id = ${id})`);
}

export function selectToolCallsOfMessages(
  session: Session,
  messageIds: string[],
): Promise<ToolCall[]> {
  return session
    .select(toolCallColumns)
    .from(toolCalls)
    .where(inArray(toolCalls.messageId, selectIdList(messageIds)))
    .orderBy(REQUEST_ORDER);
}

export async function findToolCall(database: Database, id: string): Promise<ToolCall | null> {
  const [call] = await database.read((session) =>
    session.select(toolCallColumns).from(toolCalls).where(eq(toolCalls.id, id)),
  );
  return call ?? null;
}

/** The call that is next to be decided. Its query topic is `messages`. */
export async function findAwaitingToolCall(
  database: Database,
  conversationId: string,
): Promise<ToolCall | null> {
  // CROSS JOIN makes SQLite start from the few awaiting calls, not the conversation's messages.
  const [call] = await database.read((session) =>
    session
      .select(toolCallColumns)
      .from(toolCalls)
      .crossJoin(messages)
      .where(
        and(
          eq(toolCalls.status, 'awaiting'),
          eq(messages.id, toolCalls.messageId),
          eq(messages.conversationId, conversationId),
        ),
      )
      .orderBy(REQUEST_ORDER)
      .limit(1),
  );
  return call ?? null;
}

/**
 * Also updates the call's copies. Keeps an outcome that is already known, and keeps a rejection
 * unless the site ran the call regardless.
 */
export async function recordToolOutcome(
  database: Database,
  id: string,
  outcome: ToolOutcome,
): Promise<void> {
  const replaceableStatuses = STATUSES_WITHOUT_OUTCOME.concat(
    outcome.status === 'done' ? 'rejected' : [],
  );
  await database.write(['messages'], (session) =>
    session
      .update(toolCalls)
      .set(outcome)
      .where(and(matchCopiesOf(id), inArray(toolCalls.status, replaceableStatuses))),
  );
}

/** Also marks the call's copies, so that no branch offers the same Undo again. */
export async function markToolCallUndone(database: Database, id: string): Promise<void> {
  await database.write(['messages'], (session) =>
    session.update(toolCalls).set({ isUndone: true }).where(matchCopiesOf(id)),
  );
}
