import { expect, test } from '@playwright/test';
import { getButton, getCoupletRow, getFirstGlossedWord } from '@/e2e/support/app';
import { freePoem, longestPoem } from '@/e2e/support/book';
import { getBox, longPressElement } from '@/e2e/support/gestures';
import { openCoupletSheet, resumePoem, scrollToPoemEnd } from '@/e2e/support/reader';
import { formatCoupletNumber } from '@/lib/book/book-labels';
import { t } from '@/locales/i18n';

test('the longest poem mounts only the rows near the viewport', async ({ page }) => {
  await resumePoem(page, longestPoem, 0);

  await expect(getCoupletRow(page, 6)).toBeVisible();
  expect(await page.getByRole('listitem').count()).toBeLessThan(30);
});

test('a long press on an underlined word selects its couplet and opens no sheet', async ({
  page,
}) => {
  await resumePoem(page, freePoem, 0);

  await longPressElement(getFirstGlossedWord(page, freePoem).word);

  await expect(getButton(page, t('selection.copy'))).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the release of a long press does not extend the selection', async ({ page }) => {
  await resumePoem(page, freePoem, 5);

  await longPressElement(getCoupletRow(page, 7));

  await expect(
    page.getByRole('heading', { name: formatCoupletNumber(7), exact: true }),
  ).toBeVisible();
});

test('a glossed word has a gold line below its text', async ({ page }) => {
  await resumePoem(page, freePoem, 0);

  const underline = getFirstGlossedWord(page, freePoem).word.locator('..');

  await expect(underline).toHaveCSS('border-bottom', '1px solid rgb(166, 124, 43)');
});

for (const [width, isStacked] of [
  [359, true],
  [360, false],
] as const) {
  test(`the number is ${isStacked ? 'before' : 'between'} the hemistichs at width ${width}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height: 700 });

    await resumePoem(page, longestPoem, 0);

    const { x } = await getBox(getCoupletRow(page, 0).getByText('۱', { exact: true }));
    expect(x > width * 0.75).toBe(isStacked);
  });
}

test.describe('at the end of a poem, the text stays still', () => {
  const lastIndex = freePoem.coupletIds.length - 1;

  test.beforeEach(({ page }) => resumePoem(page, freePoem, lastIndex));

  for (const [name, openFooter, closeLabel] of [
    [
      'the selection bar',
      (page) => longPressElement(getCoupletRow(page, lastIndex)),
      t('selection.cancel'),
    ],
    ['the sheet', (page) => openCoupletSheet(page, lastIndex), t('common.close')],
  ] as const) {
    test(`when ${name} closes`, async ({ page }) => {
      await openFooter(page);
      await scrollToPoemEnd(page);
      const expectedBox = await getBox(getCoupletRow(page, lastIndex));

      await getButton(page, closeLabel).tap();
      await expect(getButton(page, closeLabel)).toBeHidden();

      expect(await getBox(getCoupletRow(page, lastIndex))).toEqual(expectedBox);
    });
  }
});
