export const MAX_ATTACHMENT_COUNT = 4;

export type ImageMimeType = 'image/jpeg' | 'image/png';

/** A photo on a question, or a generated image on a reply. */
export interface Attachment {
  id: string;
  /** Relative to the document directory. */
  localPath: string;
  mime: ImageMimeType;
  width: number;
  height: number;
  /** The site's copy. Always null in the device scope. */
  uploadedUrl: string | null;
  uploadId: string | null;
}

/** The site's copy of a photo. */
export interface Upload {
  id: string;
  url: string;
}
