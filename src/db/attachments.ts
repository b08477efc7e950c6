import { and, eq, getTableColumns, inArray, notInArray, sql } from 'drizzle-orm';

import type { Attachment, Upload } from '@/domain/attachment';

import type { Database, Session } from './database';
import { selectIdList } from './message-tree-sql';
import { attachments, draftAttachments, messageAttachments } from './schema';

/** In the order they were attached. */
export function selectAttachmentsOfMessages(
  session: Session,
  messageIds: string[],
): Promise<(Attachment & { messageId: string })[]> {
  return session
    .select({ ...getTableColumns(attachments), messageId: messageAttachments.messageId })
    .from(messageAttachments)
    .innerJoin(attachments, eq(attachments.id, messageAttachments.attachmentId))
    .where(inArray(messageAttachments.messageId, selectIdList(messageIds)))
    .orderBy(sql`message_attachments.rowid`);
}

export async function linkAttachments(
  session: Session,
  messageId: string,
  attachmentIds: string[],
): Promise<void> {
  if (attachmentIds.length === 0) return;
  await session
    .insert(messageAttachments)
    .values(attachmentIds.map((attachmentId) => ({ messageId, attachmentId })))
    .onConflictDoNothing();
}

export function saveGeneratedImage(
  database: Database,
  messageId: string,
  image: Attachment,
): Promise<void> {
  return database.write(['messages'], async (session) => {
    await session.insert(attachments).values(image);
    await linkAttachments(session, messageId, [image.id]);
  });
}

/** Reloads no query: the chat shows the local file. */
export async function saveUpload(
  database: Database,
  attachmentId: string,
  upload: Upload,
): Promise<void> {
  await database.write([], (session) =>
    session
      .update(attachments)
      .set({ uploadId: upload.id, uploadedUrl: upload.url })
      .where(eq(attachments.id, attachmentId)),
  );
}

export async function listAttachmentPaths(database: Database): Promise<string[]> {
  const rows = await database.read((session) =>
    session.select({ localPath: attachments.localPath }).from(attachments),
  );
  return rows.map(({ localPath }) => localPath);
}

/** The attachments that no message and no draft refers to. */
export function listUnreferencedAttachments(database: Database): Promise<Attachment[]> {
  return database.read((session) =>
    session
      .select()
      .from(attachments)
      .where(
        and(
          ...[messageAttachments, draftAttachments].map((links) =>
            notInArray(attachments.id, session.select({ id: links.attachmentId }).from(links)),
          ),
        ),
      ),
  );
}

export async function deleteAttachments(database: Database, ids: string[]): Promise<void> {
  await database.write([], (session) =>
    session.delete(attachments).where(inArray(attachments.id, selectIdList(ids))),
  );
}
