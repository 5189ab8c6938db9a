import { setImmediate as flushPromises } from 'node:timers/promises';
import { freeTracks } from '@/__tests__/support/audio-book';
import { startFakeQueue } from '@/__tests__/support/download-harness';

jest.useFakeTimers();

const tracks = freeTracks.slice(0, 4);
const [first, second] = tracks;

function startBackgroundQueue() {
  const harness = startFakeQueue();
  harness.queue.enqueueDownloads(tracks);
  harness.files.emitProgress(first, 0.4);
  harness.isAppActive.replaceState(false);
  return harness;
}

async function startHeldQueue() {
  const harness = startBackgroundQueue();
  await harness.files.failTransfer(first, 'network');
  await harness.files.failTransfer(second, 'network');
  return harness;
}

test('leaving the app does not interrupt the running transfers', async () => {
  const { files } = startBackgroundQueue();
  await flushPromises();
  expect(files.listRunningTransfers()).toMatchObject([{ startBytes: 0 }, { startBytes: 0 }]);
});

test('the queue advances in the background while the network works', async () => {
  const { files, getStates } = startBackgroundQueue();
  await files.completeTransfer(first);
  expect(getStates(tracks)).toEqual(['done', 'downloading', 'downloading', 'queued']);
});

test('network errors in the background hold the queue and fail no download', async () => {
  const { files, getStates } = await startHeldQueue();
  expect(getStates(tracks)).toEqual(['queued', 'queued', 'queued', 'queued']);
  expect(files.listRunningTransfers()).toEqual([]);
});

test('a stall in the background holds the queue', async () => {
  const { getStates } = startBackgroundQueue();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(getStates(tracks)).toEqual(['queued', 'queued', 'queued', 'queued']);
});

test('a held queue lets a running transfer finish, and starts no other', async () => {
  const { files, getStates } = startBackgroundQueue();
  await files.failTransfer(first, 'network');
  await files.completeTransfer(second);
  expect(getStates(tracks)).toEqual(['queued', 'done', 'queued', 'queued']);
});

test('a server error in the background fails only its download', async () => {
  const { files, getStates } = startBackgroundQueue();
  await files.failTransfer(first, 'notFound');
  expect(getStates(tracks)).toEqual(['failed', 'downloading', 'downloading', 'queued']);
});

test('becoming active continues a held queue from the received bytes', async () => {
  const { files, isAppActive } = await startHeldQueue();
  isAppActive.replaceState(true);
  expect(files.listRunningTransfers()).toMatchObject([{ startBytes: 400 }, { startBytes: 0 }]);
});

test('a new connection continues a held queue', async () => {
  const { connection, getStates } = await startHeldQueue();
  connection.replaceState('offline');
  connection.replaceState('wifi');
  expect(getStates(tracks)).toEqual(['downloading', 'downloading', 'queued', 'queued']);
});

test('becoming active reopens a transfer whose socket error has not yet arrived', async () => {
  const { files, isAppActive } = startBackgroundQueue();
  isAppActive.replaceState(true);
  await flushPromises();
  expect(files.listRunningTransfers()).toMatchObject([{ startBytes: 400 }, { startBytes: 0 }]);
});
