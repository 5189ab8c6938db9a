import { screen } from '@testing-library/react-native';
import { createTestBook } from '@/__tests__/support/books';
import {
  listCardNames,
  openFavoriteMenu,
  openFavorites,
} from '@/__tests__/support/favorites-screen';
import {
  advanceTimers,
  readStoredValue,
  renderApp,
  restartApp,
} from '@/__tests__/support/render-app';
import {
  book,
  freePoem,
  getCouplet,
  lockedPoem,
  shortPoem,
} from '@/__tests__/support/sample-content';
import {
  completePurchase,
  getButton,
  getCoupletRow,
  isTextExposed,
  listHighlightedCouplets,
  pressButton,
  queryButton,
  queryUnlockTitle,
  runAccessibilityAction,
  swipeFavorite,
} from '@/__tests__/support/screen';
import {
  createPoemFavorite,
  createPosition,
  createRangeFavorite,
} from '@/__tests__/support/stored-data';
import { createRange } from '@/lib/book/couplet-range';
import { formatShareText } from '@/lib/reading/share-text';
import { t } from '@/locales/i18n';

const poemFavorite = createPoemFavorite(shortPoem);
const rangeFavorite = {
  ...createRangeFavorite(freePoem, 20, 21),
  createdAt: '2027-02-01T00:00:00.000Z',
};

test('the list is newest first', async () => {
  await openFavorites([poemFavorite, rangeFavorite]);

  expect(listCardNames()).toEqual([freePoem.name, shortPoem.name]);
});

test.each([
  ['poem', shortPoem],
  ['couplets', freePoem],
] as const)('the %s filter lists only that kind', async (filter, expectedPoem) => {
  await openFavorites([poemFavorite, rangeFavorite]);

  await pressButton(t(`favorites.kind.${filter}`));

  expect(listCardNames()).toEqual([expectedPoem.name]);
});

test.each([
  ['poem', rangeFavorite],
  ['couplets', poemFavorite],
] as const)('the %s filter has its own empty state', async (filter, otherFavorite) => {
  await openFavorites([otherFavorite]);

  await pressButton(t(`favorites.kind.${filter}`));

  expect(screen.getByText(t(`favorites.emptyTitle.${filter}`))).toBeOnTheScreen();
});

test('the empty state opens the first poem', async () => {
  await openFavorites([]);

  await pressButton(t('favorites.startReading'));

  expect(screen.getByText(book.couplets[0].second)).toBeOnTheScreen();
});

test('a row opens the Reader with its range highlighted briefly', async () => {
  await openFavorites([rangeFavorite]);

  await pressButton(freePoem.name);
  expect(listHighlightedCouplets()).toEqual(['بیت ۲۱', 'بیت ۲۲']);
  await advanceTimers(3000);

  expect(listHighlightedCouplets()).toEqual([]);
});

test('a whole-poem favorite opens at its top, wherever the poem was last read', async () => {
  const position = createPosition(freePoem, 30);
  const progress = [{ ...position, isFinished: false }];
  await renderApp({
    storedData: { favorites: [createPoemFavorite(freePoem)], position, progress },
  });
  await pressButton(t('favorites.title'));

  await pressButton(freePoem.name);

  expect(getCoupletRow(0)).toBeOnTheScreen();
});

test.each([
  ['copyText', t('selection.copy')],
  ['shareText', t('selection.share')],
])("the menu passes all the favorite's couplets to %s", async (method, label) => {
  const { sharing } = await openFavorites([rangeFavorite]);
  await openFavoriteMenu(freePoem);

  await pressButton(label);

  expect(sharing[method]).toHaveBeenCalledWith(
    formatShareText(book, freePoem, createRange(20, 21)),
  );
});

test('the menu deletes its favorite', async () => {
  await openFavorites([poemFavorite, rangeFavorite]);
  await openFavoriteMenu(freePoem);

  await pressButton(t('favorites.remove'));

  expect(listCardNames()).toEqual([shortPoem.name]);
});

test('the screen reader action deletes and writes at once', async () => {
  await openFavorites([poemFavorite, rangeFavorite]);

  await runAccessibilityAction(getButton(freePoem.name), t('common.delete'));

  expect(await readStoredValue('favorites')).toEqual([poemFavorite]);
});

test('several deletes share one Undo with a count', async () => {
  await openFavorites([poemFavorite, rangeFavorite]);

  await swipeFavorite(freePoem);
  await swipeFavorite(shortPoem);

  expect(screen.getByRole('alert')).toHaveTextContent(t('favorites.removedSeveral', { total: 2 }));
});

test('Undo disappears after 5 s', async () => {
  await openFavorites([rangeFavorite]);
  await swipeFavorite(freePoem);

  await advanceTimers(5000);

  expect(queryButton(t('favorites.undo'))).toBeNull();
});

test('2,000 favorites mount only the rows near the viewport', async () => {
  const favorites = Array.from({ length: 2000 }, (_, index) => ({
    ...rangeFavorite,
    id: `${index}`,
  }));

  await openFavorites(favorites);

  expect(screen.getByText('۲٬۰۰۰ مورد')).toBeOnTheScreen();
  expect(listCardNames().length).toBeLessThan(20);
});

describe('a favorite in a locked section', () => {
  const couplet = getCouplet(lockedPoem, 1);

  beforeEach(() => openFavorites([createRangeFavorite(lockedPoem, 1, 2)]));

  test('exposes only its first hemistich', () => {
    expect([isTextExposed(couplet.first), isTextExposed(couplet.second)]).toEqual([true, false]);
  });

  test('offers only Note and Delete in its menu', async () => {
    await openFavoriteMenu(lockedPoem);

    const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

    expect(labels).toEqual([t('common.close'), t('favorites.note.add'), t('favorites.remove')]);
  });

  test('exposes no second hemistich on its Note screen', async () => {
    await openFavoriteMenu(lockedPoem);

    await pressButton(t('favorites.note.add'));

    expect(isTextExposed(couplet.second)).toBe(false);
  });

  test('can be deleted', async () => {
    await swipeFavorite(lockedPoem);

    expect(await readStoredValue('favorites')).toEqual([]);
  });

  test('opens Unlock', async () => {
    await pressButton(lockedPoem.name);

    expect(queryUnlockTitle()).toBeOnTheScreen();
  });

  test('continues to its range after the purchase', async () => {
    await pressButton(lockedPoem.name);

    await completePurchase();

    expect(listHighlightedCouplets().sort()).toEqual(['بیت ۲', 'بیت ۳']);
  });
});

test('a range that exceeds its poem is listed clamped', async () => {
  await openFavorites([createRangeFavorite(shortPoem, 3, 9)]);

  expect(getButton(`${shortPoem.name}، بیت ۴ تا ۵`)).toBeOnTheScreen();
});

describe('a favorite whose poem is missing from the package', () => {
  const completeBook = createTestBook({ poemCount: 2, coupletCount: 2 });
  const [presentPoem, missingPoem] = completeBook.poems;

  beforeEach(async () => {
    await renderApp({
      book: createTestBook({ poemCount: 1, coupletCount: 2 }),
      storedData: { favorites: completeBook.poems.map(createPoemFavorite) },
    });
    await pressButton(t('favorites.title'));
  });

  test('is not counted', () => {
    expect(screen.getByText('۱ مورد')).toBeOnTheScreen();
  });

  test('does not prevent the empty state', async () => {
    await swipeFavorite(presentPoem);

    expect(screen.getByText(t('favorites.emptyTitle.all'))).toBeOnTheScreen();
  });

  test('returns with its poem, after another favorite was deleted', async () => {
    await swipeFavorite(presentPoem);

    await restartApp({ book: completeBook });
    await pressButton(t('favorites.title'));

    expect(getButton(missingPoem.name)).toBeOnTheScreen();
  });
});
