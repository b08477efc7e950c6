import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { playHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

test('each platform plays its own system feedback', () => {
  playHaptic('success');

  expect({
    ios: jest.mocked(Haptics.notificationAsync).mock.calls,
    android: jest.mocked(Haptics.performAndroidHapticsAsync).mock.calls,
  }).toEqual(
    Platform.OS === 'ios'
      ? { ios: [['success']], android: [] }
      : { ios: [], android: [['confirm']] },
  );
});
