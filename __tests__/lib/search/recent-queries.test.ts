import { TEST_DATE } from '@/__tests__/support/stored-data';
import { addRecentQuery } from '@/lib/search/recent-queries';

function addTexts(texts: string[]) {
  return texts
    .map((text) => ({ text, at: TEST_DATE }))
    .reduce(addRecentQuery, [])
    .map(({ text }) => text);
}

test('addRecentQuery replaces an earlier spelling of the same query', () => {
  expect(addTexts(['دل‌آرام', 'باغ', 'دل ارام'])).toEqual(['دل ارام', 'باغ']);
});

test('addRecentQuery keeps the 10 newest queries', () => {
  const texts = Array.from({ length: 12 }, (_, index) => `باغ ${index}`);

  expect(addTexts(texts)).toEqual(texts.slice(2).reverse());
});

test('addRecentQuery ignores a query that is too short to search', () => {
  expect(addTexts(['بَ', ''])).toEqual([]);
});
