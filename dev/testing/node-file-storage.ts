import { mkdtempSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStorage } from '@/platform/file-storage';

export function createTemporaryDirectory(): string {
  return mkdtempSync(join(tmpdir(), 'quoin-'));
}

export async function writeTemporaryFile(content: Uint8Array | string): Promise<string> {
  const filePath = join(createTemporaryDirectory(), 'file');
  await fs.writeFile(filePath, content);
  return pathToFileURL(filePath).href;
}

export function readFileAtUri(uri: string): Promise<Buffer<ArrayBuffer>> {
  return fs.readFile(fileURLToPath(uri));
}

async function measurePath(path: string): Promise<number | null> {
  const stats = await fs.stat(path).catch(() => null);
  if (!stats?.isDirectory()) return stats?.size ?? null;
  const names = await fs.readdir(path);
  const sizes = await Promise.all(names.map((name) => measurePath(join(path, name))));
  return sizes.reduce<number>((total, size) => total + (size ?? 0), 0);
}

/** Real files in a temporary directory. */
export function createNodeFileStorage(rootDirectory = createTemporaryDirectory()): FileStorage {
  const cacheDirectory = join(rootDirectory, 'cache');
  const resolvePath = (path: string): string => join(rootDirectory, 'documents', path);

  return {
    resolveUri: (path) => pathToFileURL(resolvePath(path)).href,

    async importFile(sourceUri, path) {
      await fs.mkdir(dirname(resolvePath(path)), { recursive: true });
      await fs.rename(fileURLToPath(sourceUri), resolvePath(path));
    },

    deletePath: (path) => fs.rm(resolvePath(path), { force: true, recursive: true }),
    deleteTemporaryFile: (uri) => fs.rm(fileURLToPath(uri), { force: true }),

    async listPaths(directoryPath) {
      const names = await fs.readdir(resolvePath(directoryPath)).catch(() => []);
      return names.map((name) => `${directoryPath}/${name}`);
    },

    getSize: (path) => measurePath(resolvePath(path)),
    readPrefix: async (uri, byteCount) => (await readFileAtUri(uri)).subarray(0, byteCount),

    async writeCacheFile(fileName, text) {
      await fs.mkdir(cacheDirectory, { recursive: true });
      await fs.writeFile(join(cacheDirectory, fileName), text);
      return pathToFileURL(join(cacheDirectory, fileName)).href;
    },

    getCacheSize: async () => (await measurePath(cacheDirectory)) ?? 0,
    clearCache: () => fs.rm(cacheDirectory, { force: true, recursive: true }),
    getFreeByteCount: async () => 64_000_000_000,
  };
}
