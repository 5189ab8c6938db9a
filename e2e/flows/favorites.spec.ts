import { expect, type Page, test } from '@playwright/test';
import { createLabelPattern } from '@/__tests__/support/label-pattern';
import { createRangeFavorite } from '@/__tests__/support/stored-data';
import { getButton, getText, launchApp } from '@/e2e/support/app';
import { freePoem } from '@/e2e/support/book';
import { getNoteField, openFavoriteMenu, openFavorites } from '@/e2e/support/favorites';
import { getBox, swipeElement } from '@/e2e/support/gestures';
import { formatCoupletNumber } from '@/lib/book/book-labels';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';

/** The newest, at the top of the list, is couplet index 19. */
const favorites = Array.from({ length: 2000 }, (_, index) => ({
  ...createRangeFavorite(freePoem, index % 30),
  id: String(index),
  createdAt: new Date(index * 1000).toISOString(),
}));

function getCards(page: Page) {
  return page.getByRole('button', { name: createLabelPattern(freePoem.name) });
}

function getCard(page: Page, coupletIndex: number) {
  return getButton(page, joinLabels(freePoem.name, formatCoupletNumber(coupletIndex)));
}

test.beforeEach(async ({ page }) => {
  await launchApp(page, { storedData: { favorites } });
  await openFavorites(page);
  await expect(getCards(page).first()).toBeVisible();
});

test('2,000 favorites mount only the rows near the viewport', async ({ page }) => {
  expect(await getCards(page).count()).toBeLessThan(20);
});

for (const [direction, deltaX] of [
  ['short', 25],
  ['leftward', -150],
] as const) {
  test(`a ${direction} swipe deletes nothing`, async ({ page }) => {
    await swipeElement(getCard(page, 19), deltaX);

    // A later deletion marks the time by which the first swipe would have taken effect.
    await swipeElement(getCard(page, 17), 150);
    await expect(getCard(page, 17)).toBeHidden();

    await expect(getCard(page, 19)).toBeVisible();
  });
}

test('no recycled row appears swiped open', async ({ page }) => {
  await swipeElement(getCards(page).first(), 150);
  await expect(getButton(page, t('favorites.undo'))).toBeVisible();

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 17 * (await getBox(getCard(page, 18))).height);
  await expect(getCard(page, 1)).toBeVisible();

  const offsets = await getCards(page).evaluateAll((cards) =>
    cards.map((card) => card.getBoundingClientRect().x),
  );
  expect(new Set(offsets).size).toBe(1);
});

test('a note is stored as it is typed, at the caret', async ({ page }) => {
  await openFavoriteMenu(page, freePoem);
  await getButton(page, t('favorites.note.add')).tap();
  await expect(getNoteField(page)).toBeFocused();

  await page.keyboard.type('انشا');
  await page.keyboard.press('Home');
  await page.keyboard.type('برای ');
  await page.reload();
  await openFavorites(page);

  await expect(getText(page, 'برای انشا')).toBeVisible();
});
