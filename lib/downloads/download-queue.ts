import { isPoemAccessible } from '@/lib/access/access';
import type { Entitlement } from '@/lib/access/entitlement';
import type { Book } from '@/lib/book/book';
import type { AudioTrack } from '@/lib/book/book-package';
import type { Connection } from '@/lib/network/connection';
import type { Settings } from '@/lib/settings/settings';
import type { ReadonlyStore, ValueStore } from '@/lib/store/store';
import { type AudioFiles, tryRemoveFile } from './audio-files';
import {
  changeDownloadState,
  createDoneDownload,
  createFailedDownload,
  createQueuedDownload,
  type Download,
  findDownload,
  isDownloadActive,
  isNetworkError,
  upsertDownloads,
} from './download';
import type { JobResult } from './download-job';
import { getPartialPath } from './download-paths';
import {
  requeueNetworkFailures,
  requeueRunningDownloads,
  startQueuedDownloads,
} from './download-schedule';
import { isTransferAllowed } from './download-status';
import { createJobRunner, type ReceivedBytes } from './job-runner';
import { reconcileDownloads } from './reconcile-downloads';

interface DownloadQueueDependencies {
  book: Book;
  files: AudioFiles;
  /** The persisted records, in queue order. They are the state of the queue. */
  records: ValueStore<Download[]>;
  settings: ReadonlyStore<Settings>;
  entitlement: ReadonlyStore<Entitlement>;
  connection: ReadonlyStore<Connection>;
  isAppActive: ReadonlyStore<boolean>;
  getDownloadUrl(track: AudioTrack): string;
}

export interface DownloadQueue extends ReadonlyStore<Download[]> {
  receivedBytes: ReadonlyStore<ReceivedBytes>;
  /** Also resumes paused tracks and retries failed ones. Ignores locked and done tracks. */
  enqueueDownloads(tracks: AudioTrack[]): void;
  /** Ignores tracks that are neither queued nor downloading. */
  pauseDownloads(tracks: AudioTrack[]): void;
  /** Returns the tracks whose file could not be deleted. Their records stay. */
  removeDownloads(tracks: AudioTrack[]): AudioTrack[];
  findLocalUri(track: AudioTrack): string | null;
  /** Reconciles the records with the disk and runs jobs until the returned teardown is called. */
  subscribeToDependencies(): () => void;
}

export function createDownloadQueue(dependencies: DownloadQueueDependencies): DownloadQueue {
  const { book, files, settings, entitlement, connection, isAppActive } = dependencies;
  const { replaceState, ...records } = dependencies.records;
  const { getDownloadUrl } = dependencies;
  const jobs = createJobRunner({ files, getDownloadUrl, onSettled: handleJobResult });
  /** While `suspended`, the running jobs continue and no other starts. */
  let queueStatus: 'stopped' | 'running' | 'suspended' = 'stopped';

  function findRecord(track: AudioTrack): Download | undefined {
    return findDownload(records.getState(), track.id);
  }

  function listTracks(predicate: (download: Download) => boolean): AudioTrack[] {
    const downloads = records.getState().filter(predicate);
    return downloads.flatMap(({ audioId }) => book.findTrack(audioId) ?? []);
  }

  function isTrackAccessible(track: AudioTrack): boolean {
    return isPoemAccessible(book, track.poemId, entitlement.getState());
  }

  function scheduleDownloads(downloads: Download[]): Download[] {
    const isAllowed = isTransferAllowed(connection.getState(), settings.getState().wifiOnly);
    if (queueStatus === 'stopped' || !isAllowed) return requeueRunningDownloads(downloads);
    return queueStatus === 'suspended' ? downloads : startQueuedDownloads(downloads);
  }

  /** The only writer of `records`: schedules `downloads`, then starts and aborts jobs to match. */
  function commitDownloads(downloads: Download[]): void {
    const scheduled = scheduleDownloads(downloads);
    if (!hasSameRecords(records.getState(), scheduled)) replaceState(scheduled);
    jobs.setRunningTracks(listTracks(({ state }) => state === 'downloading'));
  }

  function commitChanges(changedDownloads: Download[]): void {
    commitDownloads(upsertDownloads(records.getState(), changedDownloads));
  }

  function handleJobResult(track: AudioTrack, result: JobResult): void {
    if (queueStatus === 'stopped') return;
    if (result === 'done') {
      commitChanges([createDoneDownload(track)]);
    } else if (result === 'aborted') {
      // A stopping transfer can write its partial file again after `removeDownloads` deleted it.
      if (findRecord(track) === undefined) tryRemoveFile(files, getPartialPath(track));
      commitDownloads(records.getState());
    } else if (isNetworkError(result) && !isAppActive.getState()) {
      // Android 15 blocks the network of a background app, with no connection event.
      queueStatus = 'suspended';
      commitChanges([createQueuedDownload(track)]);
    } else {
      commitChanges([createFailedDownload(track, result)]);
    }
  }

  function enqueueDownloads(tracks: AudioTrack[]): void {
    const downloads = tracks.filter(isTrackAccessible).map((track) => {
      const download = findRecord(track) ?? createQueuedDownload(track);
      const isStopped = download.state === 'paused' || download.state === 'failed';
      return isStopped ? changeDownloadState(download, 'queued') : download;
    });
    commitChanges(downloads);
  }

  function pauseDownloads(tracks: AudioTrack[]): void {
    const downloads = tracks.flatMap((track) => findRecord(track) ?? []).filter(isDownloadActive);
    commitChanges(downloads.map((download) => changeDownloadState(download, 'paused')));
  }

  function removeDownloads(tracks: AudioTrack[]): AudioTrack[] {
    const removedIds = new Set<string>();
    for (const track of tracks) {
      const path = findRecord(track)?.localPath ?? getPartialPath(track);
      if (tryRemoveFile(files, path)) removedIds.add(track.id);
      jobs.measurePartialFile(track);
    }
    commitDownloads(records.getState().filter(({ audioId }) => !removedIds.has(audioId)));
    const remainingTracks = tracks.filter((track) => !removedIds.has(track.id));
    pauseDownloads(remainingTracks);
    return remainingTracks;
  }

  function listUnfinishedTracks(): AudioTrack[] {
    return listTracks(({ state }) => state !== 'done');
  }

  function cancelLockedDownloads(): void {
    removeDownloads(listUnfinishedTracks().filter((track) => !isTrackAccessible(track)));
  }

  function findLocalUri(track: AudioTrack): string | null {
    const localPath = findRecord(track)?.localPath;
    return localPath ? files.findUri(localPath) : null;
  }

  /**
   * A change of network and time in the background both close sockets, whose errors arrive either
   * before or after the event that reports the change. Both orders continue the download.
   */
  function reconnectTransfers(): void {
    queueStatus = 'running';
    jobs.setRunningTracks([]);
    commitDownloads(requeueNetworkFailures(records.getState()));
  }

  function subscribeToDependencies(): () => void {
    commitDownloads(reconcileDownloads(book, records.getState(), files));
    cancelLockedDownloads();
    for (const track of listUnfinishedTracks()) jobs.measurePartialFile(track);
    queueStatus = 'running';
    commitDownloads(records.getState());
    const unsubscribers = [
      settings.subscribe(() => commitDownloads(records.getState())),
      entitlement.subscribe(cancelLockedDownloads),
      connection.subscribe(reconnectTransfers),
      isAppActive.subscribe((isActive) => {
        if (isActive) reconnectTransfers();
      }),
    ];
    return () => {
      queueStatus = 'stopped';
      for (const unsubscribe of unsubscribers) unsubscribe();
      jobs.setRunningTracks([]);
    };
  }

  return {
    ...records,
    receivedBytes: jobs.receivedBytes,
    enqueueDownloads,
    pauseDownloads,
    removeDownloads,
    findLocalUri,
    subscribeToDependencies,
  };
}

function hasSameRecords(first: Download[], second: Download[]): boolean {
  return first.length === second.length && first.every((record, index) => record === second[index]);
}
