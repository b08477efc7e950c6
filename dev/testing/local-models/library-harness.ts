import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand';

import { openDatabase } from '@/db/database';
import type { LocalModel, LocalModelState } from '@/domain/local-model';
import type { LocalModelServices } from '@/inference/local-model-runner';
import {
  createModelLibrary,
  type ModelLibrary,
  type ModelLibraryDependencies,
} from '@/inference/model-library';
import type { AppVisibility } from '@/platform/app-visibility';

import { createMemoryStore } from '../memory-store';
import { createNodeFileStorage } from '../node-file-storage';
import { createNodeSqlDriver } from '../node-sql-driver';
import { createTestRunner } from './inference-fixtures';
import { ManualLlama } from './manual-llama';

const POLL_INTERVAL_MS = 5;

export interface LibraryHarness extends ModelLibraryDependencies {
  library: ModelLibrary;
  appVisibility: AppVisibility;
  findModel(id: string): Promise<LocalModel>;
  waitForState(id: string, state: LocalModelState): Promise<LocalModel>;
  waitForByteCount(id: string, byteCount: number): Promise<void>;
}

async function waitUntil(isMet: () => boolean | Promise<boolean>): Promise<void> {
  while (!(await isMet())) await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
}

/** The production library over real SQLite, files and HTTP. Pass `stored` to imitate a relaunch. */
export async function createLibraryHarness(
  services: Partial<LocalModelServices>,
  stored: Partial<Pick<ModelLibraryDependencies, 'database' | 'files' | 'keyValueStore'>> = {},
): Promise<LibraryHarness> {
  const files = stored.files ?? createNodeFileStorage();
  const appVisibility = createStore(() => ({ isInBackground: false }));
  const dependencies: ModelLibraryDependencies = {
    database: stored.database ?? (await openDatabase(createNodeSqlDriver())),
    keyValueStore: stored.keyValueStore ?? createMemoryStore(),
    files,
    network: createStore(() => ({ isOnline: true, isCellular: false })),
    createId: randomUUID,
    localModels: {
      runner: createTestRunner({
        files,
        appVisibility,
        loadContext: new ManualLlama().loadContext,
      }),
      pickModelFile: async () => null,
      builtInDownloadAddress: null,
      reportedRamMb: null,
      ...services,
    },
  };
  const library = await createModelLibrary(dependencies);
  const findModel = async (id: string) =>
    (await library.listModels()).find((model) => model.id === id)!;

  return {
    ...dependencies,
    library,
    appVisibility,
    findModel,

    async waitForState(id, state) {
      await waitUntil(async () => (await findModel(id)).state !== 'downloading');
      const model = await findModel(id);
      expect({ state: model.state, failure: model.failure }).toMatchObject({ state });
      return model;
    },

    waitForByteCount: (id, byteCount) =>
      waitUntil(() => (library.state.getState().progress[id]?.receivedByteCount ?? 0) >= byteCount),
  };
}
