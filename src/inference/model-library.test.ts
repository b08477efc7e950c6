import { BYTES_PER_MB } from '@/domain/local-model';
import { installModel, VISION_MODEL_ID } from '@dev/testing/local-models/inference-fixtures';
import {
  createLibraryHarness,
  type LibraryHarness,
} from '@dev/testing/local-models/library-harness';
import { type ModelServer, startModelServer } from '@dev/testing/local-models/model-server';

import { NO_ADDRESS, OFFLINE } from './download-failures';

const ID = VISION_MODEL_ID;

/** 1.2 times 738 MB, rounded up. */
const REQUIRED_MB = 886;

let server: ModelServer;
let harness: LibraryHarness;

function setFreeMb(freeMb: number): void {
  jest.spyOn(harness.files, 'getFreeByteCount').mockResolvedValue(freeMb * BYTES_PER_MB);
}

beforeEach(async () => {
  server = await startModelServer();
  harness = await createLibraryHarness({ builtInDownloadAddress: server.url });
});

afterEach(() => server.close());

test('the catalog has two models of each family, with the projector in their size', async () => {
  const models = await harness.library.listModels();

  expect(models.map(({ family, sizeMb }) => [family, sizeMb])).toEqual([
    ['qwen', 738],
    ['qwen', 1949],
    ['gemma', 806],
    ['gemma', 4093],
    ['lfm', 332],
    ['lfm', 731],
  ]);
});

test('a download is blocked below 1.2 times its size, with the amount to free', async () => {
  setFreeMb(REQUIRED_MB - 100);

  await expect(harness.library.startDownload(ID)).rejects.toMatchObject({
    failure: { kind: 'storage', detail: 'Free up 100 MB, then try again.' },
  });
  expect(server.requests).toEqual([]);
});

test('a download starts at 1.2 times its size', async () => {
  setFreeMb(REQUIRED_MB);

  await harness.library.startDownload(ID);

  expect((await harness.waitForState(ID, 'ready')).localPath).toBe(
    'models/qwen3.5-0.8b/Qwen3.5-0.8B-Q4_K_M.gguf',
  );
});

test('the storage that a running download still needs is not free for another', async () => {
  setFreeMb(1200);
  server.handleWeightsRequest = () => undefined;
  await harness.library.startDownload('gemma-3-1b');

  await expect(harness.library.startDownload(ID)).rejects.toMatchObject({
    failure: { kind: 'storage' },
  });
  await harness.library.deleteModel('gemma-3-1b');
});

test('a download is refused offline', async () => {
  harness.network.setState({ isOnline: false });

  await expect(harness.library.startDownload(ID)).rejects.toMatchObject({ failure: OFFLINE });
});

test('a download is refused without an address', async () => {
  const { library } = await createLibraryHarness({ builtInDownloadAddress: null });

  await expect(library.startDownload(ID)).rejects.toMatchObject({ failure: NO_ADDRESS });
});

test('a double tap starts one download', async () => {
  await Promise.all([harness.library.startDownload(ID), harness.library.startDownload(ID)]);

  await harness.waitForState(ID, 'ready');
  expect(server.requests).toHaveLength(2);
});

test('deleting a ready model deletes its files', async () => {
  await harness.library.startDownload(ID);
  await harness.waitForState(ID, 'ready');

  await harness.library.deleteModel(ID);

  expect(await harness.files.getSize('models')).toBe(0);
});

test('a launch deletes the files of a model that has no row', async () => {
  await installModel(harness.files, ID);

  await createLibraryHarness({}, harness);

  expect(await harness.files.getSize('models')).toBe(0);
});

test('the user’s address outlives a relaunch and replaces the built-in one', async () => {
  await harness.library.setDownloadAddress('Example.com/models/');

  const { library } = await createLibraryHarness({ builtInDownloadAddress: server.url }, harness);

  expect(library.state.getState().downloadAddress).toBe('https://example.com/models');
});

test('an empty address restores the built-in one', async () => {
  await harness.library.setDownloadAddress('example.com');

  await harness.library.setDownloadAddress(' ');

  expect(harness.library.state.getState().downloadAddress).toBe(server.url);
});

test('saving the built-in address unchanged lets a later build replace it', async () => {
  await harness.library.setDownloadAddress(server.url);

  const { library } = await createLibraryHarness(
    { builtInDownloadAddress: 'https://new.example' },
    harness,
  );

  expect(library.state.getState().downloadAddress).toBe('https://new.example');
});
