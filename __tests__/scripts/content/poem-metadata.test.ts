import {
  buildFromFiles,
  formatPoem,
  replaceTableRow,
  SOURCE_FILES,
  TABLE_FILES,
} from '@/__tests__/support/content-files';

function buildPoem(...rows: string[]) {
  return buildFromFiles(replaceTableRow('poems/all.tsv', 'p3', rows)).poems[2];
}

test('buildBookPackage adds a name and a summary to a poem, and keeps its title', () => {
  expect(buildPoem('p3|1|پایان شب|صبح شد.|بامداد')).toMatchObject({
    title: 'حکایت',
    name: 'پایان شب',
    summary: 'صبح شد.',
  });
});

test('buildBookPackage splits keywords at Persian and ASCII commas', () => {
  const { keywords } = buildPoem('p3|1|نام|چکیده|شب، صبح زود,روز ،');
  expect(keywords).toEqual(['شب', 'صبح زود', 'روز']);
});

test('buildBookPackage accepts a coupletCount in Persian digits', () => {
  expect(buildPoem('p3|۱|نام|چکیده|شب').name).toBe('نام');
});

test.each([
  ['a missing row', [], /all\.tsv: Missing row for poemId p3$/],
  ['an empty name', ['p3|1||چکیده|شب'], /all\.tsv:4: Empty name for p3/],
  ['an empty summary', ['p3|1|نام||شب'], /all\.tsv:4: Empty summary for p3/],
  ['an empty coupletCount', ['p3||نام|چکیده|شب'], /all\.tsv:4: coupletCount "" of poemId p3/],
  [
    'a duplicate name',
    ['p3|1|سخنِ شاه|چکیده|شب'],
    /all\.tsv:4: Duplicate name for p3, first for p1/,
  ],
  ['a duplicate summary', ['p3|1|نام|باران می بارد|شب'], /all\.tsv:4: Duplicate summary for p3/],
  ['two rows for a poem', ['p3|1|یک|یک', 'p3|1|دو|دو'], /all\.tsv:5: Duplicate poemId p3/],
  ['an unknown poem', ['p3|1|یک|یک', 'p9|1|دو|دو'], /all\.tsv:5: Unknown poemId "p9"/],
])('buildBookPackage rejects %s, naming the file and the id', (_, rows, expectedPattern) => {
  expect(() => buildPoem(...rows)).toThrow(expectedPattern);
});

test.each([
  ['adds', 3],
  ['removes', 1],
])('buildBookPackage asks for a migration when the source %s a couplet', (_, coupletCount) => {
  const poemText = formatPoem(2, 'حکایت', Array(2 * coupletCount).fill('ابر آمد'));
  const sourceFiles = { ...SOURCE_FILES, 'chapter1/sh2.json': poemText };
  expect(() => buildFromFiles(TABLE_FILES, sourceFiles)).toThrow(
    /all\.tsv:3: coupletCount "2" of poemId p2 differs .*stored ranges need a migration/,
  );
});
