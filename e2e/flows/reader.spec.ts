import { expect, type Page, test } from '@playwright/test';
import { createPosition } from '@/__tests__/support/stored-data';
import {
  getButton,
  getCoupletOffset,
  getCoupletRow,
  getFirstGlossedWord,
  getText,
  launchApp,
  openPoem,
} from '@/e2e/support/app';
import { freePoem, getCouplet, longestPoem } from '@/e2e/support/book';
import { getBox, longPressElement, swipeElement } from '@/e2e/support/gestures';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';

async function resumeLongestPoem(page: Page, coupletIndex: number) {
  await launchApp(page, { storedData: { position: createPosition(longestPoem, coupletIndex) } });
  await getButton(page, t('home.continueReading')).tap();
}

test('the last couplet of the longest poem is in view when opened there', async ({ page }) => {
  const lastIndex = longestPoem.coupletIds.length - 1;

  await resumeLongestPoem(page, lastIndex);

  await expect(getCoupletRow(page, lastIndex)).toBeInViewport({ ratio: 0.99 });
});

test('the longest poem mounts only the rows near the viewport', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await resumeLongestPoem(page, 0);

  await expect(getCoupletRow(page, 8)).toBeVisible();
  expect(await page.getByRole('listitem').count()).toBeLessThan(25);
});

test('a long press on an underlined word starts a selection and opens no sheet', async ({
  page,
}) => {
  await launchApp(page);
  await openPoem(page, freePoem);

  await longPressElement(getFirstGlossedWord(page, freePoem).word);

  await expect(getButton(page, t('selection.copy'))).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the same couplet stays at the top while the font and its size change', async ({ page }) => {
  await resumeLongestPoem(page, 15);
  await getButton(page, t('reader.appearance')).tap();

  for (let step = 0; step < 6; step += 1)
    await getButton(page, t('settings.increaseFontSize')).tap();
  await getButton(page, joinLabels(t('settings.verseFont'), t('settings.fonts.nastaliq'))).tap();

  await expect.poll(() => getCoupletOffset(page, 15)).toBeCloseTo(0, -1);
});

for (const [width, isStacked] of [
  [359, true],
  [360, false],
] as const) {
  test(`hemistichs are ${isStacked ? 'stacked' : 'side by side'} at width ${width}`, async ({
    page,
  }) => {
    const { first, second } = getCouplet(longestPoem, 0);
    await page.setViewportSize({ width, height: 700 });

    await resumeLongestPoem(page, 0);

    const firstBox = await getBox(getText(page, first));
    const secondBox = await getBox(getText(page, second));
    expect(secondBox.y >= firstBox.y + firstBox.height).toBe(isStacked);
  });
}

test('the size slider increases toward the left', async ({ page }) => {
  await launchApp(page);
  await getButton(page, t('settings.title')).tap();
  const slider = page.getByRole('slider', { name: t('settings.fontSize') });

  await swipeElement(slider, -150);

  await expect(slider).toHaveAttribute('aria-valuetext', '۲۸');
});
