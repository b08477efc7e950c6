import { z } from 'zod';

import type { Database } from '@/db/database';
import { listStoredLocalModels, type StoredLocalModel, updateLocalModel } from '@/db/local-models';
import { toFailure } from '@/domain/failure';
import { BYTES_PER_MB } from '@/domain/local-model';
import type { FileStorage } from '@/platform/file-storage';
import type { ByteProgress } from '@/platform/model-downloader';

import { CATALOG, type CatalogEntry } from './catalog';
import type { LocalModelRunner } from './local-model-runner';
import type { DownloadCheckpoint } from './model-download';
import { getModelDirectory, getModelFilePath, IMPORT_STAGING_PATH } from './model-paths';
import { createTimeLeftEstimator } from './time-left';

export interface DownloadProgress extends ByteProgress {
  secondsLeft: number | null;
}

interface StorageDependencies {
  database: Database;
  files: FileStorage;
}

export interface TrackedDownloadRequest {
  entry: CatalogEntry;
  address: string;
  /** The row's `resumeData`. */
  resumeData: string | null;
  onProgress: (progress: DownloadProgress) => void;
}

const checkpointSchema = z.object({
  url: z.string(),
  contentLength: z.number(),
  resumeData: z.string().nullable(),
});

function toSizeFields(progress: ByteProgress): Pick<StoredLocalModel, 'sizeMb' | 'progress'> {
  return {
    sizeMb: Math.ceil(progress.totalByteCount / BYTES_PER_MB),
    progress: progress.receivedByteCount / progress.totalByteCount,
  };
}

/** Runs a download whose row is `downloading`, and stores its outcome in that row. */
export async function runTrackedDownload(
  database: Database,
  runner: LocalModelRunner,
  { entry, address, resumeData, onProgress }: TrackedDownloadRequest,
): Promise<void> {
  const estimateTimeLeft = createTimeLeftEstimator();
  const updateRow = (changes: Partial<StoredLocalModel>) =>
    updateLocalModel(database, entry.id, changes);
  let sizeFields = {};

  function saveCheckpoint(checkpoint: DownloadCheckpoint): void {
    // Without a stored checkpoint the current file starts again, which is safe.
    updateRow({ resumeData: JSON.stringify(checkpoint) }).catch(() => undefined);
  }

  try {
    const outcome = await runner.download({
      entry,
      address,
      checkpoint: resumeData ? checkpointSchema.parse(JSON.parse(resumeData)) : null,
      onCheckpoint: saveCheckpoint,
      onProgress: (progress) => {
        sizeFields = toSizeFields(progress);
        onProgress({ ...progress, secondsLeft: estimateTimeLeft(progress, Date.now()) });
      },
    });
    if (outcome === 'paused') await updateRow({ ...sizeFields, state: 'paused' });
    if (outcome === 'ready') {
      const localPath = getModelFilePath(entry.id, entry.weights.name);
      await updateRow({ ...sizeFields, state: 'ready', progress: 1, localPath, resumeData: null });
    }
  } catch (error) {
    await updateRow({ state: 'failed', failure: toFailure(error), progress: 0, resumeData: null });
  }
}

/** At launch, pauses the downloads that ended with the process and deletes files without a row. */
export async function recoverDownloads({ database, files }: StorageDependencies): Promise<void> {
  const storedModels = await listStoredLocalModels(database);
  await files.deletePath(IMPORT_STAGING_PATH);

  for (const { id } of CATALOG) {
    const model = storedModels.find((stored) => stored.id === id);
    if (model?.state === 'downloading') {
      const storedMb = ((await files.getSize(getModelDirectory(id))) ?? 0) / BYTES_PER_MB;
      const progress = Math.min(storedMb / model.sizeMb, 1);
      await updateLocalModel(database, id, { state: 'paused', progress });
    } else if (!model || model.state === 'failed') {
      await files.deletePath(getModelDirectory(id));
    }
  }
}
