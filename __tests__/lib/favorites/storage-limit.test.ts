import { createPhoneWithFavorites, fillStorage } from '@/__tests__/support/favorites-harness';
import { freePoem, shortPoem } from '@/__tests__/support/sample-content';
import { createPoemFavorite, createRangeFavorite } from '@/__tests__/support/stored-data';
import { getFavoriteTarget } from '@/lib/favorites/favorite';

const notedFavorite = { ...createPoemFavorite(freePoem), note: 'ب' };
const rangeFavorite = createRangeFavorite(freePoem, 1);
const favorites = fillStorage([notedFavorite, rangeFavorite], 2);

let phone: ReturnType<typeof createPhoneWithFavorites>;

beforeEach(() => {
  jest.useFakeTimers();
  phone = createPhoneWithFavorites(...favorites);
});

test('a note that brings the list to exactly 2 MB is saved', () => {
  expect(phone.saveNote(notedFavorite.id, 'بب')).toBe('accepted');
});

test('a note that exceeds 2 MB by one byte is refused', () => {
  expect(phone.saveNote(notedFavorite.id, 'بب.')).toBe('storageFull');
  expect(phone.getFavorites()[0]).toEqual(notedFavorite);
});

test('a new favorite that exceeds 2 MB is refused', () => {
  phone.toggleFavorite({ poemId: shortPoem.id, range: null });

  expect(phone.onStorageFull).toHaveBeenCalledTimes(1);
  expect(phone.getFavorites().length).toBe(3);
});

describe('after a note has used the bytes that a removal freed', () => {
  beforeEach(() => {
    phone.removeFavorite(rangeFavorite.id);
    phone.saveNote(notedFavorite.id, 'ب'.repeat(20));
  });

  test.each([
    ['Undo', () => phone.undoRemovals()],
    ['saving the removed target', () => phone.toggleFavorite(getFavoriteTarget(rangeFavorite))],
  ])('%s is refused', (_description, restoreFavorite) => {
    restoreFavorite();

    expect(phone.onStorageFull).toHaveBeenCalledTimes(1);
    expect(phone.getFavorites().length).toBe(2);
  });

  test('a refused Undo stays available', () => {
    phone.undoRemovals();

    expect(phone.getRemovals()).toEqual([rangeFavorite]);
  });
});
