import * as ImagePicker from 'expo-image-picker';

import { expoPhotoPicker } from './expo-photo-picker';

jest.mock('expo-image-picker');

const picker = jest.mocked(ImagePicker);

test('the library picker is limited to maxCount photos', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg' }] } as never);

  expect(await expoPhotoPicker.pickPhotos('library', 3)).toEqual(['file:///a.jpg']);

  expect(picker.launchImageLibraryAsync.mock.lastCall?.[0]).toMatchObject({ selectionLimit: 3 });
});

test('a cancelled picker returns no photos', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoPicker.pickPhotos('library', 4)).toEqual([]);
});

test('a denied camera permission rejects with permissionDenied', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false } as never);

  await expect(expoPhotoPicker.pickPhotos('camera', 4)).rejects.toThrow('permissionDenied');
});
