import { expect, type Page, test } from '@playwright/test';
import { createSettings } from '@/__tests__/support/stored-data';
import {
  getButton,
  getCoupletRow,
  launchApp,
  openPoem,
  waitForDoubleTapInterval,
} from '@/e2e/support/app';
import { book, freePoem, freeSection } from '@/e2e/support/book';
import { longPressElement, swipeSlider } from '@/e2e/support/gestures';
import { readStoredIndex, resumePoem } from '@/e2e/support/reader';
import type { Poem } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';

const FAST_PLAYBACK = { storedData: { settings: createSettings({ playbackRate: 1.5 }) } };

/** The three consecutive poems of the free chapter that have the fewest couplets. */
const [shortPoems] = freeSection.poemIds
  .slice(0, -2)
  .map((_, index) => freeSection.poemIds.slice(index, index + 3).map(book.getPoem))
  .sort((first, second) => countCouplets(first) - countCouplets(second));

function countCouplets(poems: Poem[]) {
  return poems.flatMap((poem) => poem.coupletIds).length;
}

function getRecitedRow(page: Page, coupletIndex: number) {
  return getCoupletRow(page, coupletIndex).and(page.getByLabel(t('playback.reciting')));
}

/** Polls faster than `toBeVisible`, which can miss a couplet that lasts under 2 s. */
function expectRecitedCouplet(page: Page, coupletIndex: number) {
  const isRecited = () => getRecitedRow(page, coupletIndex).isVisible();
  return expect.poll(isRecited, { intervals: [100] }).toBe(true);
}

async function waitForStream(page: Page, poem: Poem) {
  const url = `**/audio/${book.findTrack(poem.audioId)?.objectKey}`;
  return (await page.waitForResponse(url, { timeout: 0 })).status();
}

async function playPoem(page: Page) {
  await launchApp(page);
  await openPoem(page, freePoem);
  await getButton(page, t('playback.play')).tap();
  await waitForDoubleTapInterval(page);
}

async function repeatRange(page: Page, fromIndex: number) {
  await resumePoem(page, freePoem, fromIndex);
  await longPressElement(getCoupletRow(page, fromIndex));
  await getCoupletRow(page, fromIndex + 1).tap();
  await getButton(page, t('playback.repeat')).tap();
}

test('the highlight advances with the recitation', async ({ page }) => {
  await playPoem(page);

  await expectRecitedCouplet(page, 1);
  await expectRecitedCouplet(page, 2);
});

for (const isPaused of [false, true]) {
  test(`the list follows a seek while ${isPaused ? 'paused' : 'playing'}`, async ({ page }) => {
    await playPoem(page);
    if (isPaused) await getButton(page, t('playback.pause')).tap();

    await swipeSlider(page.getByRole('slider', { name: t('playback.position') }), 50);

    await expect(getCoupletRow(page, 0)).not.toBeInViewport();
    await expect(page.getByLabel(t('playback.reciting'))).toBeInViewport();
  });
}

test('three tracks stream in sequence from the media store, and the Reader follows', async ({
  page,
}) => {
  await resumePoem(page, shortPoems[0], 0, FAST_PLAYBACK);
  const statuses = Promise.all(shortPoems.map((poem) => waitForStream(page, poem)));

  await getButton(page, t('playback.play')).tap();

  for (const poem of shortPoems) {
    await expect(page.getByRole('heading', { name: poem.name }).first()).toBeVisible();
    await expectRecitedCouplet(page, poem.coupletIds.length - 1);
  }
  expect(await statuses).toEqual([206, 206, 206]);
});

for (const [name, fromIndex] of [
  ['a range', 3],
  ['a range that ends the poem', freePoem.coupletIds.length - 2],
] as const) {
  test(`${name} repeats twice`, async ({ page }) => {
    await repeatRange(page, fromIndex);

    for (const offset of [1, 0, 1, 0, 1]) await expectRecitedCouplet(page, fromIndex + offset);
  });
}

test('dismissing the Repeat chip lets playback leave the range', async ({ page }) => {
  await repeatRange(page, 3);
  await expectRecitedCouplet(page, 4);

  await getButton(page, t('playback.stopRepeating')).tap();

  await expectRecitedCouplet(page, 6);
});

test('listening from Section stores the recited couplet', async ({ page }) => {
  await launchApp(page, FAST_PLAYBACK);
  await getButton(page, freeSection.title).tap();

  await getButton(page, t('playback.playChapter')).tap();

  await expect.poll(() => readStoredIndex(page)).toBeGreaterThan(2);
});
