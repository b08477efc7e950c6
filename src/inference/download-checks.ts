import { type Failure, FailureError } from '@/domain/failure';
import type { FileStorage } from '@/platform/file-storage';
import type { ByteProgress } from '@/platform/model-downloader';

import * as failures from './download-failures';
import { parseGgufHeader } from './gguf';

/** `general.architecture` is among the first entries of a header. */
const HEADER_BYTE_COUNT = 64 * 1024;

export interface DownloadedFile {
  name: string;
  path: string;
  contentLength: number | null;
  isExpectedArchitecture: (architecture: string) => boolean;
}

/** Rejects with a `FailureError` unless the file is complete and is the expected kind of GGUF. */
export async function validateDownloadedFile(
  files: FileStorage,
  { name, path, contentLength, isExpectedArchitecture }: DownloadedFile,
): Promise<void> {
  const header = parseGgufHeader(await files.readPrefix(files.resolveUri(path), HEADER_BYTE_COUNT));
  if (!header) throw new FailureError(failures.NOT_A_MODEL);
  if (!isExpectedArchitecture(header.architecture)) {
    throw new FailureError(failures.describeWrongModel(name));
  }
  if ((await files.getSize(path)) !== contentLength) {
    throw new FailureError(failures.LENGTH_MISMATCH);
  }
}

export interface FailedTransfer {
  url: string;
  path: string;
  error: unknown;
  /** Null when no byte arrived. */
  progress: ByteProgress | null;
}

/** The native errors have one code, so the cause is read from the message and the device's state. */
export async function diagnoseTransferError(
  files: FileStorage,
  { url, path, error, progress }: FailedTransfer,
): Promise<Failure> {
  const message = String(error);
  const status = /HTTP (\d{3})/.exec(message)?.[1];
  if (status) return failures.describeHttpStatus(Number(status), url);

  // iOS localizes its messages, so the free space is checked as well.
  const capacity = (await files.getFreeByteCount()) + ((await files.getSize(path)) ?? 0);
  if (/ENOSPC|No space left/.test(message) || capacity < (progress?.totalByteCount ?? 0)) {
    return failures.STORAGE_FULL;
  }
  return progress ? failures.CONNECTION_LOST : failures.describeUnreachableHost(url);
}
