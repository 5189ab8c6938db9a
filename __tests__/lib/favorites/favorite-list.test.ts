import { book, freePoem, lockedPoem, shortPoem } from '@/__tests__/support/sample-content';
import { createPoemFavorite, createRangeFavorite } from '@/__tests__/support/stored-data';
import {
  findFavoriteRange,
  listFavoriteRanges,
  reconcileFavorites,
} from '@/lib/favorites/favorite-list';
import { createRange } from '@/lib/reading/couplet-range';

test('reconcileFavorites drops only the favorites of missing poems', () => {
  const expectedFavorites = [createPoemFavorite(lockedPoem), createRangeFavorite(freePoem, 3, 5)];
  const missingFavorite = createPoemFavorite({ ...freePoem, id: 'p999' });

  expect(reconcileFavorites(book, [missingFavorite, ...expectedFavorites])).toEqual(
    expectedFavorites,
  );
});

test.each([
  [2, 9, { fromIndex: 2, toIndex: 4 }],
  [7, 9, { fromIndex: 4, toIndex: 4 }],
])(
  'reconcileFavorites clamps %i to %i to a 5-couplet poem',
  (fromIndex, toIndex, expectedRange) => {
    const favorite = createRangeFavorite(shortPoem, fromIndex, toIndex);

    expect(reconcileFavorites(book, [favorite])).toEqual([{ ...favorite, ...expectedRange }]);
  },
);

test('listFavoriteRanges omits the whole poem and other poems', () => {
  const favorites = [
    createPoemFavorite(freePoem),
    createRangeFavorite(freePoem, 1, 2),
    createRangeFavorite(shortPoem, 3),
  ];

  expect(listFavoriteRanges(favorites, freePoem.id)).toEqual([createRange(1, 2)]);
});

test('findFavoriteRange prefers the shortest range that contains the couplet', () => {
  const ranges = [createRange(0, 9), createRange(3, 4), createRange(7)];

  expect(findFavoriteRange(ranges, 4)).toEqual(createRange(3, 4));
});
