import type { FileStorage } from '@/platform/file-storage';

export const MAX_PLACEHOLDER_BYTE_COUNT = 512;

const STRING_TYPE = 8;
const SIZE_KEY = 'general.simulated_size';
const SIZE_PATTERN = /general\.simulated_size\D+(\d{12})/;

/** Every number in a placeholder is below 128, so the file is valid ASCII text. */
const encodeUint32 = (value: number) => String.fromCharCode(value).padEnd(4, '\0');
const encodeUint64 = (value: number) => String.fromCharCode(value).padEnd(8, '\0');
const encodeString = (text: string) => encodeUint64(text.length) + text;

/** A valid GGUF header without tensors, which stands for a file of `byteCount` bytes. */
export function createPlaceholderText(metadata: Record<string, string>, byteCount: number): string {
  const entries = Object.entries({ ...metadata, [SIZE_KEY]: String(byteCount).padStart(12, '0') });
  const encodedEntries = entries.map(
    ([key, value]) => encodeString(key) + encodeUint32(STRING_TYPE) + encodeString(value),
  );
  return ['GGUF', encodeUint32(3), encodeUint64(0), encodeUint64(entries.length)]
    .concat(encodedEntries)
    .join('');
}

export async function writeTextFile(files: FileStorage, path: string, text: string): Promise<void> {
  await files.importFile(await files.writeCacheFile(path.replaceAll('/', '-'), text), path);
}

/** The size that `text` stands for, or null when it is not a placeholder. */
export function readSimulatedSize(text: string): number | null {
  const digits = SIZE_PATTERN.exec(text)?.[1];
  return digits ? Number(digits) : null;
}

/** Reports the size that a placeholder stands for instead of its own. */
export function withSimulatedSizes(files: FileStorage): FileStorage {
  return {
    ...files,
    async getSize(path) {
      const byteCount = await files.getSize(path);
      if (byteCount === null || !path.includes('.gguf')) return byteCount;
      const prefix = await files.readPrefix(files.resolveUri(path), MAX_PLACEHOLDER_BYTE_COUNT);
      return readSimulatedSize(String.fromCharCode(...prefix)) ?? byteCount;
    },
  };
}
