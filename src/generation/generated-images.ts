import { saveGeneratedImage } from '@/db/attachments';
import { findSite } from '@/db/sites';
import type { ImageMimeType } from '@/domain/attachment';
import { FailureError } from '@/domain/failure';
import { isSameOrigin } from '@/site/http/site-authorization';

import { storeAttachment } from './attachment-files';
import type { ReplyContext } from './reply-context';
import { IMAGE_NOT_SAVED } from './reply-failures';

const MAX_IMAGE_DIMENSION = 4096;

function formatMarkdownImage(url: string): string {
  return `![Generated image](<${url.replace(/[<>\\\s]/g, encodeURIComponent)}>)`;
}

/** Appends `url` to the reply's text, where the rules for images in Markdown apply to it. */
export function linkImage({ buffer }: Pick<ReplyContext, 'buffer'>, url: string): void {
  const { text } = buffer.content;
  if (text.includes(url)) return;
  buffer.setContent({ text: [text, formatMarkdownImage(url)].filter(Boolean).join('\n\n') });
}

async function downloadImage(context: ReplyContext, url: string): Promise<void> {
  const { database, files, fileTransfer, imageEncoder } = context.services;
  const { signal } = context.listener;
  const mime: ImageMimeType = /\.jpe?g(\?|$)/i.test(url) ? 'image/jpeg' : 'image/png';
  const downloadUri = await fileTransfer.downloadFile(url, signal);
  // Encoding proves that the file is an image, and measures it.
  const image = await imageEncoder
    .encodeImage(downloadUri, { mime, maxDimension: MAX_IMAGE_DIMENSION, quality: 0.95 })
    .finally(() => files.deleteTemporaryFile(downloadUri));
  if (signal.aborted) return files.deleteTemporaryFile(image.uri);

  await storeAttachment(context.services, { ...image, mime }, (attachment) =>
    saveGeneratedImage(database, context.turn.replyId, { ...attachment, uploadedUrl: url }),
  );
}

/**
 * Saves each of `urls` that is on the conversation's own site with the reply, and deletes it from
 * the set. The caller links those that remain. Rejects when a download could not be saved.
 */
export async function saveSiteImages(context: ReplyContext, urls: Set<string>): Promise<void> {
  const site = await findSite(context.services.database, context.turn.conversation.scope);
  const siteUrls = [...urls].filter((url) => site && isSameOrigin(url, site.baseUrl));
  for (const url of siteUrls) {
    if (context.listener.signal.aborted) return;
    context.buffer.setStatus('Saving image');
    await downloadImage(context, url).catch((cause: unknown) => {
      throw new FailureError(IMAGE_NOT_SAVED, { cause });
    });
    urls.delete(url);
  }
}
