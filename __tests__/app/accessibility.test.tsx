import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { renderApp } from '@/__tests__/support/render-app';
import {
  freePoem,
  freeSection,
  getCouplet,
  lockedSection,
} from '@/__tests__/support/sample-content';
import { getCoupletRow, openPoem, pressButton, swipeFavorite } from '@/__tests__/support/screen';
import { createPoemFavorite } from '@/__tests__/support/stored-data';
import { formatPoemName } from '@/lib/book/book-labels';
import { t } from '@/locales/i18n';

const PERSIAN_LABEL = /^[^A-Za-z0-9]+$/;

beforeEach(() => renderApp({ storedData: { favorites: [createPoemFavorite(freePoem)] } }));

function listControls() {
  return screen.getAllByRole(/button|switch/);
}

describe.each([
  ['Home', []],
  ['Section', [freeSection.title]],
  ['Reader', [freeSection.title, formatPoemName(freePoem)]],
  ['Favorites', [t('favorites.title')]],
  ['Search', [t('search.title')]],
  ['Glossary', [t('glossary.title')]],
  ['Downloads', [t('downloads.title'), freeSection.title]],
  ['Settings', [t('settings.title')]],
  ['Unlock', [lockedSection.title]],
])('%s', (_screenName, labels) => {
  beforeEach(async () => {
    for (const label of labels) await pressButton(label);
  });

  test('every control has a Persian label', () => {
    for (const { props } of listControls()) expect(props.accessibilityLabel).toMatch(PERSIAN_LABEL);
  });

  test('every control has a 44 dp target', () => {
    for (const { props } of listControls()) {
      const { minWidth, minHeight } = StyleSheet.flatten(props.style);
      expect(Math.min(minWidth, minHeight)).toBeGreaterThanOrEqual(44);
    }
  });
});

test('a couplet is one item with both hemistichs', async () => {
  const { first, second } = getCouplet(freePoem, 1);

  await openPoem(freePoem);

  expect(getCoupletRow(1)).toHaveAccessibleName(`بیت ۲، ${first}، ${second}`);
});

test('a modal sheet hides the screen behind it', async () => {
  await openPoem(freePoem);

  await pressButton(t('reader.appearance'));

  expect(screen.queryAllByRole('listitem')).toHaveLength(0);
});

test('a snackbar is announced', async () => {
  await pressButton(t('favorites.title'));

  await swipeFavorite(freePoem);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    t('favorites.removed'),
    { queue: true },
  );
});
