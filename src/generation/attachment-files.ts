import type { Attachment, ImageMimeType } from '@/domain/attachment';
import type { EncodedImage } from '@/platform/photo-services';

import type { GenerationServices } from './generation-services';

export const ATTACHMENT_DIRECTORY = 'attachments';

/** Moves `image` into the app's storage and calls `saveRow`. Leaves no file when either fails. */
export async function storeAttachment(
  { files, createId }: Pick<GenerationServices, 'files' | 'createId'>,
  { uri, mime, width, height }: EncodedImage & { mime: ImageMimeType },
  saveRow: (attachment: Attachment) => Promise<void>,
): Promise<void> {
  const id = createId();
  const localPath = `${ATTACHMENT_DIRECTORY}/${id}.${mime === 'image/png' ? 'png' : 'jpg'}`;
  try {
    await files.importFile(uri, localPath);
    await saveRow({ id, localPath, mime, width, height, uploadedUrl: null, uploadId: null });
  } catch (error) {
    await files.deleteTemporaryFile(uri);
    await files.deletePath(localPath);
    throw error;
  }
}
