import {
  buildFromFiles,
  createGlossaryFiles,
  type FileTree,
  formatTable,
  TABLE_FILES,
} from '@/__tests__/support/content-files';

const ENTRY_ROW = 'word|باغ|بوستان';
const OCCURRENCE_ROW = 'p1-0|word||باغ';

function buildWithGlossary(files: FileTree) {
  return buildFromFiles({ ...TABLE_FILES, ...files });
}

function buildWithOccurrences(...occurrenceRows: string[]) {
  return buildWithGlossary(createGlossaryFiles([ENTRY_ROW], occurrenceRows));
}

test.each([
  ['without its mark', 'باغ', 'باغِ'],
  ['without its ZWNJ', 'بیبرگ', 'بی\u200cبرگ'],
  ['without its punctuation', 'گفت باغ', 'گفت: «باغِ'],
  ['in the second hemistich', 'نیست', 'نیست'],
])('buildBookPackage locates a surface %s', (_, surface, expectedText) => {
  const [{ first, second, wordRefs }] = buildWithOccurrences(`p1-0|word||${surface}`).couplets;
  expect(wordRefs.map(({ start, end }) => `${first}\n${second}`.slice(start, end))).toEqual([
    expectedText,
  ]);
});

test('buildBookPackage gives two occurrences of a word their own senses, sorted by offset', () => {
  const files = createGlossaryFiles(
    ['king|مَلِک|پادشاه', 'kingdom|مُلک|کشور'],
    ['p1-0|kingdom|2|ملک', 'p1-0|king|1|ملک'],
  );
  expect(buildWithGlossary(files).couplets[0].wordRefs).toEqual([
    { start: 0, end: 5, glossId: 'king' },
    { start: 31, end: 34, glossId: 'kingdom' },
  ]);
});

test('buildBookPackage lists the couplets of an entry once each, in book order', () => {
  const { glossEntries } = buildWithOccurrences(
    'p4-0|word||ماه',
    'p1-0|word|1|ملک',
    'p1-0|word|2|ملک',
  );
  expect(glossEntries[0].coupletIds).toEqual(['p1-0', 'p4-0']);
});

test.each([
  ['an unknown coupletId', 'p9-0|word||باغ', 'coupletId p9-0: unknown coupletId'],
  ['an unknown glossId', 'p1-0|other||گفت', 'Unknown glossId "other"'],
  ['an absent surface', 'p1-0|word||دریا', 'surface "دریا" matches no whole words'],
  ['an empty surface', 'p1-0|word||', 'surface "" matches no whole words'],
  ['a part of a word with a ZWNJ', 'p1-0|word||برگ', 'matches no whole words'],
  ['a surface across both hemistichs', 'p1-0|word||بیبرگ به', 'matches no whole words'],
  ['an ambiguous surface', 'p1-0|word||ملک', 'occurrence is empty.* 2 matches'],
  ['an occurrence after the last match', 'p1-0|word|3|ملک', 'occurrence "3" .* from 1 to 2'],
  ['occurrence 0', 'p1-0|word|0|ملک', 'occurrence "0"'],
  ['an overlap', 'p1-0|word||باغ بیبرگ', 'overlaps glossId word'],
])('buildBookPackage rejects %s with its file and line', (_, row, expectedPattern) => {
  expect(() => buildWithOccurrences(OCCURRENCE_ROW, row)).toThrow(
    new RegExp(`p1\\.tsv:3: .*${expectedPattern}`),
  );
});

test.each([
  ['a duplicate glossId', ENTRY_ROW, 'Duplicate glossId word'],
  ['an entry without an occurrence', 'moon|مه|ماه', 'No occurrence of glossId moon'],
  ['a malformed glossId', 'Moon 1|مه|ماه', 'lower-case ASCII'],
  ['a Latin headword', 'moon|mah|ماه', 'does not start with a Persian letter'],
  ['a missing meaning', 'moon|مه', 'has no words'],
  ['an extra field', 'moon|مه|ماه|قمر', 'more than 3 fields'],
])('buildBookPackage rejects %s with its file and line', (_, row, expectedPattern) => {
  const files = createGlossaryFiles([ENTRY_ROW, '', row], [OCCURRENCE_ROW]);
  expect(() => buildWithGlossary(files)).toThrow(new RegExp(`all\\.tsv:4: .*${expectedPattern}`));
});

test.each([
  ['Persian', '۲'],
  ['Arabic', '٢'],
])('buildBookPackage reads an occurrence in %s digits', (_, occurrence) => {
  const [{ wordRefs }] = buildWithOccurrences(`p1-0|word|${occurrence}|ملک`).couplets;
  expect(wordRefs).toMatchObject([{ start: 31 }]);
});

test('buildBookPackage stores the formMeaning of an occurrence', () => {
  const [{ wordRefs }] = buildWithOccurrences('p1-0|word||نیست|وجود ندارد').couplets;
  expect(wordRefs[0].formMeaning).toBe('وجود ندارد');
});

test.each([
  ['an empty field', ['coupletId|glossId|occurrence|surface|formMeaning', 'p1-0|word||باغ|']],
  ['an absent field', ['coupletId|glossId|occurrence|surface|formMeaning', OCCURRENCE_ROW]],
  ['a file without the column', ['coupletId|glossId|occurrence|surface', OCCURRENCE_ROW]],
])('buildBookPackage omits formMeaning for %s', (_, rows) => {
  const [{ wordRefs }] = buildWithGlossary({ 'occurrences/s0/p1.tsv': formatTable(rows) }).couplets;
  expect(wordRefs).toStrictEqual([{ start: 12, end: 16, glossId: 'word' }]);
});
