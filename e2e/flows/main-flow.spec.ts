import { expect, test } from '@playwright/test';
import {
  getButton,
  getCoupletOffset,
  getCoupletRow,
  getFirstGlossedWord,
  getText,
  launchApp,
  openPoem,
  scrollToCouplet,
} from '@/e2e/support/app';
import { freePoem } from '@/e2e/support/book';
import { longPressElement, swipeElement } from '@/e2e/support/gestures';
import { formatCoupletNumber, formatPoemName, formatRange } from '@/lib/book/book-labels';
import { createRange } from '@/lib/reading/couplet-range';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';

test('a reader looks up a word, saves, deletes, undoes and resumes after a restart', async ({
  page,
}) => {
  const rangeCard = getButton(page, joinLabels(freePoem.name, formatRange(createRange(2, 4))));
  const poemCard = getButton(page, joinLabels(freePoem.name, t('favorites.wholePoem')));
  await launchApp(page);
  await openPoem(page, freePoem);

  await test.step('a hard word shows its meaning', async () => {
    const { word, entry } = getFirstGlossedWord(page, freePoem);
    await word.tap();
    await expect(getText(page, entry.meaning)).toBeInViewport();
    await getButton(page, t('common.close')).tap();
  });

  await test.step('the poem and a range appear in Favorites', async () => {
    await getButton(page, t('favorites.addPoem', { poem: formatPoemName(freePoem) })).tap();
    await longPressElement(getCoupletRow(page, 2));
    await getCoupletRow(page, 4).tap();
    await getButton(page, t('favorites.add')).tap();
    await scrollToCouplet(page, 11);
    await getButton(page, t('common.back')).tap();
    await getButton(page, t('common.back')).tap();
    await getButton(page, t('favorites.title')).tap();
    await expect(poemCard).toBeVisible();
    await expect(rangeCard).toBeVisible();
  });

  await test.step('a swipe deletes, and Undo restores', async () => {
    await swipeElement(rangeCard, 150);
    await expect(rangeCard).toBeHidden();
    await getButton(page, t('favorites.undo')).tap();
    await expect(rangeCard).toBeInViewport({ ratio: 0.99 });
  });

  await test.step('Continue resumes after a restart', async () => {
    await page.reload();
    await expect(getButton(page, t('home.continueReading'))).toContainText(formatCoupletNumber(11));
    await getButton(page, t('home.continueReading')).tap();
    await expect.poll(() => getCoupletOffset(page, 11)).toBeCloseTo(0, -1);
  });
});
