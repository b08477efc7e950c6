import { listReadyLocalModels } from '@/db/local-models';
import type { PickedFile } from '@/platform/model-file-picker';
import {
  createLibraryHarness,
  type LibraryHarness,
} from '@dev/testing/local-models/library-harness';
import { createTinyModel, createTinyProjector } from '@dev/testing/local-models/tiny-model';
import { readFileAtUri, writeTemporaryFile } from '@dev/testing/node-file-storage';

const WEIGHTS = createTinyModel();

let harness: LibraryHarness;
let pickedFile: PickedFile | null;

async function importFile(content: Buffer, overrides: Partial<PickedFile> = {}) {
  const uri = await writeTemporaryFile(content);
  pickedFile = {
    name: 'my model.gguf',
    uri,
    byteCount: content.length,
    isTemporaryCopy: false,
    save: (path) => harness.files.importFile(uri, path),
    discard: jest.fn(),
    ...overrides,
  };
  return harness.library.importModel();
}

beforeEach(async () => {
  pickedFile = null;
  harness = await createLibraryHarness({ pickModelFile: async () => pickedFile });
});

test('an import is stored whole as a ready model', async () => {
  await importFile(WEIGHTS);

  const [model] = await listReadyLocalModels(harness.database);
  const storedWeights = await readFileAtUri(harness.files.resolveUri(model!.localPath!));
  expect(storedWeights.equals(WEIGHTS)).toBe(true);
});

test('the name and the family come from the header', async () => {
  const content = createTinyModel({
    architecture: 'gemma3n',
    extraMetadata: [['general.name', 'string', 'Gemma 請求書']],
  });

  expect(await importFile(content)).toMatchObject({ name: 'Gemma 請求書', family: 'gemma' });
});

test('without a name in the header, the file’s name is shown but is not part of the path', async () => {
  const model = await importFile(WEIGHTS, { name: '../50% #1.GGUF' });

  expect(model).toMatchObject({ name: '../50% #1', localPath: `models/${model?.id}/model.gguf` });
});

test.each([
  [806, 4000],
  [1949, 6000],
  [4093, 8000],
])('a file of %d MB is estimated to need %d MB of RAM', async (sizeMb, minRamMb) => {
  const model = await importFile(WEIGHTS, { byteCount: sizeMb * 1_000_000 });

  expect(model).toMatchObject({ sizeMb, minRamMb });
});

test('cancelling the picker imports nothing', async () => {
  expect(await harness.library.importModel()).toBeNull();
});

test.each<[string, Buffer, Partial<PickedFile>, RegExp]>([
  ['another family', createTinyModel({ architecture: 'llama' }), {}, /“llama” model.*Qwen/],
  ['an embedding model', createTinyModel({ architecture: 'gemma-embedding' }), {}, /chat models/],
  ['a projector', createTinyProjector(), {}, /add-on/],
  ['a text file', Buffer.from('hello, world'), {}, /isn’t a GGUF/],
  ['an empty file', Buffer.alloc(0), {}, /isn’t a GGUF/],
  ['a file that ends in its header', WEIGHTS.subarray(0, 2000), {}, /incomplete/],
  ['a file that ends in its tensors', WEIGHTS.subarray(0, 100_000), {}, /incomplete/],
  ['a part of a split model', WEIGHTS, { name: 'q-00001-of-00002.gguf' }, /split/],
  ['a file larger than the free storage', WEIGHTS, { byteCount: 60e9 }, /Free up 8 GB/],
  ['a file that cannot be copied', WEIGHTS, { save: () => Promise.reject(new Error()) }, /Copying/],
])(
  '%s is refused with the reason, and leaves nothing',
  async (_name, content, overrides, reason) => {
    await expect(importFile(content, overrides)).rejects.toMatchObject({
      failure: { detail: expect.stringMatching(reason) },
    });

    expect(await listReadyLocalModels(harness.database)).toEqual([]);
    expect(await harness.files.getSize('models')).toBeNull();
    expect(pickedFile?.discard).toHaveBeenCalled();
  },
);
