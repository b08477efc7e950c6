import type { Page } from '@playwright/test';

import { drawLandscape } from '../dev/sites/model/draw-landscape';
import { getButton } from './chat-actions';

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const PHOTO_FILE: PickedFile = {
  name: 'bay.png',
  mimeType: 'image/png',
  buffer: drawLandscape(0),
};

export async function chooseFiles(page: Page, files: PickedFile[]): Promise<void> {
  await getButton(page, 'Add photos').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles(files);
}

export async function attachPhoto(page: Page, file = PHOTO_FILE): Promise<void> {
  await chooseFiles(page, [file]);
  await getButton(page, 'Attached photo 1').waitFor();
}

/** A JPEG whose EXIF data says to rotate it by 90° and holds the text `marker`. */
export async function createRotatedJpeg(
  page: Page,
  size: { width: number; height: number },
  marker: string,
): Promise<PickedFile> {
  const dataUrl = await page.evaluate(
    (canvasSize) =>
      Object.assign(document.createElement('canvas'), canvasSize).toDataURL('image/jpeg'),
    size,
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  const tiffHeader = '4d4d002a00000008';
  const orientationDirectory = '0001 0112 0003 00000001 00060000 00000000'.replaceAll(' ', '');
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiffHeader + orientationDirectory, 'hex'),
    Buffer.from(marker),
  ]);
  const segmentHeader = Buffer.of(0xff, 0xe1, 0, exif.length + 2);
  const buffer = Buffer.concat([jpeg.subarray(0, 2), segmentHeader, exif, jpeg.subarray(2)]);
  return { name: 'camera.jpg', mimeType: 'image/jpeg', buffer };
}
