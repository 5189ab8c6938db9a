import { buildFromFiles, replaceTableRow, TABLE_FILES } from '@/__tests__/support/content-files';

function buildWithRows(coupletId: string, rows: string[]) {
  return buildFromFiles(replaceTableRow('paraphrases/all.tsv', coupletId, rows));
}

test('buildBookPackage gives each couplet the paraphrase of its id', () => {
  expect(buildFromFiles(TABLE_FILES).couplets[3]).toMatchObject({
    id: 'p3-0',
    paraphrase: 'صبح شد.',
  });
});

test.each([
  ['a missing paraphrase', [], /all\.tsv: Missing row for coupletId p2-1$/],
  ['an empty paraphrase', ['p2-1|'], /all\.tsv:4: Empty paraphrase for p2-1/],
  ['a paraphrase without words', ['p2-1|??? ??.'], /all\.tsv:4: Empty paraphrase for p2-1/],
  ['two rows for a couplet', ['p2-1|یک', 'p2-1|دو'], /all\.tsv:5: Duplicate coupletId p2-1/],
  [
    'the paraphrase of another couplet, punctuation aside',
    ['p2-1|باران، جوی را پر کرد!'],
    /all\.tsv:4: Duplicate paraphrase for p2-1, first for p2-0 at .*all\.tsv:3/,
  ],
  ['an unknown couplet', ['p2-1|یک', 'p2-2|دو'], /all\.tsv:5: Unknown coupletId "p2-2"/],
])('buildBookPackage rejects %s, naming the file and the id', (_, rows, expectedPattern) => {
  expect(() => buildWithRows('p2-1', rows)).toThrow(expectedPattern);
});

test('buildBookPackage names the directory when a poem has no paraphrase in any file', () => {
  expect(() => buildWithRows('p3-0', [])).toThrow(/paraphrases: Missing row for coupletId p3-0$/);
});
