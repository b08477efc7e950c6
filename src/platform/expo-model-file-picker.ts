import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import type { PickedFile } from './model-file-picker';

export async function pickExpoModelFile(): Promise<PickedFile | null> {
  // The picker would copy gigabytes on the main thread. Without `copyToCacheDirectory`, Android
  // returns the original's content URI and iOS a copy that the system has made.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;

  const { name, uri } = asset;
  const isTemporaryCopy = uri.startsWith('file:');

  return {
    name,
    uri,
    byteCount: asset.size ?? new File(uri).size,
    isTemporaryCopy,

    async save(path) {
      const source = new File(uri);
      const destination = new File(Paths.document, path);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      if (isTemporaryCopy) await source.move(destination, { overwrite: true });
      else await source.copy(destination, { overwrite: true });
    },

    discard() {
      const source = new File(uri);
      if (isTemporaryCopy && source.exists) source.delete();
    },
  };
}
