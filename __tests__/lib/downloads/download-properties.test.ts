import { setImmediate as flushPromises } from 'node:timers/promises';
import { array, assert, asyncProperty, constantFrom, tuple } from 'fast-check';
import { freeTracks, paidTracks } from '@/__tests__/support/audio-book';
import { startFakeQueue } from '@/__tests__/support/download-harness';
import type { AudioTrack } from '@/lib/book/book-package';
import { getLocalPath } from '@/lib/downloads/download-paths';
import { getUsedBytes, isTransferAllowed } from '@/lib/downloads/download-status';

type Harness = ReturnType<typeof startFakeQueue>;

const tracks = [...freeTracks.slice(0, 3), ...paidTracks.slice(0, 2)];

const actions: Record<string, (harness: Harness, track: AudioTrack) => unknown> = {
  enqueueTrack: ({ queue }, track) => queue.enqueueDownloads([track]),
  enqueueAll: ({ queue }) => queue.enqueueDownloads(tracks),
  pauseTrack: ({ queue }, track) => queue.pauseDownloads([track]),
  removeTrack: ({ queue }, track) => queue.removeDownloads([track]),
  removeAll: ({ queue }) => queue.removeDownloads(tracks),
  emitProgress: ({ files }, track) => files.isTransferring(track) && files.emitProgress(track, 0.5),
  completeTransfer: ({ files }, track) =>
    files.isTransferring(track) && files.completeTransfer(track),
  corruptTransfer: ({ files }, track) =>
    files.isTransferring(track) && files.completeTransfer(track, 'another digest'),
  failTransfer: ({ files }, track) =>
    files.isTransferring(track) && files.failTransfer(track, 'network'),
  connectWifi: ({ connection }) => connection.replaceState('wifi'),
  connectCellular: ({ connection }) => connection.replaceState('cellular'),
  dropConnection: ({ connection }) => connection.replaceState('offline'),
  toggleAppActive: ({ isAppActive }) => isAppActive.replaceState(!isAppActive.getState()),
  toggleWifiOnly: ({ settings, updateSettings }) =>
    updateSettings({ wifiOnly: !settings.getState().wifiOnly }),
  toggleEntitlement: ({ entitlement, setFullVersion }) =>
    setFullVersion(!entitlement.getState().full),
};

const steps = tuple(constantFrom(...Object.keys(actions)), constantFrom(...tracks));
const sequences = array(steps, { maxLength: 60, size: 'max' });
const runOptions = { seed: 1257, numRuns: 200 };

function expectValidSchedule({ files, connection, settings, isAppActive, getStates }: Harness) {
  const states = getStates(tracks);
  const pendingCount = states.filter((state) => ['queued', 'downloading'].includes(state)).length;
  const limit = isTransferAllowed(connection.getState(), settings.getState().wifiOnly) ? 2 : 0;
  const runningCount = files.listRunningTransfers().length;
  // A held queue runs fewer jobs.
  if (isAppActive.getState()) expect(runningCount).toBe(Math.min(pendingCount, limit));
  else expect(runningCount).toBeLessThanOrEqual(limit);
  expect(tracks.map(files.isTransferring)).toEqual(states.map((state) => state === 'downloading'));
}

function expectMeasuredSpace({ files, queue }: Harness) {
  const storedBytes = files.listFiles().reduce((totalBytes, { bytes }) => totalBytes + bytes, 0);
  expect(getUsedBytes(tracks, queue.getState(), queue.receivedBytes.getState())).toBe(storedBytes);
}

test.each([
  ['the queue runs jobs exactly up to the concurrency limit', expectValidSchedule],
  ['the used space is the size of the stored files', expectMeasuredSpace],
])('after each action, %s', async (_invariant, expectInvariant) => {
  await assert(
    asyncProperty(sequences, async (sequence) => {
      const harness = startFakeQueue();
      for (const [actionName, track] of sequence) {
        await actions[actionName](harness, track);
        await flushPromises();
        expectInvariant(harness);
      }
      harness.stopQueue();
    }),
    runOptions,
  );
});

async function completeDownloads({ queue, files }: Harness) {
  queue.enqueueDownloads(tracks);
  await flushPromises();
  while (tracks.some(files.isTransferring)) {
    await files.completeTransfer(tracks.filter(files.isTransferring)[0]);
  }
}

test('after any sequence every track can complete, and no partial file remains', async () => {
  await assert(
    asyncProperty(sequences, async (sequence) => {
      const harness = startFakeQueue();
      const { files, connection } = harness;
      // The actions are not awaited one by one, so commands overtake pending completions.
      await Promise.all(sequence.map(([actionName, track]) => actions[actionName](harness, track)));
      harness.setFullVersion(true);
      connection.replaceState('wifi');
      harness.isAppActive.replaceState(true);
      await completeDownloads(harness);
      // A corrupt file that was stopped before its verification fails in the first pass.
      await completeDownloads(harness);
      expect(harness.getStates(tracks)).toEqual(tracks.map(() => 'done'));
      const storedPaths = files.listFiles().map(({ path }) => path);
      expect(storedPaths.sort()).toEqual(tracks.map(getLocalPath).sort());
    }),
    runOptions,
  );
});
