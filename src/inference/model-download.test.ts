import { cpSync, renameSync } from 'node:fs';

import { listStoredLocalModels, saveLocalModel } from '@/db/local-models';
import { VISION_MODEL_ID } from '@dev/testing/local-models/inference-fixtures';
import {
  createLibraryHarness,
  type LibraryHarness,
} from '@dev/testing/local-models/library-harness';
import { type ModelServer, startModelServer } from '@dev/testing/local-models/model-server';
import { createTinyModel } from '@dev/testing/local-models/tiny-model';
import {
  createNodeFileStorage,
  createTemporaryDirectory,
  readFileAtUri,
} from '@dev/testing/node-file-storage';

import * as failures from './download-failures';

const ID = VISION_MODEL_ID;
const WEIGHTS_PATH = `models/${ID}/Qwen3.5-0.8B-Q4_K_M.gguf`;

let server: ModelServer;
let rootDirectory: string;
let harness: LibraryHarness;

async function startAndStall(fraction: number): Promise<void> {
  server.stallFraction = fraction;
  await harness.library.startDownload(ID);
  const stalledByteCount = server.projector.length + server.weights.length * fraction;
  await harness.waitForByteCount(ID, stalledByteCount);
  server.stallFraction = null;
}

async function expectIntactDownload(): Promise<void> {
  await harness.library.startDownload(ID);
  await harness.waitForState(ID, 'ready');
  const storedWeights = await readFileAtUri(harness.files.resolveUri(WEIGHTS_PATH));
  expect(storedWeights.equals(server.weights)).toBe(true);
  expect(await harness.files.getSize('models')).toBe(
    server.weights.length + server.projector.length,
  );
}

async function expectFailure(failure: object): Promise<void> {
  expect((await harness.waitForState(ID, 'failed')).failure).toMatchObject(failure);
  expect(await harness.files.getSize(`models/${ID}`)).toBeNull();
}

beforeEach(async () => {
  server = await startModelServer();
  rootDirectory = createTemporaryDirectory();
  const files = createNodeFileStorage(rootDirectory);
  harness = await createLibraryHarness({ builtInDownloadAddress: server.url }, { files });
});

afterEach(() => server.close());

test('the projector and the weights are fetched from <address>/<id>/<file name>', async () => {
  await expectIntactDownload();

  expect(server.requests.map(({ url }) => url)).toEqual([
    '/qwen3.5-0.8b/mmproj-F16.gguf',
    '/qwen3.5-0.8b/Qwen3.5-0.8B-Q4_K_M.gguf',
  ]);
});

describe('pause', () => {
  test('at 40%, with a promise that rejects, it resumes with a range to an intact file', async () => {
    await startAndStall(0.4);

    await harness.library.pauseDownload(ID);

    await harness.waitForState(ID, 'paused');
    await expectIntactDownload();
    expect(server.requests.slice(2).map(({ headers }) => headers.range)).toEqual([
      `bytes=${Math.ceil(server.weights.length * 0.4)}-`,
    ]);
  });

  test('a server without Range support sends the whole file again', async () => {
    server.supportsRange = false;
    await startAndStall(0.4);

    await harness.library.pauseDownload(ID);

    await expectIntactDownload();
  });

  test('it resumes after a relaunch, also when the document directory has moved', async () => {
    await startAndStall(0.4);
    await harness.library.pauseDownload(ID);

    renameSync(rootDirectory, `${rootDirectory}-moved`);
    const files = createNodeFileStorage(`${rootDirectory}-moved`);
    harness = await createLibraryHarness(
      { builtInDownloadAddress: server.url },
      { files, database: harness.database },
    );

    await expectIntactDownload();
    expect(server.requests.at(-1)?.headers.range).toBeDefined();
  });

  test('a partial file is not continued from another address', async () => {
    await startAndStall(0.4);
    await harness.library.pauseDownload(ID);

    await harness.library.setDownloadAddress(`${server.url}/mirror`);

    await expectIntactDownload();
    expect(server.requests.at(-1)?.headers.range).toBeUndefined();
  });

  test('a file whose length changed on the server is not continued', async () => {
    await startAndStall(0.4);
    await harness.library.pauseDownload(ID);

    server.weights = createTinyModel({ words: ['one', 'two'] });
    await harness.library.startDownload(ID);

    await expectFailure(failures.LENGTH_MISMATCH);
  });

  test('a move to mobile data pauses a download that began on Wi-Fi', async () => {
    await startAndStall(0.4);

    harness.network.setState({ isCellular: true });

    expect((await harness.waitForState(ID, 'paused')).progress).toBeGreaterThan(0.4);
  });

  test('a connection that is cut in the background pauses the download', async () => {
    await startAndStall(0.4);

    harness.appVisibility.setState({ isInBackground: true });
    server.dropConnections();

    await harness.waitForState(ID, 'paused');
    await expectIntactDownload();
  });
});

test('a download whose process ends at 60% is paused at the next launch, and resumes', async () => {
  await startAndStall(0.6);
  const [row] = await listStoredLocalModels(harness.database);
  cpSync(rootDirectory, `${rootDirectory}-copy`, { recursive: true });
  await harness.library.deleteModel(ID);
  await saveLocalModel(harness.database, row!);

  harness = await createLibraryHarness(
    { builtInDownloadAddress: server.url },
    { files: createNodeFileStorage(`${rootDirectory}-copy`), database: harness.database },
  );

  expect((await harness.findModel(ID)).state).toBe('paused');
  await expectIntactDownload();
  expect(server.requests.at(-1)?.headers.range).toBeDefined();
});

test('cancelling leaves no file and no row', async () => {
  await startAndStall(0.4);

  await harness.library.deleteModel(ID);

  expect((await harness.findModel(ID)).state).toBe('notDownloaded');
  expect(await harness.files.getSize(`models/${ID}`)).toBeNull();
});

describe('failure leaves no file', () => {
  test('status 200 with a login page', async () => {
    server.handleWeightsRequest = (response) => response.end('<html>Log in'.padEnd(2000));

    await harness.library.startDownload(ID);

    await expectFailure(failures.NOT_A_MODEL);
  });

  test('a response without Content-Length', async () => {
    server.handleWeightsRequest = (response) => response.writeHead(200).end(server.weights);

    await harness.library.startDownload(ID);

    await expectFailure(failures.UNKNOWN_LENGTH);
  });

  test('a GGUF file of another family', async () => {
    server.weights = createTinyModel({ architecture: 'gemma3' });

    await harness.library.startDownload(ID);

    await expectFailure({ title: 'Wrong model file' });
  });

  test.each([
    [404, 'File not found'],
    [403, 'The server refused the download (403)'],
    [503, 'The server refused the download (503)'],
  ])('status %d', async (status, title) => {
    server.handleWeightsRequest = (response) => response.writeHead(status).end();

    await harness.library.startDownload(ID);

    await expectFailure({ title });
  });

  test('a connection that closes before the response', async () => {
    server.handleWeightsRequest = (response) => response.destroy();

    await harness.library.startDownload(ID);

    await expectFailure({ title: `Couldn’t reach ${new URL(server.url).host}` });
  });

  test('a full disk', async () => {
    await startAndStall(0.4);

    jest.spyOn(harness.files, 'getFreeByteCount').mockResolvedValue(0);
    server.dropConnections();

    await expectFailure(failures.STORAGE_FULL);
  });

  test('a lost connection, after which Retry succeeds', async () => {
    await startAndStall(0.4);

    server.dropConnections();

    await expectFailure(failures.CONNECTION_LOST);
    await expectIntactDownload();
  });
});
