import type { Cue } from '@/lib/book/book-package';
import { type CoupletRange, isInRange } from '@/lib/book/couplet-range';

export interface TimeRange {
  startMs: number;
  /** Exclusive. Infinite when the range ends with the track. */
  endMs: number;
}

/** Returns the couplet being recited at `positionMs`, or null before the first cue. */
export function findCurrentCoupletIndex(cues: readonly Cue[], positionMs: number): number | null {
  return cues.findLast((cue) => cue.startMs <= positionMs)?.coupletIndex ?? null;
}

/**
 * Returns the position from which a poem resumed at `coupletIndex` plays: the couplet's cue, or else
 * the nearest earlier couplet's. Couplet 0 includes the introduction before the first cue.
 */
export function getCoupletStartMs(cues: readonly Cue[], coupletIndex: number): number {
  for (let index = coupletIndex; index > 0; index -= 1) {
    const cue = cues.find((candidate) => candidate.coupletIndex === index);
    if (cue) return cue.startMs;
  }
  return 0;
}

/**
 * Returns the interval in which `range` is recited, or null when none of its couplets has a cue.
 * A reciter may omit a couplet, or return to an earlier one.
 */
export function findTimeRange(cues: readonly Cue[], range: CoupletRange): TimeRange | null {
  const rangeCues = cues.filter((cue) => isInRange(range, cue.coupletIndex));
  const [firstCue] = rangeCues;
  if (!firstCue) return null;
  const lastCoupletCue = rangeCues.reduce((last, cue) =>
    cue.coupletIndex > last.coupletIndex ? cue : last,
  );
  const nextCue = cues.find(
    (cue) => cue.startMs > lastCoupletCue.startMs && !isInRange(range, cue.coupletIndex),
  );
  return { startMs: firstCue.startMs, endMs: nextCue?.startMs ?? Number.POSITIVE_INFINITY };
}
