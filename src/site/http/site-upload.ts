import { FailureError } from '@/domain/failure';

import type { PhotoUploadRequest, SiteTransport } from '../site-client';
import { startRequestDeadline } from './inactivity-timer';
import { createAuthorizationHeaders, type SiteAuthorization } from './site-authorization';
import { createUnreachableError, RESPONSE_TOO_LARGE_FAILURE } from './site-failures';
import { MAX_RESPONSE_BYTE_COUNT, type SiteResponse } from './site-request';

/** The longest time without progress, which includes the site's processing of the photo. */
const UPLOAD_TIMEOUT_MS = 60_000;

export interface SiteUpload extends PhotoUploadRequest {
  url: string;
  authorization: SiteAuthorization;
  /** Multipart fields beside `file`. */
  fields?: Record<string, string>;
}

/** Sends a photo as the multipart field `file`. Resolves for any HTTP status. */
export async function sendUpload(
  { fileTransfer }: Pick<SiteTransport, 'fileTransfer'>,
  upload: SiteUpload,
): Promise<SiteResponse> {
  const headers = createAuthorizationHeaders(upload.url, upload.authorization);
  const deadline = startRequestDeadline(UPLOAD_TIMEOUT_MS, upload.signal);

  const response = await fileTransfer
    .uploadFile({
      url: upload.url,
      fileUri: upload.uri,
      fieldName: 'file',
      mimeType: upload.mime,
      fields: upload.fields ?? {},
      headers,
      signal: deadline.signal,
      onProgress(fraction) {
        if (deadline.signal.aborted) return;
        deadline.restart();
        upload.onProgress(fraction);
      },
    })
    .catch((error: unknown) => {
      throw createUnreachableError(upload.url, error);
    })
    .finally(deadline.dispose);

  if (response.body.length > MAX_RESPONSE_BYTE_COUNT) {
    throw new FailureError(RESPONSE_TOO_LARGE_FAILURE);
  }
  return response;
}
