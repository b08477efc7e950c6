import * as ImagePicker from 'expo-image-picker';

import { FailureError } from '@/domain/failure';

import type { PhotoPicker } from './photo-services';

async function takePhoto(): Promise<ImagePicker.ImagePickerResult> {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) {
    throw new FailureError({
      kind: 'permissionDenied',
      title: 'Camera access is off',
      detail: 'Allow camera access for Quoin in Settings, or choose a photo from your library.',
    });
  }
  return ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
}

/** The system's library picker runs in its own process and needs no permission. */
function choosePhotos(maxCount: number): Promise<ImagePicker.ImagePickerResult> {
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: maxCount,
  });
}

export const expoPhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const { assets } = await (source === 'camera' ? takePhoto() : choosePhotos(maxCount));
    return assets?.map((asset) => asset.uri) ?? [];
  },
};
