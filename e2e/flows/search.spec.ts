import { expect, type Page, test } from '@playwright/test';
import { createPosition } from '@/__tests__/support/stored-data';
import {
  enterSearchQuery,
  getButton,
  getCoupletRow,
  getText,
  launchApp,
  openPoem,
} from '@/e2e/support/app';
import { freePoem, getCouplet } from '@/e2e/support/book';
import { longPressElement } from '@/e2e/support/gestures';
import { t } from '@/locales/i18n';

function readLabelAtCenter(page: Page) {
  return page.evaluate(
    () => document.elementFromPoint(195, 540)?.closest('button')?.ariaLabel ?? '',
  );
}

test('going back from a result keeps the scroll offset', async ({ page }) => {
  await launchApp(page);
  await enterSearchQuery(page, 'که');
  await expect.poll(() => readLabelAtCenter(page)).toContain('بیت');
  const initialLabel = await readLabelAtCenter(page);
  await page
    .getByRole('button', { name: '، بیت' })
    .last()
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  const expectedLabel = await readLabelAtCenter(page);
  expect(expectedLabel).not.toBe(initialLabel);

  await page.touchscreen.tap(195, 540);
  await expect(page.getByRole('list')).toBeVisible();
  await getButton(page, t('common.back')).tap();

  await expect.poll(() => readLabelAtCenter(page)).toBe(expectedLabel);
});

test('a couplet copied from the Reader is found when pasted', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await launchApp(page);
  await openPoem(page, freePoem);
  await longPressElement(getCoupletRow(page, 1));
  await getButton(page, t('selection.copy')).tap();
  await expect(getText(page, t('selection.copied'))).toBeVisible();
  await page.reload();

  await enterSearchQuery(page, await page.evaluate(() => navigator.clipboard.readText()));

  await expect(getButton(page, getCouplet(freePoem, 1).first)).toBeVisible();
  await expect(page.getByText(t('search.nothingFound'))).toBeHidden();
});

test('the closest couplet to a misquoted line is in view on a small phone', async ({ page }) => {
  const { first } = getCouplet(freePoem, 0);
  await page.setViewportSize({ width: 320, height: 568 });
  await launchApp(page);

  await enterSearchQuery(page, `${first} هواپیما`);

  await expect(getButton(page, first)).toBeInViewport({ ratio: 0.5 });
});

test('a poem result opens a half-read poem at its top', async ({ page }) => {
  await launchApp(page, { storedData: { position: createPosition(freePoem, 30) } });
  await enterSearchQuery(page, freePoem.name);

  await getButton(page, freePoem.name).tap();

  await expect(getCoupletRow(page, 0)).toBeInViewport();
});
