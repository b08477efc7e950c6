import { File, Paths, UploadType } from 'expo-file-system';

import { expoFileTransfer } from './expo-file-transfer';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'download' }));

const REQUEST = {
  url: 'https://site.example/upload',
  fileUri: 'file:///mock/document/photo.jpg',
  fieldName: 'file',
  mimeType: 'image/jpeg',
  fields: { purpose: 'analysis' },
  headers: { Authorization: 'Bearer token' },
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

function mockUpload() {
  return jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
    options?.onProgress?.({ bytesSent: 25, totalBytes: 100 });
    return { status: 413, body: '<html>', headers: {} };
  });
}

afterEach(() => jest.restoreAllMocks());

test('uploadFile sends a multipart request in a foreground session', async () => {
  const upload = mockUpload();

  await expoFileTransfer.uploadFile(REQUEST);

  expect(upload.mock.lastCall?.[1]).toMatchObject({
    uploadType: UploadType.MULTIPART,
    sessionType: 'foreground',
    parameters: REQUEST.fields,
    headers: REQUEST.headers,
  });
});

test('uploadFile reports progress as a fraction', async () => {
  mockUpload();

  await expoFileTransfer.uploadFile(REQUEST);

  expect(REQUEST.onProgress).toHaveBeenLastCalledWith(0.25);
});

test('downloadFile writes to the cache directory', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => file as File);

  const uri = await expoFileTransfer.downloadFile('https://site.example/a.png', REQUEST.signal);

  expect(uri.startsWith(Paths.cache.uri)).toBe(true);
});
