import type { Cue } from '@/lib/book/book-package';

/** Returns the couplet being recited at `positionMs`, or null before the first cue. */
export function findCurrentCoupletIndex(cues: readonly Cue[], positionMs: number): number | null {
  return cues.findLast((cue) => cue.startMs <= positionMs)?.coupletIndex ?? null;
}

/** Returns the start of the first cue of `coupletIndex`, or null when the couplet has no cue. */
export function findCueStartMs(cues: readonly Cue[], coupletIndex: number): number | null {
  return cues.find((cue) => cue.coupletIndex === coupletIndex)?.startMs ?? null;
}
