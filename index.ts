import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import { App } from '@/App';
import { pauseSheetsDuring } from '@/components/sheet/sheet-queue';
import { createDeviceModelServices } from '@/inference/device-model-services';
import { excludeFromBackup } from '@/platform/backup-exclusion';
import { expoFileStorage } from '@/platform/expo-file-storage';
import { expoFileTransfer } from '@/platform/expo-file-transfer';
import { expoImageEncoder } from '@/platform/expo-image-encoder';
import { createExpoNetworkStatus } from '@/platform/expo-network-status';
import { expoPhotoPicker } from '@/platform/expo-photo-picker';
import { expoQrScanner } from '@/platform/expo-qr-scanner';
import { expoSecureStore } from '@/platform/expo-secure-store';
import { expoShareSheet } from '@/platform/expo-share-sheet';
import { openExpoSqlDriver } from '@/platform/expo-sql-driver';
import { disableHttpCache } from '@/platform/http-cache';
import type { AppServices } from '@/runtime/app-services';

const services: AppServices = {
  openSqlDriver: () => excludeFromBackup().then(openExpoSqlDriver),
  secureStore: expoSecureStore,
  keyValueStore: AsyncStorage,
  files: expoFileStorage,
  fileTransfer: expoFileTransfer,
  fetch: disableHttpCache(fetch),
  createId: randomUUID,
  network: createExpoNetworkStatus(),
  qrScanner: expoQrScanner,
  photoPicker: {
    pickPhotos: (...args) => pauseSheetsDuring(() => expoPhotoPicker.pickPhotos(...args)),
  },
  imageEncoder: expoImageEncoder,
  shareSheet: {
    shareFile: (...args) => pauseSheetsDuring(() => expoShareSheet.shareFile(...args)),
    shareLink: (...args) => pauseSheetsDuring(() => expoShareSheet.shareLink(...args)),
  },
  localModels: createDeviceModelServices(expoFileStorage),
};

registerRootComponent(() => createElement(App, { services }));
