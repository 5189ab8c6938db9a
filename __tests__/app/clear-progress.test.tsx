import { screen } from '@testing-library/react-native';
import { readStoredValue, renderApp } from '@/__tests__/support/render-app';
import { freePoem } from '@/__tests__/support/sample-content';
import { getButton, pressButton } from '@/__tests__/support/screen';
import {
  createPoemFavorite,
  createPosition,
  createProgress,
} from '@/__tests__/support/stored-data';
import { t } from '@/locales/i18n';

const position = createPosition(freePoem, 11);
const progress = [createProgress(freePoem, 11)];
const favorites = [createPoemFavorite(freePoem)];

beforeEach(async () => {
  await renderApp({ storedData: { position, progress, favorites } });
  await pressButton(t('settings.title'));
  await pressButton(t('settings.clearProgress.title'));
});

test('Cancel keeps the progress', async () => {
  await pressButton(t('common.cancel'));

  expect(await readStoredValue('progress')).toEqual(progress);
});

describe('Confirm', () => {
  beforeEach(() => pressButton(t('settings.clearProgress.confirm')));

  test('clears the progress', async () => {
    expect(await readStoredValue('progress')).toEqual([]);
  });

  test('shows a notice', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(t('settings.clearProgress.done'));
  });

  test('disables the row', () => {
    expect(getButton(t('settings.clearProgress.title'))).toBeDisabled();
  });

  test('keeps the favorites', async () => {
    expect(await readStoredValue('favorites')).toEqual(favorites);
  });

  test('keeps the Continue card', async () => {
    await pressButton(t('common.back'));

    expect(getButton(t('home.continueReading'))).toBeOnTheScreen();
  });
});
