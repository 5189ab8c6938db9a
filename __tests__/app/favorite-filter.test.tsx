import { screen } from '@testing-library/react-native';
import { listCardNames, openFavorites } from '@/__tests__/support/favorites-screen';
import { freePoem, getCouplet, lockedPoem, shortPoem } from '@/__tests__/support/sample-content';
import {
  HIGHLIGHT_STYLE,
  isTextExposed,
  listHighlightedCouplets,
  pressButton,
  swipeFavorite,
  typeQuery,
} from '@/__tests__/support/screen';
import { createPoemFavorite, createRangeFavorite } from '@/__tests__/support/stored-data';
import * as textIndex from '@/lib/search/text-index';
import { t } from '@/locales/i18n';

const notedFavorite = { ...createRangeFavorite(shortPoem, 1), note: 'برای امتحان فردا' };

describe('among three favorites', () => {
  const laterCouplet = getCouplet(freePoem, 20);
  const lockedCouplet = getCouplet(lockedPoem, 2);

  beforeEach(() =>
    openFavorites([createPoemFavorite(freePoem), notedFavorite, createPoemFavorite(lockedPoem)]),
  );

  test.each([
    ['a verse', laterCouplet.second, freePoem],
    ["a poem's name", shortPoem.name, shortPoem],
    ['a note', 'امتحان', shortPoem],
  ])('the filter finds %s', async (_field, query, expectedPoem) => {
    await typeQuery(query);

    expect(listCardNames()).toEqual([expectedPoem.name]);
  });

  test('the card shows the couplet that matched', async () => {
    await typeQuery(laterCouplet.second);

    expect(screen.getByText(laterCouplet.first)).toBeOnTheScreen();
  });

  test('the card of a whole poem opens at the couplet that matched', async () => {
    await typeQuery(laterCouplet.second);

    await pressButton(freePoem.name);

    expect(listHighlightedCouplets()).toEqual(['بیت ۲۱']);
  });

  test('the match in a note is highlighted', async () => {
    await typeQuery('امتحان');

    expect(screen.getByText('امتحان')).toHaveStyle(HIGHLIGHT_STYLE);
  });

  test('a match in a locked hemistich is indicated and not exposed', async () => {
    await typeQuery(lockedCouplet.second);

    expect(screen.getByText(t('book.inSecondHemistich'))).toBeOnTheScreen();
    expect(isTextExposed(lockedCouplet.second)).toBe(false);
  });

  test.each([
    ['typing a query', () => typeQuery('امتحان')],
    ['opening a menu', () => pressButton(t('favorites.backup.menu'))],
  ])('%s does not index the favorites again', async (_description, performAction) => {
    const createTextIndex = jest.spyOn(textIndex, 'createTextIndex').mockClear();

    await performAction();

    expect(createTextIndex).not.toHaveBeenCalled();
  });

  test('the no-match state clears both filters', async () => {
    await pressButton(t('favorites.kind.poem'));
    await typeQuery('امتحان');

    await pressButton(t('favorites.filter.showAll'));

    expect(listCardNames()).toHaveLength(3);
  });
});

test('both filters are reset when the last favorite is deleted', async () => {
  await openFavorites([notedFavorite]);
  await pressButton(t('favorites.kind.couplets'));
  await typeQuery('امتحان');
  await swipeFavorite(shortPoem);

  await pressButton(t('favorites.undo'));

  expect(screen.getByRole('button', { name: t('favorites.kind.all') })).toBeSelected();
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});
