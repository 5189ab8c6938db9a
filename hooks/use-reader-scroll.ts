import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type Ref, useEffect, useEffectEvent, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { clamp, type SharedValue, useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { useBookType } from '@/contexts/BookTypeContext';
import type { Couplet } from '@/lib/book/book-package';
import { usePositionTracker } from './use-position-tracker';

/** Scroll events within this time after a programmatic scroll are attributed to that scroll. */
const PROGRAMMATIC_SCROLL_MS = 700;
/** The recited couplet is kept at this fraction of the list's height. */
const RECITED_VIEW_POSITION = 0.35;

type ScrollProp = 'extraData' | 'initialScrollIndex' | 'onLoad' | 'onScroll' | 'onScrollBeginDrag';

export interface ReaderScroll {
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
  initialIndex: number,
  onUserScroll: () => void,
): ReaderScroll {
  const listRef = useRef<FlashListRef<Couplet>>(null);
  const programmaticUntilMs = useRef(initialIndex > 0 ? Number.POSITIVE_INFINITY : 0);
  const tracker = usePositionTracker(poemId, initialIndex);
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  const { fontFamily, fontSize } = useBookType().verse;
  const fontKey = `${fontFamily}:${fontSize}`;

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
    markProgrammaticScroll();
    tracker.setCoupletIndex(index);
    const animated = !isMotionReduced;
    listRef.current?.scrollToIndex({ index, animated, viewPosition: RECITED_VIEW_POSITION });
  }

  const restorePosition = useEffectEvent(() => {
    const index = tracker.getCoupletIndex();
    const isLoaded = Number.isFinite(programmaticUntilMs.current);
    if (index === 0 || !isLoaded) return;
    markProgrammaticScroll();
    listRef.current?.scrollToIndex({ index });
  });

  // biome-ignore lint/correctness/useExhaustiveDependencies: a font change resizes every row.
  useEffect(() => restorePosition(), [fontKey]);

  return {
    listProps: {
      ref: listRef,
      // Makes the list measure its rows in the same commit, before the position is restored.
      extraData: fontKey,
      // Scrolling to index 0 would hide the poem's title.
      initialScrollIndex: initialIndex > 0 ? initialIndex : undefined,
      onLoad: initialIndex > 0 ? markProgrammaticScroll : undefined,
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
