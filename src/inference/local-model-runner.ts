import type { PickModelFile } from '@/platform/model-file-picker';

import { type EngineDependencies, InferenceEngine } from './inference-engine';
import type { LocalReplySource } from './local-reply';
import {
  type DownloadDependencies,
  type DownloadOutcome,
  ModelDownload,
  type ModelDownloadRequest,
} from './model-download';

const DEFAULT_CONTEXT_LENGTH = 4096;

export interface LocalModelRunner extends LocalReplySource {
  /** Rejects with a `FailureError`. A failure or a cancellation leaves no file. */
  download(request: ModelDownloadRequest): Promise<DownloadOutcome>;
  pause(modelId: string): void;
  cancel(modelId: string): void;
  /** Ends every running and queued reply, as aborting its signal does. */
  stop(): void;
  /** Ends the model's replies and releases its memory, so that its files can be deleted. */
  unload(modelId: string): Promise<void>;
  /** Suspends the release in the background, which Android reports while a picker is open. */
  keepLoadedDuring<Result>(operation: () => Promise<Result>): Promise<Result>;
}

/** Everything that an entry point hands in for on-device models. */
export interface LocalModelServices {
  runner: LocalModelRunner;
  pickModelFile: PickModelFile;
  /** The address that the build was made with. The user's own replaces it. */
  builtInDownloadAddress: string | null;
  /** As the operating system reports it; null when it is unknown. */
  reportedRamMb: number | null;
}

export type RunnerDependencies = DownloadDependencies &
  Omit<EngineDependencies, 'contextLength'> & { contextLength?: number };

export function createLocalModelRunner(dependencies: RunnerDependencies): LocalModelRunner {
  const engine = new InferenceEngine({ contextLength: DEFAULT_CONTEXT_LENGTH, ...dependencies });
  const downloads = new Map<string, ModelDownload>();

  return {
    download(request) {
      const download = new ModelDownload(dependencies, request);
      downloads.set(request.entry.id, download);
      return download.run().finally(() => downloads.delete(request.entry.id));
    },
    pause: (modelId) => downloads.get(modelId)?.pause(),
    cancel: (modelId) => downloads.get(modelId)?.cancel(),
    generate: (request, listener) => engine.generate(request, listener),
    stop: () => engine.stop(),
    unload: (modelId) => engine.unload(modelId),
    keepLoadedDuring: (operation) => engine.keepLoadedDuring(operation),
  };
}
