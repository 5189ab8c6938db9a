import type { Page } from '@playwright/test';
import {
  createPoemFavorite,
  createPosition,
  createRangeFavorite,
  createSettings,
} from '@/__tests__/support/stored-data';
import { getButton, getCoupletRow, getFirstGlossedWord, openPoem } from '@/e2e/support/app';
import { book, freePoem, freeSection, longestPoem } from '@/e2e/support/book';
import { longPressElement } from '@/e2e/support/gestures';
import { FONT_INDEXES } from '@/lib/settings/settings';
import { t } from '@/locales/i18n';
import { captureScene } from './scene';

const favorites = [createPoemFavorite(freePoem), createRangeFavorite(freePoem, 4, 5)];
const openFreePoem = (page: Page) => openPoem(page, freePoem);

async function scrollToPoemEnd(page: Page) {
  await getButton(page, t('home.continueReading')).tap();
  await page.getByRole('list').hover();
  await page.mouse.wheel(0, 2000);
}

function createEndPositionData(poemId = '') {
  const poem = book.getPoem(poemId);
  return { position: createPosition(poem, poem.coupletIds.length - 1) };
}

captureScene('home-fresh', {});
captureScene('home-continue', { storedData: { position: createPosition(longestPoem, 11) } });
captureScene('error', { overrides: 'book=invalid' });
captureScene('section', { storedData: { favorites } }, (page) =>
  getButton(page, freeSection.title).tap(),
);

captureScene('reader', { storedData: { favorites } }, openFreePoem);
captureScene('reader-hint', { storedData: { hasSeenReaderHint: false } }, (page) =>
  openPoem(page, longestPoem),
);
captureScene(
  'reader-section-end',
  { storedData: createEndPositionData(freeSection.poemIds.at(-1)) },
  scrollToPoemEnd,
);
captureScene(
  'reader-book-end',
  { storedData: createEndPositionData(book.poems.at(-1)?.id), overrides: 'purchase=owned' },
  scrollToPoemEnd,
);

captureScene('reader-word', {}, async (page) => {
  await openFreePoem(page);
  await getFirstGlossedWord(page, freePoem).word.tap();
});

captureScene('reader-selection', { storedData: { favorites } }, async (page) => {
  await openFreePoem(page);
  await longPressElement(getCoupletRow(page, 1));
  await getCoupletRow(page, 2).tap();
});

captureScene('reader-appearance', {}, async (page) => {
  await openFreePoem(page);
  await getButton(page, t('reader.appearance')).tap();
});

for (const verseFont of FONT_INDEXES) {
  for (const fontSize of [14, 16, 28]) {
    const settings = createSettings({ verseFont, fontSize });
    captureScene(`font-${verseFont}-size-${fontSize}`, { storedData: { settings } }, openFreePoem);
  }
}
