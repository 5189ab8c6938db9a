import { setImmediate as flushPromises } from 'node:timers/promises';
import { freeTracks, paidTracks } from '@/__tests__/support/audio-book';
import { startFakeQueue } from '@/__tests__/support/download-harness';
import type { AudioFiles } from '@/lib/downloads/audio-files';
import { reportError } from '@/lib/errors/report-error';

const tracks = freeTracks.slice(0, 4);
const [first, second, third] = tracks;
const [paidTrack] = paidTracks;

function failNextRemoval(files: AudioFiles, error = new Error('EIO')) {
  jest.spyOn(files, 'removeFile').mockImplementationOnce(() => {
    throw error;
  });
}

test('removeDownloads cancels a running job and deletes its partial file', () => {
  const { queue, files } = startFakeQueue();
  queue.enqueueDownloads([first]);
  files.emitProgress(first, 0.4);
  queue.removeDownloads([first]);
  expect(files.listRunningTransfers()).toEqual([]);
  expect(files.listFiles()).toEqual([]);
});

test('removeDownloads during verification leaves no file and no record', async () => {
  const { queue, files, getStates } = startFakeQueue();
  jest.spyOn(files, 'computeSha256').mockImplementation(async () => {
    queue.removeDownloads([first]);
    return first.sha256;
  });
  queue.enqueueDownloads([first]);
  await files.completeTransfer(first);
  expect(getStates([first])).toEqual(['none']);
  expect(files.listFiles()).toEqual([]);
});

test('removeDownloads deletes every file, job and record', () => {
  const { queue, files, records } = startFakeQueue({ localTracks: [first] });
  queue.enqueueDownloads(tracks);
  files.emitProgress(second, 0.4);
  queue.removeDownloads(tracks);
  expect(records.getState()).toEqual([]);
  expect(files.listFiles()).toEqual([]);
  expect(files.listRunningTransfers()).toEqual([]);
});

test('removeDownloads resets the received bytes of a paused download', async () => {
  const { queue, files, getReceivedBytes } = startFakeQueue();
  queue.enqueueDownloads([first]);
  files.emitProgress(first, 0.4);
  queue.pauseDownloads([first]);
  await flushPromises();
  queue.removeDownloads([first]);
  expect(getReceivedBytes(first)).toBe(0);
});

test('a partial file that a stopping transfer writes after its removal is deleted', async () => {
  const { queue, files } = startFakeQueue();
  queue.enqueueDownloads([first]);
  queue.removeDownloads([first]);
  files.addPartialFile(first, 0.4);
  await flushPromises();
  expect(files.listFiles()).toEqual([]);
});

test('removeDownloads keeps the record of a file that cannot be deleted', () => {
  const { queue, files, getStates } = startFakeQueue({ localTracks: [first, second] });
  failNextRemoval(files);
  queue.removeDownloads(tracks);
  expect(getStates([first, second])).toEqual(['done', 'none']);
});

test('removeDownloads returns the tracks whose file cannot be deleted', () => {
  const { queue, files } = startFakeQueue({ localTracks: [first, second] });
  failNextRemoval(files);
  expect(queue.removeDownloads(tracks)).toEqual([first]);
});

test('removeDownloads reports the error of the file system', () => {
  const { queue, files } = startFakeQueue({ localTracks: [first] });
  const error = new Error('EACCES');
  failNextRemoval(files, error);
  queue.removeDownloads([first]);
  expect(reportError).toHaveBeenCalledWith(expect.stringContaining(first.id), error);
});

test('removeDownloads pauses a download whose partial file cannot be deleted', () => {
  const { queue, files, getStates } = startFakeQueue();
  queue.enqueueDownloads([first]);
  failNextRemoval(files);
  queue.removeDownloads([first]);
  expect(getStates([first])).toEqual(['paused']);
});

test('a revoked entitlement cancels the jobs of locked tracks only', () => {
  const { queue, files, getStates, setFullVersion } = startFakeQueue();
  const queuedTracks = [paidTrack, second, third];
  queue.enqueueDownloads(queuedTracks);
  setFullVersion(false);
  expect(getStates(queuedTracks)).toEqual(['none', 'downloading', 'downloading']);
  expect(files.isTransferring(paidTrack)).toBe(false);
});

test('the file of a locked track stays until it is removed', () => {
  const { queue, files, setFullVersion } = startFakeQueue({ localTracks: [paidTrack] });
  setFullVersion(false);
  expect(files.listFiles()).toHaveLength(1);
  queue.removeDownloads([paidTrack]);
  expect(files.listFiles()).toEqual([]);
});
