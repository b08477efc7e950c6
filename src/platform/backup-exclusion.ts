import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

interface BackupExclusionModule {
  excludeDocumentDirectory(): Promise<void>;
}

/**
 * Keeps the database, photos and models out of iCloud backups. Android needs no call, because
 * app.json sets `allowBackup` to false.
 */
export async function excludeFromBackup(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await requireNativeModule<BackupExclusionModule>('BackupExclusion').excludeDocumentDirectory();
}
