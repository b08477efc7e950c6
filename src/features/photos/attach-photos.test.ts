import { listDraftAttachments } from '@/db/draft-attachments';
import type { AppServices } from '@/runtime/app-services';
import {
  createNodeFileStorage,
  readFileAtUri,
  writeTemporaryFile,
} from '@dev/testing/node-file-storage';
import { openTestDatabase } from '@dev/testing/node-sql-driver';
import { createTestServices } from '@dev/testing/test-services';

import { attachPhotos } from './attach-photos';

const DRAFT_KEY = 'device';
const PNG_BYTES = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a);
const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic');

async function setUpDraft(overrides: Partial<AppServices> = {}) {
  const runtime = { database: await openTestDatabase(), services: createTestServices(overrides) };
  return {
    ...runtime,
    attach: (uris: string[]) => attachPhotos(runtime, DRAFT_KEY, uris),
    listPhotos: () => listDraftAttachments(runtime.database, DRAFT_KEY),
  };
}

test('a photo is copied into the app’s storage under a relative path', async () => {
  const draft = await setUpDraft();

  await draft.attach([await writeTemporaryFile(PNG_BYTES)]);

  const [photo] = await draft.listPhotos();
  expect(photo?.localPath).toBe(`attachments/${photo?.id}.png`);
  expect(await draft.services.files.getSize(photo!.localPath)).toBe(PNG_BYTES.length);
});

test('the picker’s copy is deleted', async () => {
  const draft = await setUpDraft();
  const uri = await writeTemporaryFile(PNG_BYTES);

  await draft.attach([uri]);

  await expect(readFileAtUri(uri)).rejects.toThrow('ENOENT');
});

test('a small HEIC file is re-encoded as JPEG', async () => {
  const draft = await setUpDraft();
  const encodeImage = jest.spyOn(draft.services.imageEncoder, 'encodeImage');
  const uri = await writeTemporaryFile(HEIC_BYTES);

  await draft.attach([uri]);

  expect(encodeImage).toHaveBeenCalledWith(
    uri,
    expect.objectContaining({ mime: 'image/jpeg', maxDimension: 2048 }),
  );
});

test('a fifth photo is refused and the first four are kept', async () => {
  const draft = await setUpDraft();
  const uri = await writeTemporaryFile(PNG_BYTES);

  await expect(draft.attach(Array(5).fill(uri))).rejects.toThrow('Up to 4 photos');

  expect(await draft.listPhotos()).toHaveLength(4);
});

test('an unreadable file does not stop the photos after it', async () => {
  const draft = await setUpDraft();
  const uri = await writeTemporaryFile(PNG_BYTES);

  await expect(draft.attach([`${uri}.missing`, uri])).rejects.toThrow('Couldn’t read a photo');

  expect(await draft.listPhotos()).toHaveLength(1);
});

test('a full disk adds nothing to the draft', async () => {
  const importFile = () => Promise.reject(new Error('ENOSPC'));
  const draft = await setUpDraft({ files: { ...createNodeFileStorage(), importFile } });

  await expect(draft.attach([await writeTemporaryFile(PNG_BYTES)])).rejects.toThrow(
    'Couldn’t save a photo',
  );

  expect(await draft.listPhotos()).toEqual([]);
});
