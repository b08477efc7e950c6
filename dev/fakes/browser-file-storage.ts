import { delMany, entries, set } from 'idb-keyval';

import type { FileStorage } from '@/platform/file-storage';

import { MAX_PLACEHOLDER_BYTE_COUNT, readSimulatedSize } from './local-models/placeholder-file';

const FREE_BYTE_COUNT = 24_000_000_000;

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** A model's placeholder counts as the file that it stands for. */
async function measureBlob(blob: Blob): Promise<number> {
  return readSimulatedSize(await blob.slice(0, MAX_PLACEHOLDER_BYTE_COUNT).text()) ?? blob.size;
}

async function sumSizes(blobs: Blob[]): Promise<number> {
  const sizes = await Promise.all(blobs.map(measureBlob));
  return sizes.reduce((total, size) => total + size, 0);
}

/** Keeps files in IndexedDB, and hands them out as object URLs. */
export async function openBrowserFileStorage(): Promise<FileStorage> {
  const files = new Map<string, { blob: Blob; uri: string }>();
  const cachedFiles: File[] = [];

  function addFile(path: string, blob: Blob): void {
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  function listFiles(path: string): [string, { blob: Blob }][] {
    return [...files].filter(([key]) => `${key}/`.startsWith(path.replace(/\/?$/, '/')));
  }

  function deleteFiles(fileEntries: [string, unknown][]): Promise<void> {
    const paths = fileEntries.map(([path]) => path);
    paths.forEach((path) => files.delete(path));
    return delMany(paths);
  }

  for (const [path, blob] of await entries<string, Blob>()) addFile(path, blob);

  return {
    resolveUri: (path) => files.get(path)?.uri ?? 'data:,',

    async importFile(sourceUri, path) {
      const blob = await readBlob(sourceUri);
      await set(path, blob);
      addFile(path, blob);
      await deleteFiles([...files].filter(([, file]) => file.uri === sourceUri));
    },

    deletePath: (path) => deleteFiles(listFiles(path)),

    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    listPaths: async (directoryPath) => listFiles(directoryPath).map(([path]) => path),

    async getSize(path) {
      const blobs = listFiles(path).map(([, file]) => file.blob);
      return blobs.length > 0 ? sumSizes(blobs) : null;
    },

    async readPrefix(uri, byteCount) {
      return new Uint8Array(await (await readBlob(uri)).slice(0, byteCount).arrayBuffer());
    },

    async writeCacheFile(fileName, text) {
      const file = new File([text], fileName);
      cachedFiles.push(file);
      // The share sheet's stand-in reads the file name from the fragment.
      return `${URL.createObjectURL(file)}#${encodeURIComponent(fileName)}`;
    },

    getCacheSize: async () => cachedFiles.reduce((total, file) => total + file.size, 0),
    clearCache: async () => void cachedFiles.splice(0),
    getFreeByteCount: async () => FREE_BYTE_COUNT,
  };
}
