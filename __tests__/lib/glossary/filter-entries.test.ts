import { createTestEntries } from '@/__tests__/support/gloss-entries';
import { filterGlossEntries } from '@/lib/glossary/filter-entries';

const entries = createTestEntries([
  ['آشفته', 'پریشان'],
  ['پریشیدن', 'پراکنده کردن'],
  ['خسته', 'زخمی، ریش'],
  ['ریش', 'زخمی'],
  ['ریشه\u200cکن', 'از ریشه درآمده'],
  ['مُلک', 'کشور'],
]);

function filterHeadwords(query: string) {
  return filterGlossEntries(entries, query).map((entry) => entry.headword);
}

test.each(['', ' ', '؟'])('filterGlossEntries returns every entry for %j', (query) => {
  expect(filterGlossEntries(entries, query)).toBe(entries);
});

test('filterGlossEntries ranks the exact headword, prefixes, other headwords, then meanings', () => {
  expect(filterHeadwords('ریش')).toEqual(['ریش', 'ریشه\u200cکن', 'پریشیدن', 'خسته', 'آشفته']);
});

test('filterGlossEntries ignores vowel marks and keyboard variants', () => {
  expect(filterHeadwords('مَل\u0643')).toEqual(['مُلک']);
});

test('filterGlossEntries matches a space for a ZWNJ', () => {
  expect(filterHeadwords('ریشه کن')).toEqual(['ریشه\u200cکن']);
});

test('filterGlossEntries returns the entries listed under a single letter', () => {
  expect(filterHeadwords('ا')).toEqual(['آشفته']);
});

test('filterGlossEntries does not match across a headword and its meaning', () => {
  expect(filterHeadwords('ملک کشور')).toEqual([]);
});
