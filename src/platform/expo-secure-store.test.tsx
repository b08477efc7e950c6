import { setItemAsync } from 'expo-secure-store';

import { expoSecureStore } from './expo-secure-store';

jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
}));

test('a token is stored for this device only', async () => {
  await expoSecureStore.setItem('site-token-1', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('site-token-1', 'secret', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
