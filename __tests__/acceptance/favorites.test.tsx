import { screen } from '@testing-library/react-native';
import { advanceTimers, renderApp, restartApp } from '@/__tests__/support/render-app';
import { freePoem } from '@/__tests__/support/sample-content';
import { getButton, pressButton, queryButton, swipeFavorite } from '@/__tests__/support/screen';
import { createPoemFavorite } from '@/__tests__/support/stored-data';
import { t } from '@/locales/i18n';

describe('7. a favorite poem that is swiped off', () => {
  beforeEach(async () => {
    await renderApp({ storedData: { favorites: [createPoemFavorite(freePoem)] } });
    await pressButton(t('favorites.title'));
    await swipeFavorite(freePoem);
  });

  test('reappears when Undo is pressed within 5 s', async () => {
    expect(queryButton(freePoem.name)).toBeNull();
    await advanceTimers(4900);

    await pressButton(t('favorites.undo'));

    expect(getButton(freePoem.name)).toBeOnTheScreen();
  });

  test('stays deleted after a restart without Undo', async () => {
    await restartApp();
    await pressButton(t('favorites.title'));

    expect(screen.getByText(t('favorites.emptyMessage.all'))).toBeOnTheScreen();
  });
});
