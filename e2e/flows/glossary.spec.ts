import { expect, type Page, test } from '@playwright/test';
import { getButton, getCoupletRow, launchApp } from '@/e2e/support/app';
import { book, freePoem } from '@/e2e/support/book';
import { getBox, startTouch, swipeElement } from '@/e2e/support/gestures';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';

const lastLetter = book.glossEntries[book.glossEntries.length - 1].letter;

function getStrip(page: Page) {
  return page.getByRole('slider', { name: t('glossary.letterIndex') });
}

function getLetterHeading(page: Page, letter: string) {
  return page.getByRole('heading', { name: letter, exact: true });
}

test.beforeEach(async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchApp(page);
  await getButton(page, t('glossary.title')).tap();
});

test('the letter strip fits a 568 dp screen', async ({ page }) => {
  await expect(getStrip(page)).toBeInViewport({ ratio: 0.99 });
});

for (const letter of ['س', lastLetter]) {
  test(`a tap on the strip jumps to the letter ${letter}`, async ({ page }) => {
    const touch = await startTouch(getStrip(page).getByText(letter, { exact: true }));
    await touch.endTouch();

    await expect(getLetterHeading(page, letter)).toBeInViewport();
  });
}

test('a drag along the strip ends at the last letter', async ({ page }) => {
  const { height } = await getBox(getStrip(page));

  await swipeElement(getStrip(page), 0, height / 2 - 2);

  await expect(getLetterHeading(page, lastLetter)).toBeInViewport();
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

  await getButton(page, couplet.first).tap();

  await expect(getCoupletRow(page, couplet.index)).toBeInViewport();
});

test('scrolling up after a jump shows the end of the previous letter', async ({ page }) => {
  const firstIndex = book.glossEntries.findIndex((entry) => entry.letter === 'س');
  const { headword, meaning } = book.glossEntries[firstIndex - 1];
  await getStrip(page).getByText('س', { exact: true }).tap({ force: true });
  await expect(getLetterHeading(page, 'س')).toBeInViewport();

  const touch = await startTouch(getLetterHeading(page, 'س'));
  await touch.moveBy(0, 250);

  await expect(getButton(page, joinLabels(headword, meaning))).toBeInViewport();
});
