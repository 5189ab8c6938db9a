import AsyncStorage from '@react-native-async-storage/async-storage';
import { createValueStore, type ValueStore } from '@/lib/store/store';
import { decodeRecord, encodeRecord } from './record-codec';
import type { RecordFormat } from './record-formats';

type StorageFailure = 'read' | 'invalid' | 'write';
export type StorageFailureListener = (failure: StorageFailure) => void;

/** Loads one key into a store that writes every change back. Never rejects. */
export async function loadPersistedStore<Value>(
  format: RecordFormat<Value>,
  onFailure: StorageFailureListener,
  reconcileValue: (value: Value) => Value = (value) => value,
): Promise<ValueStore<Value>> {
  let storedText: string | null;
  try {
    storedText = await AsyncStorage.getItem(format.key);
  } catch {
    return createUnsavedStore(format.defaultValue, onFailure);
  }
  const { value, isComplete } = decodeRecord(format, storedText);
  if (!isComplete) onFailure('invalid');
  const writeText = createWriter(format.key, isComplete ? null : storedText, onFailure);
  const store = createValueStore(reconcileValue(value));
  store.subscribe((state) => writeText(encodeRecord(format, state)));
  // The recovered value is written at once, so that the next launch reports no failure.
  if (!isComplete) writeText(encodeRecord(format, value));
  return store;
}

/** After a failed read the key may hold intact data, so changes stay in memory and are reported. */
function createUnsavedStore<Value>(
  defaultValue: Value,
  onFailure: StorageFailureListener,
): ValueStore<Value> {
  const store = createValueStore(defaultValue);
  onFailure('read');
  store.subscribe(() => onFailure('read'));
  return store;
}

/** Returns a function that writes `key` in call order, after `unreadableText` has a backup. */
function createWriter(
  key: string,
  unreadableText: string | null,
  onFailure: StorageFailureListener,
): (text: string) => void {
  let pendingBackup = unreadableText;
  let lastWrite = Promise.resolve();

  async function writeText(text: string): Promise<void> {
    if (pendingBackup !== null) {
      await AsyncStorage.setItem(`${key}.backup.${Date.now()}`, pendingBackup);
      pendingBackup = null;
    }
    await AsyncStorage.setItem(key, text);
  }

  return (text) => {
    lastWrite = lastWrite.then(() => writeText(text)).catch(() => onFailure('write'));
  };
}
