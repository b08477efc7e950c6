import { DownloadTask, type DownloadTaskOptions, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileDownload, FileDownloadRequest } from './model-downloader';

const HEADERS = {
  // A compressed response would hide the length of the file.
  'Accept-Encoding': 'identity',
  // Without this header iOS attaches the cookies that it has stored for the host.
  Cookie: '',
};

/**
 * Android writes to the destination and resumes from a byte offset, so its partial file survives
 * the end of the process. The last byte is fetched again, because a range that starts at the end
 * of a complete file is answered with HTTP 416.
 */
function getAndroidResumeData(destination: File): string | null {
  return destination.exists && destination.size > 1 ? String(destination.size - 1) : null;
}

export function startExpoDownload(request: FileDownloadRequest): FileDownload {
  const { url, path, onProgress } = request;
  const destination = new File(Paths.document, path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });

  // The last event reports the size on disk as the total, so only the first has Content-Length.
  let contentLength: number | undefined;
  const options: DownloadTaskOptions = {
    headers: HEADERS,
    onProgress: ({ bytesWritten, totalBytes }) => {
      contentLength ??= totalBytes;
      onProgress({ receivedByteCount: bytesWritten, totalByteCount: contentLength });
    },
  };

  const resumeData =
    Platform.OS === 'android' ? getAndroidResumeData(destination) : request.resumeData;
  const task = resumeData
    ? DownloadTask.fromSavable(
        { url, fileUri: destination.uri, isDirectory: false, resumeData },
        options,
      )
    : File.createDownloadTask(url, destination, options);

  let resolveCancellation: (isComplete: false) => void;
  const completion = new Promise<boolean>((resolve, reject) => {
    resolveCancellation = resolve;
    const transfer = resumeData ? task.resumeAsync() : task.downloadAsync();
    transfer.then((file) => resolve(file !== null), reject);
  });

  return {
    completion,

    async pause() {
      await task.pauseAsync();
      return task.savable().resumeData ?? null;
    },

    cancel() {
      // Android never settles the transfer's promise when it is cancelled between two reads.
      resolveCancellation(false);
      task.cancel();
    },
  };
}
