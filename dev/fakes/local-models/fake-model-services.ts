import { createStore } from 'zustand';

import { BYTES_PER_MB } from '@/domain/local-model';
import { createLocalModelRunner, type LocalModelServices } from '@/inference/local-model-runner';
import type { FileStorage } from '@/platform/file-storage';
import type { PickedFile } from '@/platform/model-file-picker';

import { createFakeDownloader } from './fake-downloader';
import { createFakeLlama } from './fake-llama';
import { createPlaceholderText, withSimulatedSizes, writeTextFile } from './placeholder-file';

export interface FakeModelOptions {
  /** Pass null for a build without a download address. */
  builtInDownloadAddress?: string | null;
  /** Multiplies every delay. Tests pass 0. */
  timeScale?: number;
}

/** Stands for a file that the user chooses in the system's picker. */
async function pickSampleFile(files: FileStorage): Promise<PickedFile> {
  const name = 'Qwen3-1.7B-Q4_K_M.gguf';
  const byteCount = 1107 * BYTES_PER_MB;
  const text = createPlaceholderText(
    { 'general.architecture': 'qwen3', 'general.name': 'Qwen3 1.7B' },
    byteCount,
  );
  return {
    name,
    uri: await files.writeCacheFile(name, text),
    byteCount,
    isTemporaryCopy: true,
    save: (path) => writeTextFile(files, path, text),
    discard: () => undefined,
  };
}

/** The production runner over a simulated transfer, file picker and llama.rn. It makes no request. */
export function createFakeModelServices(
  files: FileStorage,
  { builtInDownloadAddress = 'https://models.example', timeScale = 1 }: FakeModelOptions = {},
): LocalModelServices {
  return {
    runner: createLocalModelRunner({
      files: withSimulatedSizes(files),
      startFileDownload: createFakeDownloader(files, 100 * timeScale),
      loadContext: createFakeLlama(30 * timeScale),
      withScaledPhotos: (uris, operation) => operation(uris),
      appVisibility: createStore(() => ({ isInBackground: false })),
    }),
    pickModelFile: () => pickSampleFile(files),
    builtInDownloadAddress,
    // A phone sold with 6 GB.
    reportedRamMb: 5600,
  };
}
