import { expect, test } from '@playwright/test';
import { getButton, getText, launchApp, setOverride } from '@/e2e/support/app';
import { lockedSection } from '@/e2e/support/book';
import { buyWithOutcome, getBuyButton, openUnlockWhilePlaying } from '@/e2e/support/unlock';
import { t } from '@/locales/i18n';

const SMALL_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 360, height: 740 },
];

for (const viewport of SMALL_VIEWPORTS) {
  test(`Buy and Restore are in view with the compact player at ${viewport.width}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await launchApp(page);

    await openUnlockWhilePlaying(page);

    await expect(getButton(page, t('playback.dismiss'))).toBeInViewport({ ratio: 1 });
    await expect(getBuyButton(page)).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, t('unlock.restore'))).toBeInViewport({ ratio: 1 });
  });
}

test('an approved payment opens the section without a tap', async ({ page }) => {
  await launchApp(page);
  await buyWithOutcome(page, 'pending');
  await getText(page, t('unlock.messages.pending')).waitFor();

  await setOverride(page, 'purchase=owned');

  await expect(page.getByRole('heading', { name: lockedSection.title })).toBeVisible();
});
