import { useNavigation } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  clampOffset,
  getTargetOffset,
  type ListGeometry,
  type RowBounds,
} from '@/lib/scrolling/list-geometry';
import { createScrollController, type ScrollTarget } from '@/lib/scrolling/scroll-controller';

/** `user` is a scroll by the user. `app` is any other scroll, or a layout change. */
type ListListener = (source: 'user' | 'app') => void;

export interface ListScroll<Item> {
  listProps: Partial<FlashListProps<Item>> & { ref: RefCallback<FlashListRef<Item>> };
  getGeometry(): ListGeometry;
  getTopIndex(): number;
  /** The list stays at `target` through layout changes, until the user scrolls. */
  scrollToTarget(target: ScrollTarget, isAnimated: boolean): void;
  /** Makes the top row the target, at its present position, unless there is a target already. */
  anchorTopRow(): void;
  subscribe(listener: ListListener): () => void;
}

/** Opens a `List` exactly at `initialTarget`, or at its top, whatever the height of its rows. */
export function useListScroll<Item>(initialTarget: ScrollTarget | null): ListScroll<Item> {
  const [listScroll] = useState(() => createListScroll<Item>(initialTarget));
  const navigation = useNavigation();

  // Android detaches a covered list, which then does not keep its position through a font change.
  useEffect(
    () => navigation.addListener('blur', listScroll.anchorTopRow),
    [navigation, listScroll],
  );

  return listScroll;
}

function createListScroll<Item>(initialTarget: ScrollTarget | null): ListScroll<Item> {
  const listeners = new Set<ListListener>();
  /** FlashList scrolls to each of these again from a timer, even after rows were measured. */
  const initialOffsets = new Set<number>();
  let list: FlashListRef<Item> | null = null;
  let offset = 0;
  let viewportHeight = 0;
  let contentHeight = Number.POSITIVE_INFINITY;
  let frameId = 0;

  const controller = createScrollController({
    getOffset: () => offset,
    listInitialOffsets: () =>
      Array.from(initialOffsets, (initialOffset) => clampOffset(getGeometry(), initialOffset)),
    getTargetOffset: (target) => getTargetOffset(getGeometry(), target),
    scrollToOffset: (nextOffset, animated) =>
      list?.scrollToOffset({ offset: nextOffset, animated }),
  });
  if (initialTarget) controller.scrollToTarget(initialTarget, false);

  function getRowBounds(index: number): RowBounds {
    const { y = 0, height = 0 } = list?.getLayout(index) ?? {};
    const top = (list?.getFirstItemOffset() ?? 0) + y;
    return { top, bottom: top + height };
  }

  function getGeometry(): ListGeometry {
    const maxOffset = Math.max(0, contentHeight - viewportHeight);
    const rowCount = list?.props.data?.length ?? 0;
    return { offset, maxOffset, viewportHeight, rowCount, getRowBounds };
  }

  function getTopIndex(): number {
    return list?.getLayout(0) ? Math.max(0, list.getFirstVisibleIndex()) : 0;
  }

  function anchorTopRow(): void {
    if (controller.hasTarget()) return;
    const index = getTopIndex();
    controller.scrollToTarget({ index, topMargin: getRowBounds(index).top - offset }, false);
  }

  function handleChange(source: 'user' | 'app'): void {
    // In the next frame, the native list has applied its own correction for the measured rows.
    cancelAnimationFrame(frameId);
    frameId = requestAnimationFrame(controller.correctOffset);
    for (const listener of listeners) listener(source);
  }

  return {
    listProps: {
      ...(initialTarget && getInitialScrollProps<Item>(initialTarget)),
      ref: (instance) => {
        list = instance;
      },
      onLayout: ({ nativeEvent }) => {
        viewportHeight = nativeEvent.layout.height;
        handleChange('app');
      },
      onContentSizeChange: (_width, height) => {
        contentHeight = height;
        // The list's own correction for newly measured rows can stop an animation midway.
        controller.cancelAnimation();
        handleChange('app');
      },
      onCommitLayoutEffect: () => {
        if (initialTarget)
          initialOffsets.add(getRowBounds(initialTarget.index).top - initialTarget.topMargin);
        handleChange('app');
      },
      onScrollBeginDrag: () => {
        Keyboard.dismiss();
        controller.releaseTarget();
      },
      onScroll: ({ nativeEvent }) => {
        offset = nativeEvent.contentOffset.y;
        viewportHeight = nativeEvent.layoutMeasurement.height;
        contentHeight = nativeEvent.contentSize.height;
        handleChange(controller.attributeScroll());
      },
      // Holds the visible rows still when the user scrolls up into rows that are not measured yet.
      maintainVisibleContentPosition: { disabled: false },
    },
    getGeometry,
    getTopIndex,
    scrollToTarget: controller.scrollToTarget,
    anchorTopRow,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function getInitialScrollProps<Item>({
  index,
  topMargin,
}: ScrollTarget): Partial<FlashListProps<Item>> {
  return {
    initialScrollIndex: index,
    initialScrollIndexParams: { viewOffset: -topMargin },
    // During its first layout, FlashList re-estimates only the rows before `initialScrollIndex`, so
    // tall ones overlap the rows after it. Estimates are per type: a separate type keeps them fixed.
    getItemType: (_item, rowIndex) => (rowIndex < index ? 'preceding' : 'following'),
  };
}
