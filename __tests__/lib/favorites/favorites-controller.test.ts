import { createPhoneWithFavorites } from '@/__tests__/support/favorites-harness';
import { book, freePoem, shortPoem } from '@/__tests__/support/sample-content';
import { createPoemFavorite, createRangeFavorite } from '@/__tests__/support/stored-data';
import { createRange } from '@/lib/book/couplet-range';
import { getFavoriteTarget } from '@/lib/favorites/favorite';
import { listFavorites } from '@/lib/favorites/favorite-list';

const poemFavorite = { ...createPoemFavorite(freePoem), note: 'برای انشا' };
const rangeFavorite = createRangeFavorite(freePoem, 2, 4);
const poemTarget = getFavoriteTarget(poemFavorite);

function createRangeTarget(fromIndex: number, toIndex: number) {
  return { poemId: freePoem.id, range: { fromIndex, toIndex } };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test.each([poemFavorite, rangeFavorite])(
  'toggleFavorite removes an existing favorite of kind $kind',
  (favorite) => {
    const phone = createPhoneWithFavorites(favorite);

    phone.toggleFavorite(getFavoriteTarget(favorite));

    expect(phone.getFavorites()).toEqual([]);
  },
);

test('whole poems, couplet 0 and overlapping ranges are independent favorites', () => {
  const phone = createPhoneWithFavorites();
  const targets = [
    poemTarget,
    { poemId: shortPoem.id, range: null },
    createRangeTarget(0, 0),
    createRangeTarget(0, 3),
    createRangeTarget(2, 3),
  ];

  for (const target of targets) phone.toggleFavorite(target);

  expect(phone.getFavorites().map(getFavoriteTarget)).toEqual(targets);
});

test('toggleFavorite rejects a reversed range', () => {
  expect(() => createPhoneWithFavorites().toggleFavorite(createRangeTarget(7, 3))).toThrow(
    'Invalid range for poemId p103: fromIndex 7 is greater than toIndex 3',
  );
});

test('removeFavorite offers no undo for an unknown id', () => {
  const phone = createPhoneWithFavorites(poemFavorite);

  phone.removeFavorite('unknown');

  expect(phone.removals.getState()).toBeNull();
});

test.each([poemFavorite, rangeFavorite])(
  'undoRemovals restores the record and the list index of $id',
  ({ id }) => {
    const phone = createPhoneWithFavorites(poemFavorite, rangeFavorite);
    const expectedItems = listFavorites(book, phone.getFavorites());
    phone.removeFavorite(id);

    phone.undoRemovals();

    expect(listFavorites(book, phone.getFavorites())).toEqual(expectedItems);
  },
);

test.each([
  [4999, [poemFavorite]],
  [5000, []],
])('undoRemovals %i ms after a removal respects the 5 s timeout', (delayMs, expectedFavorites) => {
  const phone = createPhoneWithFavorites(poemFavorite);
  phone.removeFavorite(poemFavorite.id);
  jest.advanceTimersByTime(delayMs);

  phone.undoRemovals();

  expect(phone.getFavorites()).toEqual(expectedFavorites);
});

test('a second removal restarts the timeout for both', () => {
  const phone = createPhoneWithFavorites(poemFavorite, rangeFavorite);
  for (const { id } of phone.getFavorites()) {
    phone.removeFavorite(id);
    jest.advanceTimersByTime(4999);
  }

  phone.undoRemovals();

  expect(phone.getFavorites()).toEqual([poemFavorite, rangeFavorite]);
});

describe('saving one of two targets whose removal is pending', () => {
  let phone: ReturnType<typeof createPhoneWithFavorites>;

  beforeEach(() => {
    phone = createPhoneWithFavorites(poemFavorite, rangeFavorite);
    for (const { id } of phone.getFavorites()) phone.removeFavorite(id);
    jest.advanceTimersByTime(3000);
    phone.toggleFavorite(poemTarget);
  });

  test('restores its record with the note', () => {
    expect(phone.getFavorites()).toEqual([poemFavorite]);
  });

  test('leaves only the other removal pending', () => {
    expect(phone.getRemovals()).toEqual([rangeFavorite]);
  });

  test('does not restart the timeout', () => {
    jest.advanceTimersByTime(2000);

    expect(phone.removals.getState()).toBeNull();
  });
});

test('toggleFavorite removes every range that is displayed as the target', () => {
  const phone = createPhoneWithFavorites(
    createRangeFavorite(shortPoem, 3, 7),
    createRangeFavorite(shortPoem, 3, 9),
  );

  phone.toggleFavorite({ poemId: shortPoem.id, range: createRange(3, 4) });

  expect(phone.getFavorites()).toEqual([]);
});

test('toggling a clamped range off and on keeps its stored indexes', () => {
  const favorite = createRangeFavorite(shortPoem, 3, 9);
  const phone = createPhoneWithFavorites(favorite);
  const displayedTarget = { poemId: shortPoem.id, range: createRange(3, 4) };

  phone.toggleFavorite(displayedTarget);
  phone.toggleFavorite(displayedTarget);

  expect(phone.getFavorites()).toEqual([favorite]);
});
