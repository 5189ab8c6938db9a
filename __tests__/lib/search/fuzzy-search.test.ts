import { sampleBook } from '@/__tests__/support/books';
import { createTestEntries } from '@/__tests__/support/gloss-entries';
import {
  createSearchBook,
  listCoupletIndexes,
  searchHemistichs,
  searchPackage,
} from '@/__tests__/support/search';

function findIndexes(hemistichs: string[], query: string) {
  return listCoupletIndexes(searchHemistichs(hemistichs, query)?.fuzzyCouplets);
}

function findSampleIds(query: string) {
  return searchPackage(sampleBook, query)?.fuzzyCouplets.map((couplet) => couplet.id);
}

test.each([
  ['حوض', 'هوض'],
  ['ثمر', 'سمر'],
  ['صدف', 'ثدف'],
  ['گذشت', 'گزشت'],
  ['ضعیف', 'ظعیف'],
  ['زمین', 'ضمین'],
  ['طفل', 'تفل'],
  ['غم', 'قم'],
])('searchBook finds «%s» for the homophone «%s»', (word, query) => {
  expect(findIndexes(['ابر بارید', `آن ${word} بود`], query)).toEqual([1]);
});

test.each([
  ['a replaced word', 'برافراشت بی طناب آسمان', 'p101-1'],
  ['an added word', 'کبوتر به بام بلند امیری نشست', 'p106-0'],
  ['an omitted letter in a single word', 'خاورزمن', 'p103-0'],
  ['several variants', 'شبان چو بخوابد ببالین نرم نیاید دگر گرگ را شرم', 'p103-15'],
])('searchBook ranks first the couplet that a query quotes with %s', (_, query, expectedId) => {
  expect(findSampleIds(query)?.[0]).toBe(expectedId);
});

test.each(['هواپیما', 'xyz', '۱۲۳۴', 'ماشین لباسشویی خراب است'])(
  'searchBook has no fuzzy match for «%s»',
  (query) => {
    expect(findSampleIds(query)).toEqual([]);
  },
);

test('searchBook finds each couplet of a copied text that ends with an attribution', () => {
  const lines = sampleBook.couplets.slice(0, 2).map(({ first, second }) => `${first} / ${second}`);
  const copiedText = [...lines, 'باغ نمونه، دیباچه، شعر ۱، سرآغاز'].join('\n');
  expect(findSampleIds(copiedText)?.sort()).toEqual(['p101-0', 'p101-1']);
});

test('searchBook returns at most five fuzzy matches', () => {
  expect(findIndexes(Array(7).fill('کبوتر بر بام نشست'), 'زاغ بر بام نشست')).toHaveLength(5);
});

test('searchBook ranks the closer fuzzy match first', () => {
  const hemistichs = ['کبوتر سر بام نشست', 'کبوتر بر بام نشست'];
  expect(findIndexes(hemistichs, 'کبوتری بر بام نشست')).toEqual([1, 0]);
});

test('searchBook drops a fuzzy match that is far behind the closest', () => {
  const hemistichs = ['کبوتر سپید پرید', 'کبوتر سپید بر بام نشست'];
  expect(findIndexes(hemistichs, 'کبوطر سپید بر بام نشست')).toEqual([1]);
});

test('searchBook has no fuzzy match whose shared letters only span other words', () => {
  expect(findIndexes(['نعمت روشن'], 'مطرو')).toEqual([]);
});

test.each([
  ['exactly', 'کبوتر بر بام نشست'],
  ['in any order', 'بر بام نشست کبوتر'],
])('searchBook has no fuzzy match when a couplet matches %s', (_, query) => {
  expect(findIndexes(['کبوتر بر بام نشست', 'کبوتر سر بام نشست'], query)).toEqual([]);
});

test('searchBook has fuzzy matches when only the glossary matches', () => {
  const entries = createTestEntries([['مثل', 'زاغ بر بام نشست']]);
  const bookPackage = createSearchBook([['کبوتر بر بام نشست', 'گل سرخ']], entries);
  expect(searchPackage(bookPackage, 'زاغ بر بام نشست')?.fuzzyCouplets).toHaveLength(1);
});

test('searchBook has no fuzzy match in scope glossary', () => {
  const results = searchPackage(sampleBook, 'برافراشت بی طناب آسمان', 'glossary');
  expect(results?.fuzzyCouplets).toEqual([]);
});
