import type { AudioTrack } from '@/lib/book/book-package';
import { reportError } from '@/lib/errors/report-error';
import { createStallTimer } from '@/lib/timers/stall-timer';
import { type AudioFiles, type TransferRequest, tryRemoveFile } from './audio-files';
import type { DownloadError } from './download';
import { getLocalPath, getPartialPath } from './download-paths';

interface DownloadJob extends Omit<TransferRequest, 'path'> {
  track: AudioTrack;
  files: AudioFiles;
}

export type JobResult = 'done' | 'aborted' | DownloadError;

/**
 * Completes the partial file of `job.track`, verifies it and moves it to its final path. Of the
 * errors, only `checksum` removes the partial file. Never rejects.
 */
export async function runDownloadJob(job: DownloadJob): Promise<JobResult> {
  const { track, files, signal } = job;
  try {
    const error = (await completePartialFile(job)) ?? (await verifyPartialFile(job));
    if (signal.aborted) return 'aborted';
    if (error === 'checksum') tryRemoveFile(files, getPartialPath(track));
    if (error !== null) return error;
    files.moveFile(getPartialPath(track), getLocalPath(track));
    return 'done';
  } catch (error) {
    reportError(`store the file of audioId ${track.id}`, error);
    return signal.aborted ? 'aborted' : 'storage';
  }
}

async function completePartialFile(job: DownloadJob): Promise<DownloadError | null> {
  if (getMissingBytes(job) <= 0) return null;
  if (isDiskFull(job)) return 'diskFull';
  const error = await transferWithLimits(job);
  // The platforms report a failed write with the same error code as a failed connection.
  return error === 'network' && isDiskFull(job) ? 'diskFull' : error;
}

/** Stops the transfer when it stalls, or when its body is longer than the track. */
async function transferWithLimits(job: DownloadJob): Promise<DownloadError | null> {
  const { track, url, files, signal, onProgress } = job;
  const transfer = new AbortController();
  const stallTimer = createStallTimer(() => stopTransfer('timeout'));
  let limitError: DownloadError | null = null;

  function stopTransfer(error: DownloadError | null): void {
    limitError = error;
    transfer.abort();
  }

  function handleProgress(receivedBytes: number): void {
    stallTimer.restart();
    if (receivedBytes > track.bytes) stopTransfer('checksum');
    else onProgress(receivedBytes);
  }

  signal.addEventListener('abort', () => stopTransfer(null));
  stallTimer.restart();
  const path = getPartialPath(track);
  const transferError = await files
    .transferFile({ url, path, signal: transfer.signal, onProgress: handleProgress })
    .finally(stallTimer.stop);
  return limitError ?? transferError;
}

async function verifyPartialFile({
  track,
  files,
  signal,
}: DownloadJob): Promise<'checksum' | null> {
  if (signal.aborted) return null;
  return (await files.computeSha256(getPartialPath(track))) === track.sha256 ? null : 'checksum';
}

function getMissingBytes({ track, files }: DownloadJob): number {
  return track.bytes - files.getFileBytes(getPartialPath(track));
}

function isDiskFull(job: DownloadJob): boolean {
  return job.files.getFreeBytes() < getMissingBytes(job);
}
