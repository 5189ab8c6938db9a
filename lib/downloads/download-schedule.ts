import { changeDownloadState, type Download, isNetworkError } from './download';

const MAX_RUNNING_DOWNLOADS = 2;

/** Starts the earliest queued downloads, up to `MAX_RUNNING_DOWNLOADS` running in all. */
export function startQueuedDownloads(downloads: Download[]): Download[] {
  const runningCount = downloads.filter(({ state }) => state === 'downloading').length;
  const startedDownloads = downloads
    .filter(({ state }) => state === 'queued')
    .slice(0, MAX_RUNNING_DOWNLOADS - runningCount);
  return downloads.map((download) =>
    startedDownloads.includes(download) ? changeDownloadState(download, 'downloading') : download,
  );
}

export function requeueRunningDownloads(downloads: Download[]): Download[] {
  return requeueDownloads(downloads, ({ state }) => state === 'downloading');
}

export function requeueNetworkFailures(downloads: Download[]): Download[] {
  return requeueDownloads(downloads, ({ error }) => isNetworkError(error));
}

function requeueDownloads(
  downloads: Download[],
  shouldRequeue: (download: Download) => boolean,
): Download[] {
  return downloads.map((download) =>
    shouldRequeue(download) ? changeDownloadState(download, 'queued') : download,
  );
}
