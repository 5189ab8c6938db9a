import type { Page } from '@playwright/test';
import { TEST_DATE } from '@/__tests__/support/stored-data';
import { getButton, setOverride } from '@/e2e/support/app';
import { book, freeSection } from '@/e2e/support/book';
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
