import * as Network from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import type { NetworkState, NetworkStatus } from './network-status';

export function createExpoNetworkStatus(): NetworkStatus {
  const status = createStore<NetworkState>(() => ({ isOnline: true, isCellular: false }));

  // Not `isInternetReachable`: a site on the local network works without the internet.
  function storeState({ isConnected, type }: Network.NetworkState): void {
    status.setState({
      isOnline: isConnected !== false,
      isCellular: type === Network.NetworkStateType.CELLULAR,
    });
  }

  function readState(): void {
    void Network.getNetworkStateAsync().then(storeState);
  }

  readState();
  Network.addNetworkStateListener(storeState);
  // Android reports the network as lost for an app in the background.
  AppState.addEventListener('change', (appState) => appState === 'active' && readState());
  return status;
}
