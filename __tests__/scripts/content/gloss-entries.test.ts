import { createTestEntries } from '@/__tests__/support/gloss-entries';

const entries = createTestEntries([
  ['مُلک', 'کشور'],
  ['مَلِک', 'پادشاه'],
  ['ار', 'اگر'],
  ['پگاه', 'صبحِ زود'],
  ['آر', 'بیاور'],
]);

test('createGlossEntries sorts the entries alphabetically and equal headwords by id', () => {
  expect(entries.map((entry) => entry.headword)).toEqual(['آر', 'ار', 'پگاه', 'مُلک', 'مَلِک']);
});

test('createGlossEntries lists آ under ا', () => {
  expect(entries.map((entry) => entry.letter)).toEqual(['ا', 'ا', 'پ', 'م', 'م']);
});

test('createGlossEntries links exactly the headwords that differ only in marks', () => {
  expect(entries.map((entry) => entry.otherSenseIds)).toEqual([[], [], [], ['g1'], ['g0']]);
});

test('createGlossEntries normalizes the meaning', () => {
  expect(entries[2].normMeaning).toBe('صبح زود');
});
