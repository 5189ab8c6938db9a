import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type Ref, useLayoutEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { clamp, type SharedValue, useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { useBookFonts } from '@/contexts/BookFontsContext';
import type { Couplet } from '@/lib/book/book-package';
import { useCoupletLayout } from './use-couplet-layout';
import { usePositionTracker } from './use-position-tracker';

/** Scroll events within this time after a programmatic scroll are attributed to that scroll. */
const PROGRAMMATIC_SCROLL_MS = 700;
/** The recited couplet is kept at this fraction of the list's height. */
const RECITED_VIEW_POSITION = 0.35;

type ScrollProp = 'initialScrollIndex' | 'onLoad' | 'onScroll' | 'onScrollBeginDrag';

export interface ReaderScroll {
  /** Changes when every row is resized, so that the list mounts again at the current couplet. */
  listKey: string;
  listProps: Pick<FlashListProps<Couplet>, ScrollProp> & { ref: Ref<FlashListRef<Couplet>> };
  /** The scrolled fraction of the poem, from 0 to 1. */
  progress: SharedValue<number>;
  scrollToRecitedCouplet(coupletIndex: number): void;
}

/**
 * Connects the Reader's list to the reading position. Only the user's own scrolling is read back
 * into the position, so restoring it or changing the font never moves it.
 */
export function useReaderScroll(
  poemId: string,
  initialIndex: number | undefined,
  onUserScroll: () => void,
): ReaderScroll {
  const listRef = useRef<FlashListRef<Couplet>>(null);
  const programmaticUntilMs = useRef(0);
  const tracker = usePositionTracker(poemId, initialIndex);
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  const { fontFamily, fontSize } = useBookFonts().verse;
  const listKey = [fontFamily, fontSize, useCoupletLayout()].join();
  const [anchor, setAnchor] = useState({ listKey, index: tracker.getCoupletIndex() });
  if (anchor.listKey !== listKey) setAnchor({ listKey, index: tracker.getCoupletIndex() });

  useLayoutEffect(() => {
    programmaticUntilMs.current = anchor.index > 0 ? Number.POSITIVE_INFINITY : 0;
  }, [anchor]);

  function markProgrammaticScroll(): void {
    programmaticUntilMs.current = Date.now() + PROGRAMMATIC_SCROLL_MS;
  }

  function handleScrollBeginDrag(): void {
    programmaticUntilMs.current = 0;
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const maxOffset = Math.max(1, contentSize.height - layoutMeasurement.height);
    progress.set(clamp(contentOffset.y / maxOffset, 0, 1));
    if (listRef.current === null || Date.now() < programmaticUntilMs.current) return;
    tracker.setCoupletIndex(findTopIndex(listRef.current, contentOffset.y));
    onUserScroll();
  }

  function scrollToRecitedCouplet(index: number): void {
    if (index === tracker.getCoupletIndex()) return;
    markProgrammaticScroll();
    tracker.setCoupletIndex(index);
    const animated = !isMotionReduced;
    listRef.current?.scrollToIndex({ index, animated, viewPosition: RECITED_VIEW_POSITION });
  }

  return {
    listKey,
    listProps: {
      ref: listRef,
      // Scrolling to index 0 would hide the poem's title.
      initialScrollIndex: anchor.index > 0 ? anchor.index : undefined,
      onLoad: anchor.index > 0 ? markProgrammaticScroll : undefined,
      onScroll: handleScroll,
      onScrollBeginDrag: handleScrollBeginDrag,
    },
    progress,
    scrollToRecitedCouplet,
  };
}

/** Returns the index of the first row that is at least half visible. */
function findTopIndex(list: FlashListRef<Couplet>, scrollOffset: number): number {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const layout = list.getLayout(startIndex);
  if (!layout) return 0;
  const middleOffset = list.getFirstItemOffset() + layout.y + layout.height / 2;
  return middleOffset < scrollOffset ? Math.min(startIndex + 1, endIndex) : startIndex;
}
