import { Paths } from 'expo-file-system';

import { expoFileStorage as files } from './expo-file-storage';

async function storeFile(path: string, text: string) {
  await files.importFile(await files.writeCacheFile('source.txt', text), path);
}

test('resolveUri resolves against the current document directory', () => {
  expect(files.resolveUri('attachments/a.jpg')).toBe(`${Paths.document.uri}attachments/a.jpg`);
});

test('importFile creates the missing directories', async () => {
  await storeFile('models/qwen/model.gguf', 'GGUF');

  expect(await files.getSize('models/qwen/model.gguf')).toBe(4);
});

test('getSize returns null for a missing file', async () => {
  expect(await files.getSize('attachments/missing.jpg')).toBeNull();
});

test('deletePath deletes a directory with its files', async () => {
  await storeFile('models/gemma/model.gguf', 'GGUF');

  await files.deletePath('models/gemma');

  expect(await files.getSize('models/gemma/model.gguf')).toBeNull();
});

test('deletePath accepts a missing path', async () => {
  await expect(files.deletePath('attachments/missing.jpg')).resolves.toBeUndefined();
});

test('readPrefix stops at the end of a short file', async () => {
  const uri = await files.writeCacheFile('short.txt', 'ab');

  expect([...(await files.readPrefix(uri, 4))]).toEqual([97, 98]);
});

test('writeCacheFile escapes the brackets that Android rejects in a URI', async () => {
  const uri = await files.writeCacheFile('[Draft] Bread.md', '# Chat');

  expect(uri).toBe(`${Paths.cache.uri}%5BDraft%5D%20Bread.md`);
});

test('clearCache deletes cached files and keeps stored ones', async () => {
  await storeFile('attachments/kept.jpg', 'photo');
  await files.writeCacheFile('export.md', '# Chat');

  await files.clearCache();

  expect([Paths.cache.list(), await files.getSize('attachments/kept.jpg')]).toEqual([[], 5]);
});
