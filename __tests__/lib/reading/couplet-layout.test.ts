import { getCoupletLayout, getFullWidthScale } from '@/lib/reading/couplet-layout';

test.each([
  [359, 14, 'stacked'],
  [360, 16, 'sideBySide'],
  [360, 17, 'stacked'],
  [720, 28, 'sideBySide'],
  [720, 56, 'stacked'],
])('getCoupletLayout at width %i and size %i is %s', (width, scaledFontSize, expectedLayout) => {
  expect(getCoupletLayout(width, scaledFontSize)).toBe(expectedLayout);
});

test.each([
  [360, 16, 1.3],
  [720, 22, 1.3],
  [390, 24, 1.2],
  [320, 22, 1],
  [320, 28, 1],
])('getFullWidthScale at width %i and size %i is %f', (width, fontSize, expectedScale) => {
  expect(getFullWidthScale(width, fontSize)).toBeCloseTo(expectedScale);
});
