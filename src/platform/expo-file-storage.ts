import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStorage } from './file-storage';

/** iOS keeps the partial files of running and paused model downloads here. */
const DOWNLOAD_DIRECTORY_NAME = 'com.apple.nsurlsessiond';

function listCacheEntries(): (File | Directory)[] {
  return Paths.cache.list().filter((entry) => entry.name !== DOWNLOAD_DIRECTORY_NAME);
}

function findEntry(path: string): File | Directory | null {
  const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
  if (!exists) return null;
  return isDirectory ? new Directory(Paths.document, path) : new File(Paths.document, path);
}

export const expoFileStorage: FileStorage = {
  resolveUri: (path) => Paths.join(Paths.document, path),

  async importFile(sourceUri, path) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ idempotent: true, intermediates: true });
    await new File(sourceUri).move(destination, { overwrite: true });
  },

  deletePath: async (path) => findEntry(path)?.delete(),

  async deleteTemporaryFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async listPaths(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : [];
  },

  getSize: async (path) => findEntry(path)?.size ?? null,

  async readPrefix(uri, byteCount) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    try {
      return handle.readBytes(Math.min(byteCount, file.size));
    } finally {
      handle.close();
    }
  },

  async writeCacheFile(fileName, text) {
    // `Paths.join` leaves these characters unescaped, and Android's `URI.create` throws on them.
    const file = new File(Paths.join(Paths.cache, fileName).replace(/[[\]|]/g, encodeURIComponent));
    file.create({ overwrite: true });
    file.write(text);
    return file.uri;
  },

  getCacheSize: async () =>
    listCacheEntries().reduce((total, entry) => total + (entry.size ?? 0), 0),

  clearCache: async () => listCacheEntries().forEach((entry) => entry.delete()),

  getFreeByteCount: async () => Paths.availableDiskSpace,
};
