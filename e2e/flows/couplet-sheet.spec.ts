import { expect, type Page, test } from '@playwright/test';
import { getButton, getCoupletRow, getFirstGlossedWord, getText } from '@/e2e/support/app';
import { freePoem, getCouplet } from '@/e2e/support/book';
import { getBox, swipeElement } from '@/e2e/support/gestures';
import { openCoupletSheet, resumePoem } from '@/e2e/support/reader';
import { formatCoupletNumber } from '@/lib/book/book-labels';
import { t } from '@/locales/i18n';

const lastIndex = freePoem.coupletIds.length - 1;

async function isAboveSheet(page: Page, coupletIndex: number) {
  const row = await getBox(getCoupletRow(page, coupletIndex));
  const list = await getBox(page.getByRole('list'));
  const sheet = await getBox(page.getByRole('dialog'));
  return row.y >= list.y - 1 && row.y + row.height <= sheet.y;
}

async function tapRepeatedly(page: Page, label: string, tapCount: number) {
  const { x, y, width, height } = await getBox(getButton(page, label));
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
  }
}

test('a tap on a hard word shows its meaning', async ({ page }) => {
  await resumePoem(page, freePoem, 0);
  const { word, entry } = getFirstGlossedWord(page, freePoem);

  await word.tap();

  await expect(getText(page, entry.meaning)).toBeInViewport();
});

test('ten taps at the point of Next move ten couplets', async ({ page }) => {
  await resumePoem(page, freePoem, 2);
  await openCoupletSheet(page, 2);

  await tapRepeatedly(page, t('reader.nextCouplet'), 10);

  await expect(page.getByRole('dialog')).toContainText(getCouplet(freePoem, 12).paraphrase);
});

for (const [name, label, fromIndex, toIndex] of [
  ['Next', t('reader.nextCouplet'), lastIndex - 12, lastIndex],
  ['Previous', t('reader.previousCouplet'), 20, 8],
] as const) {
  test(`${name} keeps the couplet in view above the sheet`, async ({ page }) => {
    await resumePoem(page, freePoem, fromIndex);
    await openCoupletSheet(page, fromIndex);

    await tapRepeatedly(page, label, 12);

    await expect.poll(() => isAboveSheet(page, toIndex)).toBe(true);
  });
}

test('a couplet that the sheet would cover moves above it', async ({ page }) => {
  await resumePoem(page, freePoem, 2);

  await openCoupletSheet(page, 12);

  await expect.poll(() => isAboveSheet(page, 12)).toBe(true);
});

test('a tap on another couplet changes the sheet', async ({ page }) => {
  await resumePoem(page, freePoem, 2);
  await openCoupletSheet(page, 2);

  await openCoupletSheet(page, 4);

  await expect(page.getByRole('dialog').getByRole('heading')).toHaveText(formatCoupletNumber(4));
});

test('a downward drag on its title closes the sheet', async ({ page }) => {
  await resumePoem(page, freePoem, 2);
  await openCoupletSheet(page, 2);

  await swipeElement(page.getByRole('dialog').getByRole('heading'), 0, 150);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
