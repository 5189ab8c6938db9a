/** A book of 41 tracks with real bytes and hashes, served by a new fixture server in each test. */

import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { type FixtureServer, startFixtureServer } from '@/dev/fixture-server/fixture-server';
import { createBook } from '@/lib/book/book';
import type { AudioTrack } from '@/lib/book/book-package';
import type { AudioFiles } from '@/lib/downloads/audio-files';
import { type Download, isDownloadActive } from '@/lib/downloads/download';
import { addTestTracks, createTestBook } from './books';
import { startTestQueue } from './download-harness';

export const TRACK_BYTES = 200_000;
const POLL_INTERVAL_MS = 2;
const MAX_POLL_COUNT = 3000;

function createContent(track: AudioTrack) {
  return createHash('shake256', { outputLength: TRACK_BYTES }).update(track.id).digest();
}

export function hashContent(content: Uint8Array) {
  return createHash('sha256').update(content).digest('hex');
}

const bookPackage = addTestTracks(createTestBook({ poemCount: 41, coupletCount: 1 }));
export const fixtureTracks = bookPackage.audioTracks.map((track) => ({
  ...track,
  bytes: TRACK_BYTES,
  sha256: hashContent(createContent(track)),
}));
const book = createBook({ ...bookPackage, audioTracks: fixtureTracks });
const contentsByKey = new Map(
  fixtureTracks.map((track) => [track.objectKey, createContent(track)]),
);
let server: FixtureServer;

beforeEach(async () => {
  server = await startFixtureServer(contentsByKey);
});

afterEach(() => server.close());

/** Polls on the real clock, so it also works under fake timers. */
export async function waitUntil(predicate: () => boolean) {
  for (let pollCount = 0; !predicate(); pollCount += 1) {
    if (pollCount === MAX_POLL_COUNT) throw new Error(`predicate stayed false: ${predicate}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

export function startFixtureQueue(files: AudioFiles, records?: Download[]) {
  const harness = startTestQueue(files, { book, baseUrl: server.baseUrl, records });
  const { queue, getReceivedBytes } = harness;

  function waitUntilSettled() {
    return waitUntil(() => !queue.getState().some(isDownloadActive));
  }

  function downloadTrack(track: AudioTrack) {
    queue.enqueueDownloads([track]);
    return waitUntilSettled();
  }

  /** Receives `afterBytes` more and leaves the transfer open. Later requests have no fault. */
  async function stallDownload(track: AudioTrack, afterBytes: number) {
    const expectedBytes = getReceivedBytes(track) + afterBytes;
    server.setFault(track.objectKey, { type: 'stall', afterBytes });
    queue.enqueueDownloads([track]);
    await waitUntil(() => getReceivedBytes(track) === expectedBytes);
    server.setFault(track.objectKey, null);
  }

  /** Receives `afterBytes` more and loses the connection. Later requests have no fault. */
  async function dropDownload(track: AudioTrack, afterBytes: number) {
    server.setFault(track.objectKey, { type: 'drop', afterBytes });
    await downloadTrack(track);
    server.setFault(track.objectKey, null);
  }

  return {
    ...harness,
    files,
    server,
    waitUntilSettled,
    downloadTrack,
    stallDownload,
    dropDownload,
    listRanges: () => server.requests.map(({ range }) => range),
  };
}
