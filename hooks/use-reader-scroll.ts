import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useUserData } from '@/contexts/UserDataContext';
import type { Couplet } from '@/lib/book/book-package';
import type { PositionTracker } from '@/lib/reading/position-tracker';
import type { ReaderVisit } from '@/lib/reading/reader-visit';
import { findReadingIndex } from '@/lib/reading/reading-line';
import { getRevealTarget } from '@/lib/scrolling/list-geometry';
import { hasSameTextLayout } from '@/lib/settings/settings';
import type { ReadonlyStore } from '@/lib/store/store';
import { type ListScroll, useListScroll } from './use-list-scroll';

/** The fraction of the window that shows the text before a recited or looked-up couplet. */
const CONTEXT_FRACTION = 0.3;

export interface ReaderScroll {
  list: ListScroll<Couplet>;
  /** Makes the couplet current, and shows it below the text that precedes it. */
  scrollToCouplet(coupletIndex: number): void;
  /** Makes the couplet current, and scrolls only as far as needed to clear `coveredHeight`. */
  revealCouplet(coupletIndex: number, coveredHeight: number): void;
  /** Scrolls past the title if no couplet clears `coveredHeight`. The position does not change. */
  revealVerses(coveredHeight: number): void;
}

/** Connects the Reader's list to the position. Only the user's own scrolling is read back into it. */
export function useReaderScroll(
  visit: ReaderVisit,
  tracker: PositionTracker,
  footerHeight: ReadonlyStore<number>,
  onUserScroll: () => void,
): ReaderScroll {
  const { settings } = useUserData();
  const isAnimated = !useReducedMotion();
  const contextHeight = Math.round(useWindowDimensions().height * CONTEXT_FRACTION);
  const initialTarget = {
    index: tracker.initialIndex,
    topMargin: visit.lookup ? contextHeight : 0,
  };
  const opensAtTitle = tracker.initialIndex === 0 && !visit.lookup?.range;
  const list = useListScroll<Couplet>(opensAtTitle ? null : initialTarget);

  const handleUserScroll = useEffectEvent(() => {
    tracker.setCoupletIndex(findReadingIndex(list.getGeometry()));
    onUserScroll();
  });

  useEffect(() => list.subscribe((source) => source === 'user' && handleUserScroll()), [list]);

  useEffect(
    () =>
      settings.subscribe((current, previous) => {
        const index = tracker.getCoupletIndex();
        if (index === 0 || hasSameTextLayout(current, previous)) return;
        list.scrollToTarget({ index, topMargin: 0 }, false);
      }),
    [settings, tracker, list],
  );

  function revealCouplet(index: number, coveredHeight: number, topMargin?: number): void {
    const geometry = list.getGeometry();
    const target = getRevealTarget(
      geometry,
      index,
      geometry.viewportHeight - coveredHeight,
      topMargin,
    );
    tracker.setCoupletIndex(index);
    list.scrollToTarget(target, isAnimated);
  }

  function scrollToCouplet(index: number): void {
    revealCouplet(index, footerHeight.getState(), contextHeight);
  }

  function revealVerses(coveredHeight: number): void {
    const { offset, viewportHeight, getRowBounds } = list.getGeometry();
    if (getRowBounds(0).bottom <= offset + viewportHeight - coveredHeight) return;
    list.scrollToTarget({ index: 0, topMargin: 0 }, isAnimated);
  }

  return { list, scrollToCouplet, revealCouplet, revealVerses };
}
