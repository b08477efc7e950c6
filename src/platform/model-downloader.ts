export interface ByteProgress {
  receivedByteCount: number;
  totalByteCount: number;
}

export interface FileDownloadRequest {
  url: string;
  /** The destination, relative to the document directory. It may hold an earlier partial file. */
  path: string;
  /** The result of `pause`, or null when the transfer is new or ended without a pause. */
  resumeData: string | null;
  /** `totalByteCount` comes from Content-Length, and is negative when the response has none. */
  onProgress: (progress: ByteProgress) => void;
}

export interface FileDownload {
  /**
   * True once the response is stored, false after `pause` or `cancel`. For a status other than 2xx
   * it rejects with an error whose message contains `HTTP <status>`.
   */
  completion: Promise<boolean>;
  /** Resolves with the data that continues the transfer, when there is any. */
  pause(): Promise<string | null>;
  cancel(): void;
}

export type StartFileDownload = (request: FileDownloadRequest) => FileDownload;
