import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Couplet } from '@/lib/book/book-package';
import { isLastRowVisible } from '@/lib/reading/reading-line';
import type { ReadonlyStore } from '@/lib/store/store';
import { useIsAppActive } from './use-is-app-active';
import type { ListScroll } from './use-list-scroll';

const FINISH_DELAY_MS = 3000;

/** Calls `onFinish` when the last couplet has stayed in view, above `coveredHeight`, for 3 s. */
export function useFinishTimer(
  list: ListScroll<Couplet>,
  coveredHeight: ReadonlyStore<number>,
  isSuspended: boolean,
  onFinish: () => void,
): void {
  const isFocused = useIsFocused();
  const isEnabled = useIsAppActive() && isFocused && !isSuspended;

  useEffect(() => {
    if (!isEnabled) return;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function stopTimer(): void {
      clearTimeout(timer);
      timer = undefined;
    }

    function updateTimer(): void {
      if (!isLastRowVisible(list.getGeometry(), coveredHeight.getState())) stopTimer();
      else if (timer === undefined) timer = setTimeout(onFinish, FINISH_DELAY_MS);
    }

    const unsubscribers = [list.subscribe(updateTimer), coveredHeight.subscribe(updateTimer)];
    updateTimer();
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
      stopTimer();
    };
  }, [list, coveredHeight, onFinish, isEnabled]);
}
