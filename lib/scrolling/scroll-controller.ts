/** Native scroll offsets are rounded to physical pixels. */
const OFFSET_TOLERANCE = 1;

/** The row at `index`, with its top `topMargin` below the top of the viewport. */
export interface ScrollTarget {
  index: number;
  topMargin: number;
}

export interface ScrollableList {
  getOffset(): number;
  /** Returns the offsets to which the list scrolls by itself while it opens. */
  listInitialOffsets(): number[];
  /** Returns the reachable offset nearest to `target`. It changes as rows are measured. */
  getTargetOffset(target: ScrollTarget): number;
  scrollToOffset(offset: number, isAnimated: boolean): void;
}

/**
 * - `idle`: there is no target, and every scroll event is the user's.
 * - `seeking`: the list is moving to `offset`, and no scroll event is the user's.
 * - `settled`: the list is at `offset`. A scroll away from it is the user's, with or without a drag:
 *   a screen reader and a tap on the status bar send none.
 */
type ScrollState =
  | { status: 'idle' }
  | { status: 'seeking' | 'settled'; target: ScrollTarget; offset: number; isAnimated: boolean };

export interface ScrollController {
  scrollToTarget(target: ScrollTarget, isAnimated: boolean): void;
  /** Returns to the target. Call it after each layout change and each scroll event. */
  correctOffset(): void;
  /** Makes the next correction jump to the target. */
  cancelAnimation(): void;
  hasTarget(): boolean;
  releaseTarget(): void;
  /** Returns the source of the scroll event that has just changed the list's offset. */
  attributeScroll(): 'user' | 'app';
}

/** Holds a virtualized list at a target while estimated row heights are replaced by measured ones. */
export function createScrollController(list: ScrollableList): ScrollController {
  let state: ScrollState = { status: 'idle' };

  function scrollToTarget(target: ScrollTarget, isAnimated: boolean): void {
    const offset = list.getTargetOffset(target);
    const isAnimating = state.status === 'seeking' && state.isAnimated;
    if (!isAnimating && isSameOffset(offset, list.getOffset())) {
      state = { status: 'settled', target, offset, isAnimated: false };
    } else {
      state = { status: 'seeking', target, offset, isAnimated };
      list.scrollToOffset(offset, isAnimated);
    }
  }

  function correctOffset(): void {
    if (state.status === 'idle') return;
    // Repeating the command would restart a running animation.
    if (state.isAnimated && isSameOffset(state.offset, list.getTargetOffset(state.target))) return;
    scrollToTarget(state.target, state.isAnimated);
  }

  function cancelAnimation(): void {
    if (state.status === 'seeking') state = { ...state, isAnimated: false };
  }

  function releaseTarget(): void {
    state = { status: 'idle' };
  }

  function isAtInitialOffset(): boolean {
    return list.listInitialOffsets().some((offset) => isSameOffset(offset, list.getOffset()));
  }

  function attributeScroll(): 'user' | 'app' {
    if (state.status === 'idle') return 'user';
    const offset = list.getTargetOffset(state.target);
    if (isSameOffset(offset, list.getOffset())) {
      state = { ...state, status: 'settled', offset, isAnimated: false };
    } else if (
      state.status === 'settled' &&
      isSameOffset(offset, state.offset) &&
      !isAtInitialOffset()
    ) {
      releaseTarget();
      return 'user';
    }
    return 'app';
  }

  return {
    scrollToTarget,
    correctOffset,
    cancelAnimation,
    hasTarget: () => state.status !== 'idle',
    releaseTarget,
    attributeScroll,
  };
}

function isSameOffset(left: number, right: number): boolean {
  return Math.abs(left - right) <= OFFSET_TOLERANCE;
}
