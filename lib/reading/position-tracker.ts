import type { Poem } from '@/lib/book/book-package';
import { findPoemProgress } from '@/lib/progress/poem-progress';
import type { ProgressController } from '@/lib/progress/progress-controller';
import type { ValueStore } from '@/lib/store/store';
import { getInitialIndex, type ReaderVisit } from './reader-visit';
import type { ReadingPosition } from './reading-position';

const SAVE_DELAY_MS = 1000;

interface TrackerDependencies {
  poem: Poem;
  visit: ReaderVisit;
  position: ValueStore<ReadingPosition | null>;
  progress: ProgressController;
}

/** The current couplet of one visit. A lookup saves the reading position, and never the progress. */
export interface PositionTracker {
  initialIndex: number;
  getCoupletIndex(): number;
  /** Makes the poem the latest one read. Its progress keeps its couplet until the reader moves. */
  startVisit(): void;
  /** Takes the reading position back from another poem. */
  resumeVisit(): void;
  /** Saves the index once no other has been set for `SAVE_DELAY_MS`. */
  setCoupletIndex(coupletIndex: number): void;
  /** Saves at once if a delayed save is pending. */
  flushPosition(): void;
  finishPoem(): void;
}

export function createPositionTracker(dependencies: TrackerDependencies): PositionTracker {
  const { poem, visit, position } = dependencies;
  const { records } = dependencies.progress;
  const progress = visit.lookup ? null : dependencies.progress;
  const initialIndex = getInitialIndex(visit, poem, records.getState());
  let coupletIndex = initialIndex;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function savePosition(): void {
    position.replaceState({ poemId: poem.id, coupletIndex, updatedAt: new Date().toISOString() });
  }

  function startVisit(): void {
    const storedIndex = findPoemProgress(records.getState(), poem.id)?.coupletIndex;
    savePosition();
    progress?.saveCoupletIndex(poem.id, storedIndex ?? coupletIndex);
  }

  function resumeVisit(): void {
    if (position.getState()?.poemId !== poem.id) startVisit();
  }

  function setCoupletIndex(nextIndex: number): void {
    coupletIndex = nextIndex;
    clearTimeout(timer);
    timer = setTimeout(flushPosition, SAVE_DELAY_MS);
  }

  function flushPosition(): void {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    savePosition();
    progress?.saveCoupletIndex(poem.id, coupletIndex);
  }

  return {
    initialIndex,
    getCoupletIndex: () => coupletIndex,
    startVisit,
    resumeVisit,
    setCoupletIndex,
    flushPosition,
    finishPoem: () => progress?.finishPoem(poem.id),
  };
}
