import type { Page } from '@playwright/test';
import { getButton, getCoupletRow, getText, openPoem } from '@/e2e/support/app';
import { freePoem } from '@/e2e/support/book';
import { startTouch, swipeElement } from '@/e2e/support/gestures';
import { t } from '@/locales/i18n';
import { captureScene } from './scene';

const AUDIO_URL = '**/audio/*';

async function playPoem(page: Page) {
  await openPoem(page, freePoem);
  await getButton(page, t('playback.play')).tap();
}

async function playToSecondCouplet(page: Page) {
  await playPoem(page);
  await getCoupletRow(page, 1)
    .and(page.getByLabel(t('playback.reciting')))
    .waitFor();
}

captureScene('player-no-track', { overrides: 'book=no-tracks' }, (page) =>
  openPoem(page, freePoem),
);
captureScene('player-playing', {}, playToSecondCouplet);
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
  await playToSecondCouplet(page);
  await getButton(page, t('playback.pause')).tap();
});

captureScene('player-ended', {}, async (page) => {
  await playToSecondCouplet(page);
  const touch = await startTouch(page.getByLabel(t('playback.position')), { x: 0.92, y: 0.5 });
  await touch.endTouch();
  await getButton(page, t('playback.replay')).waitFor();
});

captureScene('player-follow', {}, async (page) => {
  await playToSecondCouplet(page);
  while (!(await getButton(page, t('playback.follow')).isVisible())) {
    await swipeElement(page.getByRole('list'), 0, -80);
  }
});

captureScene('player-compact', {}, async (page) => {
  await playToSecondCouplet(page);
  await getButton(page, t('common.back')).tap();
});
