import type { ImageMimeType } from '@/domain/attachment';

export type PhotoSource = 'library' | 'camera';

export interface PhotoPicker {
  /** Returns temporary URIs; none when the user cancels. Rejects with a `FailureError`. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]>;
}

export interface EncodeOptions {
  mime: ImageMimeType;
  /** The limit for the longest side, in pixels. A smaller image is not enlarged. */
  maxDimension: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

export interface EncodedImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImageEncoder {
  /** Writes an upright temporary copy without metadata. Rejects when `uri` is not an image. */
  encodeImage(uri: string, options: EncodeOptions): Promise<EncodedImage>;
}
