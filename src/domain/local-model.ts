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

export const BYTES_PER_MB = 1_000_000;

export const FAMILY_LABELS: Record<LocalModelFamily, string> = {
  qwen: 'Qwen',
  gemma: 'Gemma',
  lfm: 'LFM',
};

const STORAGE_HEADROOM_FACTOR = 1.2;

/** The operating system reports about 85% of the nominal RAM, and sometimes a little less. */
const MIN_REPORTED_RAM_FRACTION = 0.8;

/** The storage to free before `model` can be fetched; 0 when it fits. */
export function getStorageShortfallMb(
  model: Pick<LocalModel, 'sizeMb' | 'progress'>,
  freeMb: number,
): number {
  const requiredMb = model.sizeMb * STORAGE_HEADROOM_FACTOR - model.sizeMb * model.progress;
  return Math.max(0, Math.ceil(requiredMb - freeMb));
}

export function isBelowMinimumRam(model: LocalModel, reportedRamMb: number | null): boolean {
  return reportedRamMb !== null && reportedRamMb < model.minRamMb * MIN_REPORTED_RAM_FRACTION;
}

/** Rounds up, so that freeing the stated amount is always enough. */
export function formatShortfall(shortfallMb: number): string {
  return shortfallMb < 1000 ? `${shortfallMb} MB` : `${Math.ceil(shortfallMb / 100) / 10} GB`;
}
