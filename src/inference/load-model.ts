import { FailureError } from '@/domain/failure';
import type { LocalModel } from '@/domain/local-model';
import type { FileStorage } from '@/platform/file-storage';

import { LOAD_FAILED, MODEL_FILE_MISSING } from './inference-failures';
import { type LlamaContext, type LoadLlamaContext, toNativePath } from './llama-context';
import { getModelFilePath } from './model-paths';
import { MAX_PHOTO_TOKEN_COUNT } from './prompt';

export interface ModelLoadDependencies {
  files: FileStorage;
  loadContext: LoadLlamaContext;
  /** In tokens. The trained length of these models would need gigabytes of cache. */
  contextLength: number;
}

async function resolveModelFile(files: FileStorage, path: string): Promise<string> {
  if ((await files.getSize(path)) === null) throw new FailureError(MODEL_FILE_MISSING);
  return toNativePath(files.resolveUri(path));
}

/** Loads the weights and the projector. Rejects with a `FailureError`, leaving nothing loaded. */
export async function loadModel(
  { files, loadContext, contextLength }: ModelLoadDependencies,
  { id, fileName, projectorFileName }: LocalModel,
): Promise<LlamaContext> {
  const weightsPath = await resolveModelFile(files, getModelFilePath(id, fileName));
  const projectorPath =
    projectorFileName && (await resolveModelFile(files, getModelFilePath(id, projectorFileName)));

  let context: LlamaContext | undefined;
  try {
    context = await loadContext({
      model: weightsPath,
      n_ctx: contextLength,
      n_batch: 512,
      n_parallel: 1,
      use_mlock: false,
      // Shifting would cut through photos and the chat template, so the app trims whole turns.
      ctx_shift: false,
    });
    if (projectorPath) {
      const params = { path: projectorPath, image_max_tokens: MAX_PHOTO_TOKEN_COUNT };
      const isLoaded = await context.initMultimodal(params);
      if (!isLoaded) throw new Error(`initMultimodal returned false for ${projectorPath}`);
    }
    return context;
  } catch (cause) {
    await context?.release();
    throw new FailureError(LOAD_FAILED, { cause });
  }
}
