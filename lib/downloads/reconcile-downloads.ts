import type { Book } from '@/lib/book/book';
import { reportError } from '@/lib/errors/report-error';
import { type AudioFiles, type StoredFile, tryRemoveFile } from './audio-files';
import {
  changeDownloadState,
  createDoneDownload,
  createQueuedDownload,
  type Download,
  findDownload,
  upsertDownloads,
} from './download';
import { getLocalPath, getPartialPath } from './download-paths';

/**
 * Returns the records that agree with the package and the disk, and removes every file that belongs
 * to no track. A complete file is `done`, and a partial file without a record is `paused`.
 */
export function reconcileDownloads(book: Book, records: Download[], files: AudioFiles): Download[] {
  const currentRecords = records.filter(
    ({ audioId, sha256 }) => book.findTrack(audioId)?.sha256 === sha256,
  );
  const storedFiles = tryListFiles(files);
  if (storedFiles === null) return currentRecords;

  const bytesByPath = new Map(storedFiles.map(({ path, bytes }) => [path, bytes]));
  const completeTracks = book.audioTracks.filter(
    (track) => bytesByPath.get(getLocalPath(track)) === track.bytes,
  );
  const partialTracks = book.audioTracks.filter(
    (track) => bytesByPath.has(getPartialPath(track)) && !completeTracks.includes(track),
  );
  const trackPaths = [...completeTracks.map(getLocalPath), ...partialTracks.map(getPartialPath)];
  removeOrphanFiles(files, storedFiles, new Set(trackPaths));

  const completeIds = new Set(completeTracks.map(({ id }) => id));
  const keptRecords = currentRecords.filter(
    ({ audioId, state }) => state !== 'done' || completeIds.has(audioId),
  );
  return upsertDownloads(keptRecords, [
    ...completeTracks
      .filter((track) => findDownload(keptRecords, track.id)?.state !== 'done')
      .map(createDoneDownload),
    ...partialTracks
      .filter((track) => findDownload(keptRecords, track.id) === undefined)
      .map((track) => changeDownloadState(createQueuedDownload(track), 'paused')),
  ]);
}

function tryListFiles(files: AudioFiles): StoredFile[] | null {
  try {
    return files.listFiles();
  } catch (error) {
    reportError('list the audio files', error);
    return null;
  }
}

function removeOrphanFiles(
  files: AudioFiles,
  storedFiles: StoredFile[],
  trackPaths: ReadonlySet<string>,
): void {
  for (const { path } of storedFiles) {
    if (!trackPaths.has(path)) tryRemoveFile(files, path);
  }
}
