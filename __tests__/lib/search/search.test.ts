import { createBookFromCouplets, sampleBook } from '@/__tests__/support/books';
import { createTestEntries } from '@/__tests__/support/gloss-entries';
import { createSearchBook, listCoupletIndexes, searchPackage } from '@/__tests__/support/search';
import { FREE_ENTITLEMENT } from '@/lib/access/entitlement';

const bookPackage = createSearchBook(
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

/** Repeats `freeText` 150 times in the free poem p1, and `lockedText` in the locked poem p2. */
function createPartlyLockedBook(freeText: string, lockedText: string) {
  const largeBook = createBookFromCouplets([
    repeatPair(150, freeText),
    repeatPair(150, lockedText),
  ]);
  const sections = [
    { ...largeBook.sections[0], poemIds: ['p1'] },
    { ...largeBook.sections[0], id: 's1', isFree: false, poemIds: ['p2'] },
  ];
  return { ...largeBook, sections };
}

test.each(['', 'ب', ' بِ ', 'ب\u200c', 'بء', '(*\\'])(
  'searchBook returns null for %j, which has under two normalized characters',
  (query) => {
    expect(searchPackage(bookPackage, query, 'all')).toBeNull();
  },
);

test('searchBook lists each matching couplet once, in book order', () => {
  expect(listCoupletIndexes(searchPackage(bookPackage, 'باغ', 'all')?.exactCouplets)).toEqual([
    0, 2,
  ]);
});

test('searchBook keeps book order across the spellings of a word', () => {
  const spellingBook = createSearchBook([...repeatPair(1, 'به جز'), ...repeatPair(1, 'بجز')]);
  expect(listCoupletIndexes(searchPackage(spellingBook, 'بجز', 'all')?.exactCouplets)).toEqual([
    0, 1,
  ]);
});

test.each([
  ['all', 1, 2],
  ['verses', 0, 2],
  ['glossary', 1, 0],
] as const)(
  'searchBook in scope %s returns %i entries and %i couplets',
  (scope, entryCount, coupletCount) => {
    const results = searchPackage(bookPackage, 'باغ', scope);
    expect(results?.glossEntries).toHaveLength(entryCount);
    expect(results?.exactCouplets).toHaveLength(coupletCount);
    expect(results?.totalCount).toBe(entryCount + coupletCount);
  },
);

test('searchBook does not match across two couplets', () => {
  expect(searchPackage(bookPackage, 'گشود ابر', 'all')?.totalCount).toBe(0);
});

test('searchBook ignores the characters after the first 200', () => {
  const query = `${'ابر'.padEnd(200)}ناموجود`;
  expect(listCoupletIndexes(searchPackage(bookPackage, query, 'all')?.exactCouplets)).toEqual([1]);
});

test('searchBook caps the rows and reports the total', () => {
  const results = searchPackage(createSearchBook(repeatPair(250, 'گل')), 'گل', 'all');
  expect(results?.exactCouplets).toHaveLength(200);
  expect(results?.totalCount).toBe(250);
});

test('searchBook keeps whole-word matches over the cap, in book order', () => {
  const largeBook = createSearchBook([...repeatPair(250, 'گلدان'), ...repeatPair(2, 'گل')]);
  const coupletIndexes = listCoupletIndexes(searchPackage(largeBook, 'گل', 'all')?.exactCouplets);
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
    const results = searchPackage(
      createSearchBook(repeatPair(coupletCount, 'گل'), entries),
      'گل',
      'all',
    );
    expect([results?.glossEntries.length, results?.exactCouplets.length]).toEqual(expectedCounts);
  },
);

test('searchBook gives any-order matches only the rows that exact matches leave', () => {
  const largeBook = createSearchBook([...repeatPair(150, 'زرد گل'), ...repeatPair(150, 'گل زرد')]);
  const results = searchPackage(largeBook, 'گل زرد');
  expect([results?.exactCouplets.length, results?.anyOrderCouplets.length]).toEqual([150, 50]);
});

test.each([
  ['keeps the partial matches of a free poem before locked whole words', false, 150],
  ['keeps whole words first when every poem is accessible', true, 50],
])('searchBook over the cap %s', (_, full, expectedCount) => {
  const largeBook = createPartlyLockedBook('گلدان', 'گل');
  const results = searchPackage(largeBook, 'گل', 'all', { ...FREE_ENTITLEMENT, full });
  expect(results?.exactCouplets.filter(({ poemId }) => poemId === 'p1')).toHaveLength(
    expectedCount,
  );
});

test('searchBook never drops an exact match for an any-order match', () => {
  const results = searchPackage(createPartlyLockedBook('زرد گل', 'گل زرد'), 'گل زرد');
  expect([results?.exactCouplets.length, results?.anyOrderCouplets.length]).toEqual([150, 50]);
});

test('searchBook does not search the paraphrase of a locked couplet', () => {
  const couplets = sampleBook.couplets.map((couplet) => ({ ...couplet, paraphrase: 'هواپیما' }));
  expect(searchPackage({ ...sampleBook, couplets }, 'هواپیما')).toMatchObject({
    poems: [],
    fuzzyCouplets: [],
    totalCount: 0,
  });
});
