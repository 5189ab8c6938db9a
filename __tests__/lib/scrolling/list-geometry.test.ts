import { createGeometry } from '@/__tests__/support/list-geometry';
import { getRevealTarget, getTargetOffset } from '@/lib/scrolling/list-geometry';

test.each([
  [5, 350],
  [1, 0],
  [15, 900],
])('getTargetOffset for index %i and topMargin 150 is %i', (index, expectedOffset) => {
  expect(getTargetOffset(createGeometry(0), { index, topMargin: 150 })).toBe(expectedOffset);
});

test.each([
  ['leaves a visible row where it is', 5, 500, 200],
  ['puts a covered row at the bottom of the visible part', 9, 500, 400],
  ['puts a row above the viewport at its top', 1, 500, 0],
  ['shows the top of a row that does not fit', 9, 80, 0],
])('getRevealTarget %s', (_title, index, visibleHeight, expectedMargin) => {
  expect(getRevealTarget(createGeometry(300), index, visibleHeight).topMargin).toBe(expectedMargin);
});
