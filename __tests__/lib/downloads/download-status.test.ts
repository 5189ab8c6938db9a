import { freeTracks } from '@/__tests__/support/audio-book';
import { createDoneDownload, createQueuedDownload } from '@/lib/downloads/download';
import {
  getDownloadStatus,
  getReceivedPercent,
  getUsedBytes,
  getWaitingStatus,
} from '@/lib/downloads/download-status';

const [first, second, third] = freeTracks;

test('getDownloadStatus returns none without a record', () => {
  expect(getDownloadStatus(undefined, null)).toBe('none');
});

test.each([
  ['wifi', true, 'queued'],
  ['cellular', false, 'queued'],
  ['cellular', true, 'waitingForWifi'],
  ['offline', true, 'waitingForConnection'],
  ['offline', false, 'waitingForConnection'],
] as const)('a queued record on %s with wifiOnly %p is %s', (connection, wifiOnly, expected) => {
  expect(
    getDownloadStatus(createQueuedDownload(first), getWaitingStatus(connection, wifiOnly)),
  ).toBe(expected);
});

test.each(['paused', 'done', 'failed'] as const)(
  'a %s record keeps its status offline',
  (state) => {
    const download = { ...createQueuedDownload(first), state };
    expect(getDownloadStatus(download, 'waitingForConnection')).toBe(state);
  },
);

test.each([
  [0, 0],
  [290, 29],
  [999, 99],
  [1000, 100],
  [1500, 100],
])('getReceivedPercent of %i of 1,000 bytes is %i', (bytes, expectedPercent) => {
  expect(getReceivedPercent(first, { [first.id]: bytes })).toBe(expectedPercent);
});

test('getUsedBytes sums the complete and the partial files', () => {
  const downloads = [createDoneDownload(first), ...[second, third].map(createQueuedDownload)];
  expect(getUsedBytes([first, second, third], downloads, { [second.id]: 780 })).toBe(1780);
});

test('getUsedBytes leaves out the files of other tracks', () => {
  expect(getUsedBytes([third], [createDoneDownload(first)], { [second.id]: 780 })).toBe(0);
});
