import type { Book } from '@/lib/book/book';
import type { Connection } from '@/lib/network/connection';
import type { Download, DownloadsById } from './download';

export type DownloadStatus =
  | 'none'
  | 'queued'
  | 'waitingForWifi'
  | 'waitingForConnection'
  | 'downloading'
  | 'paused'
  | 'done'
  | 'failed';

export function isTransferAllowed(connection: Connection, wifiOnly: boolean): boolean {
  return connection === 'wifi' || (connection === 'cellular' && !wifiOnly);
}

export function getDownloadStatus(
  download: Download | undefined,
  connection: Connection,
  wifiOnly: boolean,
): DownloadStatus {
  if (download === undefined) return 'none';
  if (download.state !== 'queued' || isTransferAllowed(connection, wifiOnly)) return download.state;
  return connection === 'offline' ? 'waitingForConnection' : 'waitingForWifi';
}

/** Returns the total size of the completed downloads. */
export function getUsedBytes(book: Book, downloads: DownloadsById): number {
  return book.audioTracks
    .filter((track) => downloads.get(track.id)?.state === 'done')
    .reduce((totalBytes, track) => totalBytes + track.bytes, 0);
}
