import { isPoemAccessible } from '@/lib/access/access';
import type { Entitlement } from '@/lib/access/entitlement';
import type { Book } from '@/lib/book/book';
import type { AudioTrack } from '@/lib/book/book-package';
import type { Connection } from '@/lib/network/connection';
import type { Settings } from '@/lib/settings/settings';
import { createValueStore, type ReadonlyStore, type ValueStore } from '@/lib/store/store';
import { type AudioFiles, tryRemoveFile } from './audio-files';
import {
  changeDownloadState,
  createDoneDownload,
  createFailedDownload,
  createQueuedDownload,
  type Download,
  type DownloadsById,
  indexDownloads,
} from './download';
import { createDownloadJob, type DownloadJob } from './download-job';
import {
  requeueNetworkFailures,
  requeueRunningDownloads,
  startQueuedDownloads,
} from './download-schedule';
import { isTransferAllowed } from './download-status';
import { reconcileDownloads } from './reconcile-downloads';

interface DownloadQueueDependencies {
  book: Book;
  files: AudioFiles;
  /** The persisted records. They are replaced when a state changes, never on progress. */
  records: ValueStore<Download[]>;
  settings: ReadonlyStore<Settings>;
  entitlement: ReadonlyStore<Entitlement>;
  connection: ReadonlyStore<Connection>;
  getDownloadUrl(track: AudioTrack): string;
}

export interface DownloadQueue extends ReadonlyStore<DownloadsById> {
  /** Also resumes paused tracks and retries failed ones. Ignores locked and done tracks. */
  enqueue(tracks: AudioTrack[]): void;
  pause(audioId: string): void;
  /** Cancels the job, and deletes the file and the record. */
  remove(audioId: string): void;
  removeAll(): void;
  findLocalUri(track: AudioTrack): string | null;
  /** Reconciles the records with the disk and runs jobs until the returned teardown is called. */
  start(): () => void;
}

export function createDownloadQueue(dependencies: DownloadQueueDependencies): DownloadQueue {
  const { book, files, records, settings, entitlement, connection } = dependencies;
  const { replaceState, ...store } = createValueStore(indexDownloads(records.getState()));
  const jobs = new Map<string, DownloadJob>();
  let isStarted = false;

  function listDownloads(): Download[] {
    return [...store.getState().values()];
  }

  function isTrackAccessible(track: AudioTrack | undefined): boolean {
    return track !== undefined && isPoemAccessible(book, track.poemId, entitlement.getState());
  }

  /** Every state change passes through here: the records are scheduled, then the jobs follow. */
  function commitDownloads(downloads: Download[]): void {
    const canRun =
      isStarted && isTransferAllowed(connection.getState(), settings.getState().wifiOnly);
    const scheduled = canRun ? startQueuedDownloads(downloads) : requeueRunningDownloads(downloads);
    if (!hasSameRecords(store.getState(), scheduled)) {
      replaceState(indexDownloads(scheduled));
      records.replaceState(listDownloads());
    }
    synchronizeJobs();
  }

  /** A new record joins the end of the queue, and an existing one keeps its index. */
  function upsertDownloads(downloads: Download[]): void {
    commitDownloads([...indexDownloads([...listDownloads(), ...downloads]).values()]);
  }

  function synchronizeJobs(): void {
    for (const [audioId, job] of jobs) {
      const state = store.getState().get(audioId)?.state;
      if (state === 'queued' || state === 'paused') job.suspend();
      else if (state !== 'downloading') disposeJob(audioId);
    }
    for (const { audioId, state } of listDownloads()) {
      const track = book.findTrack(audioId);
      if (track && state === 'downloading') (jobs.get(audioId) ?? addJob(track)).run();
    }
  }

  function addJob(track: AudioTrack): DownloadJob {
    const job = createDownloadJob({
      track,
      url: dependencies.getDownloadUrl(track),
      files,
      onProgress: (progress) => publishProgress(track.id, progress),
      onSettled: (error) =>
        upsertDownloads([error ? createFailedDownload(track, error) : createDoneDownload(track)]),
    });
    jobs.set(track.id, job);
    return job;
  }

  function disposeJob(audioId: string): void {
    jobs.get(audioId)?.dispose();
    jobs.delete(audioId);
  }

  function publishProgress(audioId: string, progress: number): void {
    const download = store.getState().get(audioId);
    if (download === undefined || download.progress === progress) return;
    replaceState(new Map(store.getState()).set(audioId, { ...download, progress }));
  }

  function enqueue(tracks: AudioTrack[]): void {
    const downloads = tracks.filter(isTrackAccessible).map((track) => {
      const download = store.getState().get(track.id) ?? createQueuedDownload(track);
      const isStopped = download.state === 'paused' || download.state === 'failed';
      return isStopped ? changeDownloadState(download, 'queued') : download;
    });
    upsertDownloads(downloads);
  }

  function pause(audioId: string): void {
    const download = store.getState().get(audioId);
    if (download?.state === 'queued' || download?.state === 'downloading') {
      upsertDownloads([changeDownloadState(download, 'paused')]);
    }
  }

  /** A file that cannot be deleted keeps its record, so its size stays in the total. */
  function removeDownloads(shouldRemove: (download: Download) => boolean): void {
    const remainingDownloads = new Map(store.getState());
    for (const { audioId, localPath } of listDownloads().filter(shouldRemove)) {
      if (localPath === null || tryRemoveFile(files, localPath)) remainingDownloads.delete(audioId);
    }
    commitDownloads([...remainingDownloads.values()]);
  }

  function isLockedJob({ audioId, state }: Download): boolean {
    return state !== 'done' && !isTrackAccessible(book.findTrack(audioId));
  }

  function findLocalUri(track: AudioTrack): string | null {
    const download = store.getState().get(track.id);
    if (download?.sha256 !== track.sha256 || download.localPath === null) return null;
    return files.findUri(download.localPath);
  }

  /**
   * The sockets of the previous network are closed, and their errors arrive either before or after
   * this event. Both orders requeue the job.
   */
  function handleConnectionChange(): void {
    for (const job of jobs.values()) job.suspend();
    commitDownloads(requeueNetworkFailures(listDownloads()));
  }

  function start(): () => void {
    const downloads = reconcileDownloads(book, records.getState(), files);
    isStarted = true;
    commitDownloads(downloads.filter((download) => !isLockedJob(download)));
    const unsubscribers = [
      settings.subscribe(() => commitDownloads(listDownloads())),
      entitlement.subscribe(() => removeDownloads(isLockedJob)),
      connection.subscribe(handleConnectionChange),
    ];
    return () => {
      isStarted = false;
      for (const unsubscribe of unsubscribers) unsubscribe();
      for (const audioId of jobs.keys()) disposeJob(audioId);
    };
  }

  return {
    ...store,
    enqueue,
    pause,
    remove: (audioId) => removeDownloads((download) => download.audioId === audioId),
    removeAll: () => removeDownloads(() => true),
    findLocalUri,
    start,
  };
}

function hasSameRecords(downloadsById: DownloadsById, downloads: Download[]): boolean {
  return (
    downloadsById.size === downloads.length &&
    downloads.every((download) => downloadsById.get(download.audioId) === download)
  );
}
