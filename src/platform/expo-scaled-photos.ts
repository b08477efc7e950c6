import { File } from 'expo-file-system';

import { expoImageEncoder } from './expo-image-encoder';

/** LFM cuts a larger photo into tiles of 256 tokens each, which `image_max_tokens` does not limit. */
const MAX_DIMENSION = 1024;

/** Calls `operation` with the URIs of reduced copies, and deletes them when it settles. */
export async function withExpoScaledPhotos<Result>(
  uris: string[],
  operation: (scaledUris: string[]) => Promise<Result>,
): Promise<Result> {
  const options = { mime: 'image/jpeg', maxDimension: MAX_DIMENSION, quality: 0.9 } as const;
  const scaledUris: string[] = [];
  try {
    for (const uri of uris) scaledUris.push((await expoImageEncoder.encodeImage(uri, options)).uri);
    return await operation(scaledUris);
  } finally {
    const copies = scaledUris.map((uri) => new File(uri));
    copies.filter((copy) => copy.exists).forEach((copy) => copy.delete());
  }
}
