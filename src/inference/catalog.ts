import type { LocalModel, LocalModelFamily } from '@/domain/local-model';

export interface CatalogFile {
  name: string;
  sizeMb: number;
}

export interface CatalogEntry {
  id: string;
  name: string;
  family: LocalModelFamily;
  weights: CatalogFile;
  projector: CatalogFile | null;
  minRamMb: number;
  license: string;
  /** Whether the model is asked to reason before it answers. */
  isReasoningEnabled: boolean;
}

export const CATALOG: CatalogEntry[] = [
  {
    id: 'qwen3.5-0.8b',
    name: 'Qwen3.5 0.8B',
    family: 'qwen',
    weights: { name: 'Qwen3.5-0.8B-Q4_K_M.gguf', sizeMb: 533 },
    projector: { name: 'mmproj-F16.gguf', sizeMb: 205 },
    minRamMb: 4000,
    license: 'Apache 2.0',
    isReasoningEnabled: false,
  },
  {
    id: 'qwen3.5-2b',
    name: 'Qwen3.5 2B',
    family: 'qwen',
    weights: { name: 'Qwen3.5-2B-Q4_K_M.gguf', sizeMb: 1281 },
    projector: { name: 'mmproj-F16.gguf', sizeMb: 668 },
    minRamMb: 6000,
    license: 'Apache 2.0',
    isReasoningEnabled: true,
  },
  {
    id: 'gemma-3-1b',
    name: 'Gemma 3 1B',
    family: 'gemma',
    weights: { name: 'gemma-3-1b-it-Q4_K_M.gguf', sizeMb: 806 },
    projector: null,
    minRamMb: 4000,
    license: 'Gemma terms',
    isReasoningEnabled: false,
  },
  {
    id: 'gemma-4-e2b',
    name: 'Gemma 4 E2B',
    family: 'gemma',
    weights: { name: 'gemma-4-E2B-it-Q4_K_M.gguf', sizeMb: 3107 },
    projector: { name: 'mmproj-F16.gguf', sizeMb: 986 },
    minRamMb: 8000,
    license: 'Apache 2.0',
    isReasoningEnabled: true,
  },
  {
    id: 'lfm2.5-vl-450m',
    name: 'LFM2.5 VL 450M',
    family: 'lfm',
    weights: { name: 'LFM2.5-VL-450M-Q4_K_M.gguf', sizeMb: 229 },
    projector: { name: 'mmproj-LFM2.5-VL-450m-Q8_0.gguf', sizeMb: 103 },
    minRamMb: 3000,
    license: 'LFM Open 1.0',
    isReasoningEnabled: false,
  },
  {
    id: 'lfm2.5-1.2b',
    name: 'LFM2.5 1.2B',
    family: 'lfm',
    weights: { name: 'LFM2.5-1.2B-Instruct-Q4_K_M.gguf', sizeMb: 731 },
    projector: null,
    minRamMb: 4000,
    license: 'LFM Open 1.0',
    isReasoningEnabled: false,
  },
];

export function findCatalogEntry(id: string): CatalogEntry | undefined {
  return CATALOG.find((entry) => entry.id === id);
}

export function createCatalogModel(entry: CatalogEntry): LocalModel {
  const { id, name, family, weights, projector, minRamMb, license } = entry;
  return {
    id,
    name,
    family,
    fileName: weights.name,
    projectorFileName: projector?.name ?? null,
    sizeMb: weights.sizeMb + (projector?.sizeMb ?? 0),
    minRamMb,
    license,
    state: 'notDownloaded',
    progress: 0,
    localPath: null,
    failure: null,
  };
}
