import { expect, type Page, test } from '@playwright/test';
import { createRangeFavorite } from '@/__tests__/support/stored-data';
import { getButton, getCoupletRow, goBack, launchApp, openPoem } from '@/e2e/support/app';
import { freePoem } from '@/e2e/support/book';
import { openFavorites } from '@/e2e/support/favorites';
import { longPressElement, swipeElement } from '@/e2e/support/gestures';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';

function getRangeCard(page: Page) {
  return getButton(page, joinLabels(freePoem.name, 'بیت ۲ تا ۴'));
}

test('a selected range appears in Favorites', async ({ page }) => {
  await launchApp(page);
  await openPoem(page, freePoem);
  await longPressElement(getCoupletRow(page, 1));
  await getCoupletRow(page, 3).tap();

  await getButton(page, t('favorites.add')).tap();
  await goBack(page);
  await goBack(page);
  await openFavorites(page);

  await expect(getRangeCard(page)).toBeVisible();
});

test.describe('a rightward swipe', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, { storedData: { favorites: [createRangeFavorite(freePoem, 1, 3)] } });
    await openFavorites(page);
    await swipeElement(getRangeCard(page), 150);
  });

  test('deletes the favorite', async ({ page }) => {
    await expect(getRangeCard(page)).toBeHidden();
  });

  test('is reverted by Undo', async ({ page }) => {
    await getButton(page, t('favorites.undo')).tap();

    await expect(getRangeCard(page)).toBeInViewport({ ratio: 0.99 });
  });
});
