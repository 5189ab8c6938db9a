import { freeTracks } from '@/__tests__/support/audio-book';
import { startFakeQueue } from '@/__tests__/support/download-harness';

const tracks = freeTracks.slice(0, 3);
const [track] = tracks;

test('with wifiOnly, downloads wait on cellular and start when Wi-Fi connects', () => {
  const { queue, files, connection, getStates } = startFakeQueue({ connection: 'cellular' });
  queue.enqueue(tracks);
  expect(files.listRunningTransfers()).toEqual([]);
  connection.replaceState('wifi');
  expect(getStates(tracks)).toEqual(['downloading', 'downloading', 'queued']);
});

test('the wifiOnly setting starts and suspends downloads on cellular', () => {
  const { queue, files, updateSettings } = startFakeQueue({ connection: 'cellular' });
  queue.enqueue([track]);
  updateSettings({ wifiOnly: false });
  expect(files.isTransferring(track)).toBe(true);
  updateSettings({ wifiOnly: true });
  expect(files.isTransferring(track)).toBe(false);
});

test.each(['cellular', 'offline'] as const)(
  'a download waits while %s, then continues',
  (state) => {
    const { queue, files, connection, getDownload } = startFakeQueue();
    queue.enqueue([track]);
    files.emitProgress(track, 0.4);
    connection.replaceState(state);
    expect(getDownload(track)).toMatchObject({ state: 'queued', progress: 0.4 });
    connection.replaceState('wifi');
    expect(getDownload(track)).toMatchObject({ state: 'downloading', progress: 0.4 });
  },
);

test('a download continues when its socket error precedes the connection event', async () => {
  const { queue, files, connection, getDownload } = startFakeQueue();
  queue.enqueue([track]);
  await files.failTransfer(track, 'network');
  connection.replaceState('offline');
  expect(getDownload(track)).toMatchObject({ state: 'queued', error: null });
});

test('a change between two permitted connections reopens the running transfer', () => {
  const { queue, files, connection } = startFakeQueue({ settings: { wifiOnly: false } });
  queue.enqueue([track]);
  const [wifiTransfer] = files.listRunningTransfers();
  connection.replaceState('cellular');
  expect(files.listRunningTransfers()).toMatchObject([{ path: wifiTransfer.path }]);
  expect(files.listRunningTransfers()).not.toContain(wifiTransfer);
});

test('a connection change leaves paused downloads and other failures stopped', async () => {
  const { queue, files, connection, getStates } = startFakeQueue();
  queue.enqueue(tracks);
  await files.failTransfer(track, 'notFound');
  queue.pause(tracks[1].id);
  connection.replaceState('offline');
  connection.replaceState('wifi');
  expect(getStates(tracks)).toEqual(['failed', 'paused', 'downloading']);
});
