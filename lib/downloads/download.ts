import { z } from 'zod';
import type { AudioTrack } from '@/lib/book/book-package';
import { getLocalPath } from './download-paths';

export const downloadSchema = z.object({
  audioId: z.string(),
  /** The sha256 of the track when the record was created. A different one invalidates the file. */
  sha256: z.string(),
  /** A track without a record is in the state "none". */
  state: z.enum(['queued', 'downloading', 'paused', 'done', 'failed']),
  /** Relative to the document directory, whose absolute path changes between iOS app updates. */
  localPath: z.string().nullable(),
  error: z
    .enum(['network', 'timeout', 'notFound', 'server', 'checksum', 'diskFull', 'storage'])
    .nullable(),
  updatedAt: z.iso.datetime(),
});

export type Download = z.infer<typeof downloadSchema>;
export type DownloadError = NonNullable<Download['error']>;

export function createQueuedDownload(track: AudioTrack): Download {
  return {
    audioId: track.id,
    sha256: track.sha256,
    state: 'queued',
    localPath: null,
    error: null,
    updatedAt: new Date().toISOString(),
  };
}

export function createDoneDownload(track: AudioTrack): Download {
  const localPath = getLocalPath(track);
  return { ...createQueuedDownload(track), state: 'done', localPath };
}

export function createFailedDownload(track: AudioTrack, error: DownloadError): Download {
  return { ...createQueuedDownload(track), state: 'failed', error };
}

export function changeDownloadState(
  download: Download,
  state: 'queued' | 'downloading' | 'paused',
): Download {
  return { ...download, state, error: null, updatedAt: new Date().toISOString() };
}

export function isDownloadActive({ state }: Download): boolean {
  return state === 'queued' || state === 'downloading';
}

export function isNetworkError(error: DownloadError | null): boolean {
  return error === 'network' || error === 'timeout';
}

export function findDownload(downloads: Download[], audioId: string): Download | undefined {
  return downloads.find((download) => download.audioId === audioId);
}

export function indexDownloads(downloads: Download[]): ReadonlyMap<string, Download> {
  return new Map(downloads.map((download) => [download.audioId, download]));
}

/** A new record is appended, and an existing one is replaced at its index. */
export function upsertDownloads(downloads: Download[], changedDownloads: Download[]): Download[] {
  return [...indexDownloads([...downloads, ...changedDownloads]).values()];
}
