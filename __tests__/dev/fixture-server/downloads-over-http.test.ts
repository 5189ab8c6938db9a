import { setImmediate as flushPromises } from 'node:timers/promises';
import { installFakeCacheStorage } from '@/__tests__/support/fake-cache-storage';
import {
  fixtureTracks,
  hashContent,
  startFixtureQueue,
} from '@/__tests__/support/fixture-downloads';
import { createBrowserAudioFiles } from '@/dev/preview/browser-audio-files';
import type { AudioTrack } from '@/lib/book/book-package';

// The stall timer is faked; the sockets are real.
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setTimeout', 'clearTimeout'] });

const [track, otherTrack] = fixtureTracks;
let app: ReturnType<typeof startFixtureQueue>;

beforeEach(async () => {
  installFakeCacheStorage();
  app = startFixtureQueue(await createBrowserAudioFiles());
});

async function restartApp() {
  app.stopQueue();
  await flushPromises();
  const records = JSON.parse(JSON.stringify(app.records.getState()));
  app = startFixtureQueue(await createBrowserAudioFiles(), records);
}

async function hashLocalFile(localTrack: AudioTrack) {
  const response = await fetch(app.queue.findLocalUri(localTrack) ?? '');
  return hashContent(new Uint8Array(await response.arrayBuffer()));
}

test.each([
  ['a dropped connection', 'network', { type: 'drop', afterBytes: 1000 }],
  ['a 404', 'notFound', { type: 'error', statusCode: 404 }],
  ['a 500', 'server', { type: 'error', statusCode: 500 }],
  ['a corrupt body', 'checksum', { type: 'corrupt' }],
] as const)('%s fails as %s', async (_description, error, fault) => {
  app.server.setFault(track.objectKey, fault);
  await app.downloadTrack(track);
  expect(app.getDownload(track)).toMatchObject({ state: 'failed', error });
});

test('a retry after a corrupt body stores the correct file', async () => {
  app.server.setFault(track.objectKey, { type: 'corrupt' });
  await app.downloadTrack(track);
  app.server.setFault(track.objectKey, null);
  await app.downloadTrack(track);
  expect(await hashLocalFile(track)).toBe(track.sha256);
});

test('a body that stalls for 20 seconds fails as timeout', async () => {
  await app.stallDownload(track, 1000);
  jest.advanceTimersByTime(20_000);
  await app.waitUntilSettled();
  expect(app.getDownload(track)).toMatchObject({ state: 'failed', error: 'timeout' });
});

test('a paused download continues from its offset after a restart', async () => {
  await app.stallDownload(track, 156_000);
  app.queue.pauseDownloads([track]);
  await restartApp();
  await app.downloadTrack(track);
  expect(app.listRanges()).toEqual([undefined, 'bytes=156000-']);
  expect(await hashLocalFile(track)).toBe(track.sha256);
});

test('three drops and a restart transfer no byte twice', async () => {
  for (const afterBytes of [3000, 5000, 2000]) await app.dropDownload(track, afterBytes);
  await app.stallDownload(track, 150_000);
  await restartApp();
  await app.waitUntilSettled();

  const sentBytes = app.server.requests.map((request) => request.sentBytes);
  expect(sentBytes).toEqual([3000, 5000, 2000, 150_000, 40_000]);
  expect(await hashLocalFile(track)).toBe(track.sha256);
});

test('a restart with 2 jobs running and 39 queued completes all 41', async () => {
  await app.stallDownload(track, 1000);
  await app.stallDownload(otherTrack, 1000);
  app.queue.enqueueDownloads(fixtureTracks);

  await restartApp();
  await app.waitUntilSettled();

  const digests = await Promise.all(fixtureTracks.map(hashLocalFile));
  expect(digests).toEqual(fixtureTracks.map(({ sha256 }) => sha256));
  expect(app.files.listFiles()).toHaveLength(41);
});

test('a restart keeps a downloaded file', async () => {
  await app.downloadTrack(track);
  await restartApp();
  expect(app.getStates([track])).toEqual(['done']);
});

test('a restart does not restore a deleted file', async () => {
  await app.downloadTrack(track);
  app.queue.removeDownloads([track]);
  await restartApp();
  expect(app.getStates([track])).toEqual(['none']);
});
