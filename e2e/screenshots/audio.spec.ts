import type { Page } from '@playwright/test';
import { TEST_DATE } from '@/__tests__/support/stored-data';
import { getButton, getCoupletRow, getText, openPoem, setOverride } from '@/e2e/support/app';
import { book, freePoem, freeSection } from '@/e2e/support/book';
import { startTouch, swipeElement } from '@/e2e/support/gestures';
import type { Download } from '@/lib/downloads/download';
import { t } from '@/locales/i18n';
import { captureScene } from './scene';

const AUDIO_URL = '**/audio/*';
const tracks = book.audioTracks.filter((track) => freeSection.poemIds.includes(track.poemId));

function createDownload(trackIndex: number, fields: Partial<Download>): Download {
  const { id: audioId, sha256 } = tracks[trackIndex];
  const defaults = { state: 'queued', progress: 0, localPath: null, error: null } as const;
  return { audioId, sha256, updatedAt: TEST_DATE, ...defaults, ...fields };
}

const downloads = [
  createDownload(1, { state: 'paused' }),
  createDownload(2, { state: 'failed', error: 'diskFull' }),
];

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

/** Downloads the first track, and starts another whose response never arrives. */
async function startDownloads(page: Page) {
  await getButton(page, freeSection.title).tap();
  await getButton(page, t('downloads.action.download')).tap();
  await getButton(page, t('downloads.action.manage')).waitFor();
  await page.route(AUDIO_URL, () => {});
  await getButton(page, t('downloads.action.download')).tap();
}

async function openActiveDownloads(page: Page) {
  await startDownloads(page);
  await getButton(page, t('downloads.action.manage')).tap();
}

const openDownloads = (page: Page) => getButton(page, t('downloads.title')).tap();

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

captureScene('section-downloads', { storedData: { downloads } }, startDownloads);
captureScene('downloads', { storedData: { downloads } }, openActiveDownloads);
captureScene('downloads-empty', {}, openDownloads);
captureScene('downloads-no-tracks', { overrides: 'book=no-tracks' }, openDownloads);

captureScene('downloads-waiting', {}, async (page) => {
  await openActiveDownloads(page);
  await setOverride(page, 'connection=cellular');
});

captureScene('downloads-delete-all', {}, async (page) => {
  await openActiveDownloads(page);
  await getButton(page, t('downloads.deleteAll')).tap();
});
