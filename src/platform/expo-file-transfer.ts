import { randomUUID } from 'expo-crypto';
import { File, Paths, UploadType } from 'expo-file-system';

import type { FileTransfer } from './file-transfer';

export const expoFileTransfer: FileTransfer = {
  uploadFile: ({ url, fileUri, fieldName, mimeType, fields, headers, signal, onProgress }) =>
    new File(fileUri).upload(url, {
      uploadType: UploadType.MULTIPART,
      // An iOS background session waits for days when the connection drops, instead of failing.
      sessionType: 'foreground',
      fieldName,
      mimeType,
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        totalBytes > 0 && onProgress(bytesSent / totalBytes),
    }),

  async downloadFile(url, signal) {
    const destination = new File(Paths.cache, randomUUID());
    return (await File.downloadFileAsync(url, destination, { signal })).uri;
  },
};
