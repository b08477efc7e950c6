interface FileUploadRequest {
  url: string;
  fileUri: string;
  fieldName: string;
  mimeType: string;
  /** Other multipart fields. */
  fields: Record<string, string>;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

interface FileUploadResponse {
  status: number;
  body: string;
}

/** Moves files to and from a site without holding them in JavaScript memory. */
export interface FileTransfer {
  /** Sends a multipart POST. Resolves for any HTTP status; rejects when no response arrives. */
  uploadFile(request: FileUploadRequest): Promise<FileUploadResponse>;
  /** Downloads without credentials to a temporary file and returns its URI. Rejects unless 2xx. */
  downloadFile(url: string, signal: AbortSignal): Promise<string>;
}
