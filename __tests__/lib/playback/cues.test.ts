import { findCueStartMs, findCurrentCoupletIndex } from '@/lib/playback/cues';

// The reciter repeats couplet 0 and omits couplet 2.
const cues = [
  { coupletIndex: 0, startMs: 2000 },
  { coupletIndex: 1, startMs: 6000 },
  { coupletIndex: 0, startMs: 9000 },
  { coupletIndex: 3, startMs: 12_000 },
];

test.each([
  [1999, null],
  [2000, 0],
  [5999, 0],
  [6000, 1],
  [9500, 0],
  [90_000, 3],
])('findCurrentCoupletIndex at %i ms returns %p', (positionMs, expectedIndex) => {
  expect(findCurrentCoupletIndex(cues, positionMs)).toBe(expectedIndex);
});

test('findCurrentCoupletIndex returns null for a track without cues', () => {
  expect(findCurrentCoupletIndex([], 5000)).toBeNull();
});

test('findCueStartMs returns the first cue of a repeated couplet', () => {
  expect(findCueStartMs(cues, 0)).toBe(2000);
});

test('findCueStartMs returns null for a couplet without a cue', () => {
  expect(findCueStartMs(cues, 2)).toBeNull();
});
