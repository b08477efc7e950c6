import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Attachment } from '@/domain/attachment';

import type { Database } from './database';
import { attachments, draftAttachments, drafts } from './schema';

/** In the order they were added. */
export function listDraftAttachments(database: Database, draftKey: string): Promise<Attachment[]> {
  return database.read((session) =>
    session
      .select(getTableColumns(attachments))
      .from(draftAttachments)
      .innerJoin(attachments, eq(attachments.id, draftAttachments.attachmentId))
      .where(eq(draftAttachments.draftKey, draftKey))
      .orderBy(sql`${draftAttachments}.rowid`),
  );
}

/** One transaction, so that the cleanup never sees the attachment without its reference. */
export function addDraftAttachment(
  database: Database,
  draftKey: string,
  attachment: Attachment,
): Promise<void> {
  return database.write(['drafts'], async (session) => {
    await session.insert(drafts).values({ key: draftKey, text: '' }).onConflictDoNothing();
    await session.insert(attachments).values(attachment);
    await session.insert(draftAttachments).values({ draftKey, attachmentId: attachment.id });
  });
}

export async function removeDraftAttachment(
  database: Database,
  draftKey: string,
  attachmentId: string,
): Promise<void> {
  await database.write(['drafts'], (session) =>
    session
      .delete(draftAttachments)
      .where(
        and(
          eq(draftAttachments.draftKey, draftKey),
          eq(draftAttachments.attachmentId, attachmentId),
        ),
      ),
  );
}
