import { audioBook, freeTracks, paidTracks } from '@/__tests__/support/audio-book';
import { startFakeQueue } from '@/__tests__/support/download-harness';
import { createFakeAudioFiles } from '@/__tests__/support/fake-audio-files';
import {
  createDoneDownload,
  createFailedDownload,
  createQueuedDownload,
} from '@/lib/downloads/download';
import { getLocalPath, getPartialPath } from '@/lib/downloads/download-paths';
import { reconcileDownloads } from '@/lib/downloads/reconcile-downloads';

const [track, otherTrack] = freeTracks;
let files = createFakeAudioFiles();

beforeEach(() => {
  files = createFakeAudioFiles();
});

test('reconcileDownloads keeps a partial file and its record', () => {
  files.addPartialFile(track, 0.4);
  const records = [createFailedDownload(track, 'network')];
  expect(reconcileDownloads(audioBook, records, files)).toEqual(records);
  expect(files.listFiles()).toEqual([{ path: getPartialPath(track), bytes: 400 }]);
});

test.each([
  ['no record', []],
  ['a done record', [createDoneDownload(track)]],
])('reconcileDownloads lists a partial file that has %s as paused', (_description, records) => {
  files.addPartialFile(track, 1);
  expect(reconcileDownloads(audioBook, records, files)).toMatchObject([
    { audioId: track.id, state: 'paused' },
  ]);
});

test('reconcileDownloads drops a queued record whose sha256 changed', () => {
  const record = createQueuedDownload({ ...track, sha256: 'a'.repeat(64) });
  expect(reconcileDownloads(audioBook, [record], files)).toEqual([]);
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

test.each([
  ['whose sha256 changed', getPartialPath({ ...track, sha256: 'a'.repeat(64) })],
  ['that version 1.0.0 left', `${getLocalPath(track)}.1.part`],
])('reconcileDownloads removes a partial file %s', (_description, path) => {
  files.addFile(path, track);
  expect(reconcileDownloads(audioBook, [], files)).toEqual([]);
  expect(files.listFiles()).toEqual([]);
});

test('reconcileDownloads removes the partial file of a complete track', () => {
  files.addTrackFile(track);
  files.addPartialFile(track, 0.4);
  reconcileDownloads(audioBook, [], files);
  expect(files.listFiles()).toEqual([{ path: getLocalPath(track), bytes: 1000 }]);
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

test('a launch writes nothing when the records agree with the disk', () => {
  const storedRecords = [createDoneDownload(track), createFailedDownload(otherTrack, 'server')];
  const { records } = startFakeQueue({ records: storedRecords, localTracks: [track] });
  expect(records.getState()).toBe(storedRecords);
});

test('a launch drops the stored jobs of locked tracks', () => {
  const tracks = [paidTracks[0], track];
  const { getStates } = startFakeQueue({
    records: tracks.map(createQueuedDownload),
    isFull: false,
  });
  expect(getStates(tracks)).toEqual(['none', 'downloading']);
});
