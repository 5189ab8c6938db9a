import type { DownloadStatus } from './download-status';

export type DownloadAction = 'download' | 'pause' | 'resume' | 'retry' | 'cancel' | 'delete';

/**
 * The primary button keeps its position while its action changes, so it never discards received
 * bytes: a late or repeated tap loses nothing. A finished download has no primary action.
 */
export function getPrimaryAction(status: DownloadStatus, percent: number): DownloadAction | null {
  switch (status) {
    case 'none':
      return 'download';
    case 'queued':
    case 'waitingForWifi':
    case 'waitingForConnection':
      return percent > 0 ? 'pause' : 'cancel';
    case 'downloading':
      return 'pause';
    case 'paused':
      return 'resume';
    case 'failed':
      return 'retry';
    case 'done':
      return null;
  }
}

/** Returns the action that discards the bytes of a stopped or finished download. */
export function getDiscardAction(status: DownloadStatus): DownloadAction | null {
  if (status === 'done') return 'delete';
  return status === 'paused' || status === 'failed' ? 'cancel' : null;
}
