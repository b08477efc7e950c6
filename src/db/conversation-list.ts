import { and, desc, eq, sql } from 'drizzle-orm';

import type { Conversation } from '@/domain/conversation';
import { parseDisplayName } from '@/domain/display-name';
import type { Scope } from '@/domain/scope';

import type { Database } from './database';
import { conversations } from './schema';

const PAGE_SIZE = 30;
const MAX_TITLE_LENGTH = 120;

export type ConversationSummary = Pick<
  Conversation,
  'id' | 'scope' | 'folderId' | 'title' | 'modelRef' | 'modelName' | 'updatedAt'
>;

export interface ConversationFilter {
  scope: Scope;
  /** Null selects every conversation of `scope`. */
  folderId: string | null;
}

/** The sort key of a page's last row. `sequence` orders rows with the same `updatedAt`. */
export interface ConversationCursor {
  updatedAt: number;
  sequence: number;
}

export interface ConversationPage {
  conversations: ConversationSummary[];
  nextCursor: ConversationCursor | null;
}

/** Most recently updated first. Each page is one index range, so its cost is constant. */
export async function readConversationPage(
  database: Database,
  { scope, folderId }: ConversationFilter,
  cursor: ConversationCursor | null,
): Promise<ConversationPage> {
  const { id, title, modelRef, modelName, updatedAt, sequence } = conversations;
  const rows = await database.read((session) =>
    session
      .select({
        id,
        scope: conversations.scope,
        folderId: conversations.folderId,
        title,
        modelRef,
        modelName,
        updatedAt,
        sequence,
      })
      .from(conversations)
      .where(
        and(
          folderId === null ? eq(conversations.scope, scope) : eq(conversations.folderId, folderId),
          cursor
            ? sql`(${updatedAt}, ${sequence}) < (${cursor.updatedAt}, ${cursor.sequence})`
            : undefined,
        ),
      )
      .orderBy(desc(updatedAt), desc(sequence))
      .limit(PAGE_SIZE),
  );

  const lastRow = rows[PAGE_SIZE - 1];
  return {
    conversations: rows,
    nextCursor: lastRow
      ? { updatedAt: lastRow.updatedAt.getTime(), sequence: lastRow.sequence }
      : null,
  };
}

export function countConversations(database: Database, scope: Scope): Promise<number> {
  return database.read(async (session) =>
    session.$count(conversations, eq(conversations.scope, scope)),
  );
}

/** Keeps `updatedAt`, so the conversation stays at its position in the list. */
export async function updateConversationTitle(
  database: Database,
  conversationId: string,
  input: string,
): Promise<void> {
  const title = parseDisplayName(input, MAX_TITLE_LENGTH);
  await database.write(['conversations'], (session) =>
    session.update(conversations).set({ title }).where(eq(conversations.id, conversationId)),
  );
}

export async function updateConversationFolder(
  database: Database,
  conversationId: string,
  folderId: string | null,
): Promise<void> {
  await database.write(['conversations'], (session) =>
    session.update(conversations).set({ folderId }).where(eq(conversations.id, conversationId)),
  );
}
