import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useProgressController } from '@/contexts/ProgressContext';
import { useUserData } from '@/contexts/UserDataContext';
import type { Poem } from '@/lib/book/book-package';
import { createPositionTracker, type PositionTracker } from '@/lib/reading/position-tracker';
import { getInitialIndex, type ReaderVisit } from '@/lib/reading/reader-visit';

export interface VisitTracker extends PositionTracker {
  initialIndex: number;
  finishPoem(): void;
}

/** Also saves the position when the Reader gains or loses focus, and when the app's state changes. */
export function usePositionTracker(poem: Poem, visit: ReaderVisit): VisitTracker {
  const { position } = useUserData();
  const progress = useProgressController();
  const isFocused = useIsFocused();
  const [tracker] = useState((): VisitTracker => {
    const poemId = poem.id;
    const initialIndex = getInitialIndex(visit, poem, progress.records.getState());
    const visitProgress = visit.lookup ? null : progress;

    function saveCoupletIndex(coupletIndex: number): void {
      position.replaceState({ poemId, coupletIndex, updatedAt: new Date().toISOString() });
      visitProgress?.saveCoupletIndex(poemId, coupletIndex);
    }

    return {
      ...createPositionTracker(initialIndex, saveCoupletIndex),
      initialIndex,
      finishPoem: () => visitProgress?.finishPoem(poemId),
    };
  });

  useEffect(() => {
    if (!isFocused) return;
    tracker.savePosition();
    const subscription = AppState.addEventListener('change', tracker.flushPosition);
    return () => {
      subscription.remove();
      tracker.flushPosition();
    };
  }, [tracker, isFocused]);

  return tracker;
}
