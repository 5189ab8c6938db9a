import type { Page } from '@playwright/test';
import { formatPoemName } from '@/lib/book/book-labels';
import type { AudioTrack } from '@/lib/book/book-package';
import { getLocalPath, getPartialPath } from '@/lib/downloads/download-paths';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { getButton } from './app';
import { book, freeSection } from './book';

export const AUDIO_URL = '**/audio/*';
export const freeTracks = book.audioTracks.filter(({ poemId }) =>
  freeSection.poemIds.includes(poemId),
);

export function getTrackButton(page: Page, action: string, track: AudioTrack) {
  const poemName = formatPoemName(book.getPoem(track.poemId));
  return getButton(page, joinLabels(t(`downloads.action.${action}`), poemName));
}

/** Stores that fraction of each track as zeros in the preview's files, and restarts the app. */
export async function storeAudioFiles(page: Page, entries: [AudioTrack, number][]) {
  const files = entries.map(([track, fraction]) => ({
    path: fraction === 1 ? getLocalPath(track) : getPartialPath(track),
    bytes: Math.ceil(track.bytes * fraction),
  }));
  await page.evaluate(async (storedFiles) => {
    const cache = await caches.open('toranj-audio');
    for (const { path, bytes } of storedFiles) {
      await cache.put(`/${path}`, new Response(new Uint8Array(bytes)));
    }
  }, files);
  await page.reload();
}
