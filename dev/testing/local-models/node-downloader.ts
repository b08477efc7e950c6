import { once } from 'node:events';
import { appendFileSync, mkdirSync, statSync, writeFileSync } from 'node:fs';
import { get, type IncomingMessage } from 'node:http';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { FileStorage } from '@/platform/file-storage';
import type { StartFileDownload } from '@/platform/model-downloader';

/**
 * Downloads over real HTTP as Android does: it writes to the destination and continues a partial
 * file with a Range request. Pausing rejects the pending promise, which is the harder case.
 */
export function createNodeDownloader(files: FileStorage): StartFileDownload {
  return ({ url, path, onProgress }) => {
    const filePath = fileURLToPath(files.resolveUri(path));
    const controller = new AbortController();

    async function transferFile(): Promise<boolean> {
      const storedByteCount = statSync(filePath, { throwIfNoEntry: false })?.size ?? 0;
      const headers = storedByteCount > 0 ? { Range: `bytes=${storedByteCount}-` } : {};
      const request = get(url, { headers, signal: controller.signal, agent: false });
      const [response] = (await once(request, 'response')) as [IncomingMessage];
      // The response stream reports the same errors.
      request.on('error', () => undefined);
      if (response.statusCode! >= 300) throw new Error(`HTTP ${response.statusCode}`);

      let receivedByteCount = response.statusCode === 206 ? storedByteCount : 0;
      const contentLength = response.headers['content-length'];
      const totalByteCount = contentLength ? receivedByteCount + Number(contentLength) : -1;
      mkdirSync(dirname(filePath), { recursive: true });
      if (receivedByteCount === 0) writeFileSync(filePath, '');

      for await (const chunk of response as AsyncIterable<Buffer>) {
        appendFileSync(filePath, chunk);
        receivedByteCount += chunk.length;
        onProgress({ receivedByteCount, totalByteCount });
      }
      return true;
    }

    return {
      completion: transferFile(),
      async pause() {
        controller.abort();
        return null;
      },
      cancel: () => controller.abort(),
    };
  };
}
