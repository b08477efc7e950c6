import type { FileTransfer } from '@/platform/file-transfer';

interface BlobAccess {
  fetch: typeof fetch;
  readBlob: (uri: string) => Promise<Blob>;
  /** Stores a temporary file and returns its URI. */
  writeBlob: (blob: Blob) => Promise<string>;
}

/** Transfers files with `fetch`, in the browser and in Node. Progress is reported only at the end. */
export function createFetchFileTransfer({ fetch, readBlob, writeBlob }: BlobAccess): FileTransfer {
  return {
    async uploadFile({ url, fileUri, fieldName, mimeType, fields, headers, signal, onProgress }) {
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      const file = new Blob([await readBlob(fileUri)], { type: mimeType });
      body.append(fieldName, file, mimeType === 'image/png' ? 'photo.png' : 'photo.jpg');
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    },

    async downloadFile(url, signal) {
      const response = await fetch(url, { signal });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      return writeBlob(await response.blob());
    },
  };
}
