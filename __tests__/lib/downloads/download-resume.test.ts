import { setImmediate as flushPromises } from 'node:timers/promises';
import { freeTracks } from '@/__tests__/support/audio-book';
import { startFakeQueue, startTestQueue } from '@/__tests__/support/download-harness';
import { getPartialPath } from '@/lib/downloads/download-paths';

jest.useFakeTimers();

type Harness = ReturnType<typeof startFakeQueue>;

const [track] = freeTracks;
let harness: Harness;

beforeEach(() => {
  harness = startFakeQueue();
  harness.queue.enqueueDownloads([track]);
  harness.files.emitProgress(track, 0.78);
});

async function restartQueue() {
  harness.stopQueue();
  await flushPromises();
  return startTestQueue(harness.files, { records: harness.records.getState() });
}

function listStartOffsets() {
  return harness.files.listRunningTransfers().map(({ startBytes }) => startBytes);
}

describe.each<[string, (harness: Harness) => unknown]>([
  ['a pause', ({ queue }) => queue.pauseDownloads([track])],
  ['a dropped connection', ({ files }) => files.failTransfer(track, 'network')],
  ['a server error', ({ files }) => files.failTransfer(track, 'server')],
  ['a full disk', ({ files }) => files.failTransfer(track, 'diskFull')],
  ['a timeout', () => jest.advanceTimersByTime(20_000)],
])('after %s at byte 780', (_event, interruptDownload) => {
  beforeEach(async () => {
    await interruptDownload(harness);
    await flushPromises();
  });

  test('the download continues from that byte', () => {
    expect(listStartOffsets()).toEqual([]);
    harness.queue.enqueueDownloads([track]);
    expect(listStartOffsets()).toEqual([780]);
  });

  test('a restart reports the received bytes', async () => {
    expect((await restartQueue()).getReceivedBytes(track)).toBe(780);
  });
});

test('a restart continues a running download from its offset', async () => {
  await restartQueue();
  expect(listStartOffsets()).toEqual([780]);
});

test('a restart leaves a paused download paused', async () => {
  harness.queue.pauseDownloads([track]);
  expect((await restartQueue()).getStates([track])).toEqual(['paused']);
});

test('a download that waited for a connection continues from its offset', async () => {
  harness.connection.replaceState('offline');
  harness.connection.replaceState('wifi');
  await flushPromises();
  expect(listStartOffsets()).toEqual([780]);
});

test('a retry after a checksum failure starts from the first byte', async () => {
  await harness.files.completeTransfer(track, 'another digest');
  harness.queue.enqueueDownloads([track]);
  expect(listStartOffsets()).toEqual([0]);
});

test('bytes that the platform discards with a failure are no longer counted', async () => {
  harness.files.removeFile(getPartialPath(track));
  await harness.files.failTransfer(track, 'network');
  expect(harness.getReceivedBytes(track)).toBe(0);
});

test('a file that completed while its transfer was pausing needs no other transfer', async () => {
  harness.queue.pauseDownloads([track]);
  harness.files.addFile(getPartialPath(track), track);
  await flushPromises();
  harness.queue.enqueueDownloads([track]);
  await flushPromises();
  expect(harness.getStates([track])).toEqual(['done']);
});
