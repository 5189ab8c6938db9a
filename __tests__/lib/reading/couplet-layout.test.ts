import { getCoupletLayout } from '@/lib/reading/couplet-layout';

test.each([
  [359, 14, 'stacked'],
  [360, 16, 'sideBySide'],
  [360, 17, 'stacked'],
  [720, 28, 'sideBySide'],
  [720, 56, 'stacked'],
])('getCoupletLayout at width %i and size %i is %s', (width, scaledFontSize, expectedLayout) => {
  expect(getCoupletLayout(width, scaledFontSize)).toBe(expectedLayout);
});
