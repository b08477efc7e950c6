import type { LocalModelServices } from '@/inference/local-model-runner';
import type { FileStorage } from '@/platform/file-storage';
import type { KeyValueStore } from '@/platform/key-value-store';
import type { NetworkStatus } from '@/platform/network-status';
import type { ImageEncoder, PhotoPicker } from '@/platform/photo-services';
import type { QrScanner } from '@/platform/qr-scanner';
import type { ShareSheet } from '@/platform/share-sheet';
import type { SqlDriver } from '@/platform/sql-driver';
import type { SiteTransport } from '@/site/site-client';

/** Everything that the app takes from its platform. Each entry point builds its own. */
export interface AppServices extends SiteTransport {
  openSqlDriver: () => Promise<SqlDriver>;
  secureStore: KeyValueStore;
  keyValueStore: KeyValueStore;
  files: FileStorage;
  network: NetworkStatus;
  qrScanner: QrScanner;
  photoPicker: PhotoPicker;
  imageEncoder: ImageEncoder;
  shareSheet: ShareSheet;
  localModels: LocalModelServices;
}
