import { randomUUID } from 'node:crypto';
import { runInThisContext } from 'node:vm';

import { createStore } from 'zustand';

import type { ImageEncoder } from '@/platform/photo-services';
import type { AppServices } from '@/runtime/app-services';

import { createFetchFileTransfer } from '../fakes/fetch-file-transfer';
import { createFakeModelServices } from '../fakes/local-models/fake-model-services';
import { createMemoryStore } from './memory-store';
import { createNodeFileStorage, readFileAtUri, writeTemporaryFile } from './node-file-storage';
import { createNodeSqlDriver } from './node-sql-driver';

/** Node's own fetch; the Expo presets replace the global one with a stub. */
const nodeFetch = runInThisContext('fetch') as typeof fetch;

const FULL_DIMENSION = 2048;

/** Copies the file, cut in proportion to the pixel count, so a smaller copy has fewer bytes. */
const truncatingImageEncoder: ImageEncoder = {
  async encodeImage(uri, { maxDimension }) {
    const bytes = await readFileAtUri(uri);
    const dimension = Math.min(maxDimension, FULL_DIMENSION);
    const byteCount = Math.ceil(bytes.length * (dimension / FULL_DIMENSION) ** 2);
    const copyUri = await writeTemporaryFile(bytes.subarray(0, byteCount));
    return { uri: copyUri, width: dimension, height: dimension };
  },
};

/** Real SQLite, files and HTTP. Using the result for a second runtime imitates a relaunch. */
export function createTestServices(overrides: Partial<AppServices> = {}): AppServices {
  const driver = createNodeSqlDriver();
  const files = overrides.files ?? createNodeFileStorage();
  return {
    openSqlDriver: async () => driver,
    secureStore: createMemoryStore(),
    keyValueStore: createMemoryStore(),
    files,
    fileTransfer: createFetchFileTransfer({
      fetch: nodeFetch,
      readBlob: async (uri) => new Blob([await readFileAtUri(uri)]),
      writeBlob: async (blob) => writeTemporaryFile(new Uint8Array(await blob.arrayBuffer())),
    }),
    fetch: nodeFetch,
    createId: randomUUID,
    network: createStore(() => ({ isOnline: true, isCellular: false })),
    qrScanner: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      ScannerView: () => null,
    },
    photoPicker: { pickPhotos: async () => [] },
    imageEncoder: truncatingImageEncoder,
    shareSheet: { shareFile: async () => undefined, shareLink: async () => undefined },
    localModels: createFakeModelServices(files),
    ...overrides,
  };
}
