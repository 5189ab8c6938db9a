import { sampleBook } from '@/__tests__/support/books';
import { createTestEntries } from '@/__tests__/support/gloss-entries';
import { searchPackage } from '@/__tests__/support/search';
import { getSpanText } from '@/lib/reading/text-segments';
import { createGlossaryIndex, filterGlossEntries } from '@/lib/search/glossary-search';

const entries = createTestEntries([
  ['آشفته', 'پریشان'],
  ['پریشیدن', 'پراکنده کردن'],
  ['خسته', 'زخمی، ریش'],
  ['ریش', 'زخمی'],
  ['ریشه\u200cکن', 'از ریشه درآمده'],
  ['مُلک', 'کشور'],
]);

function filterHeadwords(query: string, glossEntries = entries) {
  return filterGlossEntries(createGlossaryIndex(glossEntries), query).map(
    (entry) => entry.headword,
  );
}

test.each(['', ' ', '؟'])('filterGlossEntries returns every entry for %j', (query) => {
  expect(filterGlossEntries(createGlossaryIndex(entries), query)).toBe(entries);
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

test('filterGlossEntries finds the entry of every underlined form', () => {
  const index = createGlossaryIndex(sampleBook.glossEntries);
  const missedRefs = sampleBook.couplets.flatMap((couplet) =>
    couplet.wordRefs.filter((wordRef) =>
      filterGlossEntries(index, getSpanText(couplet, wordRef)).every(
        ({ id }) => id !== wordRef.glossId,
      ),
    ),
  );
  expect(missedRefs).toEqual([]);
});

test('filterGlossEntries finds an entry by an incomplete form', () => {
  expect(filterHeadwords('بخس', sampleBook.glossEntries)).toEqual(['خُسبیدن']);
});

test('filterGlossEntries ranks an exact form directly after the exact headword', () => {
  const entriesWithForm = entries.map((entry) =>
    entry.headword === 'مُلک' ? { ...entry, normForms: ['ریش'] } : entry,
  );
  expect(filterHeadwords('ریش', entriesWithForm).slice(0, 2)).toEqual(['ریش', 'مُلک']);
});

test('searchBook in scope glossary finds an entry by its form', () => {
  expect(searchPackage(sampleBook, 'بهل', 'glossary')?.glossEntries).toMatchObject([
    { id: 'heshtan-let' },
  ]);
});
