import type { StoreApi } from 'zustand';

export type AppVisibility = StoreApi<{ isInBackground: boolean }>;
