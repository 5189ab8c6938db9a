import { expect, type Page, test } from '@playwright/test';
import { createSettings } from '@/__tests__/support/stored-data';
import {
  getButton,
  getCoupletRow,
  goBack,
  launchApp,
  waitForDoubleTapInterval,
} from '@/e2e/support/app';
import { book, freePoem } from '@/e2e/support/book';
import { getBox, startTouch } from '@/e2e/support/gestures';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';

const lastLetter = book.glossEntries[book.glossEntries.length - 1].letter;

function getStrip(page: Page) {
  return page.getByRole('slider', { name: t('glossary.letterIndex') });
}

function getLetterHeading(page: Page, letter: string) {
  return page.getByRole('heading', { name: letter, exact: true });
}

async function tapLetter(page: Page, letter: string) {
  const touch = await startTouch(getStrip(page).getByText(letter, { exact: true }));
  await touch.endTouch();
}

// The tallest rows on the smallest screen.
test.beforeEach(async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const settings = createSettings({ verseFont: 3, meaningFont: 3, fontSize: 28 });
  await launchApp(page, { storedData: { settings } });
  await getButton(page, t('glossary.title')).tap();
});

test('the letter strip fits a 568 dp screen', async ({ page }) => {
  await expect(getStrip(page)).toBeInViewport({ ratio: 0.99 });
});

test('a tap on each letter of the strip shows its heading', async ({ page }) => {
  for (const letter of new Set(book.glossEntries.map((entry) => entry.letter))) {
    await tapLetter(page, letter);

    await expect(getLetterHeading(page, letter)).toBeInViewport({ ratio: 0.95 });
  }
});

test("a fast drag past the strip's end lands on the last letter", async ({ page }) => {
  const { height } = await getBox(getStrip(page));
  const touch = await startTouch(getStrip(page));

  await touch.moveBy(0, height / 2 + 6, 1);
  await touch.endTouch();

  await expect(getLetterHeading(page, lastLetter)).toBeInViewport();
  await expect(getStrip(page)).toHaveAttribute('aria-valuetext', lastLetter);
});

test('the list keeps its position behind an entry', async ({ page }) => {
  const { headword, meaning } = book.glossEntries.find((entry) => entry.letter === 'س');
  await tapLetter(page, 'س');
  await getButton(page, joinLabels(headword, meaning)).tap();

  await goBack(page);

  await expect(getButton(page, joinLabels(headword, meaning))).toBeInViewport();
});

test('an entry opens the Reader at its couplet', async ({ page }) => {
  const [couplet] = freePoem.coupletIds
    .slice(20)
    .map(book.getCouplet)
    .filter(
      ({ id, wordRefs }) =>
        wordRefs.length > 0 && book.getGlossEntry(wordRefs[0].glossId).coupletIds[0] === id,
    );
  const entry = book.getGlossEntry(couplet.wordRefs[0].glossId);
  await page.getByRole('searchbox').fill(entry.headword);
  await getButton(page, joinLabels(entry.headword, entry.meaning)).tap();

  await waitForDoubleTapInterval(page);
  await getButton(page, couplet.first).tap();

  await expect(getCoupletRow(page, couplet.index)).toBeInViewport();
});

test('scrolling up after a jump shows the end of the previous letter', async ({ page }) => {
  const firstIndex = book.glossEntries.findIndex((entry) => entry.letter === 'س');
  const { headword, meaning } = book.glossEntries[firstIndex - 1];
  await tapLetter(page, 'س');
  await expect(getLetterHeading(page, 'س')).toBeInViewport();

  const touch = await startTouch(getLetterHeading(page, 'س'));
  await touch.moveBy(0, 250);

  await expect(getButton(page, joinLabels(headword, meaning))).toBeInViewport();
});
