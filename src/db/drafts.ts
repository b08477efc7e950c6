import { and, eq, ne, notExists, notInArray } from 'drizzle-orm';

import { DEVICE_SCOPE } from '@/domain/scope';

import type { Database } from './database';
import { conversations, draftAttachments, drafts, messages, sites } from './schema';

/** `key` is the conversation id, or the scope for a new chat. Returns '' when there is no draft. */
export async function readDraftText(database: Database, key: string): Promise<string> {
  const [draft] = await database.read((session) =>
    session.select().from(drafts).where(eq(drafts.key, key)),
  );
  return draft?.text ?? '';
}

/** Keeps the draft's photos. A draft with neither text nor photos has no row. */
export function saveDraftText(database: Database, key: string, text: string): Promise<void> {
  return database.write(['drafts'], async (session) => {
    await session
      .insert(drafts)
      .values({ key, text })
      .onConflictDoUpdate({ target: drafts.key, set: { text } });
    if (text !== '') return;
    const photos = session
      .select()
      .from(draftAttachments)
      .where(eq(draftAttachments.draftKey, key));
    await session.delete(drafts).where(and(eq(drafts.key, key), notExists(photos)));
  });
}

/** Deletes drafts that a closing composer saved after their conversation or site was deleted. */
export async function deleteOrphanedDrafts(database: Database): Promise<void> {
  await database.write(['drafts'], (session) =>
    session
      .delete(drafts)
      .where(
        and(
          ne(drafts.key, DEVICE_SCOPE),
          notInArray(drafts.key, session.select({ id: sites.id }).from(sites)),
          notInArray(drafts.key, session.select({ id: conversations.id }).from(conversations)),
          notInArray(drafts.key, session.select({ id: messages.id }).from(messages)),
        ),
      ),
  );
}
