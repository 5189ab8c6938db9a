import type { ReadonlyStore, ValueStore } from '@/lib/store/store';
import { findPoemProgress, type PoemProgress } from './poem-progress';

export interface ProgressController {
  records: ReadonlyStore<PoemProgress[]>;
  saveCoupletIndex(poemId: string, coupletIndex: number): void;
  finishPoem(poemId: string): void;
  clearProgress(): void;
}

export function createProgressController(records: ValueStore<PoemProgress[]>): ProgressController {
  function updateRecord(poemId: string, changes: Partial<PoemProgress>): void {
    const initialRecord = { poemId, coupletIndex: 0, isFinished: false };
    const record = findPoemProgress(records.getState(), poemId) ?? initialRecord;
    records.replaceState([
      ...records.getState().filter((other) => other.poemId !== poemId),
      { ...record, ...changes, updatedAt: new Date().toISOString() },
    ]);
  }

  return {
    records,
    saveCoupletIndex: (poemId, coupletIndex) => updateRecord(poemId, { coupletIndex }),
    finishPoem: (poemId) => updateRecord(poemId, { isFinished: true }),
    clearProgress: () => records.replaceState([]),
  };
}
