import type { Page } from '@playwright/test';
import { createPoemFavorite, createRangeFavorite } from '@/__tests__/support/stored-data';
import { getButton } from '@/e2e/support/app';
import { book, freePoem, lockedPoem } from '@/e2e/support/book';
import { startTouch, swipeElement } from '@/e2e/support/gestures';
import { t } from '@/locales/i18n';
import { captureScene } from './scene';

const storedData = {
  favorites: [
    createRangeFavorite(book.poems[1], 1),
    createRangeFavorite(book.poems[0], 0),
    createRangeFavorite(lockedPoem, 1),
    createPoemFavorite(book.poems[1]),
    createRangeFavorite(freePoem, 4, 6),
  ],
};

const openFavorites = (page: Page) => getButton(page, t('favorites.title')).tap();

captureScene('favorites', { storedData }, openFavorites);
captureScene('favorites-empty', {}, openFavorites);

captureScene('favorites-swipe', { storedData }, async (page) => {
  await openFavorites(page);
  const touch = await startTouch(getButton(page, freePoem.title));
  await touch.moveBy(110, 0);
});

captureScene('favorites-undo', { storedData }, async (page) => {
  await openFavorites(page);
  await swipeElement(getButton(page, freePoem.title), 150);
  await getButton(page, t('favorites.undo')).waitFor();
});

for (const [filter, favorite] of [
  ['poem', createRangeFavorite(freePoem, 0)],
  ['couplets', createPoemFavorite(freePoem)],
] as const) {
  captureScene(
    `favorites-empty-${filter}`,
    { storedData: { favorites: [favorite] } },
    async (page) => {
      await openFavorites(page);
      await getButton(page, t(`favorites.filter.${filter}`)).tap();
    },
  );
}
