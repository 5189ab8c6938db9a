import { expect, test } from '@playwright/test';
import { getButton, getCoupletRow, launchApp, openPoem } from '@/e2e/support/app';
import { freePoem } from '@/e2e/support/book';
import { t } from '@/locales/i18n';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await openPoem(page, freePoem);
});

test('a downloaded track plays offline after a restart', async ({ page, context }) => {
  await getButton(page, t('downloads.action.download')).tap();
  await expect(getButton(page, t('downloads.action.manage'))).toBeVisible();
  await page.reload();
  await getButton(page, t('home.continueReading')).tap();
  await context.setOffline(true);

  await getButton(page, t('playback.play')).tap();

  await expect(getCoupletRow(page, 1).and(page.getByLabel(t('playback.reciting')))).toBeVisible();
});
