/**
 * Triggers add a `search_entries` row for each title and finished message, and remove deleted ones
 * from the index. SQL cannot tokenize the text, so this module indexes the new entries.
 */
import { sql } from 'drizzle-orm';

import type { MessageRole } from '@/domain/message';
import { getPlainText } from '@/domain/plain-text';
import type { Scope } from '@/domain/scope';
import { extractIndexTerms } from '@/domain/search-terms';

import type { Database, Session } from './database';

/** Other reads and writes run between two batches. */
const BATCH_SIZE = 100;

type UnindexedRow = [id: number, scope: Scope, role: MessageRole | null, text: string];

/** `scope` as a single term. The leading `§` is punctuation, so no search term can equal it. */
export function createScopeTerm(scope: Scope): string {
  return `§${scope.replace(/[^a-z0-9]/gi, '§')}`;
}

async function indexNextBatch(session: Session): Promise<void> {
  const rows = await session.values<UnindexedRow>(sql`
    SELECT entry.id, conversation.scope, message.role, coalesce(message.text, conversation.title)
    FROM search_entries AS entry
    JOIN conversations AS conversation ON conversation.sequence = entry.conversation_sequence
    LEFT JOIN messages AS message ON message.sequence = entry.message_sequence
    WHERE entry.is_indexed = 0
    ORDER BY entry.id
    LIMIT ${BATCH_SIZE}`);

  const documents = JSON.stringify(
    rows.map(([id, scope, role, text]) => {
      const terms = extractIndexTerms(role === null ? text : getPlainText({ role, text }));
      return [id, createScopeTerm(scope), terms.join(' ')];
    }),
  );
  await session.run(sql`
    INSERT INTO search_index (rowid, scope, terms)
    SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(${documents})`);
  await session.run(sql`
    UPDATE search_entries SET is_indexed = 1
    WHERE id IN (SELECT value ->> 0 FROM json_each(${documents}))`);
}

async function hasUnindexedEntries(session: Session): Promise<boolean> {
  const rows = await session.values(sql`SELECT 1 FROM search_entries WHERE is_indexed = 0 LIMIT 1`);
  return rows.length > 0;
}

export async function updateSearchIndex(database: Database): Promise<void> {
  while (await database.read(hasUnindexedEntries)) await database.write([], indexNextBatch);
}

/** Indexes new entries after each write, so that a search finds no backlog. */
export function startSearchIndexing(database: Database): void {
  database.subscribe((topics) => {
    if (!topics.includes('messages') && !topics.includes('conversations')) return;
    // After a failure the entries stay unindexed, and the next search retries and reports it.
    updateSearchIndex(database).catch(() => undefined);
  });
}
