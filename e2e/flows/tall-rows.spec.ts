import { expect, test } from '@playwright/test';
import { createSettings } from '@/__tests__/support/stored-data';
import { getButton, getCoupletRow } from '@/e2e/support/app';
import { longestPoem } from '@/e2e/support/book';
import { readStoredIndex, resumePoem } from '@/e2e/support/reader';
import { formatCoupletNumber } from '@/lib/book/book-labels';
import { t } from '@/locales/i18n';

const nastaliq = { verseFont: 3, meaningFont: 3, fontSize: 28 } as const;
const LAYOUTS = [
  { name: 'Nastaliq 28 at 320 dp', width: 320, height: 568, fontScale: 1, showMeanings: false },
  {
    name: 'Nastaliq 28 with meanings at 130% text',
    width: 390,
    height: 844,
    fontScale: 1.3,
    showMeanings: true,
  },
];

/** Runs in the page. A row near the poem's end stops where the list cannot scroll further. */
function getDistanceFromTarget(row: Element) {
  const list = row.closest('[role=list]');
  const rowOffset = row.getBoundingClientRect().top - list.getBoundingClientRect().top;
  return Math.abs(Math.min(rowOffset, list.scrollHeight - list.clientHeight - list.scrollTop));
}

for (const { name, width, height, fontScale, showMeanings } of LAYOUTS) {
  test(`Continue opens every couplet of the longest poem in ${name}`, async ({ page }) => {
    test.setTimeout(900_000);
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await resumePoem(page, longestPoem, 0, {
      storedData: { settings: createSettings({ ...nastaliq, showMeanings }) },
      overrides: `fontScale=${fontScale}`,
    });

    for (let index = 1; index < longestPoem.coupletIds.length; index += 1) {
      await getCoupletRow(page, index - 1).dispatchEvent('click', { clientX: 20, clientY: 100 });
      await getButton(page, t('reader.nextCouplet')).press('Enter');
      await expect(page.getByRole('dialog')).toHaveAccessibleName(formatCoupletNumber(index));
      await getButton(page, t('common.back')).tap();
      await getButton(page, t('home.continueReading')).tap();

      const row = getCoupletRow(page, index);
      await expect
        .poll(() => row.evaluate(getDistanceFromTarget), `index ${index}`)
        .toBeLessThan(2);
      expect(await readStoredIndex(page)).toBe(index);
    }
  });
}
