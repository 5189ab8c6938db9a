import { expect, type Locator, test } from '@playwright/test';
import { createSettings } from '@/__tests__/support/stored-data';
import { getButton, getCoupletRow, launchApp } from '@/e2e/support/app';
import { getBox, swipeSlider } from '@/e2e/support/gestures';
import { openAppearanceSheet, openSettings } from '@/e2e/support/settings';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';

async function tapSamePoint(locator: Locator, tapCount: number) {
  const { x, y, width, height } = await getBox(locator);
  for (let index = 0; index < tapCount; index += 1) {
    await locator.page().touchscreen.tap(x + width / 2, y + height / 2);
  }
}

for (const openControls of [openSettings, openAppearanceSheet]) {
  test(`twelve taps at one point reach size 28 after ${openControls.name}`, async ({ page }) => {
    await launchApp(page, { storedData: { settings: createSettings({ fontSize: 16 }) } });
    await openControls(page);
    const increaseButton = getButton(page, t('settings.increaseFontSize'));

    await tapSamePoint(increaseButton, 12);

    await expect(increaseButton).toBeDisabled();
  });
}

test('the size slider increases toward the left', async ({ page }) => {
  await launchApp(page);
  await openSettings(page);
  const slider = page.getByRole('slider', { name: t('settings.fontSize') });

  await swipeSlider(slider, -150);

  await expect(slider).toHaveAttribute('aria-valuetext', '۲۸');
});

test('the font grid stays still when the tallest font is selected', async ({ page }) => {
  await launchApp(page);
  await openSettings(page);
  const button = getButton(page, joinLabels(t('settings.verseFont'), t('settings.fonts.nastaliq')));
  const expectedBox = await getBox(button);

  await button.tap();

  await expect(button).toHaveAttribute('aria-selected', 'true');
  expect(await getBox(button)).toEqual(expectedBox);
});

test.describe('the appearance sheet at 320×568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page }) => {
    await launchApp(page);
    await openAppearanceSheet(page);
  });

  test('leaves the first couplet visible above it', async ({ page }) => {
    const sheetBox = await getBox(page.getByRole('dialog'));

    await expect(async () => {
      const { y, height } = await getBox(getCoupletRow(page, 0));
      expect(y + height).toBeLessThanOrEqual(sheetBox.y);
    }).toPass({ timeout: 5000 });
    await expect(getCoupletRow(page, 0)).toBeInViewport({ ratio: 1 });
  });

  test('shows the last meaning font without scrolling', async ({ page }) => {
    await getButton(page, t('settings.meaningFont')).tap();

    const label = joinLabels(t('settings.meaningFont'), t('settings.fonts.estedad'));
    await expect(getButton(page, label)).toBeInViewport({ ratio: 1 });
  });
});
