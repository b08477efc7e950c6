import type { Database } from '@/db/database';
import { readDatabaseSize } from '@/db/database-size';
import type { FileStorage } from '@/platform/file-storage';

/** Every value is a byte count. */
export interface StorageUsage {
  models: number;
  /** The database, photos and generated images. */
  chats: number;
  cache: number;
  free: number;
}

export async function readStorageUsage(
  database: Database,
  files: FileStorage,
): Promise<StorageUsage> {
  const [models, attachments, databaseSize, cache, free] = await Promise.all([
    files.getSize('models'),
    files.getSize('attachments'),
    readDatabaseSize(database),
    files.getCacheSize(),
    files.getFreeByteCount(),
  ]);
  return { models: models ?? 0, chats: databaseSize + (attachments ?? 0), cache, free };
}

/** Uses decimal units, as the system's storage settings do. Only zero bytes give `0 KB`. */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1e3);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = Math.round(byteCount / 1e6);
  return megabytes < 1000 ? `${megabytes} MB` : `${(byteCount / 1e9).toFixed(1)} GB`;
}
