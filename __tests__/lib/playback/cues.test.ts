import { findCurrentCoupletIndex, findTimeRange, getCoupletStartMs } from '@/lib/playback/cues';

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

test.each([
  ['its cue', 3, 12_000],
  ['the introduction for the first couplet', 0, 0],
  ["the previous couplet's cue for an omitted couplet", 2, 6000],
])('getCoupletStartMs returns %s', (_case, coupletIndex, expectedMs) => {
  expect(getCoupletStartMs(cues, coupletIndex)).toBe(expectedMs);
});

test('getCoupletStartMs returns 0 for a track without cues', () => {
  expect(getCoupletStartMs([], 7)).toBe(0);
});

test.each([
  ['the first recital of a repeated couplet', 0, 0, 2000, 6000],
  ['a repetition that stays within the range', 0, 1, 2000, 12_000],
  ['a range whose last couplet is omitted', 1, 2, 6000, 9000],
  ['a range whose first couplet is omitted', 2, 3, 12_000, Number.POSITIVE_INFINITY],
  ['a range that the reciter leaves and returns to', 1, 3, 6000, Number.POSITIVE_INFINITY],
])('findTimeRange covers %s', (_case, fromIndex, toIndex, startMs, endMs) => {
  expect(findTimeRange(cues, { fromIndex, toIndex })).toEqual({ startMs, endMs });
});

test('findTimeRange returns null for a range without a cue', () => {
  expect(findTimeRange(cues, { fromIndex: 2, toIndex: 2 })).toBeNull();
});
