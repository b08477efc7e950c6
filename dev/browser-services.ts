import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { expoImageEncoder } from '@/platform/expo-image-encoder';
import { createExpoNetworkStatus } from '@/platform/expo-network-status';
import { expoPhotoPicker } from '@/platform/expo-photo-picker';
import type { AppServices } from '@/runtime/app-services';

import { openBrowserFileStorage, readBlob } from './fakes/browser-file-storage';
import { browserSecureStore } from './fakes/browser-secure-store';
import { browserShareSheet } from './fakes/browser-share-sheet';
import { openBrowserSqlDriver } from './fakes/browser-sql-driver';
import { createFakeQrScanner } from './fakes/fake-qr-scanner';
import { createFetchFileTransfer } from './fakes/fetch-file-transfer';
import { createFakeModelServices } from './fakes/local-models/fake-model-services';
import { readPreviewSettings } from './preview-settings';

/** The production adapter wherever it runs in a browser, and a stand-in for the rest. */
export async function createBrowserServices(): Promise<AppServices> {
  const files = await openBrowserFileStorage();
  const boundFetch = fetch.bind(globalThis);
  const hasModelAddress = new URLSearchParams(location.search).get('modelAddress') !== 'none';
  return {
    openSqlDriver: openBrowserSqlDriver,
    secureStore: browserSecureStore,
    keyValueStore: AsyncStorage,
    files,
    fileTransfer: createFetchFileTransfer({
      fetch: boundFetch,
      readBlob,
      writeBlob: async (blob) => URL.createObjectURL(blob),
    }),
    fetch: boundFetch,
    createId: randomUUID,
    network: createExpoNetworkStatus(),
    qrScanner: createFakeQrScanner(readPreviewSettings()),
    photoPicker: expoPhotoPicker,
    imageEncoder: expoImageEncoder,
    shareSheet: browserShareSheet,
    localModels: createFakeModelServices(
      files,
      hasModelAddress ? {} : { builtInDownloadAddress: null },
    ),
  };
}
