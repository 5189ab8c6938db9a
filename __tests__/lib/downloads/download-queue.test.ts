import { freeTracks, paidTracks } from '@/__tests__/support/audio-book';
import { startFakeQueue } from '@/__tests__/support/download-harness';
import { downloadSchema } from '@/lib/downloads/download';
import { getLocalPath } from '@/lib/downloads/download-paths';

const tracks = freeTracks.slice(0, 4);
const [first, second, third] = tracks;
const [paidTrack] = paidTracks;

test('enqueue runs two downloads and queues the others', () => {
  const { queue, files, getStates, getUrl } = startFakeQueue();
  queue.enqueue(tracks);
  expect(getStates(tracks)).toEqual(['downloading', 'downloading', 'queued', 'queued']);
  expect(files.listRunningTransfers().map(({ url }) => url)).toEqual([first, second].map(getUrl));
});

test('a completed download starts the next queued one', async () => {
  const { queue, files, getStates } = startFakeQueue();
  queue.enqueue(tracks);
  await files.completeTransfer(second);
  expect(getStates(tracks)).toEqual(['downloading', 'done', 'downloading', 'queued']);
});

test('a file reaches its final path only after verification', async () => {
  const { queue, files } = startFakeQueue();
  queue.enqueue([first]);
  files.emitProgress(first, 1);
  expect(files.findUri(getLocalPath(first))).toBeNull();
  await files.completeTransfer(first);
  expect(files.listFiles()).toEqual([{ path: getLocalPath(first), bytes: first.bytes }]);
});

test('a completed download is persisted with a relative localPath', async () => {
  const { queue, files, records } = startFakeQueue();
  queue.enqueue([first]);
  await files.completeTransfer(first);
  expect(downloadSchema.array().parse(records.getState())).toMatchObject([
    { audioId: first.id, state: 'done', localPath: expect.stringMatching(/^audio\/[\w-]+\.\w+$/) },
  ]);
});

test('enqueue persists any number of tracks with one write', () => {
  const { queue, records } = startFakeQueue();
  const onWrite = jest.fn();
  records.subscribe(onWrite);
  queue.enqueue(tracks);
  expect(onWrite).toHaveBeenCalledTimes(1);
});

test('progress is not persisted', () => {
  const { queue, files, records } = startFakeQueue();
  queue.enqueue([first]);
  const expectedRecords = records.getState();
  files.emitProgress(first, 0.5);
  expect(records.getState()).toBe(expectedRecords);
});

test('an unrelated setting does not write the records', () => {
  const { queue, records, updateSettings } = startFakeQueue();
  queue.enqueue([first]);
  const expectedRecords = records.getState();
  updateSettings({ fontSize: 20 });
  expect(records.getState()).toBe(expectedRecords);
});

test('progress is published once per whole percent', () => {
  const { queue, files, getDownload } = startFakeQueue();
  queue.enqueue([first]);
  const publishedValues: unknown[] = [];
  queue.subscribe(() => publishedValues.push(getDownload(first)?.progress));
  for (const progress of [0.004, 0.011, 0.015, 0.019, 0.5]) files.emitProgress(first, progress);
  expect(publishedValues).toEqual([0.01, 0.5]);
});

test('unchanged records keep their identity', async () => {
  const { queue, files, getDownload } = startFakeQueue();
  queue.enqueue(tracks);
  const expectedDownload = getDownload(second);
  files.emitProgress(first, 0.5);
  await files.completeTransfer(first);
  expect(getDownload(second)).toBe(expectedDownload);
});

test('enqueue ignores locked, done and running tracks', () => {
  const { queue } = startFakeQueue({ isFull: false, localTracks: [first] });
  queue.enqueue([second]);
  const expectedDownloads = queue.getState();
  queue.enqueue([paidTrack, first, second]);
  expect(queue.getState()).toBe(expectedDownloads);
});

test('pause stops a transfer and starts the next queued one', () => {
  const { queue, files, getStates } = startFakeQueue();
  queue.enqueue(tracks);
  queue.pause(first.id);
  expect(getStates(tracks)).toEqual(['paused', 'downloading', 'downloading', 'queued']);
  expect(files.isTransferring(first)).toBe(false);
});

test('enqueue resumes a paused download with its progress', () => {
  const { queue, files, getDownload } = startFakeQueue();
  queue.enqueue([first]);
  files.emitProgress(first, 0.4);
  queue.pause(first.id);
  queue.enqueue([first]);
  expect(getDownload(first)).toMatchObject({ state: 'downloading', progress: 0.4 });
});

test('remove cancels a running job and deletes its partial file', () => {
  const { queue, files } = startFakeQueue();
  queue.enqueue([first]);
  files.emitProgress(first, 0.4);
  queue.remove(first.id);
  expect(files.listRunningTransfers()).toEqual([]);
  expect(files.listFiles()).toEqual([]);
});

test('remove during verification leaves no file and no record', async () => {
  const { queue, files, getStates } = startFakeQueue();
  jest.spyOn(files, 'computeSha256').mockImplementation(async () => {
    queue.remove(first.id);
    return first.sha256;
  });
  queue.enqueue([first]);
  await files.completeTransfer(first);
  expect(getStates([first])).toEqual(['none']);
  expect(files.listFiles()).toEqual([]);
});

test('removeAll deletes every file, job and record', () => {
  const { queue, files, records } = startFakeQueue({ localTracks: [first] });
  queue.enqueue(tracks);
  files.emitProgress(second, 0.4);
  queue.removeAll();
  expect(records.getState()).toEqual([]);
  expect(files.listFiles()).toEqual([]);
  expect(files.listRunningTransfers()).toEqual([]);
});

test('removeAll keeps the record of a file that cannot be deleted', () => {
  const { queue, files, getStates } = startFakeQueue({ localTracks: [first, second] });
  jest.spyOn(files, 'removeFile').mockImplementationOnce(() => {
    throw new Error('EIO');
  });
  queue.removeAll();
  expect(getStates([first, second])).toEqual(['done', 'none']);
});

test('findLocalUri returns null when the file of a done record has disappeared', () => {
  const { queue, files } = startFakeQueue({ localTracks: [first] });
  files.removeFile(getLocalPath(first));
  expect(queue.findLocalUri(first)).toBeNull();
});

test('a revoked entitlement cancels the jobs of locked tracks only', () => {
  const { queue, files, getStates, setFullVersion } = startFakeQueue();
  const queuedTracks = [paidTrack, second, third];
  queue.enqueue(queuedTracks);
  setFullVersion(false);
  expect(getStates(queuedTracks)).toEqual(['none', 'downloading', 'downloading']);
  expect(files.isTransferring(paidTrack)).toBe(false);
});

test('the file of a locked track stays until it is removed', () => {
  const { queue, files, setFullVersion } = startFakeQueue({ localTracks: [paidTrack] });
  setFullVersion(false);
  expect(files.listFiles()).toHaveLength(1);
  queue.remove(paidTrack.id);
  expect(files.listFiles()).toEqual([]);
});

test('no transfer runs after the teardown', () => {
  const { queue, files, stopQueue } = startFakeQueue();
  queue.enqueue([first]);
  stopQueue();
  queue.enqueue([second]);
  expect(files.listRunningTransfers()).toEqual([]);
});
