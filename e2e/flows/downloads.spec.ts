import { expect, test } from '@playwright/test';
import { createPosition } from '@/__tests__/support/stored-data';
import { getButton, getCoupletRow, getText, launchApp, openPoem } from '@/e2e/support/app';
import { book, freePoem, freeSection } from '@/e2e/support/book';
import { AUDIO_URL, freeTracks, getTrackButton, storeAudioFiles } from '@/e2e/support/downloads';
import { getBox } from '@/e2e/support/gestures';
import { t } from '@/locales/i18n';

const [track] = freeTracks;

test('a downloaded track plays offline after a restart', async ({ page, context }) => {
  await launchApp(page);
  await openPoem(page, freePoem);
  await getButton(page, t('downloads.action.download')).tap();
  await expect(getButton(page, t('downloads.action.manage'))).toBeVisible();
  await page.reload();
  await getButton(page, t('home.continueReading')).tap();
  await context.setOffline(true);

  await getButton(page, t('playback.play')).tap();

  await expect(getCoupletRow(page, 1).and(page.getByLabel(t('playback.reciting')))).toBeVisible();
});

test('a partial download continues with a range request after a restart', async ({ page }) => {
  await launchApp(page);
  await storeAudioFiles(page, [[track, 0.78]]);
  await getButton(page, freeSection.title).tap();
  await getText(page, t('downloads.status.paused', { percent: '۷۸٪' })).waitFor();
  const responsePromise = page.waitForResponse(AUDIO_URL);

  await getTrackButton(page, 'resume', track).tap();

  expect(await (await responsePromise).headerValue('Content-Range')).toBe(
    `bytes ${Math.ceil(track.bytes * 0.78)}-${track.bytes - 1}/${track.bytes}`,
  );
});

test('Resume takes the position of Pause', async ({ page }) => {
  await launchApp(page);
  await storeAudioFiles(page, [[track, 0.5]]);
  await page.route(AUDIO_URL, () => {});
  await getButton(page, t('downloads.title')).tap();
  await getButton(page, freeSection.title).tap();
  const expectedBox = await getBox(getTrackButton(page, 'resume', track));

  await getTrackButton(page, 'resume', track).tap();

  expect(await getBox(getTrackButton(page, 'pause', track))).toEqual(expectedBox);
});

test('See in Downloads scrolls to the row of the last poem of a section', async ({ page }) => {
  const lastTrack = freeTracks[freeTracks.length - 1];
  const position = createPosition(book.getPoem(lastTrack.poemId), 0);
  await page.setViewportSize({ width: 320, height: 400 });
  await launchApp(page, { storedData: { position } });
  await storeAudioFiles(page, [[lastTrack, 1]]);
  await getButton(page, t('home.continueReading')).tap();

  await getTrackButton(page, 'manage', lastTrack).tap();

  await expect(getTrackButton(page, 'delete', lastTrack)).toBeInViewport({ ratio: 1 });
});
