import { addDraftAttachment, listDraftAttachments } from '@/db/draft-attachments';
import { type ImageMimeType, MAX_ATTACHMENT_COUNT } from '@/domain/attachment';
import { type Failure, FailureError } from '@/domain/failure';
import { storeAttachment } from '@/generation/attachment-files';
import type { EncodedImage } from '@/platform/photo-services';
import type { Runtime } from '@/runtime/create-runtime';

type PhotoRuntime = Pick<Runtime, 'database' | 'services'>;

const MAX_PHOTO_DIMENSION = 2048;
const JPEG_QUALITY = 0.8;
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

export const PHOTO_LIMIT_FAILURE: Failure = {
  kind: 'invalidInput',
  title: `Up to ${MAX_ATTACHMENT_COUNT} photos per message`,
  detail: 'Remove a photo to add another, or send the rest in your next message.',
};

const UNREADABLE_PHOTO_FAILURE: Failure = {
  kind: 'invalidInput',
  title: 'Couldn’t read a photo',
  detail: 'The file is damaged or isn’t an image. Choose another one.',
};

const PHOTO_STORAGE_FAILURE: Failure = {
  kind: 'storage',
  title: 'Couldn’t save a photo',
  detail: 'This device may be out of storage. Free up some space, then add it again.',
};

/** A PNG stays a PNG, for its transparency and sharp text. The bytes decide, never the name. */
async function encodePhoto(
  { services }: PhotoRuntime,
  uri: string,
): Promise<EncodedImage & { mime: ImageMimeType }> {
  try {
    const prefix = await services.files.readPrefix(uri, PNG_SIGNATURE.length);
    const isPng = PNG_SIGNATURE.every((byte, index) => prefix[index] === byte);
    const mime = isPng ? 'image/png' : 'image/jpeg';
    const options = { mime, maxDimension: MAX_PHOTO_DIMENSION, quality: JPEG_QUALITY } as const;
    return { ...(await services.imageEncoder.encodeImage(uri, options)), mime };
  } catch (cause) {
    throw new FailureError(UNREADABLE_PHOTO_FAILURE, { cause });
  }
}

async function attachPhoto(runtime: PhotoRuntime, draftKey: string, uri: string): Promise<void> {
  const image = await encodePhoto(runtime, uri);
  await storeAttachment(runtime.services, image, (photo) =>
    addDraftAttachment(runtime.database, draftKey, photo),
  ).catch((cause: unknown) => {
    throw new FailureError(PHOTO_STORAGE_FAILURE, { cause });
  });
}

/** Adds every photo that is readable and fits, then rejects with the first failure, if any. */
export async function attachPhotos(
  runtime: PhotoRuntime,
  draftKey: string,
  uris: string[],
): Promise<void> {
  const errors: unknown[] = [];
  try {
    for (const uri of uris) {
      const photos = await listDraftAttachments(runtime.database, draftKey);
      if (photos.length >= MAX_ATTACHMENT_COUNT) throw new FailureError(PHOTO_LIMIT_FAILURE);
      await attachPhoto(runtime, draftKey, uri).catch((error: unknown) => errors.push(error));
    }
  } finally {
    // The picker's copies still hold their location metadata.
    await Promise.all(uris.map((uri) => runtime.services.files.deleteTemporaryFile(uri)));
  }
  if (errors.length > 0) throw errors[0];
}
