import { useStore } from 'zustand';
import { useBook } from '@/contexts/BookContext';
import { useDownloadQueue } from '@/contexts/DownloadsContext';
import { useShowNotice } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import type { AudioTrack } from '@/lib/book/book-package';
import { type DownloadError, findDownload } from '@/lib/downloads/download';
import type { DownloadAction } from '@/lib/downloads/download-actions';
import {
  type DownloadStatus,
  getDownloadStatus,
  getReceivedPercent,
  getUsedBytes,
  getWaitingStatus,
  type WaitingStatus,
} from '@/lib/downloads/download-status';
import { t } from '@/locales/i18n';
import { useSetting } from './use-setting';

export interface DownloadView {
  status: DownloadStatus;
  /** The received part of an unfinished download, from 0 to 100. */
  percent: number;
  error: DownloadError | null;
}

export function useDownload(audioId: string): DownloadView {
  const queue = useDownloadQueue();
  const track = useBook().findTrack(audioId);
  const download = useStore(queue, (downloads) => findDownload(downloads, audioId));
  const percent = useStore(queue.receivedBytes, (receivedBytes) =>
    track ? getReceivedPercent(track, receivedBytes) : 0,
  );
  const status = getDownloadStatus(download, useWaitingStatus());
  return { status, percent, error: download?.error ?? null };
}

export function useWaitingStatus(): WaitingStatus | null {
  const connection = useStore(useServices().connection);
  const [wifiOnly] = useSetting('wifiOnly');
  return getWaitingStatus(connection, wifiOnly);
}

export function useUsedBytes(tracks: AudioTrack[]): number {
  const queue = useDownloadQueue();
  const downloads = useStore(queue);
  return useStore(queue.receivedBytes, (bytes) => getUsedBytes(tracks, downloads, bytes));
}

/** Returns a function that removes the downloads of `tracks`, with a notice if a file remains. */
export function useRemoveDownloads(): (tracks: AudioTrack[]) => void {
  const queue = useDownloadQueue();
  const showNotice = useShowNotice();
  return (tracks) => {
    const failureCount = queue.removeDownloads(tracks).length;
    if (failureCount > 0) showNotice(t('downloads.deleteFailed', { total: failureCount }));
  };
}

export function useRunDownloadAction(track: AudioTrack): (action: DownloadAction) => void {
  const queue = useDownloadQueue();
  const removeDownloads = useRemoveDownloads();
  return (action) => {
    if (action === 'pause') queue.pauseDownloads([track]);
    else if (action === 'cancel' || action === 'delete') removeDownloads([track]);
    else queue.enqueueDownloads([track]);
  };
}
