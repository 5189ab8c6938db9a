import { createHash } from 'node:crypto';
import { addTestTracks, createTestBook } from '@/__tests__/support/books';
import { startTestQueue } from '@/__tests__/support/download-harness';
import { installFakeCacheStorage } from '@/__tests__/support/fake-cache-storage';
import { type FixtureServer, startFixtureServer } from '@/dev/fixture-server/fixture-server';
import { createBrowserAudioFiles } from '@/dev/preview/browser-audio-files';
import { createBook } from '@/lib/book/book';
import type { AudioTrack } from '@/lib/book/book-package';
import type { Download } from '@/lib/downloads/download';
import type { DownloadQueue } from '@/lib/downloads/download-queue';

// The stall timer is faked; the sockets are real.
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setTimeout', 'clearTimeout'] });

const TRACK_BYTES = 200_000;
const HALF_BYTES = TRACK_BYTES / 2;

function createContent(track: AudioTrack) {
  return createHash('shake256', { outputLength: TRACK_BYTES }).update(track.id).digest();
}

function hashContent(content: Uint8Array) {
  return createHash('sha256').update(content).digest('hex');
}

const bookPackage = addTestTracks(createTestBook({ poemCount: 41, coupletCount: 1 }));
const tracks = bookPackage.audioTracks.map((track) => ({
  ...track,
  bytes: TRACK_BYTES,
  sha256: hashContent(createContent(track)),
}));
const book = createBook({ ...bookPackage, audioTracks: tracks });
const [track] = tracks;
let server: FixtureServer;

beforeEach(async () => {
  installFakeCacheStorage();
  server = await startFixtureServer(
    new Map(tracks.map((item) => [item.objectKey, createContent(item)])),
  );
});

afterEach(() => server.close());

async function launchQueue({ records }: { records?: Download[] } = {}) {
  const files = await createBrowserAudioFiles();
  return { ...startTestQueue(files, { book, baseUrl: server.baseUrl, records }), files };
}

function waitUntil(queue: DownloadQueue, predicate: (downloads: Download[]) => boolean) {
  return new Promise<void>((resolve) => {
    queue.subscribe((downloads) => predicate([...downloads.values()]) && resolve());
  });
}

function waitUntilSettled(queue: DownloadQueue) {
  return waitUntil(queue, (downloads) =>
    downloads.every(({ state }) => state === 'done' || state === 'failed'),
  );
}

function downloadTracks(queue: DownloadQueue, queuedTracks: AudioTrack[]) {
  queue.enqueue(queuedTracks);
  return waitUntilSettled(queue);
}

/** Leaves the running transfers open at 50%. Later requests are answered in full. */
async function downloadFirstHalf(queue: DownloadQueue, queuedTracks: AudioTrack[]) {
  for (const { objectKey } of queuedTracks) {
    server.setFault(objectKey, { type: 'stall', afterBytes: HALF_BYTES });
  }
  queue.enqueue(queuedTracks);
  await waitUntil(queue, (downloads) =>
    downloads.every(({ state, progress }) => state === 'queued' || progress === 0.5),
  );
  for (const { objectKey } of queuedTracks) server.setFault(objectKey, null);
}

async function hashLocalFile(queue: DownloadQueue, localTrack: AudioTrack) {
  const response = await fetch(queue.findLocalUri(localTrack) ?? '');
  return hashContent(new Uint8Array(await response.arrayBuffer()));
}

test.each([
  ['a dropped connection', 'network', { type: 'drop', afterBytes: HALF_BYTES }],
  ['a 404', 'notFound', { type: 'error', statusCode: 404 }],
  ['a 500', 'server', { type: 'error', statusCode: 500 }],
  ['a corrupt body', 'checksum', { type: 'corrupt' }],
] as const)('%s fails as %s and leaves no file', async (_description, error, fault) => {
  const { queue, files, getDownload } = await launchQueue();
  server.setFault(track.objectKey, fault);
  await downloadTracks(queue, [track]);
  expect(getDownload(track)).toMatchObject({ state: 'failed', error });
  expect(files.listFiles()).toEqual([]);
});

test('a retry after a corrupt body stores the correct file', async () => {
  const { queue } = await launchQueue();
  server.setFault(track.objectKey, { type: 'corrupt' });
  await downloadTracks(queue, [track]);
  server.setFault(track.objectKey, null);
  await downloadTracks(queue, [track]);
  expect(await hashLocalFile(queue, track)).toBe(track.sha256);
});

test('a body that stalls for 20 seconds fails as timeout', async () => {
  const { queue, getDownload } = await launchQueue();
  await downloadFirstHalf(queue, [track]);
  jest.advanceTimersByTime(20_000);
  expect(getDownload(track)).toMatchObject({ state: 'failed', error: 'timeout' });
});

test('a paused download resumes with a range request for the remaining bytes', async () => {
  const { queue } = await launchQueue();
  await downloadFirstHalf(queue, [track]);
  queue.pause(track.id);
  await downloadTracks(queue, [track]);
  expect(server.requests.map(({ range }) => range)).toEqual([undefined, `bytes=${HALF_BYTES}-`]);
  expect(await hashLocalFile(queue, track)).toBe(track.sha256);
});

test('a download that lost Wi-Fi continues from its offset by itself', async () => {
  const { queue, connection } = await launchQueue();
  await downloadFirstHalf(queue, [track]);
  connection.replaceState('cellular');
  connection.replaceState('wifi');
  await waitUntilSettled(queue);
  expect(server.requests.at(-1)?.range).toBe(`bytes=${HALF_BYTES}-`);
  expect(await hashLocalFile(queue, track)).toBe(track.sha256);
});

test('a restart with 2 jobs running and 39 queued completes all 41', async () => {
  const firstLaunch = await launchQueue();
  await downloadFirstHalf(firstLaunch.queue, tracks);
  const records: Download[] = JSON.parse(JSON.stringify(firstLaunch.records.getState()));
  firstLaunch.stopQueue();
  const expectedStates = [...Array(2).fill('downloading'), ...Array(39).fill('queued')];
  expect(records.map(({ state }) => state)).toEqual(expectedStates);

  const { queue, files } = await launchQueue({ records });
  await waitUntilSettled(queue);
  const digests = await Promise.all(tracks.map((item) => hashLocalFile(queue, item)));
  expect(digests).toEqual(tracks.map(({ sha256 }) => sha256));
  expect(files.listFiles()).toHaveLength(41);
});

test('a restart keeps a downloaded file', async () => {
  await downloadTracks((await launchQueue()).queue, [track]);
  expect((await launchQueue()).getStates([track])).toEqual(['done']);
});

test('a restart does not restore a deleted file', async () => {
  const { queue } = await launchQueue();
  await downloadTracks(queue, [track]);
  queue.remove(track.id);
  expect((await launchQueue()).getStates([track])).toEqual(['none']);
});
