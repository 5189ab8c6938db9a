import type { AudioTrack } from '@/lib/book/book-package';
import type { Connection } from '@/lib/network/connection';
import { type Download, indexDownloads } from './download';
import type { ReceivedBytes } from './job-runner';

export type WaitingStatus = 'waitingForWifi' | 'waitingForConnection';
export type DownloadStatus = 'none' | Download['state'] | WaitingStatus;

export function isTransferAllowed(connection: Connection, wifiOnly: boolean): boolean {
  return connection === 'wifi' || (connection === 'cellular' && !wifiOnly);
}

/** Returns null when transfers are allowed. */
export function getWaitingStatus(connection: Connection, wifiOnly: boolean): WaitingStatus | null {
  if (isTransferAllowed(connection, wifiOnly)) return null;
  return connection === 'offline' ? 'waitingForConnection' : 'waitingForWifi';
}

export function getDownloadStatus(
  download: Download | undefined,
  waitingStatus: WaitingStatus | null,
): DownloadStatus {
  if (download === undefined) return 'none';
  return download.state === 'queued' && waitingStatus !== null ? waitingStatus : download.state;
}

/** Rounds down, so that 100 means every byte. */
export function getReceivedPercent(track: AudioTrack, receivedBytes: ReceivedBytes): number {
  return Math.min(100, Math.floor(((receivedBytes[track.id] ?? 0) * 100) / track.bytes));
}

export function getTotalBytes(tracks: AudioTrack[]): number {
  return tracks.reduce((totalBytes, track) => totalBytes + track.bytes, 0);
}

/** Returns the size of the complete and partial files of `tracks`. */
export function getUsedBytes(
  tracks: AudioTrack[],
  downloads: Download[],
  receivedBytes: ReceivedBytes,
): number {
  const downloadsById = indexDownloads(downloads);
  return tracks.reduce((usedBytes, track) => {
    const isDone = downloadsById.get(track.id)?.state === 'done';
    return usedBytes + (isDone ? track.bytes : (receivedBytes[track.id] ?? 0));
  }, 0);
}
