import type { ValueStore } from '@/lib/store/store';
import type { ReadingPosition } from './reading-position';

export const POSITION_SAVE_DELAY_MS = 1000;

/** The reader's current couplet in one open poem. */
export interface PositionTracker {
  getCoupletIndex(): number;
  /** Saves the index once no other has been set for `POSITION_SAVE_DELAY_MS`. */
  setCoupletIndex(coupletIndex: number): void;
  savePosition(): void;
  /** Saves at once if a delayed save is pending. */
  flushPosition(): void;
}

/** Without `initialIndex`, the poem last read resumes and any other starts at 0. */
export function createPositionTracker(
  position: ValueStore<ReadingPosition | null>,
  poemId: string,
  initialIndex?: number,
): PositionTracker {
  const storedPosition = position.getState();
  const storedIndex = storedPosition?.poemId === poemId ? storedPosition.coupletIndex : 0;
  let coupletIndex = initialIndex ?? storedIndex;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setCoupletIndex(nextIndex: number): void {
    coupletIndex = nextIndex;
    clearTimeout(timer);
    timer = setTimeout(savePosition, POSITION_SAVE_DELAY_MS);
  }

  function savePosition(): void {
    clearTimeout(timer);
    timer = undefined;
    position.replaceState({ poemId, coupletIndex, updatedAt: new Date().toISOString() });
  }

  function flushPosition(): void {
    if (timer !== undefined) savePosition();
  }

  return { getCoupletIndex: () => coupletIndex, setCoupletIndex, savePosition, flushPosition };
}
