import { expect, type Page, test } from '@playwright/test';
import { createProgress, createSettings } from '@/__tests__/support/stored-data';
import {
  enterSearchQuery,
  getButton,
  getCoupletOffset,
  getCoupletRow,
  goBack,
  launchApp,
  openPoem,
  scrollToCouplet,
  waitForDoubleTapInterval,
} from '@/e2e/support/app';
import { book, freePoem, freeSection, getCouplet, longestPoem } from '@/e2e/support/book';
import { longPressElement } from '@/e2e/support/gestures';
import {
  continueReading,
  openCoupletSheet,
  readStoredIndex,
  resumePoem,
  scrollToPoemEnd,
} from '@/e2e/support/reader';
import { formatPoemName } from '@/lib/book/book-labels';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';

function expectCoupletAtTop(page: Page, coupletIndex: number) {
  return expect.poll(() => getCoupletOffset(page, coupletIndex)).toBeCloseTo(0, -1);
}

async function enlargeFont(page: Page) {
  await getButton(page, t('reader.appearance')).tap();
  for (let step = 0; step < 6; step += 1)
    await getButton(page, t('settings.increaseFontSize')).tap();
  await getButton(page, joinLabels(t('settings.verseFont'), t('settings.fonts.nastaliq'))).tap();
}

test('Continue resumes at the scrolled couplet after a restart', async ({ page }) => {
  await launchApp(page);
  await openPoem(page, freePoem);
  await scrollToCouplet(page, 11);
  await expect.poll(() => readStoredIndex(page)).toBe(11);

  await page.reload();
  await continueReading(page);

  await expectCoupletAtTop(page, 11);
});

test('a scroll to the end stores the last couplet', async ({ page }) => {
  await resumePoem(page, freePoem, 20);

  await scrollToPoemEnd(page);

  await expect.poll(() => readStoredIndex(page)).toBe(freePoem.coupletIds.length - 1);
});

test('a poem whose end stays in view is marked finished in Section', async ({ page }) => {
  await launchApp(page);
  await openPoem(page, freePoem);

  await scrollToPoemEnd(page);
  await page.waitForTimeout(3500);
  await goBack(page);

  await expect(getButton(page, formatPoemName(freePoem))).toHaveAccessibleName(
    new RegExp(t('book.finished')),
  );
});

test('dismissing the hint and selecting leave the stored position unchanged', async ({ page }) => {
  const coupletIndex = freePoem.coupletIds.length - 4;
  await resumePoem(page, freePoem, coupletIndex, { storedData: { hasSeenReaderHint: false } });

  await getButton(page, t('reader.dismissHint')).tap();
  await longPressElement(getCoupletRow(page, coupletIndex + 1));
  await getButton(page, t('selection.cancel')).tap();
  await goBack(page);

  expect(await readStoredIndex(page)).toBe(coupletIndex);
});

test.describe('the same couplet stays at the top', () => {
  const { index } = longestPoem.coupletIds
    .slice(15)
    .map(book.getCouplet)
    .find(({ wordRefs }) => wordRefs[0]);

  test.beforeEach(({ page }) => resumePoem(page, longestPoem, index));

  test('while the font and its size change', async ({ page }) => {
    await enlargeFont(page);

    await expectCoupletAtTop(page, index);
  });

  test('when the meanings are shown', async ({ page }) => {
    await scrollToCouplet(page, index + 4);

    await getButton(page, t('reader.meanings')).tap();

    await expect(page.getByText(getCouplet(longestPoem, index + 4).paraphrase)).toBeInViewport();
    await expectCoupletAtTop(page, index + 4);
  });

  test('after a visit to a glossary entry', async ({ page }) => {
    await openCoupletSheet(page, index);
    await page.getByRole('dialog').getByRole('button').last().tap();

    await goBack(page);

    await expectCoupletAtTop(page, index);
  });
});

test('a search result opens with the preceding couplet in view', async ({ page }) => {
  const { first } = getCouplet(longestPoem, 20);
  await launchApp(page);
  await enterSearchQuery(page, first);

  await getButton(page, first).tap();

  await expect(getCoupletRow(page, 19)).toBeInViewport({ ratio: 0.99 });
  await expect(getCoupletRow(page, 20)).toBeInViewport({ ratio: 0.99 });
});

test('a search result is in view in the tallest layout', async ({ page }) => {
  const { first, index } = getCouplet(longestPoem, longestPoem.coupletIds.length - 19);
  await page.setViewportSize({ width: 320, height: 568 });
  await launchApp(page, {
    storedData: { settings: createSettings({ verseFont: 3, fontSize: 28 }) },
  });
  await enterSearchQuery(page, first);

  await getButton(page, first).tap();

  await expect.poll(() => getCoupletOffset(page, index)).toBeCloseTo(568 * 0.3, -1);
});

test.describe("Section's current poem is in view", () => {
  const poem = book.getPoem(freeSection.poemIds[Math.floor(freeSection.poemIds.length * 0.6)]);

  test.beforeEach(async ({ page }) => {
    await launchApp(page, { storedData: { progress: [createProgress(poem, 1)] } });
    await getButton(page, freeSection.title).tap();
    await waitForDoubleTapInterval(page);
  });

  test('when it opens', async ({ page }) => {
    await expect(getButton(page, formatPoemName(poem))).toBeInViewport({ ratio: 0.99 });
  });

  test('after a font change', async ({ page }) => {
    await getButton(page, formatPoemName(poem)).tap();
    await enlargeFont(page);
    await getButton(page, t('common.close')).tap();
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await goBack(page);

    await expect(getButton(page, formatPoemName(poem))).toBeInViewport({ ratio: 0.99 });
  });
});
