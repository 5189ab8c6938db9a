import {
  addBomAndCrlf,
  buildFromFiles,
  type FileTree,
  formatTable,
  TABLE_FILES,
} from '@/__tests__/support/content-files';

const { 'entries/all.tsv': ENTRIES_TEXT, ...OTHER_FILES } = TABLE_FILES;
const HEADER = 'glossId|headword|meaning';
const BINARY_CONTENT = Buffer.from([0, 5, 22, 7, 255]);

function buildWithEntries(files: FileTree) {
  return buildFromFiles({ ...OTHER_FILES, ...files });
}

function readMeaning(field: string) {
  const files = { 'entries/all.tsv': formatTable([HEADER, `word|باغ|${field}`]) };
  return buildWithEntries(files).glossEntries[0].meaning;
}

function convertTables(extension: string, encodeText: (text: string) => Buffer): FileTree {
  return Object.fromEntries(
    Object.entries(addBomAndCrlf(TABLE_FILES)).map(([name, text]) => [
      name.replace('.tsv', extension),
      encodeText(String(text)),
    ]),
  );
}

test.each([
  ['TSV with a BOM and CRLF', addBomAndCrlf(TABLE_FILES)],
  ['"CSV UTF-8"', convertTables('.csv', (text) => Buffer.from(text.replaceAll('\t', ',')))],
  ['"Unicode Text"', convertTables('.txt', (text) => Buffer.from(text, 'utf16le'))],
  [
    '"Unicode Text" with quoted fields',
    convertTables('.txt', (text) =>
      Buffer.from(text.replace(/[^\ufeff\t\r\n]+/g, '"$&"'), 'utf16le'),
    ),
  ],
])('buildBookPackage gives the same package for tables saved as %s', (_, files) => {
  expect(buildFromFiles(files)).toEqual(buildFromFiles(TABLE_FILES));
});

test.each([
  [
    'reordered, upper-case and extra columns',
    ['MEANING|note|GLOSSID|HEADWORD', 'بوستان|#1|word|باغ'],
  ],
  ['padded fields', [HEADER, ' word | باغ |بوستان ||']],
  ['empty rows', ['', HEADER, '', 'word|باغ|بوستان', '||']],
  ['mixed line endings', ['\r', `${HEADER}\rword|باغ|بوستان`, '||']],
  ['direction marks', [HEADER, '\u200eword|باغ|بوستان\u200f']],
])('buildBookPackage gives the same package for a table with %s', (_, rows) => {
  const files = { 'entries/all.tsv': formatTable(rows) };
  expect(buildWithEntries(files)).toEqual(buildFromFiles(TABLE_FILES));
});

test('buildBookPackage reads a file with an upper-case extension', () => {
  expect(buildWithEntries({ 'entries/ALL.TSV': ENTRIES_TEXT }).glossEntries).toHaveLength(1);
});

test.each(['._all.tsv', '~$all.tsv', '.DS_Store', '.~lock.all.tsv#', 'Thumbs.db'])(
  'buildBookPackage skips the system file %s',
  (fileName) => {
    const files = { ...TABLE_FILES, [`entries/${fileName}`]: BINARY_CONTENT };
    expect(buildFromFiles(files)).toEqual(buildFromFiles(TABLE_FILES));
  },
);

test.each([
  ['a quoted field', '"باغ ""بزرگ"""', 'باغ "بزرگ"'],
  ['quotation marks in an unquoted field', 'باغ "بزرگ"', 'باغ "بزرگ"'],
  ['a field that starts with a quoted word', '"باغ" بزرگ', '"باغ" بزرگ'],
  ['a line break in a quoted field', '"باغ\nبزرگ"', 'باغ بزرگ'],
  ['Arabic yeh and kaf', '\u064a\u0643 باغ', 'یک باغ'],
  ['presentation forms', '\ufef3\ufeda \ufe91\ufe8e\ufecd', 'یک باغ'],
  ['a decomposed hamza', 'مسا\u064a\u0654ل', 'مسائل'],
  ['marks and an ellipsis', 'خانهٔ آباد…', 'خانهٔ آباد…'],
])('buildBookPackage reads %s', (_, field, expectedMeaning) => {
  expect(readMeaning(field)).toBe(expectedMeaning);
});

test('buildBookPackage reads a comma in a quoted CSV field', () => {
  const files = { 'entries/all.csv': 'glossId,headword,meaning\nword,باغ,"بوستان, گلزار"' };
  expect(buildWithEntries(files).glossEntries[0].meaning).toBe('بوستان, گلزار');
});

test.each(['#NAME?', '#REF!', '#N/A', '#DIV/0!', 'Err:509'])(
  'buildBookPackage rejects the spreadsheet error value %s',
  (value) => {
    expect(() => readMeaning(value)).toThrow(
      `all.tsv:2: Row word has the spreadsheet error value ${value} in column meaning`,
    );
  },
);

test('buildBookPackage rejects a quotation mark that would merge two rows', () => {
  expect(() => readMeaning('"بوستان\nmoon|مه|ماه"')).toThrow(/all\.tsv:2: .*not closed/);
});

test.each([
  ['Windows-1256', 'all.tsv', Buffer.from('word\t\xc8\xc7\xdb', 'latin1'), 'Invalid encoding'],
  ['UTF-16 without a BOM', 'all.txt', Buffer.from(ENTRIES_TEXT, 'utf16le'), 'Invalid encoding'],
  ['separated by semicolons', 'all.csv', ENTRIES_TEXT.replaceAll('\t', ';'), 'by commas'],
  ['separated by commas', 'all.tsv', ENTRIES_TEXT.replaceAll('\t', ','), 'by tabs'],
  ['cut inside a quoted field', 'all.tsv', `${ENTRIES_TEXT}moon\t"مه`, 'Quote Not Closed'],
  ['empty', 'all.tsv', '', 'Invalid header'],
  ['a workbook', 'all.xlsx', BINARY_CONTENT, 'Unsupported file type'],
])('buildBookPackage reports only the cause when a file is %s', (_, name, content, cause) => {
  expect(() => buildWithEntries({ [`entries/${name}`]: content })).toThrow(
    new RegExp(`^.*${name}.*${cause}.*$`),
  );
});

test('buildBookPackage names an edited copy and the original beside it in one error', () => {
  expect(() => buildFromFiles({ ...TABLE_FILES, 'entries/all.txt': ENTRIES_TEXT })).toThrow(
    /^.*all\.txt: Same table as .*all\.tsv; keep only the edited file$/,
  );
});

test('buildBookPackage rejects a missing directory', () => {
  expect(() => buildFromFiles(OTHER_FILES)).toThrow('entries: Cannot read the directory');
});
