import { FailureError } from '@/domain/failure';
import { BYTES_PER_MB } from '@/domain/local-model';
import type { AppVisibility } from '@/platform/app-visibility';
import type { FileStorage } from '@/platform/file-storage';
import type { ByteProgress, FileDownload, StartFileDownload } from '@/platform/model-downloader';

import type { CatalogEntry, CatalogFile } from './catalog';
import { diagnoseTransferError, validateDownloadedFile } from './download-checks';
import { LENGTH_MISMATCH, UNKNOWN_LENGTH } from './download-failures';
import { findFamily, PROJECTOR_ARCHITECTURE } from './gguf';
import { getModelDirectory, getModelFilePath } from './model-paths';

/** Identifies the partial file, so that it is never continued with the bytes of another. */
export interface DownloadCheckpoint {
  url: string;
  contentLength: number;
  resumeData: string | null;
}

export interface ModelDownloadRequest {
  entry: CatalogEntry;
  address: string;
  checkpoint: DownloadCheckpoint | null;
  /** Counts all files of the model. */
  onProgress: (progress: ByteProgress) => void;
  /** Receives the value to pass as `checkpoint` when the download is continued. */
  onCheckpoint: (checkpoint: DownloadCheckpoint) => void;
}

export type DownloadOutcome = 'ready' | 'paused' | 'cancelled';

export interface DownloadDependencies {
  files: FileStorage;
  startFileDownload: StartFileDownload;
  appVisibility: AppVisibility;
}

/**
 * One attempt to fetch the files of a model. A file gets its final name only after validation, so
 * a later attempt skips every file that exists.
 */
export class ModelDownload {
  private interruption: 'paused' | 'cancelled' | null = null;
  private transfer: FileDownload | null = null;
  private pendingResumeData: Promise<string | null> | null = null;

  constructor(
    private readonly dependencies: DownloadDependencies,
    private readonly request: ModelDownloadRequest,
  ) {}

  /** Rejects with a `FailureError`. A failure or a cancellation leaves no file. */
  async run(): Promise<DownloadOutcome> {
    let outcome: DownloadOutcome | undefined;
    try {
      outcome = await this.fetchFiles();
      return outcome;
    } finally {
      if (outcome !== 'ready' && outcome !== 'paused') {
        await this.dependencies.files.deletePath(getModelDirectory(this.request.entry.id));
      }
    }
  }

  pause(): void {
    if (this.interruption) return;
    this.interruption = 'paused';
    // A transfer that ends while it is being paused has no resume data.
    this.pendingResumeData = this.transfer?.pause().catch(() => null) ?? null;
  }

  cancel(): void {
    this.interruption = 'cancelled';
    this.transfer?.cancel();
  }

  private async fetchFiles(): Promise<DownloadOutcome> {
    const { files } = this.dependencies;
    const { entry, onProgress } = this.request;
    // The smaller file comes first, so that a missing one is found early.
    const catalogFiles = entry.projector ? [entry.projector, entry.weights] : [entry.weights];
    let completedByteCount = 0;

    for (const file of catalogFiles) {
      const path = getModelFilePath(entry.id, file.name);
      const laterByteCount = file === entry.weights ? 0 : entry.weights.sizeMb * BYTES_PER_MB;
      if ((await files.getSize(path)) === null) {
        await this.fetchFile(file, ({ receivedByteCount, totalByteCount }) =>
          onProgress({
            receivedByteCount: completedByteCount + receivedByteCount,
            totalByteCount: completedByteCount + totalByteCount + laterByteCount,
          }),
        );
      }
      if (this.interruption) return this.interruption;
      completedByteCount += (await files.getSize(path)) ?? 0;
    }
    return 'ready';
  }

  private async fetchFile(
    file: CatalogFile,
    onProgress: (progress: ByteProgress) => void,
  ): Promise<void> {
    const { files } = this.dependencies;
    const { entry, address, checkpoint } = this.request;
    const url = `${address}/${entry.id}/${file.name}`;
    const finalPath = getModelFilePath(entry.id, file.name);
    const path = `${finalPath}.part`;

    const resumePoint = checkpoint?.url === url ? checkpoint : null;
    if (!resumePoint) await files.deletePath(path);
    if (this.interruption) return;

    const { isComplete, contentLength } = await this.transferFile(
      url,
      path,
      resumePoint,
      onProgress,
    );
    if (!isComplete) return;

    await validateDownloadedFile(files, {
      name: file.name,
      path,
      contentLength,
      isExpectedArchitecture: (architecture) =>
        file === entry.projector
          ? architecture === PROJECTOR_ARCHITECTURE
          : findFamily(architecture) === entry.family,
    });
    await files.importFile(files.resolveUri(path), finalPath);
  }

  private async transferFile(
    url: string,
    path: string,
    resumePoint: DownloadCheckpoint | null,
    onProgress: (progress: ByteProgress) => void,
  ): Promise<{ isComplete: boolean; contentLength: number | null }> {
    const { files, startFileDownload, appVisibility } = this.dependencies;
    const { onCheckpoint } = this.request;
    let progress = null as ByteProgress | null;
    let lengthError = null as FailureError | null;

    const transfer = startFileDownload({
      url,
      path,
      resumeData: resumePoint?.resumeData ?? null,
      onProgress: (update) => {
        const contentLength = update.totalByteCount;
        if (contentLength < 0 || contentLength !== (resumePoint?.contentLength ?? contentLength)) {
          lengthError = new FailureError(contentLength < 0 ? UNKNOWN_LENGTH : LENGTH_MISMATCH);
          return transfer.cancel();
        }
        if (!progress) onCheckpoint({ url, contentLength, resumeData: null });
        progress = update;
        onProgress(update);
      },
    });

    this.transfer = transfer;
    const isComplete = await transfer.completion.catch(async (error: unknown) => {
      if (this.interruption || lengthError) return false;
      const failure = await diagnoseTransferError(files, { url, path, error, progress });
      // Some Android vendors cut the connections of an app in the background.
      if (failure.kind === 'unreachable' && appVisibility.getState().isInBackground) {
        this.interruption ??= 'paused';
        return false;
      }
      throw new FailureError(failure, { cause: error });
    });
    this.transfer = null;
    if (lengthError) throw lengthError;

    const contentLength = progress?.totalByteCount ?? resumePoint?.contentLength ?? null;
    if (this.interruption === 'paused' && contentLength !== null) {
      onCheckpoint({ url, contentLength, resumeData: await this.pendingResumeData });
    }
    return { isComplete, contentLength };
  }
}
