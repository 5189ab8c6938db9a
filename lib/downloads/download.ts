import { z } from 'zod';
import type { AudioTrack } from '@/lib/book/book-package';
import { getLocalPath } from './download-paths';

export const downloadSchema = z.object({
  audioId: z.string(),
  /** The sha256 of the track when the record was created. A different one invalidates the file. */
  sha256: z.string(),
  /** A track without a record is in the state "none". */
  state: z.enum(['queued', 'downloading', 'paused', 'done', 'failed']),
  progress: z.number().min(0).max(1),
  /** Relative to the document directory, whose absolute path changes between iOS app updates. */
  localPath: z.string().nullable(),
  error: z
    .enum(['network', 'timeout', 'notFound', 'server', 'checksum', 'diskFull', 'storage'])
    .nullable(),
  updatedAt: z.iso.datetime(),
});

export type Download = z.infer<typeof downloadSchema>;
export type DownloadError = NonNullable<Download['error']>;
/** Keyed by `audioId`, in queue order. */
export type DownloadsById = ReadonlyMap<string, Download>;

export function createQueuedDownload(track: AudioTrack): Download {
  return {
    audioId: track.id,
    sha256: track.sha256,
    state: 'queued',
    progress: 0,
    localPath: null,
    error: null,
    updatedAt: new Date().toISOString(),
  };
}

export function createDoneDownload(track: AudioTrack): Download {
  const localPath = getLocalPath(track);
  return { ...createQueuedDownload(track), state: 'done', progress: 1, localPath };
}

export function createFailedDownload(track: AudioTrack, error: DownloadError): Download {
  return { ...createQueuedDownload(track), state: 'failed', error };
}

/** Returns `download` itself when it is already in `state`. */
export function changeDownloadState(
  download: Download,
  state: 'queued' | 'downloading' | 'paused',
): Download {
  if (download.state === state) return download;
  return { ...download, state, error: null, updatedAt: new Date().toISOString() };
}

export function indexDownloads(downloads: readonly Download[]): DownloadsById {
  return new Map(downloads.map((download) => [download.audioId, download]));
}
