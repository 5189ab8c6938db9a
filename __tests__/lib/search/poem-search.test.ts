import { sampleBook } from '@/__tests__/support/books';
import { searchPackage } from '@/__tests__/support/search';
import type { SearchScope } from '@/lib/search/search';

function findPoemIds(query: string, scope?: SearchScope) {
  return searchPackage(sampleBook, query, scope)?.poems.map((poem) => poem.id);
}

test.each([
  ['its name', 'موش پرخور', 'p113'],
  ['its name in another order', 'خیاط و داروغه', 'p104'],
  ['its title', 'گفتار اندر نهان داشتن نیکی', 'p108'],
  ['a theme among its keywords', 'فروتنی', 'p111'],
  ['a word of its summary', 'سودمندی', 'p111'],
  ['words of two of its couplets', 'ثقبه فربهی', 'p113'],
  ['a plural of its keyword', 'سفالگران', 'p114'],
  ['a plural that replaces a final ه', 'داروغگان', 'p104'],
  ['the singular of its keyword', 'ضعیف', 'p105'],
  ['its name and a word that matches nothing', 'موش هواپیما', 'p113'],
  ['a compound typed with a space', 'سفال گر', 'p114'],
  ['a compound typed without its ZWNJ', 'عیبپوشی', 'p110'],
  ['a homophone', 'غورباقه', 'p109'],
  ['an incomplete last word', 'سپید', 'p111'],
])('searchBook ranks a poem first for %s', (_, query, expectedId) => {
  expect(findPoemIds(query)?.[0]).toBe(expectedId);
});

test('searchBook ranks a word of the name above the same word as a keyword', () => {
  expect(findPoemIds('بخشش')).toEqual(['p108', 'p107']);
});

test('searchBook omits the poems that match one term when another matches all', () => {
  expect(findPoemIds('عدالت رشوه')).toEqual(['p105']);
});

test('searchBook lists every poem about a theme, shortest first', () => {
  expect(findPoemIds('عدالت')).toEqual(['p105', 'p104', 'p103']);
});

test('searchBook lists at most five poems', () => {
  const { termTexts } = sampleBook.poems[3];
  const poems = sampleBook.poems.map((poem, index) => (index < 6 ? { ...poem, termTexts } : poem));
  expect(searchPackage({ ...sampleBook, poems }, 'داروغه و خیاط')?.poems).toHaveLength(5);
});

test.each([
  ['only words that introduce a story', 'حکایت در این'],
  ['a word that matches nothing', 'هواپیما'],
  ['mostly words that match nothing', 'موش هواپیما اینترنت'],
  ['a word that the verses only mention', 'ریسمان'],
  ['a quoted line', 'برافراشت بی طناب آسمان'],
  ['a homophone that also has a suffix', 'غاضیان'],
  ['the end of a word', 'روغه'],
])('searchBook lists no poem for %s', (_, query) => {
  expect(findPoemIds(query)).toEqual([]);
});

test.each([
  ['verses', ['p113']],
  ['glossary', []],
] as const)('searchBook in scope %s lists the poems %j', (scope, expectedIds) => {
  expect(findPoemIds('موش', scope)).toEqual(expectedIds);
});
