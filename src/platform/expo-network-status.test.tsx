import { waitFor } from '@testing-library/react-native';
import * as Network from 'expo-network';

import { createExpoNetworkStatus } from './expo-network-status';

jest.mock('expo-network');

const network = jest.mocked(Network);

test('the first state is read from the system', async () => {
  network.getNetworkStateAsync.mockResolvedValue({ isConnected: false });

  const status = createExpoNetworkStatus();

  await waitFor(() => expect(status.getState().isOnline).toBe(false));
});

test('a cellular connection without internet access counts as online', () => {
  network.getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const status = createExpoNetworkStatus();

  network.addNetworkStateListener.mock.lastCall?.[0]({
    type: Network.NetworkStateType.CELLULAR,
    isConnected: true,
    isInternetReachable: false,
  });

  expect(status.getState()).toEqual({ isOnline: true, isCellular: true });
});
