import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';
import {
  FakeDownloadTask,
  nativeTasks,
  systemDownloads,
} from '@/__tests__/support/fake-download-task';
import {
  fixtureTracks,
  startFixtureQueue,
  TRACK_BYTES,
  waitUntil,
} from '@/__tests__/support/fixture-downloads';
import { getLocalPath } from '@/lib/downloads/download-paths';
import { reportError } from '@/lib/errors/report-error';
import { createDeviceAudioFiles } from '@/services/files/device-audio-files';

// The native mock of expo-crypto returns zeros.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digest: (algorithm: string, data: Uint8Array) =>
    jest.requireActual('node:crypto').subtle.digest(algorithm, data),
}));
// The stall timer and the release delay are faked; the sockets are real.
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

const [track] = fixtureTracks;
const files = createDeviceAudioFiles();
let app: ReturnType<typeof startFixtureQueue>;

async function waitUntilTasksSettle() {
  await waitUntil(() => nativeTasks.every((task) => task.isSettled));
  await flushPromises();
}

async function pauseDownload(afterBytes: number) {
  await app.stallDownload(track, afterBytes);
  app.queue.pauseDownloads([track]);
  await waitUntilTasksSettle();
}

async function restartApp() {
  app.stopQueue();
  await waitUntilTasksSettle();
  app = startFixtureQueue(files, JSON.parse(JSON.stringify(app.records.getState())));
}

beforeEach(() => {
  app = startFixtureQueue(files);
});

afterEach(() => {
  for (const { path } of files.listFiles()) files.removeFile(path);
  jest.restoreAllMocks();
});

describe.each(['android', 'ios'] as const)('on %s', (platform) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('a paused download reports its received bytes after a restart', async () => {
    await pauseDownload(156_000);
    await restartApp();
    expect(app.getReceivedBytes(track)).toBe(156_000);
  });

  test('a paused download continues from its offset after a restart', async () => {
    await pauseDownload(156_000);
    await restartApp();
    await app.downloadTrack(track);
    expect(app.listRanges()).toEqual([undefined, 'bytes=156000-']);
    expect(app.getStates([track])).toEqual(['done']);
  });

  test('a retry after a timeout continues from its offset', async () => {
    await app.stallDownload(track, 50_000);
    jest.advanceTimersByTime(20_000);
    await waitUntil(() => app.getDownload(track)?.error === 'timeout');
    await app.downloadTrack(track);
    expect(app.listRanges()).toEqual([undefined, 'bytes=50000-']);
  });

  test('a resumed download leaves only its complete file', async () => {
    await pauseDownload(50_000);
    await app.downloadTrack(track);
    expect(files.listFiles()).toEqual([{ path: getLocalPath(track), bytes: TRACK_BYTES }]);
  });

  test('removing a running download leaves no file', async () => {
    await app.stallDownload(track, 50_000);
    app.queue.removeDownloads([track]);
    await waitUntilTasksSettle();
    expect(files.listFiles()).toEqual([]);
  });

  test('a pause that precedes the native start still stops the task', async () => {
    app.queue.enqueueDownloads([track]);
    app.queue.pauseDownloads([track]);
    await waitUntilTasksSettle();
    expect(app.getReceivedBytes(track)).toBeLessThan(TRACK_BYTES);
  });
});

test('on android, three drops and a restart transfer no byte twice', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  for (const afterBytes of [30_000, 50_000, 20_000]) await app.dropDownload(track, afterBytes);
  await app.stallDownload(track, 60_000);
  await restartApp();
  await app.waitUntilSettled();

  const sentBytes = app.server.requests.map((request) => request.sentBytes);
  expect(sentBytes).toEqual([30_000, 50_000, 20_000, 60_000, 40_000]);
  expect(app.getStates([track])).toEqual(['done']);
});

test('on ios, a failed task has no resume data, so its bytes are not counted', async () => {
  await app.dropDownload(track, 50_000);
  expect(app.getReceivedBytes(track)).toBe(0);
});

test('on ios, a download whose bytes the system purged starts again by itself', async () => {
  await pauseDownload(50_000);
  systemDownloads.clear();
  await app.downloadTrack(track);
  expect(app.getStates([track])).toEqual(['done']);
});

test('on ios, a pause that returns no resume data keeps the previous data', async () => {
  await pauseDownload(50_000);
  jest.spyOn(FakeDownloadTask.prototype, 'resume').mockResolvedValueOnce(null);
  jest
    .spyOn(FakeDownloadTask.prototype, 'pause')
    .mockReturnValueOnce(Promise.resolve({ resumeData: null }));
  app.queue.enqueueDownloads([track]);
  app.queue.pauseDownloads([track]);
  await app.downloadTrack(track);
  expect(app.listRanges()).toEqual([undefined, 'bytes=50000-']);
});

test('on ios, a task whose first progress event follows its pause keeps its bytes', async () => {
  // A suspended app receives no progress event.
  const emitProgress = jest.spyOn(FakeDownloadTask.prototype, 'emitProgress').mockReturnValue();
  app.server.setFault(track.objectKey, { type: 'stall', afterBytes: 50_000 });
  app.queue.enqueueDownloads([track]);
  await waitUntil(() => nativeTasks[0]?.content.length === 50_000);
  jest.advanceTimersByTime(1000);
  emitProgress.mockRestore();
  app.server.setFault(track.objectKey, null);

  app.queue.pauseDownloads([track]);
  nativeTasks[0].emitProgress();
  await app.downloadTrack(track);

  expect(app.listRanges()).toEqual([undefined, 'bytes=50000-']);
});

test('a task runs in a background session', async () => {
  const start = jest.spyOn(FakeDownloadTask.prototype, 'start');
  await app.downloadTrack(track);
  expect(start.mock.calls[0][2]).toEqual({ sessionType: 'background' });
});

test.each([
  ['completed', () => app.downloadTrack(track)],
  ['failed', () => app.dropDownload(track, 1000)],
  ['paused', () => pauseDownload(1000)],
])('a %s task is released 5 seconds after it settles', async (_state, settleTask) => {
  await settleTask();
  jest.advanceTimersByTime(4999);
  expect(nativeTasks.map((task) => task.isReleased)).toEqual([false]);
  jest.advanceTimersByTime(1);
  expect(nativeTasks.map((task) => task.isReleased)).toEqual([true]);
});

test.each([
  ['HTTP 404', 'notFound'],
  ['server returned HTTP 404', 'notFound'],
  ['HTTP 503', 'server'],
  ['write failed: ENOSPC (No space left on device)', 'diskFull'],
  ['Failed to move downloaded file: permission denied', 'storage'],
  ['unexpected end of stream', 'network'],
])('the native failure "%s" is reported, and fails as %s', async (reason, expectedError) => {
  const error = new Error(`Unable to download a file: ${reason}`);
  jest.spyOn(FakeDownloadTask.prototype, 'start').mockRejectedValue(error);
  await app.downloadTrack(track);
  expect(app.getDownload(track)?.error).toBe(expectedError);
  expect(reportError).toHaveBeenCalledWith(expect.stringContaining(track.objectKey), error);
});

test('on android, a 416 for an incomplete file fails as checksum', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await pauseDownload(50_000);
  app.server.setFault(track.objectKey, { type: 'error', statusCode: 416 });
  await app.downloadTrack(track);
  expect(app.getDownload(track)?.error).toBe('checksum');
});
