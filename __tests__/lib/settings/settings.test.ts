import {
  DEFAULT_SETTINGS,
  getDefaultSettings,
  getNextPlaybackRate,
  hasSameTextLayout,
} from '@/lib/settings/settings';

test.each([
  [359, 22],
  [360, 16],
  [599, 16],
  [600, 22],
])('the default fontSize at %i dp is %i', (windowWidth, expectedSize) => {
  expect(getDefaultSettings(windowWidth).fontSize).toBe(expectedSize);
});

test('downloads use only Wi-Fi by default', () => {
  expect(getDefaultSettings(390).wifiOnly).toBe(true);
});

test('getNextPlaybackRate cycles through the four rates', () => {
  expect([0.75, 1, 1.25, 1.5].map(getNextPlaybackRate)).toEqual([1, 1.25, 1.5, 0.75]);
});

test.each([
  [{ verseFont: 3 }, false],
  [{ meaningFont: 3 }, false],
  [{ fontSize: 20 }, false],
  [{ showMeanings: true }, false],
  [{ theme: 'night' }, true],
])('hasSameTextLayout after the change %j is %s', (changes, expectedResult) => {
  expect(hasSameTextLayout(DEFAULT_SETTINGS, { ...DEFAULT_SETTINGS, ...changes })).toBe(
    expectedResult,
  );
});
