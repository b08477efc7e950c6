import type { KeyValueStore } from '@/platform/key-value-store';

const KEY_PREFIX = 'secure-store:';

/** Not secure: it only ever holds the test sites' tokens. */
export const browserSecureStore: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
