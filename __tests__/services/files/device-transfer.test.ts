import { setImmediate as flushPromises } from 'node:timers/promises';
import { createDeviceTransfer } from '@/services/files/device-transfer';

const mockCreateNativeTask = jest.fn();

// Only the native module is mocked, so the state checks of expo-file-system's DownloadTask run.
jest.mock('expo-modules-core', () => {
  class NativePath {
    uri: string;
    constructor(uri: string) {
      this.uri = uri;
    }
    validatePath() {}
  }
  const fileSystemModule = {
    documentDirectory: 'file:///documents/',
    FileSystemFile: NativePath,
    FileSystemDirectory: NativePath,
    FileSystemDownloadTask: jest.fn(() => mockCreateNativeTask()),
  };
  const core = jest.requireActual('expo-modules-core');
  return {
    ...core,
    requireNativeModule: (name: string) =>
      name === 'FileSystem' ? fileSystemModule : core.requireNativeModule(name),
  };
});

const url = 'http://127.0.0.1/audio/track.mp3';
const path = 'audio/track.part';
const fileUri = `file:///documents/${path}`;

function createMockedTransfer() {
  const nativeTask = {
    start: jest.fn().mockResolvedValue(fileUri),
    resume: jest.fn().mockResolvedValue(fileUri),
    pause: jest.fn().mockReturnValue({ resumeData: '400' }),
    cancel: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(),
  };
  mockCreateNativeTask.mockReturnValue(nativeTask);
  const onProgress = jest.fn();
  return { nativeTask, onProgress, transfer: createDeviceTransfer({ url, path, onProgress }) };
}

async function startPendingTransfer() {
  const mocks = createMockedTransfer();
  const settleStart = jest.fn();
  const pendingStart = new Promise((resolve) => settleStart.mockImplementation(resolve));
  mocks.nativeTask.start.mockReturnValueOnce(pendingStart);
  const firstRun = new AbortController();
  mocks.transfer.run(firstRun.signal);
  await flushPromises();
  return { ...mocks, firstRun, settleStart };
}

function createSignal() {
  return new AbortController().signal;
}

test('run downloads into the document directory in a background session', async () => {
  const { transfer, nativeTask } = createMockedTransfer();
  expect(await transfer.run(createSignal())).toBeNull();
  expect(nativeTask.start).toHaveBeenCalledWith(url, expect.objectContaining({ uri: fileUri }), {
    sessionType: 'background',
  });
});

test('a native progress event reports the written bytes', async () => {
  const { nativeTask, onProgress } = await startPendingTransfer();
  nativeTask.addListener.mock.calls[0][1]({ bytesWritten: 400, totalBytes: -1 });
  expect(onProgress).toHaveBeenCalledWith(400);
});

test('a run aborted in the same tick starts no native task', async () => {
  const { transfer, nativeTask } = createMockedTransfer();
  const run = new AbortController();
  const result = transfer.run(run.signal);
  run.abort();
  await result;
  expect(nativeTask.start).not.toHaveBeenCalled();
});

test('run waits for a pending pause, then resumes with its resume data', async () => {
  const { transfer, nativeTask, firstRun, settleStart } = await startPendingTransfer();
  firstRun.abort();
  const result = transfer.run(createSignal());
  await flushPromises();
  expect(nativeTask.resume).not.toHaveBeenCalled();
  settleStart(null);
  expect(await result).toBeNull();
  expect(nativeTask.resume.mock.calls[0][2]).toBe('400');
});

test('run restarts a task that was paused without resume data', async () => {
  const { transfer, nativeTask, firstRun, settleStart } = await startPendingTransfer();
  nativeTask.pause.mockReturnValue({ resumeData: null });
  firstRun.abort();
  settleStart(null);
  expect(await transfer.run(createSignal())).toBeNull();
  expect(nativeTask.start).toHaveBeenCalledTimes(2);
});

test('run restarts a task that failed while it was pausing', async () => {
  const { transfer, nativeTask, firstRun, settleStart } = await startPendingTransfer();
  firstRun.abort();
  settleStart(Promise.reject(new Error('Connection reset')));
  expect(await transfer.run(createSignal())).toBeNull();
  expect(nativeTask.start).toHaveBeenCalledTimes(2);
});

test('run does not repeat a task that completed while it was pausing', async () => {
  const { transfer, nativeTask, firstRun, settleStart } = await startPendingTransfer();
  firstRun.abort();
  settleStart(fileUri);
  expect(await transfer.run(createSignal())).toBeNull();
  expect(nativeTask.start).toHaveBeenCalledTimes(1);
  expect(nativeTask.resume).not.toHaveBeenCalled();
});

test('dispose cancels and releases the task', async () => {
  const { transfer, nativeTask } = await startPendingTransfer();
  transfer.dispose();
  expect(nativeTask.cancel).toHaveBeenCalledTimes(1);
  expect(nativeTask.release).toHaveBeenCalledTimes(1);
});

test('an abort after dispose does not pause the task', async () => {
  const { transfer, nativeTask, firstRun } = await startPendingTransfer();
  transfer.dispose();
  firstRun.abort();
  expect(nativeTask.pause).not.toHaveBeenCalled();
});

test.each([
  ['HTTP 404', 'notFound'],
  ['server returned HTTP 404', 'notFound'],
  ['HTTP 503', 'server'],
  ['HTTP 416', null],
  ['write failed: ENOSPC (No space left on device)', 'diskFull'],
  ['Failed to move downloaded file: permission denied', 'storage'],
  ['unexpected end of stream', 'network'],
])('the native failure "%s" resolves as %p', async (reason, expectedError) => {
  const { transfer, nativeTask } = createMockedTransfer();
  nativeTask.start.mockRejectedValue(new Error(`Unable to download a file: ${reason}`));
  expect(await transfer.run(createSignal())).toBe(expectedError);
});
