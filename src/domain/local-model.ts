import type { Failure } from './failure';

export type LocalModelFamily = 'qwen' | 'gemma' | 'lfm';

export type LocalModelState = 'notDownloaded' | 'downloading' | 'paused' | 'ready' | 'failed';

export interface LocalModel {
  id: string;
  name: string;
  family: LocalModelFamily;
  fileName: string;
  /** The vision projector; a model without one cannot read photos. */
  projectorFileName: string | null;
  /** Includes the projector. 1 MB is 1,000,000 bytes. */
  sizeMb: number;
  minRamMb: number;
  license: string | null;
  state: LocalModelState;
  /** From 0 to 1. */
  progress: number;
  /** The GGUF file, relative to the document directory. */
  localPath: string | null;
  failure: Failure | null;
}
