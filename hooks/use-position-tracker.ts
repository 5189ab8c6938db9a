import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useUserData } from '@/contexts/UserDataContext';
import { createPositionTracker, type PositionTracker } from '@/lib/reading/position-tracker';

/** Also saves the position when the Reader gains or loses focus, and when the app's state changes. */
export function usePositionTracker(poemId: string, initialIndex?: number): PositionTracker {
  const { position } = useUserData();
  const [tracker] = useState(() => createPositionTracker(position, poemId, initialIndex));
  const isFocused = useIsFocused();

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
