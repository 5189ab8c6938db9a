import { audioBook, freeTracks } from '@/__tests__/support/audio-book';
import { createDoneDownload, createQueuedDownload, indexDownloads } from '@/lib/downloads/download';
import { getDownloadStatus, getUsedBytes } from '@/lib/downloads/download-status';

const [first, second, third] = freeTracks;

test('getDownloadStatus returns none without a record', () => {
  expect(getDownloadStatus(undefined, 'wifi', true)).toBe('none');
});

test.each([
  ['wifi', true, 'queued'],
  ['cellular', false, 'queued'],
  ['cellular', true, 'waitingForWifi'],
  ['offline', true, 'waitingForConnection'],
  ['offline', false, 'waitingForConnection'],
] as const)('a queued record on %s with wifiOnly %p is %s', (connection, wifiOnly, expected) => {
  expect(getDownloadStatus(createQueuedDownload(first), connection, wifiOnly)).toBe(expected);
});

test.each(['paused', 'done', 'failed'] as const)(
  'a %s record keeps its status offline',
  (state) => {
    const download = { ...createQueuedDownload(first), state };
    expect(getDownloadStatus(download, 'offline', true)).toBe(state);
  },
);

test('getUsedBytes sums the completed downloads only', () => {
  const downloads = indexDownloads([
    createDoneDownload(first),
    createDoneDownload(second),
    createQueuedDownload(third),
  ]);
  expect(getUsedBytes(audioBook, downloads)).toBe(first.bytes + second.bytes);
});
