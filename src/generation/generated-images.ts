import { saveGeneratedImage } from '@/db/attachments';
import { findSite } from '@/db/sites';
import type { Attachment, ImageMimeType } from '@/domain/attachment';
import { FailureError } from '@/domain/failure';

import type { ReplyContext } from './reply-context';
import { IMAGE_NOT_SAVED } from './reply-failures';

const MAX_IMAGE_DIMENSION = 4096;

/** The trailing slash keeps out `example.com.evil.test` and `example.com@evil.test`. */
function isOnOrigin(url: string, baseUrl: string): boolean {
  return url.toLowerCase().startsWith(`${new URL(baseUrl).origin}/`);
}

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
  const { database, files, fileTransfer, imageEncoder, createId } = context.services;
  const { signal } = context.listener;
  const mime: ImageMimeType = /\.jpe?g(\?|$)/i.test(url) ? 'image/jpeg' : 'image/png';
  const downloadUri = await fileTransfer.downloadFile(url, signal);
  // Encoding proves that the file is an image, and measures it.
  const { uri, width, height } = await imageEncoder.encodeImage(downloadUri, {
    mime,
    maxDimension: MAX_IMAGE_DIMENSION,
    quality: 0.95,
  });
  if (signal.aborted) return;

  const id = createId();
  const localPath = `attachments/${id}.${mime === 'image/jpeg' ? 'jpg' : 'png'}`;
  const image: Attachment = {
    id,
    localPath,
    mime,
    width,
    height,
    uploadedUrl: url,
    uploadId: null,
  };
  try {
    await files.importFile(uri, localPath);
    await saveGeneratedImage(database, context.turn.replyId, image);
  } catch (error) {
    await files.deletePath(localPath);
    throw error;
  }
}

/**
 * Saves each of `urls` that is on the conversation's own site with the reply, and deletes it from
 * the set. The caller links those that remain. Rejects when a download could not be saved.
 */
export async function saveSiteImages(context: ReplyContext, urls: Set<string>): Promise<void> {
  const site = await findSite(context.services.database, context.turn.conversation.scope);
  const siteUrls = [...urls].filter((url) => site && isOnOrigin(url, site.baseUrl));
  for (const url of siteUrls) {
    if (context.listener.signal.aborted) return;
    context.buffer.setStatus('Saving image');
    await downloadImage(context, url).catch((cause: unknown) => {
      throw new FailureError(IMAGE_NOT_SAVED, { cause });
    });
    urls.delete(url);
  }
}
