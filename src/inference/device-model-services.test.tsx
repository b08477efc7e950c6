import 'llama.rn/jest/mock';

import { NativeModules, Platform } from 'react-native';

import { withExpoScaledPhotos } from '@/platform/expo-scaled-photos';
import {
  completeReply,
  createMessages,
  installModel,
  TEXT_MODEL_ID,
  VISION_MODEL_ID,
} from '@dev/testing/local-models/inference-fixtures';
import { createNodeFileStorage } from '@dev/testing/node-file-storage';

import { createDeviceModelServices } from './device-model-services';

jest.mock('@/platform/expo-scaled-photos');
jest.mock('expo-device', () => ({ totalMemory: 5_600_000_000 }));

const files = createNodeFileStorage();

/** llama.rn's own JavaScript runs over the JSI mock that it ships, and takes these off `global`. */
let jsi: Record<'llamaInitContext' | 'llamaInitMultimodal' | 'llamaCompletion', jest.Mock>;

beforeAll(async () => {
  await (NativeModules.RNLlama as { install(): Promise<boolean> }).install();
  const { llamaInitContext, llamaInitMultimodal, llamaCompletion, llamaGetFormattedChat } =
    globalThis as unknown as Record<string, jest.Mock>;
  llamaGetFormattedChat!.mockImplementation(async () => ({ prompt: 'formatted prompt' }));
  llamaCompletion!.mockResolvedValue({ content: 'Hi', context_full: false });
  jsi = {
    llamaInitContext: llamaInitContext!,
    llamaInitMultimodal: llamaInitMultimodal!,
    llamaCompletion: llamaCompletion!,
  };
  jest.mocked(withExpoScaledPhotos).mockImplementation((uris, operation) => operation(uris));
});

test('a model loads by its path with a bounded context, on the GPU only on iOS', async () => {
  const { runner } = createDeviceModelServices(files);

  await completeReply(runner, await installModel(files, TEXT_MODEL_ID));

  expect(jsi.llamaInitContext.mock.lastCall[1]).toMatchObject({
    model: expect.stringMatching(/^\/.*\/gemma-3-1b-it-Q4_K_M\.gguf$/),
    n_ctx: 4096,
    n_parallel: 1,
    ctx_shift: false,
    n_gpu_layers: Platform.select({ ios: 99, android: 0 }),
  });
});

test('a completion sets the reasoning options explicitly and returns the parsed content', async () => {
  const { runner } = createDeviceModelServices(files);

  const reply = await completeReply(runner, await installModel(files, TEXT_MODEL_ID));

  expect(jsi.llamaCompletion.mock.lastCall[1]).toMatchObject({
    reasoning_format: 'auto',
    enable_thinking: false,
  });
  expect(reply.getText()).toBe('Hi');
});

test('a vision model loads its projector and receives the paths of the photos', async () => {
  const { runner } = createDeviceModelServices(files);
  const messages = [{ ...createMessages('Look')[0]!, photoUris: ['file:///photos/a.jpg'] }];

  await completeReply(runner, await installModel(files, VISION_MODEL_ID), messages);

  expect(jsi.llamaInitMultimodal.mock.lastCall[1]).toMatchObject({
    path: expect.stringMatching(/mmproj-F16\.gguf$/),
    image_max_tokens: 512,
  });
  expect(jsi.llamaCompletion.mock.lastCall[1].media_paths).toEqual(['/photos/a.jpg']);
});

test('the RAM is reported in megabytes', () => {
  expect(createDeviceModelServices(files).reportedRamMb).toBe(5600);
});

test('a build without EXPO_PUBLIC_MODEL_BASE_URL has no download address', () => {
  expect(createDeviceModelServices(files).builtInDownloadAddress).toBeNull();
});
