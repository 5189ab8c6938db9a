import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { fillStorage } from '@/__tests__/support/favorites-harness';
import { advanceTimers, readStoredValue, renderApp } from '@/__tests__/support/render-app';
import { freePoem, freeSection, shortPoem } from '@/__tests__/support/sample-content';
import {
  getButton,
  getCoupletRow,
  listSelectedCouplets,
  openPoem,
  pressButton,
  queryButton,
  runAccessibilityAction,
  selectRange,
} from '@/__tests__/support/screen';
import { createPoemFavorite, createRangeFavorite } from '@/__tests__/support/stored-data';
import { formatPoemName } from '@/lib/book/book-labels';
import { t } from '@/locales/i18n';

const ADD_POEM_LABEL = t('favorites.addPoem', { poem: formatPoemName(freePoem) });
const REMOVE_POEM_LABEL = t('favorites.removePoem', { poem: formatPoemName(freePoem) });

async function openPoemWithSavedRange() {
  await renderApp({ storedData: { favorites: [createRangeFavorite(freePoem, 1, 2)] } });
  await openPoem(freePoem);
}

test('the Section star agrees with the Reader star at once', async () => {
  await renderApp();
  await openPoem(freePoem);

  await pressButton(ADD_POEM_LABEL);
  await pressButton(t('common.back'));

  expect(getButton(REMOVE_POEM_LABEL)).toBeSelected();
});

test('removing a poem by its star offers Undo', async () => {
  const favorites = [createPoemFavorite(freePoem)];
  await renderApp({ storedData: { favorites } });
  await pressButton(freeSection.title);
  await pressButton(REMOVE_POEM_LABEL);

  await pressButton(t('favorites.undo'));

  expect(await readStoredValue('favorites')).toEqual(favorites);
});

test('a selection is stored as a range favorite with a UUID', async () => {
  await renderApp();
  await openPoem(freePoem);
  await selectRange(3, 1);

  await pressButton(t('favorites.add'));

  expect(await readStoredValue('favorites')).toMatchObject([
    { id: expect.stringMatching(/^[\da-f-]{36}$/), kind: 'couplets', fromIndex: 1, toIndex: 3 },
  ]);
});

test('only the saved couplets are marked in the Reader', async () => {
  await openPoemWithSavedRange();

  const favoriteStates = [0, 1, 2, 3].map((index) =>
    getCoupletRow(index).props.accessibilityLabel.endsWith(t('favorites.saved')),
  );

  expect(favoriteStates).toEqual([false, true, true, false]);
});

test('a selection equal to a saved range offers to remove it', async () => {
  await openPoemWithSavedRange();
  await selectRange(1, 2);

  await pressButton(t('favorites.remove'));

  expect(await readStoredValue('favorites')).toEqual([]);
});

test('selecting a saved couplet selects its saved range', async () => {
  await openPoemWithSavedRange();

  await runAccessibilityAction(getCoupletRow(2), t('selection.start'));

  expect(listSelectedCouplets()).toEqual(['بیت ۲', 'بیت ۳']);
});

test('a failed write is shown to the user', async () => {
  await renderApp();
  await pressButton(freeSection.title);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  await pressButton(ADD_POEM_LABEL);

  expect(screen.getByRole('alert')).toHaveTextContent(t('storage.write'));
});

test('starring a poem again removes the Undo bar', async () => {
  await renderApp({ storedData: { favorites: [createPoemFavorite(freePoem)] } });
  await pressButton(freeSection.title);
  await pressButton(REMOVE_POEM_LABEL);

  await pressButton(ADD_POEM_LABEL);

  expect(queryButton(t('favorites.undo'))).toBeNull();
});

test('a star that the storage limit refuses shows the limit', async () => {
  await renderApp({ storedData: { favorites: fillStorage([], 0) } });
  await pressButton(freeSection.title);

  await pressButton(ADD_POEM_LABEL);

  expect(screen.getByRole('alert')).toHaveTextContent(/سقف ۲\sمگابایت/);
});

test('a selection inside a saved range says so', async () => {
  await openPoemWithSavedRange();

  await selectRange(2);

  expect(screen.getByText('درون برگزیدهٔ ۲ تا ۳')).toBeOnTheScreen();
});

test('one press extends a selection to the saved range around it', async () => {
  await openPoemWithSavedRange();
  await selectRange(2);

  await pressButton(t('selection.selectFavorite'));

  expect(listSelectedCouplets()).toEqual(['بیت ۲', 'بیت ۳']);
});

describe('a saved range beyond the end of its poem', () => {
  beforeEach(async () => {
    await renderApp({ storedData: { favorites: [createRangeFavorite(shortPoem, 7, 9)] } });
    await openPoem(shortPoem);
  });

  test('marks the last couplet', () => {
    expect(getCoupletRow(4).props.accessibilityLabel).toContain(t('favorites.saved'));
  });

  test('is removed by selecting the last couplet', async () => {
    await selectRange(4);

    await pressButton(t('favorites.remove'));

    expect(await readStoredValue('favorites')).toEqual([]);
  });
});

describe('after Undo in Section, a press on the star that the bar covered', () => {
  const undoPoint = { pageX: 40, pageY: 780 };

  beforeEach(async () => {
    await renderApp({ storedData: { favorites: [freePoem, shortPoem].map(createPoemFavorite) } });
    await pressButton(freeSection.title);
    await pressButton(t('favorites.removePoem', { poem: formatPoemName(shortPoem) }));
    await pressButton(t('favorites.undo'), undoPoint);
  });

  test('is ignored as the second press of a double tap', async () => {
    await pressButton(REMOVE_POEM_LABEL, undoPoint);

    expect(await readStoredValue('favorites')).toHaveLength(2);
  });

  test('takes effect after 350 ms', async () => {
    await advanceTimers(350);

    await pressButton(REMOVE_POEM_LABEL, undoPoint);

    expect(await readStoredValue('favorites')).toEqual([createPoemFavorite(shortPoem)]);
  });
});
