import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { pickExpoModelFile } from './expo-model-file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const PATH = 'models/import.part';
const CONTENT_URI = 'content://downloads/document/7';

async function pickFile(uri: string) {
  const source = new File(uri);
  source.create({ intermediates: true, overwrite: true });
  source.write('GGUF');
  const assets = [{ uri, name: 'model.gguf', size: 4, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return (await pickExpoModelFile())!;
}

test('cancelling the picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickExpoModelFile()).toBeNull();
});

test('the user’s original behind a content URI is copied and kept', async () => {
  const file = await pickFile(CONTENT_URI);

  await file.save(PATH);
  file.discard();

  expect(await new File(Paths.document, PATH).text()).toBe('GGUF');
  expect(new File(CONTENT_URI).exists).toBe(true);
});

test('the system’s temporary copy is moved', async () => {
  const file = await pickFile(new File(Paths.cache, 'model.gguf').uri);

  await file.save(PATH);

  expect(await new File(Paths.document, PATH).text()).toBe('GGUF');
  expect(new File(file.uri).exists).toBe(false);
});

test('discard deletes a temporary copy that was not saved', async () => {
  const file = await pickFile(new File(Paths.cache, 'model.gguf').uri);

  file.discard();

  expect(new File(file.uri).exists).toBe(false);
});
