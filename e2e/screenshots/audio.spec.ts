import type { Page } from '@playwright/test';
import {
  createRangeFavorite,
  createSettings,
  FULL_ENTITLEMENT,
} from '@/__tests__/support/stored-data';
import {
  getButton,
  getCoupletRow,
  getText,
  goBack,
  openPoem,
  waitForDoubleTapInterval,
} from '@/e2e/support/app';
import { book, freePoem, freeSection } from '@/e2e/support/book';
import { longPressElement, startTouch, swipeElement } from '@/e2e/support/gestures';
import { formatPoemName } from '@/lib/book/book-labels';
import { t } from '@/locales/i18n';
import { captureScene } from './scene';

const AUDIO_URL = '**/audio/*';

async function playPoem(page: Page) {
  await openPoem(page, freePoem);
  await getButton(page, t('playback.play')).tap();
  await waitForDoubleTapInterval(page);
}

async function playToFirstCue(page: Page) {
  await playPoem(page);
  await page.getByLabel(t('playback.reciting')).waitFor();
}

async function selectRange(page: Page) {
  await openPoem(page, freePoem);
  await getCoupletRow(page, 1).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await longPressElement(getCoupletRow(page, 1));
  await getCoupletRow(page, 0).tap();
}

async function repeatRange(page: Page) {
  await selectRange(page);
  await getButton(page, t('playback.repeat')).tap();
}

async function openAnotherPoem(page: Page) {
  await playToFirstCue(page);
  await goBack(page);
  await getButton(page, formatPoemName(book.getPoem(freeSection.poemIds[1]))).tap();
}

captureScene('player-no-track', { overrides: 'book=no-tracks' }, (page) =>
  openPoem(page, freePoem),
);
captureScene('player-idle', {}, (page) => openPoem(page, freePoem));
captureScene('player-playing', {}, playToFirstCue);
captureScene('player-offline', { overrides: 'connection=offline' }, playPoem);

captureScene('player-buffering', {}, async (page) => {
  await page.route(AUDIO_URL, () => {});
  await playPoem(page);
});

captureScene('player-failed', { overrides: 'disk=full' }, async (page) => {
  await page.route(AUDIO_URL, (route) => route.fulfill({ status: 500 }));
  await playPoem(page);
  await getButton(page, t('downloads.action.download')).tap();
  await getText(page, t('playback.failedNotice')).waitFor();
});

captureScene('player-paused', {}, async (page) => {
  await playToFirstCue(page);
  await getButton(page, t('playback.pause')).tap();
});

captureScene(
  'player-ended',
  { storedData: { settings: createSettings({ autoAdvance: false }) } },
  async (page) => {
    await playToFirstCue(page);
    const touch = await startTouch(page.getByLabel(t('playback.position')), { x: 0.92, y: 0.5 });
    await touch.endTouch();
    await getButton(page, t('playback.replay')).waitFor();
  },
);

captureScene('player-follow', {}, async (page) => {
  await playToFirstCue(page);
  while (!(await getButton(page, t('playback.follow')).isVisible())) {
    await swipeElement(page.getByRole('list'), 0, -80);
  }
});

captureScene('player-compact', {}, async (page) => {
  await getButton(page, freeSection.title).tap();
  await getButton(page, t('playback.playChapter')).tap();
});

captureScene('player-waiting-for-wifi', { overrides: 'connection=cellular' }, async (page) => {
  await openPoem(page, freePoem);
  await getButton(page, t('downloads.action.download')).tap();
});

captureScene(
  'player-section-long-title',
  { storedData: { entitlement: FULL_ENTITLEMENT }, overrides: 'connection=offline' },
  (page) => getButton(page, book.sections[10].title).tap(),
);

captureScene(
  'player-selection',
  { storedData: { favorites: [createRangeFavorite(freePoem, 0, 1)] } },
  selectRange,
);
captureScene('player-repeat', {}, repeatRange);
captureScene('player-repeat-large-text', { overrides: 'fontScale=2' }, repeatRange);
captureScene('player-other-poem', {}, openAnotherPoem);
captureScene('player-other-poem-large-text', { overrides: 'fontScale=2' }, openAnotherPoem);
