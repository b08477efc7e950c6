import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageEncoder } from './photo-services';

const SAVE_FORMATS = { 'image/jpeg': SaveFormat.JPEG, 'image/png': SaveFormat.PNG };

/** The manipulator applies the EXIF orientation when it decodes, and saves pixels only. */
export const expoImageEncoder: ImageEncoder = {
  async encodeImage(uri, { mime, maxDimension, quality }) {
    const context = ImageManipulator.manipulate(uri);
    try {
      const original = await context.renderAsync();
      const { width, height } = original;
      original.release();
      if (Math.max(width, height) > maxDimension) {
        context.resize(width >= height ? { width: maxDimension } : { height: maxDimension });
      }
      const image = await context.renderAsync();
      return await image
        .saveAsync({ format: SAVE_FORMATS[mime], compress: quality })
        .finally(() => image.release());
    } finally {
      context.release();
    }
  },
};
