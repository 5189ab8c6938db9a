import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useProgressController } from '@/contexts/ProgressContext';
import { useUserData } from '@/contexts/UserDataContext';
import type { Poem } from '@/lib/book/book-package';
import { createPositionTracker, type PositionTracker } from '@/lib/reading/position-tracker';
import type { ReaderVisit } from '@/lib/reading/reader-visit';

/** Also saves a pending position when the Reader loses focus, and when the app's state changes. */
export function usePositionTracker(poem: Poem, visit: ReaderVisit): PositionTracker {
  const { position } = useUserData();
  const progress = useProgressController();
  const isFocused = useIsFocused();
  const [tracker] = useState(() => createPositionTracker({ poem, visit, position, progress }));

  useEffect(() => tracker.startVisit(), [tracker]);

  useEffect(() => {
    if (!isFocused) return;
    tracker.resumeVisit();
    const subscription = AppState.addEventListener('change', tracker.flushPosition);
    return () => {
      subscription.remove();
      tracker.flushPosition();
    };
  }, [tracker, isFocused]);

  return tracker;
}
