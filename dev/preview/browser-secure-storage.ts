import type { KeyValueStorage } from '@/services/storage/key-value-storage';

/** The prefix separates these keys from AsyncStorage's, which a browser also keeps in localStorage. */
export const browserSecureStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, text) => localStorage.setItem(`secure.${key}`, text),
};
