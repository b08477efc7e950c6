import { deleteAttachments, listUnreferencedAttachments } from '@/db/attachments';
import type { Database } from '@/db/database';
import type { FileStorage } from '@/platform/file-storage';

/** Deletes the files before their rows, so that the next call finishes an interrupted one. */
export async function deleteUnreferencedAttachments(
  database: Database,
  files: FileStorage,
): Promise<void> {
  const attachments = await listUnreferencedAttachments(database);
  if (attachments.length === 0) return;
  await Promise.all(attachments.map(({ localPath }) => files.deletePath(localPath)));
  const ids = attachments.map(({ id }) => id);
  await deleteAttachments(database, ids);
}
