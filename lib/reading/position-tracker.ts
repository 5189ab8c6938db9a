const SAVE_DELAY_MS = 1000;

/** The reader's current couplet in one open poem. */
export interface PositionTracker {
  getCoupletIndex(): number;
  /** Saves the index once no other has been set for `SAVE_DELAY_MS`. */
  setCoupletIndex(coupletIndex: number): void;
  savePosition(): void;
  /** Saves at once if a delayed save is pending. */
  flushPosition(): void;
}

export function createPositionTracker(
  initialIndex: number,
  onSave: (coupletIndex: number) => void,
): PositionTracker {
  let coupletIndex = initialIndex;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setCoupletIndex(nextIndex: number): void {
    coupletIndex = nextIndex;
    clearTimeout(timer);
    timer = setTimeout(savePosition, SAVE_DELAY_MS);
  }

  function savePosition(): void {
    clearTimeout(timer);
    timer = undefined;
    onSave(coupletIndex);
  }

  function flushPosition(): void {
    if (timer !== undefined) savePosition();
  }

  return { getCoupletIndex: () => coupletIndex, setCoupletIndex, savePosition, flushPosition };
}
