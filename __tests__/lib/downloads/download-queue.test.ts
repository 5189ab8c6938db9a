import { setImmediate as flushPromises } from 'node:timers/promises';
import { freeTracks, paidTracks } from '@/__tests__/support/audio-book';
import { startFakeQueue } from '@/__tests__/support/download-harness';
import { downloadSchema } from '@/lib/downloads/download';
import { getLocalPath } from '@/lib/downloads/download-paths';

const tracks = freeTracks.slice(0, 4);
const [first, second, third] = tracks;
const [paidTrack] = paidTracks;

test('enqueueDownloads runs two downloads and queues the others', () => {
  const { queue, files, getStates, getUrl } = startFakeQueue();
  queue.enqueueDownloads(tracks);
  expect(getStates(tracks)).toEqual(['downloading', 'downloading', 'queued', 'queued']);
  expect(files.listRunningTransfers().map(({ url }) => url)).toEqual([first, second].map(getUrl));
});

test('a completed download starts the next queued one', async () => {
  const { queue, files, getStates } = startFakeQueue();
  queue.enqueueDownloads(tracks);
  await files.completeTransfer(second);
  expect(getStates(tracks)).toEqual(['downloading', 'done', 'downloading', 'queued']);
});

test('a file reaches its final path only after verification', async () => {
  const { queue, files } = startFakeQueue();
  queue.enqueueDownloads([first]);
  files.emitProgress(first, 1);
  expect(files.findUri(getLocalPath(first))).toBeNull();
  await files.completeTransfer(first);
  expect(files.listFiles()).toEqual([{ path: getLocalPath(first), bytes: first.bytes }]);
});

test('a completed download is persisted with a relative localPath', async () => {
  const { queue, files, records } = startFakeQueue();
  queue.enqueueDownloads([first]);
  await files.completeTransfer(first);
  expect(downloadSchema.array().parse(records.getState())).toMatchObject([
    { audioId: first.id, state: 'done', localPath: expect.stringMatching(/^audio\/[\w-]+\.\w+$/) },
  ]);
});

test('enqueueDownloads persists any number of tracks with one write', () => {
  const { queue, records } = startFakeQueue();
  const onWrite = jest.fn();
  records.subscribe(onWrite);
  queue.enqueueDownloads(tracks);
  expect(onWrite).toHaveBeenCalledTimes(1);
});

test('progress is not persisted', () => {
  const { queue, files, records } = startFakeQueue();
  queue.enqueueDownloads([first]);
  const expectedRecords = records.getState();
  files.emitProgress(first, 0.5);
  expect(records.getState()).toBe(expectedRecords);
});

test('an unrelated setting does not write the records', () => {
  const { queue, records, updateSettings } = startFakeQueue();
  queue.enqueueDownloads([first]);
  const expectedRecords = records.getState();
  updateSettings({ fontSize: 20 });
  expect(records.getState()).toBe(expectedRecords);
});

test('the state of the queue is the stored records', () => {
  const { queue, records } = startFakeQueue();
  queue.enqueueDownloads(tracks);
  expect(queue.getState()).toBe(records.getState());
});

test('unchanged records keep their identity', async () => {
  const { queue, files, getDownload } = startFakeQueue();
  queue.enqueueDownloads(tracks);
  const expectedDownload = getDownload(second);
  files.emitProgress(first, 0.5);
  await files.completeTransfer(first);
  expect(getDownload(second)).toBe(expectedDownload);
});

test.each([
  ['locked', paidTrack],
  ['done', first],
  ['running', second],
])('enqueueDownloads ignores a %s track', (_state, track) => {
  const { queue } = startFakeQueue({ isFull: false, localTracks: [first] });
  queue.enqueueDownloads([second]);
  const expectedDownloads = queue.getState();
  queue.enqueueDownloads([track]);
  expect(queue.getState()).toBe(expectedDownloads);
});

test('pauseDownloads stops a transfer and starts the next queued one', () => {
  const { queue, files, getStates } = startFakeQueue();
  queue.enqueueDownloads(tracks);
  queue.pauseDownloads([first]);
  expect(getStates(tracks)).toEqual(['paused', 'downloading', 'downloading', 'queued']);
  expect(files.isTransferring(first)).toBe(false);
});

test('pauseDownloads of several tracks starts none of them', () => {
  const { queue, files, getStates } = startFakeQueue();
  queue.enqueueDownloads(tracks);
  const transferFile = jest.spyOn(files, 'transferFile');
  queue.pauseDownloads(tracks);
  expect(getStates(tracks)).toEqual(['paused', 'paused', 'paused', 'paused']);
  expect(transferFile).not.toHaveBeenCalled();
});

test('pauseDownloads changes only queued and running downloads', async () => {
  const { queue, files, getStates } = startFakeQueue({ localTracks: [first] });
  queue.enqueueDownloads([second, third]);
  await files.failTransfer(second, 'server');
  queue.pauseDownloads(tracks);
  expect(getStates(tracks)).toEqual(['done', 'failed', 'paused', 'none']);
});

test('a resumed download starts only after its paused transfer has settled', async () => {
  const { queue, files } = startFakeQueue();
  queue.enqueueDownloads([first]);
  queue.pauseDownloads([first]);
  queue.enqueueDownloads([first]);
  expect(files.isTransferring(first)).toBe(false);
  await flushPromises();
  expect(files.isTransferring(first)).toBe(true);
});

test('findLocalUri returns null when the file of a done record has disappeared', () => {
  const { queue, files } = startFakeQueue({ localTracks: [first] });
  files.removeFile(getLocalPath(first));
  expect(queue.findLocalUri(first)).toBeNull();
});

test('no transfer runs after the teardown', () => {
  const { queue, files, stopQueue } = startFakeQueue();
  queue.enqueueDownloads([first]);
  stopQueue();
  queue.enqueueDownloads([second]);
  expect(files.listRunningTransfers()).toEqual([]);
});

test('a job that settles after the teardown does not write the records', async () => {
  const { queue, records, stopQueue } = startFakeQueue();
  queue.enqueueDownloads([first]);
  const expectedRecords = records.getState();
  stopQueue();
  await flushPromises();
  expect(records.getState()).toBe(expectedRecords);
});
