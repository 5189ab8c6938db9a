import { audioBook, freeTracks, paidTracks } from '@/__tests__/support/audio-book';
import { startFakeQueue } from '@/__tests__/support/download-harness';
import { createFakeAudioFiles } from '@/__tests__/support/fake-audio-files';
import {
  createDoneDownload,
  createFailedDownload,
  createQueuedDownload,
} from '@/lib/downloads/download';
import { createTemporaryPath, getLocalPath } from '@/lib/downloads/download-paths';
import { reconcileDownloads } from '@/lib/downloads/reconcile-downloads';

const [track, otherTrack] = freeTracks;
let files = createFakeAudioFiles();

beforeEach(() => {
  files = createFakeAudioFiles();
});

test.each([
  ['downloading', 'queued'],
  ['paused', 'paused'],
] as const)('reconcileDownloads turns a %s record into a %s one at 0', (state, expectedState) => {
  const record = { ...createQueuedDownload(track), state, progress: 0.4 };
  expect(reconcileDownloads(audioBook, [record], files)).toMatchObject([
    { state: expectedState, progress: 0 },
  ]);
});

test('reconcileDownloads drops a done record whose file is missing', () => {
  expect(reconcileDownloads(audioBook, [createDoneDownload(track)], files)).toEqual([]);
});

test.each([
  ['whose sha256 changed', { ...track, sha256: 'a'.repeat(64) }],
  ['that left the package', { ...track, id: 'removed' }],
  ['whose file is truncated', { ...track, bytes: track.bytes - 1 }],
])('reconcileDownloads drops the record and file of a track %s', (_description, storedTrack) => {
  files.addTrackFile(storedTrack);
  expect(reconcileDownloads(audioBook, [createDoneDownload(storedTrack)], files)).toEqual([]);
  expect(files.listFiles()).toEqual([]);
});

test('reconcileDownloads removes a temporary file, even one of the full size', () => {
  files.addFile(createTemporaryPath(track), track);
  expect(reconcileDownloads(audioBook, [], files)).toEqual([]);
  expect(files.listFiles()).toEqual([]);
});

test.each([
  ['no record', []],
  ['an unfinished record', [createQueuedDownload(track)]],
])('reconcileDownloads adopts a complete file that has %s', (_description, records) => {
  files.addTrackFile(track);
  expect(reconcileDownloads(audioBook, records, files)).toMatchObject([
    { audioId: track.id, state: 'done', localPath: getLocalPath(track) },
  ]);
  expect(files.listFiles()).toHaveLength(1);
});

test('reconcileDownloads keeps the done records when the directory cannot be listed', () => {
  jest.spyOn(files, 'listFiles').mockImplementation(() => {
    throw new Error('EIO');
  });
  const records = [createDoneDownload(track)];
  expect(reconcileDownloads(audioBook, records, files)).toEqual(records);
});

test('start writes nothing when the records agree with the disk', () => {
  const storedRecords = [createDoneDownload(track), createFailedDownload(otherTrack, 'server')];
  const { records } = startFakeQueue({ records: storedRecords, localTracks: [track] });
  expect(records.getState()).toBe(storedRecords);
});

test('start drops the stored jobs of locked tracks', () => {
  const tracks = [paidTracks[0], track];
  const { getStates } = startFakeQueue({
    records: tracks.map(createQueuedDownload),
    isFull: false,
  });
  expect(getStates(tracks)).toEqual(['none', 'downloading']);
});
