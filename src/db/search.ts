import { sql } from 'drizzle-orm';

import type { Message, MessageRole } from '@/domain/message';
import { DEVICE_SCOPE, type Scope } from '@/domain/scope';
import { parseSearchQuery } from '@/domain/search-terms';

import type { Database, Session } from './database';
import { buildMatchExpression } from './search-expression';
import { updateSearchIndex } from './search-index';

const PAGE_SIZE = 15;
/** The number of matching entries that one statement groups into conversations. */
const MATCH_WINDOW_SIZE = 200;

export interface SearchResult {
  conversationId: string;
  scope: Scope;
  title: string;
  folderName: string | null;
  /** The time of `message`, or of the conversation's last update. */
  date: Date;
  /** The conversation's newest matching message. Null when only the title matches. */
  message: Pick<Message, 'id' | 'role' | 'text'> | null;
}

export interface SearchCursor {
  /** The search continues with the entries below this id. */
  entryId: number;
  /** The conversations that earlier results list. */
  conversationSequences: number[];
}

export interface SearchPage {
  results: SearchResult[];
  nextCursor: SearchCursor | null;
}

interface SearchInput {
  /** Searched together with the device scope. */
  scope: Scope;
  query: string;
}

type ResultRow = [
  entryId: number,
  conversationSequence: number,
  windowMatchCount: number,
  conversationId: string,
  scope: Scope,
  title: string,
  folderName: string | null,
  timestamp: number,
  messageId: string | null,
  role: MessageRole,
  text: string,
];

const FIRST_CURSOR: SearchCursor = { entryId: Number.MAX_SAFE_INTEGER, conversationSequences: [] };

/**
 * Orders by rowid, which FTS5 returns without a sort, so it stops at the end of the window. The
 * window starts at an unlisted entry, because skipping a long conversation is cheaper outside FTS5.
 */
function selectResultRows(
  session: Session,
  expression: string,
  cursor: SearchCursor,
  limit: number,
): Promise<ResultRow[]> {
  return session.values<ResultRow>(sql`
    WITH listed AS (
      SELECT value FROM json_each(${JSON.stringify(cursor.conversationSequences)})
    ), matches AS (
      SELECT entry.* FROM search_index
      CROSS JOIN search_entries AS entry ON entry.id = search_index.rowid
      WHERE search_index MATCH ${expression}
        AND search_index.rowid <= (
          SELECT id FROM search_entries
          WHERE id < ${cursor.entryId} AND conversation_sequence NOT IN listed
          ORDER BY id DESC LIMIT 1)
        AND entry.conversation_sequence NOT IN listed
      ORDER BY search_index.rowid DESC
      LIMIT ${MATCH_WINDOW_SIZE}
    ), newest AS (
      SELECT max(id) AS id, conversation_sequence, max(message_sequence) AS message_sequence
      FROM matches GROUP BY conversation_sequence ORDER BY 1 DESC LIMIT ${limit}
    )
    SELECT newest.id, conversation.sequence, (SELECT count(*) FROM matches),
      conversation.id, conversation.scope, conversation.title, folder.name,
      coalesce(message.created_at, conversation.updated_at), message.id, message.role, message.text
    FROM newest
    JOIN conversations AS conversation ON conversation.sequence = newest.conversation_sequence
    LEFT JOIN folders AS folder ON folder.id = conversation.folder_id
    LEFT JOIN messages AS message ON message.sequence = newest.message_sequence
    ORDER BY newest.id DESC`);
}

function toSearchResult(row: ResultRow): SearchResult {
  const [, , , conversationId, scope, title, folderName, timestamp, messageId, role, text] = row;
  const message = messageId === null ? null : { id: messageId, role, text };
  return { conversationId, scope, title, folderName, date: new Date(timestamp), message };
}

/** One result for each conversation that matches `query`, the newest match first. */
export async function searchConversations(
  database: Database,
  { scope, query }: SearchInput,
  startCursor: SearchCursor | null,
): Promise<SearchPage> {
  const phrases = parseSearchQuery(query);
  if (phrases.length === 0) return { results: [], nextCursor: null };

  await updateSearchIndex(database);
  return database.read(async (session) => {
    const expression = await buildMatchExpression(session, [scope, DEVICE_SCOPE], phrases);
    const results: SearchResult[] = [];
    let cursor = startCursor ?? FIRST_CURSOR;

    while (results.length < PAGE_SIZE) {
      const rows = await selectResultRows(session, expression, cursor, PAGE_SIZE - results.length);
      results.push(...rows.map(toSearchResult));

      const [entryId = 0, , windowMatchCount = 0] = rows.at(-1) ?? [];
      if (windowMatchCount < MATCH_WINDOW_SIZE && results.length < PAGE_SIZE) {
        return { results, nextCursor: null };
      }
      const sequences = rows.map(([, conversationSequence]) => conversationSequence);
      cursor = { entryId, conversationSequences: [...cursor.conversationSequences, ...sequences] };
    }
    return { results, nextCursor: cursor };
  });
}
