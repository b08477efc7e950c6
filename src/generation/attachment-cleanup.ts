import {
  deleteAttachments,
  listAttachmentPaths,
  listUnreferencedAttachments,
} from '@/db/attachments';
import type { Database } from '@/db/database';
import type { FileStorage } from '@/platform/file-storage';

import { ATTACHMENT_DIRECTORY } from './attachment-files';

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

/** Only for launch: while the app runs, a file without a row may be about to get one. */
export async function deleteOrphanedFiles(database: Database, files: FileStorage): Promise<void> {
  const storedPaths = new Set(await listAttachmentPaths(database));
  const paths = await files.listPaths(ATTACHMENT_DIRECTORY);
  const orphanedPaths = paths.filter((path) => !storedPaths.has(path));
  await Promise.all(orphanedPaths.map((path) => files.deletePath(path)));
}
