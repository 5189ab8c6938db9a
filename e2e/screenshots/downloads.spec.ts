import type { Page } from '@playwright/test';
import { createPosition } from '@/__tests__/support/stored-data';
import { getButton, setOverride } from '@/e2e/support/app';
import { book, freeSection } from '@/e2e/support/book';
import { AUDIO_URL, freeTracks, getTrackButton, storeAudioFiles } from '@/e2e/support/downloads';
import type { AudioTrack } from '@/lib/book/book-package';
import { createFailedDownload } from '@/lib/downloads/download';
import { t } from '@/locales/i18n';
import { captureScene } from './scene';

const [runningTrack, failedTrack, ...otherTracks] = freeTracks;
const lastTrack = freeTracks[freeTracks.length - 1];
const options = { storedData: { downloads: [createFailedDownload(failedTrack, 'server')] } };

/** Stores two partial files and a complete one. Later responses never arrive. */
async function prepareDownloads(page: Page) {
  await storeAudioFiles(page, [
    [runningTrack, 0.64],
    [failedTrack, 0.9],
    ...otherTracks.slice(0, 1).map((track): [AudioTrack, number] => [track, 1]),
  ]);
  await page.route(AUDIO_URL, () => {});
}

const openDownloads = (page: Page) => getButton(page, t('downloads.title')).tap();
const tapSection = (page: Page) => getButton(page, freeSection.title).tap();

async function openPausedDownloads(page: Page) {
  await prepareDownloads(page);
  await openDownloads(page);
  await tapSection(page);
}

async function openActiveDownloads(page: Page) {
  await openPausedDownloads(page);
  await getTrackButton(page, 'resume', runningTrack).tap();
}

captureScene('downloads', options, openActiveDownloads);
captureScene('downloads-paused', options, openPausedDownloads);
captureScene('downloads-empty', {}, openDownloads);
captureScene('downloads-no-tracks', { overrides: 'book=no-tracks' }, openDownloads);

captureScene('section-downloads', options, async (page) => {
  await prepareDownloads(page);
  await tapSection(page);
  await getTrackButton(page, 'resume', runningTrack).tap();
});

captureScene('downloads-waiting', options, async (page) => {
  await openActiveDownloads(page);
  await setOverride(page, 'connection=cellular');
  await tapSection(page);
});

captureScene(
  'downloads-row',
  { storedData: { position: createPosition(book.getPoem(lastTrack.poemId), 0) } },
  async (page) => {
    await storeAudioFiles(page, [[lastTrack, 1]]);
    await getButton(page, t('home.continueReading')).tap();
    await getTrackButton(page, 'manage', lastTrack).tap();
  },
);

captureScene('downloads-delete-section', options, async (page) => {
  await openPausedDownloads(page);
  await getButton(page, t('downloads.deleteSection')).tap();
});

captureScene('downloads-delete-all', options, async (page) => {
  await openPausedDownloads(page);
  await getButton(page, t('downloads.deleteAll')).tap();
});
