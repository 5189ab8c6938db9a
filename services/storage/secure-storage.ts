import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { KeyValueStorage } from './key-value-storage';

/** Not restored to another phone, and writable while audio plays with the screen locked. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecureStorage: KeyValueStorage = {
  getItem: (key) => getItemAsync(key, OPTIONS),
  setItem: (key, text) => setItemAsync(key, text, OPTIONS),
};
