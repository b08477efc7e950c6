import { saveUpload } from '@/db/attachments';
import type { Attachment, Upload } from '@/domain/attachment';
import { FailureError, isFailureKind } from '@/domain/failure';
import type { EncodeOptions } from '@/platform/photo-services';
import type { SiteClient } from '@/site/site-client';

import type { ReplyContext } from './reply-context';
import { PHOTO_MISSING, PHOTO_TOO_LARGE } from './reply-failures';

const SMALLER_COPY: EncodeOptions = { mime: 'image/jpeg', maxDimension: 1280, quality: 0.7 };

function getStoredUpload({ uploadId, uploadedUrl }: Attachment): Upload | null {
  return uploadId !== null && uploadedUrl !== null ? { id: uploadId, url: uploadedUrl } : null;
}

/** The uploads that the site still holds, keyed by attachment id. */
async function findReusableUploads(
  client: SiteClient,
  photos: Attachment[],
): Promise<Map<string, Upload>> {
  const storedUploads = photos.flatMap((photo) => getStoredUpload(photo) ?? []);
  const available =
    storedUploads.length > 0 ? await client.filterAvailableUploads(storedUploads) : [];
  const uploads = new Map<string, Upload>();
  for (const photo of photos) {
    const upload = available.find(({ id }) => id === photo.uploadId);
    if (upload) uploads.set(photo.id, upload);
  }
  return uploads;
}

/** Sends the photo, or a smaller copy when the site's limit refuses it. Null means stopped. */
async function uploadPhoto(
  { services, listener: { signal } }: ReplyContext,
  client: SiteClient,
  photo: Attachment,
  onProgress: (fraction: number) => void,
): Promise<Upload | null> {
  const { files, imageEncoder } = services;
  if ((await files.getSize(photo.localPath)) === null) throw new FailureError(PHOTO_MISSING);

  const sendFile = async (uri: string, mime: Attachment['mime']): Promise<Upload | null> =>
    signal.aborted ? null : client.uploadPhoto({ uri, mime, signal, onProgress });

  const uri = files.resolveUri(photo.localPath);
  try {
    return await sendFile(uri, photo.mime);
  } catch (error) {
    if (!isFailureKind(error, 'tooLarge')) throw error;
  }
  const copy = await imageEncoder.encodeImage(uri, SMALLER_COPY);
  try {
    return await sendFile(copy.uri, SMALLER_COPY.mime);
  } catch (cause) {
    throw isFailureKind(cause, 'tooLarge') ? new FailureError(PHOTO_TOO_LARGE, { cause }) : cause;
  } finally {
    await files.deleteTemporaryFile(copy.uri);
  }
}

/** Uploads the photos that the site does not hold, and returns every upload by attachment id. */
export async function uploadPhotos(
  context: ReplyContext,
  client: SiteClient,
  photos: Attachment[],
): Promise<Map<string, Upload>> {
  const uploads = await findReusableUploads(client, photos);
  const missingPhotos = photos.filter(({ id }) => !uploads.has(id));
  const count = missingPhotos.length;

  for (const [index, photo] of missingPhotos.entries()) {
    const status = count === 1 ? 'Uploading photo' : `Uploading photo ${index + 1} of ${count}`;
    const showProgress = (fraction: number): void =>
      context.buffer.setStatus(status, (index + fraction) / count);
    showProgress(0);
    const upload = await uploadPhoto(context, client, photo, showProgress);
    if (!upload) break;
    await saveUpload(context.services.database, photo.id, upload);
    uploads.set(photo.id, upload);
  }
  if (count > 0) context.buffer.setStatus(null);
  return uploads;
}
