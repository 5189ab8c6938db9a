import AsyncStorage from '@react-native-async-storage/async-storage';
import { reportError } from '@/lib/errors/report-error';
import type { KeyValueStorage } from './key-value-storage';

/**
 * Moves a key from AsyncStorage to `destination` when it is read. The original is removed only
 * after the copy is written, so a failed or interrupted move is repeated at the next launch.
 */
export function createMigratingStorage(destination: KeyValueStorage): KeyValueStorage {
  async function getItem(key: string): Promise<string | null> {
    const originalText = await AsyncStorage.getItem(key);
    if (originalText === null) return destination.getItem(key);
    await setItem(key, originalText).catch((error) => reportError(`move ${key}`, error));
    return originalText;
  }

  async function setItem(key: string, text: string): Promise<void> {
    await destination.setItem(key, text);
    // The prefix also matches the backups of an invalid value.
    const originalKeys = (await AsyncStorage.getAllKeys()).filter((other) => other.startsWith(key));
    for (const originalKey of originalKeys) await AsyncStorage.removeItem(originalKey);
  }

  return { getItem, setItem };
}
