import { expect, type Page, test } from '@playwright/test';
import { getButton, getCoupletRow, launchApp, openPoem } from '@/e2e/support/app';
import { book, freePoem } from '@/e2e/support/book';
import { swipeElement } from '@/e2e/support/gestures';
import { t } from '@/locales/i18n';

function getRecitedRow(page: Page, coupletIndex: number) {
  return getCoupletRow(page, coupletIndex).and(page.getByLabel(t('playback.reciting')));
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await openPoem(page, freePoem);
});

test('a track streams from the media store and the highlight advances', async ({ page }) => {
  const responsePromise = page.waitForResponse(
    `**/audio/${book.findTrack(freePoem.audioId)?.objectKey}`,
  );

  await getButton(page, t('playback.play')).tap();

  expect((await responsePromise).status()).toBe(206);
  await expect(getRecitedRow(page, 1)).toBeVisible();
  await expect(getRecitedRow(page, 2)).toBeVisible();
});

test('the list follows a seek toward the right end of the slider', async ({ page }) => {
  await getButton(page, t('playback.play')).tap();

  await swipeElement(page.getByRole('slider', { name: t('playback.position') }), 50);

  await expect(getCoupletRow(page, 10)).not.toBeInViewport();
  await expect(getCoupletRow(page, 0)).not.toBeInViewport();
  await expect(page.getByLabel(t('playback.reciting'))).toBeInViewport();
});
