import { array, assert, asyncProperty, constantFrom, tuple } from 'fast-check';
import { freeTracks, paidTracks } from '@/__tests__/support/audio-book';
import { startFakeQueue } from '@/__tests__/support/download-harness';
import type { AudioTrack } from '@/lib/book/book-package';
import { getLocalPath } from '@/lib/downloads/download-paths';
import { isTransferAllowed } from '@/lib/downloads/download-status';

type Harness = ReturnType<typeof startFakeQueue>;

const tracks = [...freeTracks.slice(0, 3), ...paidTracks.slice(0, 2)];

const actions: Record<string, (harness: Harness, track: AudioTrack) => unknown> = {
  enqueueTrack: ({ queue }, track) => queue.enqueue([track]),
  enqueueAll: ({ queue }) => queue.enqueue(tracks),
  pauseTrack: ({ queue }, track) => queue.pause(track.id),
  removeTrack: ({ queue }, track) => queue.remove(track.id),
  removeAll: ({ queue }) => queue.removeAll(),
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
  toggleWifiOnly: ({ settings, updateSettings }) =>
    updateSettings({ wifiOnly: !settings.getState().wifiOnly }),
  toggleEntitlement: ({ entitlement, setFullVersion }) =>
    setFullVersion(!entitlement.getState().full),
};

const steps = tuple(constantFrom(...Object.keys(actions)), constantFrom(...tracks));
const sequences = array(steps, { maxLength: 60, size: 'max' });
const runOptions = { seed: 1257, numRuns: 200 };

function expectValidSchedule({ files, connection, settings, records, queue, getStates }: Harness) {
  const states = getStates(tracks);
  const pendingCount = states.filter((state) => ['queued', 'downloading'].includes(state)).length;
  const limit = isTransferAllowed(connection.getState(), settings.getState().wifiOnly) ? 2 : 0;
  expect(files.listRunningTransfers()).toHaveLength(Math.min(pendingCount, limit));
  expect(tracks.map(files.isTransferring)).toEqual(states.map((state) => state === 'downloading'));
  expect(records.getState().map(({ state }) => state)).toEqual(
    [...queue.getState().values()].map(({ state }) => state),
  );
}

test('the queue runs jobs exactly up to the concurrency limit', async () => {
  await assert(
    asyncProperty(sequences, async (sequence) => {
      const harness = startFakeQueue();
      for (const [actionName, track] of sequence) {
        await actions[actionName](harness, track);
        expectValidSchedule(harness);
      }
      harness.stopQueue();
    }),
    runOptions,
  );
});

test('after any sequence every track can complete, and no temporary file remains', async () => {
  await assert(
    asyncProperty(sequences, async (sequence) => {
      const harness = startFakeQueue();
      const { queue, files, connection } = harness;
      // The actions are not awaited one by one, so commands overtake pending completions.
      await Promise.all(sequence.map(([actionName, track]) => actions[actionName](harness, track)));
      harness.setFullVersion(true);
      connection.replaceState('wifi');
      queue.enqueue(tracks);
      while (tracks.some(files.isTransferring)) {
        await files.completeTransfer(tracks.filter(files.isTransferring)[0]);
      }
      expect(harness.getStates(tracks)).toEqual(tracks.map(() => 'done'));
      const storedPaths = files.listFiles().map(({ path }) => path);
      expect(storedPaths.sort()).toEqual(tracks.map(getLocalPath).sort());
    }),
    runOptions,
  );
});
