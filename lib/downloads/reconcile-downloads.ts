import type { Book } from '@/lib/book/book';
import type { AudioTrack } from '@/lib/book/book-package';
import { type AudioFiles, type StoredFile, tryRemoveFile } from './audio-files';
import { createDoneDownload, type Download, indexDownloads } from './download';
import { getLocalPath } from './download-paths';
import { requeueRunningDownloads } from './download-schedule';

/**
 * Returns the records that agree with the package and the disk, and removes every file that is not
 * a complete track. A complete file sets the state `done`, with or without a record.
 */
export function reconcileDownloads(book: Book, records: Download[], files: AudioFiles): Download[] {
  const currentRecords = requeueRunningDownloads(records)
    .filter(({ audioId, sha256 }) => book.findTrack(audioId)?.sha256 === sha256)
    .map(resetPartialProgress);
  const storedFiles = tryListFiles(files);
  if (storedFiles === null) return currentRecords;

  const storedTracks = findStoredTracks(book, storedFiles);
  removeOrphanFiles(files, storedFiles, storedTracks);

  const recordsById = indexDownloads(currentRecords);
  const doneRecords = storedTracks.map((track) => {
    const record = recordsById.get(track.id);
    return record?.state === 'done' ? record : createDoneDownload(track);
  });
  const unfinishedRecords = currentRecords.filter(({ state }) => state !== 'done');
  return [...indexDownloads([...unfinishedRecords, ...doneRecords]).values()];
}

/** A transfer cannot resume after the process ends. */
function resetPartialProgress(download: Download): Download {
  const isPartial = download.state !== 'done' && download.progress > 0;
  return isPartial ? { ...download, progress: 0 } : download;
}

function tryListFiles(files: AudioFiles): StoredFile[] | null {
  try {
    return files.listFiles();
  } catch {
    return null;
  }
}

function findStoredTracks(book: Book, storedFiles: StoredFile[]): AudioTrack[] {
  const bytesByPath = new Map(storedFiles.map(({ path, bytes }) => [path, bytes]));
  return book.audioTracks.filter((track) => bytesByPath.get(getLocalPath(track)) === track.bytes);
}

function removeOrphanFiles(
  files: AudioFiles,
  storedFiles: StoredFile[],
  storedTracks: AudioTrack[],
): void {
  const trackPaths = new Set(storedTracks.map(getLocalPath));
  for (const { path } of storedFiles) {
    if (!trackPaths.has(path)) tryRemoveFile(files, path);
  }
}
