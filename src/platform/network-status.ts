import type { StoreApi } from 'zustand';

export interface NetworkState {
  isOnline: boolean;
  isCellular: boolean;
}

/** The operating system's view of the connection. Reading it makes no request. */
export type NetworkStatus = StoreApi<NetworkState>;
