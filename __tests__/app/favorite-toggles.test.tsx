import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { readStoredValue, renderApp } from '@/__tests__/support/render-app';
import { freePoem, freeSection } from '@/__tests__/support/sample-content';
import {
  getButton,
  getCoupletRow,
  listHighlightedCouplets,
  openPoem,
  pressButton,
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

  const savedStates = [0, 1, 2, 3].map((index) =>
    getCoupletRow(index).props.accessibilityLabel.endsWith(t('favorites.saved')),
  );

  expect(savedStates).toEqual([false, true, true, false]);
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

  expect(listHighlightedCouplets()).toEqual(['بیت ۲', 'بیت ۳']);
});

test('a failed write is shown to the user', async () => {
  await renderApp();
  await pressButton(freeSection.title);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  await pressButton(ADD_POEM_LABEL);

  expect(screen.getByRole('alert')).toHaveTextContent(t('storage.write'));
});
