import type { Page } from '@playwright/test';
import {
  createFinishedProgress,
  createPoemFavorite,
  createPosition,
  createProgress,
  createRangeFavorite,
  createSettings,
} from '@/__tests__/support/stored-data';
import { getButton, getCoupletRow, getFirstGlossedWord, openPoem } from '@/e2e/support/app';
import { book, freePoem, freeSection, longestPoem } from '@/e2e/support/book';
import { longPressElement } from '@/e2e/support/gestures';
import { continueReading, openCoupletSheet, scrollToPoemEnd } from '@/e2e/support/reader';
import { FONT_INDEXES } from '@/lib/settings/settings';
import { t } from '@/locales/i18n';
import { captureScene } from './scene';

const favorites = [createPoemFavorite(freePoem), createRangeFavorite(freePoem, 4, 5)];
const position = createPosition(freePoem, 1);
const sectionPoems = freeSection.poemIds.map(book.getPoem);
const currentIndex = Math.floor(sectionPoems.length / 3);
const progress = [
  ...book.sections[0].poemIds.map(book.getPoem).map(createFinishedProgress),
  ...sectionPoems.slice(0, currentIndex).map(createFinishedProgress),
  createProgress(sectionPoems[currentIndex], 3),
];
const openFreePoem = (page: Page) => openPoem(page, freePoem);
const openFreeSection = (page: Page) => getButton(page, freeSection.title).tap();

async function openPoemEnd(page: Page) {
  await continueReading(page);
  await scrollToPoemEnd(page);
}

async function openWordSheet(page: Page) {
  await openFreePoem(page);
  await getFirstGlossedWord(page, freePoem).word.tap();
}

function createEndPositionData(poemId = '') {
  const poem = book.getPoem(poemId);
  return { position: createPosition(poem, poem.coupletIds.length - 1) };
}

captureScene('home-fresh', {});
captureScene('home-progress', {
  storedData: { position: createPosition(longestPoem, 11), progress },
});
captureScene('error', { overrides: 'book=invalid' });
captureScene('section', { storedData: { favorites } }, openFreeSection);
captureScene('section-progress', { storedData: { progress } }, openFreeSection);

captureScene('reader', { storedData: { favorites } }, openFreePoem);
captureScene('reader-hint', { storedData: { hasSeenReaderHint: false } }, (page) =>
  openPoem(page, longestPoem),
);
captureScene('reader-poem-end', { storedData: createEndPositionData(freePoem.id) }, openPoemEnd);
captureScene(
  'reader-section-end',
  { storedData: createEndPositionData(freeSection.poemIds.at(-1)) },
  openPoemEnd,
);
captureScene(
  'reader-book-end',
  { storedData: createEndPositionData(book.poems.at(-1)?.id), overrides: 'purchase=owned' },
  openPoemEnd,
);

captureScene('reader-word', {}, openWordSheet);
captureScene('reader-large-text', { overrides: 'fontScale=2' }, openWordSheet);
captureScene(
  'reader-last-couplet',
  { storedData: createEndPositionData(freePoem.id) },
  async (page) => {
    await continueReading(page);
    await openCoupletSheet(page, freePoem.coupletIds.length - 1);
  },
);

captureScene('reader-selection', { storedData: { favorites, position } }, async (page) => {
  await continueReading(page);
  await longPressElement(getCoupletRow(page, 1));
  await getCoupletRow(page, 2).tap();
});

captureScene('reader-appearance', {}, async (page) => {
  await openFreePoem(page);
  await getButton(page, t('reader.appearance')).tap();
});

for (const font of FONT_INDEXES) {
  const fonts = { verseFont: font, meaningFont: font };
  for (const fontSize of [14, 16, 28]) {
    const settings = createSettings({ ...fonts, fontSize });
    captureScene(`font-${font}-size-${fontSize}`, { storedData: { settings } }, openWordSheet);
  }
  const settings = createSettings({ ...fonts, showMeanings: true });
  captureScene(`font-${font}-meanings`, { storedData: { settings, position } }, continueReading);
}

captureScene(
  'reader-meanings',
  { storedData: { favorites, position, settings: createSettings({ showMeanings: true }) } },
  continueReading,
);
