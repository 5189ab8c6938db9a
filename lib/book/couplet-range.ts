/** Couplet indexes within one poem. Both ends are inclusive, and `fromIndex` ≤ `toIndex`. */
export interface CoupletRange {
  fromIndex: number;
  toIndex: number;
}

/** Creates the range between two indexes given in either order. */
export function createRange(firstIndex: number, secondIndex: number = firstIndex): CoupletRange {
  return {
    fromIndex: Math.min(firstIndex, secondIndex),
    toIndex: Math.max(firstIndex, secondIndex),
  };
}

export function isInRange(range: CoupletRange | null, coupletIndex: number): boolean {
  return range !== null && coupletIndex >= range.fromIndex && coupletIndex <= range.toIndex;
}

export function getRangeLength(range: CoupletRange): number {
  return range.toIndex - range.fromIndex + 1;
}
