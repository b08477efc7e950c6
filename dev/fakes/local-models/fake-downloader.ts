import { BYTES_PER_MB } from '@/domain/local-model';
import { findCatalogEntry } from '@/inference/catalog';
import type { FileStorage } from '@/platform/file-storage';
import type { StartFileDownload } from '@/platform/model-downloader';

import { createPlaceholderText, writeTextFile } from './placeholder-file';

const TICK_BYTE_COUNT = 9 * BYTES_PER_MB;
const ARCHITECTURES = { qwen: 'qwen35', gemma: 'gemma3', lfm: 'lfm2' };
const LOGIN_PAGE = '<!doctype html><title>Log in</title>';

function describeResponse(url: string): { text: string; byteCount: number } {
  const [modelId = '', fileName] = url.split('/').slice(-2);
  const entry = findCatalogEntry(modelId);
  if (!entry || url.includes('/missing/')) throw new Error('server returned HTTP 404');
  if (url.includes('/login/')) return { text: LOGIN_PAGE, byteCount: LOGIN_PAGE.length };

  const projector = entry.projector?.name === fileName ? entry.projector : null;
  const byteCount = (projector ?? entry.weights).sizeMb * BYTES_PER_MB;
  const metadata = { 'general.architecture': projector ? 'clip' : ARCHITECTURES[entry.family] };
  return { text: createPlaceholderText(metadata, byteCount), byteCount };
}

/**
 * Simulates a transfer on a timer, without a request. As on iOS, the file appears when it is
 * complete. An address that ends in `/missing`, `/login` or `/unstable` makes it fail.
 */
export function createFakeDownloader(files: FileStorage, tickMs: number): StartFileDownload {
  return ({ url, path, resumeData, onProgress }) => {
    let receivedByteCount = Number(resumeData ?? 0);
    let isStopped = false;

    async function transferFile(): Promise<boolean> {
      const { text, byteCount } = describeResponse(url);
      while (receivedByteCount < byteCount) {
        await new Promise((resolve) => setTimeout(resolve, tickMs));
        if (isStopped) return false;
        receivedByteCount = Math.min(receivedByteCount + TICK_BYTE_COUNT, byteCount);
        onProgress({ receivedByteCount, totalByteCount: byteCount });
        if (url.includes('/unstable/') && receivedByteCount > byteCount / 2) {
          throw new Error('The network connection was lost.');
        }
      }
      await writeTextFile(files, path, text);
      return true;
    }

    return {
      completion: transferFile(),
      async pause() {
        isStopped = true;
        return String(receivedByteCount);
      },
      cancel() {
        isStopped = true;
      },
    };
  };
}
