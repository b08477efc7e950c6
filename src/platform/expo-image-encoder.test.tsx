import { ImageManipulator } from 'expo-image-manipulator';

import { expoImageEncoder } from './expo-image-encoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const OPTIONS = { mime: 'image/jpeg', maxDimension: 2048, quality: 0.8 } as const;

function mockImage(width: number, height: number) {
  const image = { width, height, release: jest.fn(), saveAsync: jest.fn(async () => ({})) };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { image, context };
}

test.each([
  [4032, 3024, { width: 2048 }],
  [3024, 4032, { height: 2048 }],
])('a %i × %i image is limited on its longest side', async (width, height, expectedSize) => {
  const { context } = mockImage(width, height);

  await expoImageEncoder.encodeImage('file:///photo.heic', OPTIONS);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('a small image is re-encoded without being enlarged', async () => {
  const { image, context } = mockImage(800, 600);

  await expoImageEncoder.encodeImage('file:///photo.jpg', OPTIONS);

  expect(context.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('the native context is released when decoding fails', async () => {
  const { context } = mockImage(800, 600);
  context.renderAsync.mockRejectedValue(new Error('Corrupted image'));

  await expect(expoImageEncoder.encodeImage('file:///photo.jpg', OPTIONS)).rejects.toThrow();

  expect(context.release).toHaveBeenCalled();
});
