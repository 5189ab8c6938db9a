import { useState } from 'react';
import { type CoupletRange, createRange } from '@/lib/book/couplet-range';

export interface CoupletSelection {
  range: CoupletRange | null;
  /** Starts a selection that is anchored at the range's first couplet. */
  selectRange(range: CoupletRange): void;
  /** Sets the range from the anchor to `coupletIndex`. Does nothing without a selection. */
  extendSelection(coupletIndex: number): void;
  clearSelection(): void;
}

export function useCoupletSelection(onStart: () => void): CoupletSelection {
  const [selection, setSelection] = useState<{ anchorIndex: number; range: CoupletRange }>();
  return {
    range: selection?.range ?? null,
    selectRange: (range) => {
      setSelection({ anchorIndex: range.fromIndex, range });
      onStart();
    },
    extendSelection: (coupletIndex) =>
      setSelection(
        (current) =>
          current && { ...current, range: createRange(current.anchorIndex, coupletIndex) },
      ),
    clearSelection: () => setSelection(undefined),
  };
}
