import type { AudioTrack } from '@/lib/book/book-package';
import type { DownloadQueue } from '@/lib/downloads/download-queue';
import type { DownloadStatus } from '@/lib/downloads/download-status';

export type DownloadAction = 'download' | 'cancel' | 'pause' | 'resume' | 'retry' | 'delete';

export const PRIMARY_ACTIONS: Record<DownloadStatus, DownloadAction> = {
  none: 'download',
  queued: 'cancel',
  waitingForWifi: 'cancel',
  waitingForConnection: 'cancel',
  downloading: 'pause',
  paused: 'resume',
  failed: 'retry',
  done: 'delete',
};

export function runDownloadAction(
  queue: DownloadQueue,
  track: AudioTrack,
  action: DownloadAction,
): void {
  if (action === 'pause') queue.pause(track.id);
  else if (action === 'cancel' || action === 'delete') queue.remove(track.id);
  else queue.enqueue([track]);
}
