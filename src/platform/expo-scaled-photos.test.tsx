import { File, Paths } from 'expo-file-system';

import { expoImageEncoder } from './expo-image-encoder';
import { withExpoScaledPhotos } from './expo-scaled-photos';

const copy = new File(Paths.cache, 'copy.jpg');

const encodeImage = jest.spyOn(expoImageEncoder, 'encodeImage').mockImplementation(async () => {
  copy.create({ overwrite: true });
  return { uri: copy.uri, width: 1024, height: 768 };
});

test('the operation receives copies of at most 1,024 px', async () => {
  const uris = await withExpoScaledPhotos(['file:///photo.png'], async (scaledUris) => scaledUris);

  expect(uris).toEqual([copy.uri]);
  expect(encodeImage.mock.lastCall?.[1].maxDimension).toBe(1024);
});

test('the copies are deleted even when the operation fails', async () => {
  const result = withExpoScaledPhotos(['file:///photo.png'], () => Promise.reject(new Error('x')));

  await expect(result).rejects.toThrow('x');
  expect(copy.exists).toBe(false);
});
