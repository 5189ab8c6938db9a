import { screen } from '@testing-library/react-native';
import { advanceTimers, readStoredValue, renderApp } from '@/__tests__/support/render-app';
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
  isTextExposed,
  listHighlightedCouplets,
  pressButton,
  queryButton,
  queryUnlockTitle,
  runAccessibilityAction,
  swipeFavorite,
} from '@/__tests__/support/screen';
import { createPoemFavorite, createRangeFavorite } from '@/__tests__/support/stored-data';
import type { Favorite } from '@/lib/favorites/favorite';
import { UNDO_TIMEOUT_MS } from '@/lib/favorites/favorites-controller';
import { t } from '@/locales/i18n';

const poemFavorite = createPoemFavorite(shortPoem);
const rangeFavorite = createRangeFavorite(freePoem, 20, 21);

async function openFavorites(favorites: Favorite[]) {
  await renderApp({ storedData: { favorites } });
  await pressButton(t('favorites.title'));
}

function listCardTitles() {
  return screen
    .queryAllByRole('button', { name: /، شعر \S+،/ })
    .map((card) => card.props.accessibilityLabel.split('،')[0]);
}

test('the list is newest first', async () => {
  await openFavorites([poemFavorite, rangeFavorite]);

  expect(listCardTitles()).toEqual([freePoem.title, shortPoem.title]);
});

test.each([
  ['poem', shortPoem],
  ['couplets', freePoem],
] as const)('the %s filter lists only that kind', async (filter, expectedPoem) => {
  await openFavorites([poemFavorite, rangeFavorite]);

  await pressButton(t(`favorites.filter.${filter}`));

  expect(listCardTitles()).toEqual([expectedPoem.title]);
});

test.each([
  ['poem', rangeFavorite],
  ['couplets', poemFavorite],
] as const)('the %s filter has its own empty state', async (filter, otherFavorite) => {
  await openFavorites([otherFavorite]);

  await pressButton(t(`favorites.filter.${filter}`));

  expect(screen.getByText(t(`favorites.emptyTitle.${filter}`))).toBeOnTheScreen();
});

test('the empty state opens the first poem', async () => {
  await openFavorites([]);

  await pressButton(t('favorites.startReading'));

  expect(screen.getByText(book.couplets[0].second)).toBeOnTheScreen();
});

test('a row opens the Reader with its range highlighted briefly', async () => {
  await openFavorites([rangeFavorite]);

  await pressButton(freePoem.title);
  expect(listHighlightedCouplets()).toEqual(['بیت ۲۱', 'بیت ۲۲']);
  await advanceTimers(3000);

  expect(listHighlightedCouplets()).toEqual([]);
});

test('the screen reader action deletes and writes at once', async () => {
  await openFavorites([poemFavorite, rangeFavorite]);

  await runAccessibilityAction(getButton(freePoem.title), t('common.delete'));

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

  await advanceTimers(UNDO_TIMEOUT_MS);

  expect(queryButton(t('favorites.undo'))).toBeNull();
});

test('2,000 favorites mount only the rows near the viewport', async () => {
  const favorites = Array.from({ length: 2000 }, (_, index) => ({
    ...rangeFavorite,
    id: `${index}`,
  }));

  await openFavorites(favorites);

  expect(screen.getByText('۲٬۰۰۰ مورد')).toBeOnTheScreen();
  expect(listCardTitles().length).toBeLessThan(20);
});

describe('a favorite in a locked section', () => {
  const couplet = getCouplet(lockedPoem, 1);

  beforeEach(() => openFavorites([createRangeFavorite(lockedPoem, 1, 2)]));

  test('exposes only its first hemistich', () => {
    expect([isTextExposed(couplet.first), isTextExposed(couplet.second)]).toEqual([true, false]);
  });

  test('can be deleted', async () => {
    await swipeFavorite(lockedPoem);

    expect(await readStoredValue('favorites')).toEqual([]);
  });

  test('opens Unlock', async () => {
    await pressButton(lockedPoem.title);

    expect(queryUnlockTitle()).toBeOnTheScreen();
  });

  test('continues to its range after the purchase', async () => {
    await pressButton(lockedPoem.title);

    await completePurchase();

    expect(listHighlightedCouplets().sort()).toEqual(['بیت ۲', 'بیت ۳']);
  });
});
