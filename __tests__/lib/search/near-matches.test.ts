import { createTestEntries } from '@/__tests__/support/gloss-entries';
import { createTestIndex, listCoupletIndexes } from '@/__tests__/support/search';
import { type SearchScope, searchBook } from '@/lib/search/search';

function findNearIndexes(hemistichs: string[], query: string, scope: SearchScope = 'all') {
  const index = createTestIndex(hemistichs.map((hemistich) => [hemistich, 'گل سرخ']));
  return listCoupletIndexes(searchBook(index, query, scope)?.nearCouplets);
}

test.each([
  ['its longest word', 'گنجشک بر بام نشست'],
  ['a short word', 'کبوتر سر بام نشست'],
  ['no word, in another order', 'بر بام نشست کبوتر'],
])('searchBook returns a near match for a query when the couplet lacks %s', (_, query) => {
  expect(findNearIndexes(['کبوتر بر بام نشست'], query)).toEqual([0]);
});

test.each([
  ['the query has three words', 'کبوتر سر بام'],
  ['the couplet lacks two words', 'کبوتر سر دیوار نشست'],
  ['a two-letter word occurs only inside a longer word', 'کبوتر تر دیوار نشست'],
  ['the query has a match', 'کبوتر بر بام نشست'],
])('searchBook returns no near match when %s', (_, query) => {
  expect(findNearIndexes(['کبوتر بر بام نشست'], query)).toEqual([]);
});

test('searchBook counts two query words that the couplet joins as contained', () => {
  expect(findNearIndexes(['آنکه بر بام نشست'], 'آن که سر بام نشست')).toEqual([0]);
});

test('searchBook returns at most three near matches', () => {
  expect(findNearIndexes(Array(5).fill('کبوتر بر بام نشست'), 'زاغ بر بام نشست')).toEqual([0, 1, 2]);
});

test('searchBook ranks a near match with the word order of the query first', () => {
  expect(findNearIndexes(['نشست بر لب بام', 'کبوتر بر بام نشست'], 'زاغ بر بام نشست')).toEqual([
    1, 0,
  ]);
});

test('searchBook returns no near match in scope glossary', () => {
  expect(findNearIndexes(['کبوتر بر بام نشست'], 'زاغ بر بام نشست', 'glossary')).toEqual([]);
});

test('searchBook returns no near match when a meaning matches', () => {
  const entries = createTestEntries([['مثل', 'زاغ بر بام نشست']]);
  const index = createTestIndex([['کبوتر بر بام نشست', 'گل سرخ']], entries);
  expect(searchBook(index, 'زاغ بر بام نشست', 'all')?.nearCouplets).toEqual([]);
});
