import { getDefaultSettings } from '@/lib/settings/settings';

test.each([
  [359, 22],
  [360, 16],
  [599, 16],
  [600, 22],
])('the default fontSize at %i dp is %i', (windowWidth, expectedSize) => {
  expect(getDefaultSettings(windowWidth).fontSize).toBe(expectedSize);
});
