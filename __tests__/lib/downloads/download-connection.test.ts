import { setImmediate as flushPromises } from 'node:timers/promises';
import { freeTracks } from '@/__tests__/support/audio-book';
import { startFakeQueue } from '@/__tests__/support/download-harness';

const tracks = freeTracks.slice(0, 3);
const [track] = tracks;

test('with wifiOnly, downloads wait on cellular and start when Wi-Fi connects', () => {
  const { queue, files, connection, getStates } = startFakeQueue({ connection: 'cellular' });
  queue.enqueueDownloads(tracks);
  expect(files.listRunningTransfers()).toEqual([]);
  connection.replaceState('wifi');
  expect(getStates(tracks)).toEqual(['downloading', 'downloading', 'queued']);
});

test.each([
  [false, true],
  [true, false],
])('on cellular, a change to wifiOnly %p sets isTransferring to %p', (wifiOnly, expected) => {
  const { queue, files, updateSettings } = startFakeQueue({
    connection: 'cellular',
    settings: { wifiOnly: !wifiOnly },
  });
  queue.enqueueDownloads([track]);
  updateSettings({ wifiOnly });
  expect(files.isTransferring(track)).toBe(expected);
});

test.each(['cellular', 'offline'] as const)('a running download waits while %s', (state) => {
  const { queue, files, connection, getStates } = startFakeQueue();
  queue.enqueueDownloads([track]);
  connection.replaceState(state);
  expect(getStates([track])).toEqual(['queued']);
  expect(files.isTransferring(track)).toBe(false);
});

test('a download continues when its socket error precedes the connection event', async () => {
  const { queue, files, connection, getDownload } = startFakeQueue();
  queue.enqueueDownloads([track]);
  await files.failTransfer(track, 'network');
  connection.replaceState('offline');
  expect(getDownload(track)).toMatchObject({ state: 'queued', error: null });
});

test('a change between two permitted connections reopens the running transfer', async () => {
  const { queue, files, connection } = startFakeQueue({ settings: { wifiOnly: false } });
  queue.enqueueDownloads([track]);
  const [wifiTransfer] = files.listRunningTransfers();
  connection.replaceState('cellular');
  await flushPromises();
  expect(files.listRunningTransfers()).toMatchObject([{ path: wifiTransfer.path }]);
  expect(files.listRunningTransfers()).not.toContain(wifiTransfer);
});

test('a connection change leaves paused downloads and other failures stopped', async () => {
  const { queue, files, connection, getStates } = startFakeQueue();
  queue.enqueueDownloads(tracks);
  await files.failTransfer(track, 'notFound');
  queue.pauseDownloads([tracks[1]]);
  connection.replaceState('offline');
  connection.replaceState('wifi');
  expect(getStates(tracks)).toEqual(['failed', 'paused', 'downloading']);
});
