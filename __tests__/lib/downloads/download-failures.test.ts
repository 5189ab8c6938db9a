import { setImmediate as flushPromises } from 'node:timers/promises';
import { freeTracks } from '@/__tests__/support/audio-book';
import { startFakeQueue } from '@/__tests__/support/download-harness';
import { reportError } from '@/lib/errors/report-error';

jest.useFakeTimers();

const tracks = freeTracks.slice(0, 3);
const [track] = tracks;

function startPartialDownload() {
  const harness = startFakeQueue();
  harness.queue.enqueueDownloads([track]);
  harness.files.emitProgress(track, 0.4);
  return harness;
}

test('one failed file does not stop the others', async () => {
  const { queue, files, getStates } = startFakeQueue();
  queue.enqueueDownloads(tracks);
  await files.failTransfer(track, 'server');
  expect(getStates(tracks)).toEqual(['failed', 'downloading', 'downloading']);
});

test('enqueueDownloads retries a failed download', async () => {
  const { queue, files, getDownload } = startPartialDownload();
  await files.failTransfer(track, 'server');
  queue.enqueueDownloads([track]);
  expect(getDownload(track)).toMatchObject({ state: 'downloading', error: null });
  expect(files.isTransferring(track)).toBe(true);
});

test('a sha256 mismatch fails the download and deletes the file', async () => {
  const { files, getDownload } = startPartialDownload();
  await files.completeTransfer(track, 'another digest');
  expect(getDownload(track)).toMatchObject({ state: 'failed', error: 'checksum' });
  expect(files.listFiles()).toEqual([]);
});

test('a body longer than the track fails as checksum before it ends', async () => {
  const { files, getDownload } = startPartialDownload();
  files.emitProgress(track, 1.001);
  await flushPromises();
  expect(getDownload(track)?.error).toBe('checksum');
});

test('a retry needs free space for the missing bytes only', async () => {
  const { queue, files } = startPartialDownload();
  await files.failTransfer(track, 'server');
  files.setFreeBytes(600);
  queue.enqueueDownloads([track]);
  expect(files.isTransferring(track)).toBe(true);
});

test('a track larger than the free space fails as diskFull without a transfer', async () => {
  const { queue, files, getDownload } = startFakeQueue();
  files.setFreeBytes(track.bytes - 1);
  queue.enqueueDownloads([track]);
  expect(files.isTransferring(track)).toBe(false);
  await flushPromises();
  expect(getDownload(track)?.error).toBe('diskFull');
});

test('a transfer error on a full disk is reported as diskFull', async () => {
  const { files, getDownload } = startPartialDownload();
  files.setFreeBytes(0);
  await files.failTransfer(track, 'network');
  expect(getDownload(track)?.error).toBe('diskFull');
});

test.each(['computeSha256', 'moveFile'] as const)('a %s error is a storage error', async (name) => {
  const { files, getDownload } = startPartialDownload();
  jest.spyOn(files, name).mockImplementation(() => {
    throw new Error(name);
  });
  await files.completeTransfer(track);
  expect(getDownload(track)?.error).toBe('storage');
  expect(reportError).toHaveBeenCalledWith(expect.stringContaining(track.id), new Error(name));
});

test('the timeout is 20 seconds from the last progress event', async () => {
  const { files, getDownload } = startPartialDownload();
  await jest.advanceTimersByTimeAsync(15_000);
  files.emitProgress(track, 0.401);
  await jest.advanceTimersByTimeAsync(19_999);
  expect(getDownload(track)?.state).toBe('downloading');
  await jest.advanceTimersByTimeAsync(1);
  expect(getDownload(track)).toMatchObject({ state: 'failed', error: 'timeout' });
});

test('a paused download does not time out', async () => {
  const { queue, getDownload } = startPartialDownload();
  queue.pauseDownloads([track]);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getDownload(track)?.state).toBe('paused');
});
