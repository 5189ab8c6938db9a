import { createBookFromCouplets } from '@/__tests__/support/books';
import { createPoemFavorite, createRangeFavorite } from '@/__tests__/support/stored-data';
import { createBook } from '@/lib/book/book';
import type { Favorite } from '@/lib/favorites/favorite';
import {
  createFavoriteIndexer,
  filterFavorites,
  type KindFilter,
} from '@/lib/favorites/favorite-filter';
import { listFavorites } from '@/lib/favorites/favorite-list';
import { createSearchIndex } from '@/lib/search/search';

const book = createBook(
  createBookFromCouplets([
    [
      ['باغ سبز', 'جوی روان'],
      ['ابر سپید', 'آسمانِ کبود'],
      ['کوه بلند', 'آسمان دور'],
      ['دشت فراخ', 'راه دراز'],
    ],
  ]),
);
const [poem] = book.poems;
const poemFavorite = createPoemFavorite(poem);
const rangeFavorite = createRangeFavorite(poem, 2);
const indexFavorites = createFavoriteIndexer(createSearchIndex(book).couplets);

function listMatches(favorites: Favorite[], query: string, kind: KindFilter = 'all') {
  const { matches } = filterFavorites(indexFavorites(listFavorites(book, favorites)), kind, query);
  return matches.map(({ item, coupletIndex }) => ({ id: item.favorite.id, coupletIndex }));
}

test('a whole poem matches at its first couplet that contains the query', () => {
  expect(listMatches([poemFavorite], 'آسمان')).toEqual([{ id: poemFavorite.id, coupletIndex: 1 }]);
});

test('a range matches at its own couplet', () => {
  expect(listMatches([rangeFavorite], 'آسمان')).toEqual([
    { id: rangeFavorite.id, coupletIndex: 2 },
  ]);
});

test.each(['کبود', 'فراخ'])('a range does not match «%s» in an adjacent couplet', (query) => {
  expect(listMatches([rangeFavorite], query)).toEqual([]);
});

test('a verse matches without diacritics and with Arabic letters', () => {
  expect(listMatches([poemFavorite], 'اسمان كبود')).toHaveLength(1);
});

test("the poem's name matches without a couplet", () => {
  expect(listMatches([rangeFavorite], 'قصه')).toEqual([{ id: rangeFavorite.id }]);
});

test.each(['امتحان ادبیات', 'ادبي', 'میخوانم'])('a note matches «%s»', (query) => {
  const notedFavorite = { ...rangeFavorite, note: 'برای اِمتحانِ «ادبيات» می‌خوانم' };

  expect(listMatches([poemFavorite, notedFavorite], query)).toEqual([{ id: rangeFavorite.id }]);
});

test('an edited note no longer matches its earlier text', () => {
  listMatches([{ ...rangeFavorite, note: 'امتحان' }], 'امتحان');

  expect(listMatches([{ ...rangeFavorite, note: 'انشا' }], 'امتحان')).toEqual([]);
});

test.each(['', ' ', 'ژ', '(*'])('the query "%s" is too short to filter', (query) => {
  expect(listMatches([poemFavorite, rangeFavorite], query)).toHaveLength(2);
});

test('a query of two letters filters', () => {
  expect(listMatches([poemFavorite, rangeFavorite], 'ژژ')).toEqual([]);
});

test('the kind and the query both apply', () => {
  expect(listMatches([poemFavorite, rangeFavorite], 'کوه', 'poem')).toEqual([
    { id: poemFavorite.id, coupletIndex: 2 },
  ]);
});
