import { book, freePoem, lockedPoem, shortPoem } from '@/__tests__/support/sample-content';
import { createPoemFavorite, createRangeFavorite } from '@/__tests__/support/stored-data';
import { createRange } from '@/lib/book/couplet-range';
import type { Favorite } from '@/lib/favorites/favorite';
import {
  findEnclosingRange,
  findFavoriteRange,
  listFavoriteRanges,
  listFavorites,
} from '@/lib/favorites/favorite-list';

function listRecords(favorites: Favorite[]) {
  return listFavorites(book, favorites).map(({ favorite }) => favorite);
}

test('listFavorites orders by createdAt, newest first', () => {
  const [oldest, middle, newest] = [1, 2, 3].map((day) => ({
    ...createRangeFavorite(freePoem, 9 - day),
    createdAt: `2027-01-0${day}T00:00:00.000Z`,
  }));

  expect(listRecords([middle, newest, oldest])).toEqual([newest, middle, oldest]);
});

test('listFavorites orders equal dates independently of the stored order', () => {
  const favorites = [createPoemFavorite(freePoem), createPoemFavorite(shortPoem)];

  expect(listRecords([...favorites].reverse())).toEqual(listRecords(favorites));
});

test('listFavorites omits only the favorites of missing poems', () => {
  const lockedFavorite = createPoemFavorite(lockedPoem);
  const missingFavorite = createPoemFavorite({ ...freePoem, id: 'p999' });

  expect(listRecords([missingFavorite, lockedFavorite])).toEqual([lockedFavorite]);
});

describe.each([
  [2, 9, createRange(2, 4)],
  [7, 9, createRange(4)],
])('the range %i to %i of a 5-couplet poem', (fromIndex, toIndex, expectedRange) => {
  const favorite = createRangeFavorite(shortPoem, fromIndex, toIndex);

  test('is listed clamped, beside its unchanged record', () => {
    expect(listFavorites(book, [favorite])).toEqual([
      { favorite, poem: shortPoem, range: expectedRange },
    ]);
  });

  test('is clamped by listFavoriteRanges', () => {
    expect(listFavoriteRanges([favorite], shortPoem)).toEqual([expectedRange]);
  });
});

test('listFavoriteRanges omits the whole poem and other poems', () => {
  const favorites = [
    createPoemFavorite(freePoem),
    createRangeFavorite(freePoem, 1, 2),
    createRangeFavorite(shortPoem, 3),
  ];

  expect(listFavoriteRanges(favorites, freePoem)).toEqual([createRange(1, 2)]);
});

test('findFavoriteRange prefers the shortest range that contains the couplet', () => {
  const ranges = [createRange(0, 9), createRange(3, 4), createRange(7)];

  expect(findFavoriteRange(ranges, 4)).toEqual(createRange(3, 4));
});

test.each([
  ['inside two ranges', createRange(5), createRange(4, 6)],
  ['that crosses the end of the inner range', createRange(6, 7), createRange(2, 9)],
  ['that is itself saved', createRange(4, 6), null],
  ['that starts before every range', createRange(1, 3), null],
])('findEnclosingRange of a selection %s', (_description, selection, expectedRange) => {
  const ranges = [createRange(2, 9), createRange(4, 6)];

  expect(findEnclosingRange(ranges, selection)).toEqual(expectedRange);
});
