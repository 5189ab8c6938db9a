import { createGeometry } from '@/__tests__/support/list-geometry';
import { findReadingIndex, isLastRowVisible } from '@/lib/reading/reading-line';

test.each([
  [-50, 0],
  [740, 7],
  [760, 8],
  [900, 15],
  [980, 15],
])('the reading index at offset %i is %i', (offset, expectedIndex) => {
  expect(findReadingIndex(createGeometry(offset))).toBe(expectedIndex);
});

test('scrolling to the end passes through every couplet in order', () => {
  const indexes = Array.from({ length: 901 }, (_, offset) =>
    findReadingIndex(createGeometry(offset)),
  );

  expect([...new Set(indexes)]).toEqual([...Array(16).keys()]);
});

test('a poem that cannot scroll stays at its first couplet', () => {
  expect(findReadingIndex({ ...createGeometry(0), maxOffset: 0 })).toBe(0);
});

test.each([
  [100, true],
  [101, false],
])(
  'isLastRowVisible at offset 700 with coveredHeight %i is %s',
  (coveredHeight, expectedResult) => {
    expect(isLastRowVisible(createGeometry(700), coveredHeight)).toBe(expectedResult);
  },
);
