import { setImmediate as flushPromises } from 'node:timers/promises';
import { freeTracks } from '@/__tests__/support/audio-book';
import { startFakeQueue } from '@/__tests__/support/download-harness';

jest.useFakeTimers();

const tracks = freeTracks.slice(0, 3);
const [track] = tracks;

function startPartialDownload() {
  const harness = startFakeQueue();
  harness.queue.enqueue([track]);
  harness.files.emitProgress(track, 0.4);
  return harness;
}

test('one failed file does not stop the others', async () => {
  const { queue, files, getStates } = startFakeQueue();
  queue.enqueue(tracks);
  await files.failTransfer(track, 'server');
  expect(getStates(tracks)).toEqual(['failed', 'downloading', 'downloading']);
});

test('enqueue retries a failed download from the beginning', async () => {
  const { queue, files, getDownload } = startPartialDownload();
  await files.failTransfer(track, 'server');
  queue.enqueue([track]);
  expect(getDownload(track)).toMatchObject({ state: 'downloading', progress: 0, error: null });
  expect(files.isTransferring(track)).toBe(true);
});

test('a sha256 mismatch fails the download and deletes the file', async () => {
  const { files, getDownload } = startPartialDownload();
  await files.completeTransfer(track, 'another digest');
  expect(getDownload(track)).toMatchObject({ state: 'failed', error: 'checksum' });
  expect(files.listFiles()).toEqual([]);
});

test('a body longer than the track is cancelled before it ends', () => {
  const { files, getDownload } = startPartialDownload();
  files.emitProgress(track, 1.5);
  expect(getDownload(track)?.error).toBe('checksum');
  expect(files.isTransferring(track)).toBe(false);
});

test('a track larger than the free space fails as diskFull without a transfer', async () => {
  const { queue, files, getDownload } = startFakeQueue();
  files.setFreeBytes(track.bytes - 1);
  queue.enqueue([track]);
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
    throw new Error('EIO');
  });
  await files.completeTransfer(track);
  expect(getDownload(track)?.error).toBe('storage');
  expect(files.listFiles()).toEqual([]);
});

test('the timeout is 20 seconds from the last progress event', () => {
  const { files, getDownload } = startPartialDownload();
  jest.advanceTimersByTime(15_000);
  files.emitProgress(track, 0.401);
  jest.advanceTimersByTime(19_999);
  expect(getDownload(track)?.state).toBe('downloading');
  jest.advanceTimersByTime(1);
  expect(getDownload(track)).toMatchObject({ state: 'failed', error: 'timeout' });
});

test('a paused download does not time out', () => {
  const { queue, getDownload } = startPartialDownload();
  queue.pause(track.id);
  jest.advanceTimersByTime(60_000);
  expect(getDownload(track)?.state).toBe('paused');
});
