import { createTestEntries } from '@/__tests__/support/gloss-entries';
import { createTestIndex, listCoupletIndexes } from '@/__tests__/support/search';
import { MAX_QUERY_LENGTH } from '@/lib/search/query';
import { MAX_RESULT_COUNT, searchBook } from '@/lib/search/search';

const index = createTestIndex(
  [
    ['باغبان آمد', 'در را گشود'],
    ['ابر بارید', 'جوی پر شد'],
    ['باغ سبز شد', 'مرغ در باغ خواند'],
  ],
  createTestEntries([['چمن', 'باغ']]),
);

function repeatPair(count: number, text: string) {
  return Array.from({ length: count }, (): [string, string] => [text, 'سرخ']);
}

test.each(['', 'ب', ' بِ ', 'ب\u200c', 'بء', '(*\\'])(
  'searchBook returns null for %j, which has under two normalized characters',
  (query) => {
    expect(searchBook(index, query, 'all')).toBeNull();
  },
);

test('searchBook lists each matching couplet once, in book order', () => {
  expect(listCoupletIndexes(searchBook(index, 'باغ', 'all')?.couplets)).toEqual([0, 2]);
});

test('searchBook keeps book order across the spellings of a word', () => {
  const spellingIndex = createTestIndex([...repeatPair(1, 'به جز'), ...repeatPair(1, 'بجز')]);
  expect(listCoupletIndexes(searchBook(spellingIndex, 'بجز', 'all')?.couplets)).toEqual([0, 1]);
});

test.each([
  ['all', 1, 2],
  ['verses', 0, 2],
  ['glossary', 1, 0],
] as const)(
  'searchBook in scope %s returns %i entries and %i couplets',
  (scope, entryCount, coupletCount) => {
    const results = searchBook(index, 'باغ', scope);
    expect(results?.glossEntries).toHaveLength(entryCount);
    expect(results?.couplets).toHaveLength(coupletCount);
    expect(results?.totalCount).toBe(entryCount + coupletCount);
  },
);

test('searchBook does not match across two couplets', () => {
  expect(searchBook(index, 'گشود ابر', 'all')?.totalCount).toBe(0);
});

test('searchBook finds the couplets of copied text that ends with an attribution', () => {
  const copiedText = 'باغبان آمد / در را گشود\nابر بارید / جوی پر شد\nدیباچه، شعر ۱';
  expect(listCoupletIndexes(searchBook(index, copiedText, 'all')?.couplets)).toEqual([0, 1]);
});

test('searchBook ignores the characters after MAX_QUERY_LENGTH', () => {
  const query = `${'ابر'.padEnd(MAX_QUERY_LENGTH)}ناموجود`;
  expect(listCoupletIndexes(searchBook(index, query, 'all')?.couplets)).toEqual([1]);
});

test('searchBook caps the rows and reports the total', () => {
  const results = searchBook(createTestIndex(repeatPair(250, 'گل')), 'گل', 'all');
  expect(results?.couplets).toHaveLength(MAX_RESULT_COUNT);
  expect(results?.totalCount).toBe(250);
});

test('searchBook keeps whole-word matches over the cap, in book order', () => {
  const largeIndex = createTestIndex([...repeatPair(250, 'گلدان'), ...repeatPair(2, 'گل')]);
  const coupletIndexes = listCoupletIndexes(searchBook(largeIndex, 'گل', 'all')?.couplets);
  expect(coupletIndexes?.slice(-3)).toEqual([197, 250, 251]);
});

test.each([
  { entryCount: 300, coupletCount: 300, expectedCounts: [20, 180] },
  { entryCount: 300, coupletCount: 30, expectedCounts: [170, 30] },
  { entryCount: 5, coupletCount: 300, expectedCounts: [5, 195] },
  { entryCount: 300, coupletCount: 0, expectedCounts: [200, 0] },
])(
  'searchBook divides the cap between $entryCount entries and $coupletCount couplets',
  ({ entryCount, coupletCount, expectedCounts }) => {
    const entries = createTestEntries(repeatPair(entryCount, 'گل'));
    const results = searchBook(
      createTestIndex(repeatPair(coupletCount, 'گل'), entries),
      'گل',
      'all',
    );
    expect([results?.glossEntries.length, results?.couplets.length]).toEqual(expectedCounts);
  },
);
