import { randomUUID } from 'node:crypto';
import { createFavorite, type Favorite, getFavoriteTarget } from '@/lib/favorites/favorite';
import { countRemovedFavorites } from '@/lib/favorites/favorite-list';
import {
  createFavoritesController,
  type FavoritesController,
  UNDO_TIMEOUT_MS,
} from '@/lib/favorites/favorites-controller';
import { createValueStore } from '@/lib/store/store';

const poemTarget = { poemId: 'p1', range: null };

let controller: FavoritesController;

function createRangeTarget(fromIndex: number, toIndex: number) {
  return { poemId: 'p1', range: { fromIndex, toIndex } };
}

function addFavorites(favoriteCount: number) {
  for (let index = 0; index < favoriteCount; index += 1) {
    controller.toggleFavorite(createRangeTarget(index, index));
  }
  return controller.favorites.getState();
}

beforeEach(() => {
  jest.useFakeTimers();
  controller = createFavoritesController(createValueStore<Favorite[]>([]), randomUUID);
});

test.each([
  ['poem', poemTarget],
  ['range', createRangeTarget(2, 4)],
])('toggleFavorite removes an existing %s favorite', (_kind, target) => {
  controller.toggleFavorite(target);
  controller.toggleFavorite(target);

  expect(controller.favorites.getState()).toEqual([]);
});

test('the whole poem, couplet 0 and overlapping ranges are independent favorites', () => {
  const targets = [
    poemTarget,
    createRangeTarget(0, 0),
    createRangeTarget(0, 3),
    createRangeTarget(2, 5),
  ];

  for (const target of targets) controller.toggleFavorite(target);

  expect(controller.favorites.getState().map(getFavoriteTarget)).toEqual(targets);
});

test('toggleFavorite rejects a reversed range', () => {
  expect(() => controller.toggleFavorite(createRangeTarget(7, 3))).toThrow(
    'Invalid range for poemId p1: fromIndex 7 is greater than toIndex 3',
  );
});

test('undoRemovals restores the same ids, dates and order', () => {
  const expectedFavorites = addFavorites(4);
  jest.advanceTimersByTime(1000);
  controller.removeFavorite(expectedFavorites[1].id);
  controller.removeFavorite(expectedFavorites[2].id);

  controller.undoRemovals();

  expect(controller.favorites.getState()).toEqual(expectedFavorites);
});

test('undoRemovals replaces a favorite that was saved again with the original', () => {
  const expectedFavorites = addFavorites(2);
  controller.toggleFavorite(createRangeTarget(0, 0));
  controller.toggleFavorite(createRangeTarget(0, 0));

  controller.undoRemovals();

  expect(controller.favorites.getState()).toEqual(expectedFavorites);
});

test('undoRemovals restores nothing after the timeout', () => {
  controller.removeFavorite(addFavorites(1)[0].id);
  jest.advanceTimersByTime(UNDO_TIMEOUT_MS);

  controller.undoRemovals();

  expect(controller.favorites.getState()).toEqual([]);
});

test('a second removal restarts the timeout for both', () => {
  const expectedFavorites = addFavorites(2);
  for (const { id } of expectedFavorites) {
    controller.removeFavorite(id);
    jest.advanceTimersByTime(UNDO_TIMEOUT_MS - 1);
  }

  controller.undoRemovals();

  expect(controller.favorites.getState()).toEqual(expectedFavorites);
});

test('removeFavorite offers no undo for an unknown id', () => {
  controller.removeFavorite('unknown');

  expect(controller.removals.getState()).toBeNull();
});

test('a target that is toggled off twice counts as one removed favorite', () => {
  for (let toggleCount = 0; toggleCount < 4; toggleCount += 1)
    controller.toggleFavorite(poemTarget);

  expect(countRemovedFavorites(controller.removals.getState()?.value ?? [])).toBe(1);
});

test('undoRemovals keeps an older favorite that was clamped to the same range', () => {
  const expectedFavorites = ['a', 'b'].map((id) =>
    createFavorite(createRangeTarget(4, 4), id, '2020-01-01T00:00:00.000Z'),
  );
  controller = createFavoritesController(createValueStore(expectedFavorites), randomUUID);
  controller.removeFavorite('a');

  controller.undoRemovals();

  expect(controller.favorites.getState()).toEqual(expectedFavorites);
});
