import { reportError } from '@/lib/errors/report-error';
import type { KeyValueStorage } from './key-value-storage';

export interface RecordWriter {
  /** Replaces any text of `key` that is not written yet. */
  writeText(key: string, text: string): void;
  retryWrites(): void;
}

/**
 * Writes one key at a time, in order. A failed write stays pending and blocks those after it, so a
 * backup always precedes the overwrite. `onFailure` is called once for consecutive failures.
 */
export function createRecordWriter(storage: KeyValueStorage, onFailure: () => void): RecordWriter {
  const pendingTexts = new Map<string, string>();
  let lastFlush = Promise.resolve();
  let hasLastFlushFailed = false;

  async function flushPendingTexts(): Promise<void> {
    try {
      for (const [key, text] of pendingTexts) {
        await storage.setItem(key, text);
        if (pendingTexts.get(key) === text) pendingTexts.delete(key);
      }
      hasLastFlushFailed = false;
    } catch (error) {
      reportError(`write ${[...pendingTexts.keys()].join(', ')}`, error);
      if (!hasLastFlushFailed) onFailure();
      hasLastFlushFailed = true;
    }
  }

  function scheduleFlush(): void {
    lastFlush = lastFlush.then(flushPendingTexts);
  }

  function writeText(key: string, text: string): void {
    pendingTexts.set(key, text);
    scheduleFlush();
  }

  return { writeText, retryWrites: scheduleFlush };
}
