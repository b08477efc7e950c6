import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { Database } from '@/db/database';
import {
  deleteLocalModel,
  listStoredLocalModels,
  saveLocalModel,
  type StoredLocalModel,
} from '@/db/local-models';
import { FailureError } from '@/domain/failure';
import { BYTES_PER_MB, getStorageShortfallMb, type LocalModel } from '@/domain/local-model';
import type { FileStorage } from '@/platform/file-storage';
import type { KeyValueStore } from '@/platform/key-value-store';
import type { NetworkStatus } from '@/platform/network-status';

import { CATALOG, createCatalogModel, findCatalogEntry } from './catalog';
import { normalizeDownloadAddress } from './download-address';
import { createShortfallError, NO_ADDRESS, OFFLINE } from './download-failures';
import type { LocalModelServices } from './local-model-runner';
import { importModelFile } from './model-import';
import { getModelDirectory } from './model-paths';
import { type DownloadProgress, recoverDownloads, runTrackedDownload } from './tracked-download';

const ADDRESS_KEY = 'modelDownloadAddress';

export interface ModelLibraryState {
  downloadAddress: string | null;
  /** By model id, for the running downloads that have received data. */
  progress: Record<string, DownloadProgress | undefined>;
  importingFileName: string | null;
}

/** Every method rejects with a `FailureError`. */
export interface ModelLibrary {
  state: StoreApi<ModelLibraryState>;
  builtInDownloadAddress: string | null;
  reportedRamMb: number | null;
  /** The stored models in the order they were added, then the rest of the catalog. */
  listModels(): Promise<LocalModel[]>;
  /** The free storage, less what the running downloads have yet to write. */
  getFreeMb(): Promise<number>;
  /**
   * Starts, resumes or retries a download, and resolves once it runs. The caller asks before using
   * mobile data; a download that began on another network pauses when the device moves to it.
   */
  startDownload(modelId: string): Promise<void>;
  pauseDownload(modelId: string): Promise<void>;
  /** Also cancels a download. */
  deleteModel(modelId: string): Promise<void>;
  /** Opens the file picker. Resolves with null when the user cancels. */
  importModel(): Promise<LocalModel | null>;
  /** Empty text restores the built-in address. */
  setDownloadAddress(text: string): Promise<void>;
}

export interface ModelLibraryDependencies {
  database: Database;
  files: FileStorage;
  network: NetworkStatus;
  keyValueStore: KeyValueStore;
  createId: () => string;
  localModels: LocalModelServices;
}

interface RunningDownload {
  isCellularAllowed: boolean;
  settled: Promise<void>;
}

export async function createModelLibrary(
  dependencies: ModelLibraryDependencies,
): Promise<ModelLibrary> {
  const { database, files, network, keyValueStore } = dependencies;
  const { runner, pickModelFile, builtInDownloadAddress, reportedRamMb } = dependencies.localModels;
  await recoverDownloads(dependencies);

  const state = createStore<ModelLibraryState>(() => ({
    downloadAddress: builtInDownloadAddress,
    progress: {},
    importingFileName: null,
  }));
  const storedAddress = await keyValueStore.getItem(ADDRESS_KEY);
  if (storedAddress) state.setState({ downloadAddress: storedAddress });

  // Orders the state changes, so that a double tap cannot start or delete a model twice.
  const mutex = new Mutex();
  const downloads = new Map<string, RunningDownload>();

  network.subscribe(({ isCellular }) => {
    downloads.forEach(({ isCellularAllowed }, modelId) => {
      if (isCellular && !isCellularAllowed) runner.pause(modelId);
    });
  });

  function setProgress(modelId: string, progress: DownloadProgress | undefined): void {
    state.setState((current) => ({ progress: { ...current.progress, [modelId]: progress } }));
  }

  async function listModels(): Promise<StoredLocalModel[]> {
    const storedModels = await listStoredLocalModels(database);
    const otherModels = CATALOG.filter(({ id }) => !storedModels.some((model) => model.id === id));
    return [
      ...storedModels,
      ...otherModels.map((entry) => ({ ...createCatalogModel(entry), resumeData: null })),
    ];
  }

  async function getFreeMb(): Promise<number> {
    let freeMb = (await files.getFreeByteCount()) / BYTES_PER_MB;
    for (const { id, sizeMb, progress } of await listStoredLocalModels(database)) {
      if (!downloads.has(id)) continue;
      const live = state.getState().progress[id];
      freeMb -= sizeMb * (1 - (live ? live.receivedByteCount / live.totalByteCount : progress));
    }
    return freeMb;
  }

  async function startDownload(modelId: string): Promise<void> {
    const entry = findCatalogEntry(modelId);
    const model = (await listModels()).find(({ id }) => id === modelId);
    if (!entry || !model || model.state === 'ready' || downloads.has(modelId)) return;

    const address = state.getState().downloadAddress;
    const { isOnline, isCellular } = network.getState();
    if (!address) throw new FailureError(NO_ADDRESS);
    if (!isOnline) throw new FailureError(OFFLINE);
    const shortfallMb = getStorageShortfallMb(model, await getFreeMb());
    if (shortfallMb > 0) throw createShortfallError(shortfallMb);

    await saveLocalModel(database, { ...model, state: 'downloading', failure: null });
    const settled = runTrackedDownload(database, runner, {
      entry,
      address,
      resumeData: model.resumeData,
      onProgress: (progress) => setProgress(modelId, progress),
    })
      // When even the outcome cannot be stored, the next launch pauses the row.
      .catch(() => undefined)
      .finally(() => {
        downloads.delete(modelId);
        setProgress(modelId, undefined);
      });
    downloads.set(modelId, { isCellularAllowed: isCellular, settled });
  }

  async function pauseDownload(modelId: string): Promise<void> {
    runner.pause(modelId);
    await downloads.get(modelId)?.settled;
  }

  async function deleteModel(modelId: string): Promise<void> {
    runner.cancel(modelId);
    await downloads.get(modelId)?.settled;
    await runner.unload(modelId);
    // The files go first: on a full disk the database may be unable to write until they are gone.
    await files.deletePath(getModelDirectory(modelId));
    await deleteLocalModel(database, modelId);
  }

  async function importModel(): Promise<LocalModel | null> {
    const file = await runner.keepLoadedDuring(pickModelFile);
    if (!file) return null;
    state.setState({ importingFileName: file.name });
    try {
      return await importModelFile(dependencies, file, await getFreeMb());
    } finally {
      state.setState({ importingFileName: null });
    }
  }

  async function setDownloadAddress(text: string): Promise<void> {
    const address = text.trim() === '' ? builtInDownloadAddress : normalizeDownloadAddress(text);
    // The built-in address is not stored, so that a later build can change it.
    if (address === null || address === builtInDownloadAddress)
      await keyValueStore.removeItem(ADDRESS_KEY);
    else await keyValueStore.setItem(ADDRESS_KEY, address);
    state.setState({ downloadAddress: address });
  }

  return {
    state,
    builtInDownloadAddress,
    reportedRamMb,
    listModels,
    getFreeMb,
    startDownload: (modelId) => mutex.runExclusive(() => startDownload(modelId)),
    pauseDownload: (modelId) => mutex.runExclusive(() => pauseDownload(modelId)),
    deleteModel: (modelId) => mutex.runExclusive(() => deleteModel(modelId)),
    importModel,
    setDownloadAddress,
  };
}
