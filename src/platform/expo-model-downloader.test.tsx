import { type DownloadProgress, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { startExpoDownload } from './expo-model-downloader';

interface NativeTask {
  start(...args: unknown[]): Promise<string | null>;
  resume(...args: unknown[]): Promise<string | null>;
  pause(): { resumeData: string };
  cancel(): void;
  emit(event: 'progress', progress: DownloadProgress): void;
}

const URL = 'https://models.example/a/model.gguf';
const PATH = 'models/a/model.gguf.part';

/** The package's own JavaScript runs; only the native class, which it ships a mock of, is replaced. */
const { prototype } = jest.requireActual<{ FileSystemDownloadTask: { prototype: NativeTask } }>(
  '../../node_modules/expo-file-system/mocks/FileSystem',
).FileSystemDownloadTask;

const destination = new File(Paths.document, PATH);
const onProgress = jest.fn();
let start: jest.SpyInstance;
let resume: jest.SpyInstance;
let settleTransfer: (result: Promise<string | null>) => void;

function startDownload(resumeData: string | null = null) {
  return startExpoDownload({ url: URL, path: PATH, resumeData, onProgress });
}

function writeDestination(text: string): void {
  destination.create({ intermediates: true, overwrite: true });
  destination.write(text);
}

beforeEach(() => {
  const createTransfer = () => new Promise<string | null>((resolve) => (settleTransfer = resolve));
  start = jest.spyOn(prototype, 'start').mockImplementation(createTransfer);
  resume = jest.spyOn(prototype, 'resume').mockImplementation(createTransfer);
  if (destination.exists) destination.delete();
  onProgress.mockClear();
});

afterEach(() => jest.restoreAllMocks());

test('the request asks for the uncompressed file and carries no cookie', () => {
  startDownload();

  expect(start).toHaveBeenCalledWith(URL, expect.objectContaining({ uri: destination.uri }), {
    headers: { 'Accept-Encoding': 'identity', Cookie: '' },
  });
});

test('the final progress event keeps Content-Length as its total', async () => {
  const download = startDownload();
  (start.mock.contexts[0] as NativeTask).emit('progress', { bytesWritten: 2, totalBytes: 10 });

  writeDestination('short');
  settleTransfer(Promise.resolve(destination.uri));

  expect(await download.completion).toBe(true);
  expect(onProgress).toHaveBeenLastCalledWith({ receivedByteCount: 5, totalByteCount: 10 });
});

test('pause resolves with the resume data', async () => {
  jest.spyOn(prototype, 'pause').mockReturnValue({ resumeData: 'opaque' });
  const download = startDownload();

  const resumeData = download.pause();
  settleTransfer(Promise.resolve(null));

  expect(await resumeData).toBe('opaque');
  expect(await download.completion).toBe(false);
});

test('iOS resumes from its opaque data, and Android from the last byte of the partial file', () => {
  writeDestination('12345');

  startDownload('opaque');

  expect(resume.mock.calls[0]?.[2]).toBe(Platform.select({ ios: 'opaque', android: '4' }));
});

test('without a pause, iOS starts again and Android continues the partial file', () => {
  writeDestination('12345');

  startDownload(null);

  expect(Platform.select({ ios: start, android: resume })).toHaveBeenCalledTimes(1);
});

test('cancel settles the download even when the native promise never does', async () => {
  const cancel = jest.spyOn(prototype, 'cancel');
  const download = startDownload();

  download.cancel();

  expect(await download.completion).toBe(false);
  expect(cancel).toHaveBeenCalled();
});

test('a native error rejects with its message', async () => {
  const download = startDownload();

  settleTransfer(Promise.reject(new Error('server returned HTTP 404')));

  await expect(download.completion).rejects.toThrow('HTTP 404');
});
