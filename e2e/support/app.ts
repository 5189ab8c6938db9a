import { expect, type Page } from '@playwright/test';
import { createLabelPattern } from '@/__tests__/support/label-pattern';
import { createStoredEntries, type StoredData } from '@/__tests__/support/stored-data';
import { formatCoupletNumber, formatPoemName } from '@/lib/book/book-labels';
import type { Poem } from '@/lib/book/book-package';
import { getSpanText } from '@/lib/reading/text-segments';
import { t } from '@/locales/i18n';
import { book } from './book';
import { getBox } from './gestures';

export interface LaunchOptions {
  /** Stored before the first launch only, so a reload acts as a restart. */
  storedData?: StoredData;
  /** The stand-in overrides, as URL parameters. */
  overrides?: string;
}

export async function launchApp(page: Page, { storedData, overrides = '' }: LaunchOptions = {}) {
  await page.addInitScript(
    (entries) => {
      if (sessionStorage.getItem('isSeeded')) return;
      sessionStorage.setItem('isSeeded', 'true');
      for (const [key, text] of entries) localStorage.setItem(key, text);
    },
    createStoredEntries({ hasSeenReaderHint: true, ...storedData }),
  );
  await page.goto(`/?${overrides}`);
  await expect(page.getByRole('heading').first()).toBeVisible();
}

export async function setOverride(page: Page, parameter: string) {
  await page.evaluate((hash) => location.assign(`#${hash}`), parameter);
}

export function getButton(page: Page, label: string) {
  return page.getByRole('button', { name: createLabelPattern(label) }).first();
}

export function getText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function getCoupletRow(page: Page, coupletIndex: number) {
  const name = createLabelPattern(formatCoupletNumber(coupletIndex));
  return page.getByRole('listitem', { name, includeHidden: true }).filter({ visible: true });
}

export async function openPoem(page: Page, poem: Poem) {
  await getButton(page, book.getSection(poem.sectionId).title).tap();
  await waitForDoubleTapInterval(page);
  await getButton(page, formatPoemName(poem)).tap();
  await expect(getCoupletRow(page, 0)).toBeVisible();
  await waitForDoubleTapInterval(page);
}

/** Returns the first underlined word of `poem` in the Reader, with its glossary entry. */
export function getFirstGlossedWord(page: Page, poem: Poem) {
  const [couplet] = poem.coupletIds.map(book.getCouplet).filter(({ wordRefs }) => wordRefs[0]);
  const [wordRef] = couplet.wordRefs;
  const text = getSpanText(couplet, wordRef);
  return {
    word: getCoupletRow(page, couplet.index).getByText(text).first(),
    entry: book.getGlossEntry(wordRef.glossId),
  };
}

/** Waits until a tap on another control at the same point is no longer half of a double tap. */
export function waitForDoubleTapInterval(page: Page) {
  return page.waitForTimeout(400);
}

export async function goBack(page: Page) {
  await waitForDoubleTapInterval(page);
  await getButton(page, t('common.back')).tap();
}

export async function enterSearchQuery(page: Page, query: string) {
  await getButton(page, t('search.title')).tap();
  await page.getByRole('searchbox').fill(query);
}

/** Returns the distance from the top of the Reader's list to the couplet's row. */
export async function getCoupletOffset(page: Page, coupletIndex: number) {
  const rowBox = await getBox(getCoupletRow(page, coupletIndex));
  return rowBox.y - (await getBox(page.getByRole('list', { includeHidden: true }))).y;
}

/** Scrolls a mounted row to the top, as the user would. */
export async function scrollToCouplet(page: Page, coupletIndex: number) {
  await page.getByRole('list').hover();
  await page.mouse.wheel(0, await getCoupletOffset(page, coupletIndex));
  await expect.poll(() => getCoupletOffset(page, coupletIndex)).toBeCloseTo(0, -1);
}
