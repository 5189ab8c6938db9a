import {
  addBomAndCrlf,
  createGlossaryFiles,
  createSourceConfig,
  type FileTree,
  writeFileTree,
} from '@/__tests__/support/content-files';
import { loadBookSource } from '@/scripts/content/book-source';
import { buildBookPackage } from '@/scripts/content/build-package';

const ENTRY_ROW = 'word|باغ|بوستان';
const OCCURRENCE_ROW = 'p1-0|word||باغ';
const VALID_FILES = createGlossaryFiles([ENTRY_ROW], [OCCURRENCE_ROW]);
const { 'entries/all.tsv': ENTRIES_TEXT, ...OCCURRENCE_FILES } = VALID_FILES;

function buildWithGlossary(files: FileTree) {
  const source = loadBookSource(createSourceConfig());
  return buildBookPackage({ source, glossaryDirectory: writeFileTree(files) });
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
  ['a quoted field', 'moon|مه|"ماه"', 'without quoting'],
])('buildBookPackage rejects %s with its file and line', (_, row, expectedPattern) => {
  const files = createGlossaryFiles([ENTRY_ROW, '', row], [OCCURRENCE_ROW]);
  expect(() => buildWithGlossary(files)).toThrow(new RegExp(`all\\.tsv:4: .*${expectedPattern}`));
});

test.each([
  ['BOM and CRLF', addBomAndCrlf(VALID_FILES)],
  ['an upper-case extension', { ...OCCURRENCE_FILES, 'entries/ALL.TSV': ENTRIES_TEXT }],
  [
    'reordered, upper-case and extra columns',
    {
      ...OCCURRENCE_FILES,
      'entries/all.tsv': 'MEANING\tnote\tGLOSSID\tHEADWORD\nبوستان\tcheck\tword\tباغ',
    },
  ],
  ['padded fields', createGlossaryFiles([' word | باغ |بوستان ||'], [OCCURRENCE_ROW])],
  ['empty rows', createGlossaryFiles(['', ENTRY_ROW, '||'], [OCCURRENCE_ROW])],
  ['direction marks', createGlossaryFiles([ENTRY_ROW], [`\u200e${OCCURRENCE_ROW}\u200f`])],
  ['a file of another type', { ...VALID_FILES, 'entries/notes.txt': 'Notes' }],
])('buildBookPackage gives the same package for a glossary with %s', (_, files) => {
  expect(buildWithGlossary(files)).toEqual(buildWithGlossary(VALID_FILES));
});

test.each([
  ['UTF-16', Buffer.from(`\ufeff${ENTRIES_TEXT}`, 'utf16le'), 'save the file as UTF-8'],
  ['comma-separated', ENTRIES_TEXT.replaceAll('\t', ','), 'expected the tab-separated columns'],
  ['empty', '', 'Invalid header'],
])(
  'buildBookPackage reports only the cause when an entries file is %s',
  (_, content, expectedCause) => {
    const files = { ...OCCURRENCE_FILES, 'entries/all.tsv': content };
    expect(() => buildWithGlossary(files)).toThrow(new RegExp(`^.*all\\.tsv.*${expectedCause}.*$`));
  },
);

test('buildBookPackage rejects a glossary without an entries directory', () => {
  expect(() => buildWithGlossary(OCCURRENCE_FILES)).toThrow('entries: Cannot read the directory');
});
