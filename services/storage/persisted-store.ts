import { reportError } from '@/lib/errors/report-error';
import { createValueStore, type ValueStore } from '@/lib/store/store';
import type { KeyValueStorage } from './key-value-storage';
import { type DecodedRecord, decodeRecord, encodeRecord } from './record-codec';
import type { RecordFormat } from './record-formats';
import { createRecordWriter } from './record-writer';

const READ_ATTEMPT_COUNT = 3;
const READ_RETRY_DELAY_MS = 200;

export type StorageFailure = 'unreadable' | 'invalid' | 'newer' | 'write';
type LoadStatus = DecodedRecord<unknown>['status'] | 'unreadable';

export interface PersistedStore<Value> extends ValueStore<Value> {
  loadStatus: LoadStatus;
  retryWrites(): void;
}

interface LoadedRecord<Value> {
  value: Value;
  status: LoadStatus;
  storedText: string;
}

/** Loads one key into a store that writes every change back. Never rejects. */
export async function loadPersistedStore<Value>(
  storage: KeyValueStorage,
  format: RecordFormat<Value>,
  onFailure: (failure: StorageFailure) => void,
): Promise<PersistedStore<Value>> {
  const { value, status, storedText } = await loadRecord(storage, format);
  const store = createValueStore(value);
  const { writeText, retryWrites } = createRecordWriter(storage, () => onFailure('write'));
  const writeValue = (state: Value): void => writeText(format.key, encodeRecord(format, state));

  // An unreadable or newer key may hold intact data, so changes to its store stay in memory.
  if (status === 'unreadable' || status === 'newer') onFailure(status);
  else store.subscribe(writeValue);

  if (status === 'invalid') {
    onFailure(status);
    writeText(`${format.key}.backup.${Date.now()}`, storedText);
    // The recovered value is written at once, so that the next launch reports no failure.
    writeValue(value);
  }
  return { ...store, loadStatus: status, retryWrites };
}

async function loadRecord<Value>(
  storage: KeyValueStorage,
  format: RecordFormat<Value>,
): Promise<LoadedRecord<Value>> {
  for (let attempt = 1; attempt <= READ_ATTEMPT_COUNT; attempt += 1) {
    if (attempt > 1) await new Promise((resolve) => setTimeout(resolve, READ_RETRY_DELAY_MS));
    try {
      const storedText = await storage.getItem(format.key);
      return { ...decodeRecord(format, storedText), storedText: storedText ?? '' };
    } catch (error) {
      reportError(`read ${format.key} on attempt ${attempt}`, error);
    }
  }
  return { value: format.defaultValue, status: 'unreadable', storedText: '' };
}
