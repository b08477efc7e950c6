import { totalMemory } from 'expo-device';
import { initLlama } from 'llama.rn';
import { Platform } from 'react-native';

import { BYTES_PER_MB } from '@/domain/local-model';
import { startExpoDownload } from '@/platform/expo-model-downloader';
import { pickExpoModelFile } from '@/platform/expo-model-file-picker';
import { withExpoScaledPhotos } from '@/platform/expo-scaled-photos';
import type { FileStorage } from '@/platform/file-storage';
import { createNativeAppVisibility } from '@/platform/native-app-visibility';

import { normalizeDownloadAddress } from './download-address';
import { createLocalModelRunner, type LocalModelServices } from './local-model-runner';

/** Every layer runs on Metal. Android's OpenCL backend covers few chips, so it uses the CPU. */
const GPU_LAYER_COUNT = Platform.OS === 'ios' ? 99 : 0;

export function createDeviceModelServices(files: FileStorage): LocalModelServices {
  const builtInAddress = process.env.EXPO_PUBLIC_MODEL_BASE_URL;

  return {
    runner: createLocalModelRunner({
      files,
      startFileDownload: startExpoDownload,
      loadContext: (params) => initLlama({ ...params, n_gpu_layers: GPU_LAYER_COUNT }),
      withScaledPhotos: withExpoScaledPhotos,
      appVisibility: createNativeAppVisibility(),
    }),
    pickModelFile: pickExpoModelFile,
    builtInDownloadAddress: builtInAddress ? normalizeDownloadAddress(builtInAddress) : null,
    reportedRamMb: totalMemory && totalMemory / BYTES_PER_MB,
  };
}
