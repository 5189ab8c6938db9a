import type { AudioTrack } from '@/lib/book/book-package';
import { createStallTimer } from '@/lib/timers/stall-timer';
import { type AudioFiles, tryRemoveFile } from './audio-files';
import type { DownloadError } from './download';
import { createTemporaryPath, getLocalPath } from './download-paths';

interface DownloadJobOptions {
  track: AudioTrack;
  url: string;
  files: AudioFiles;
  /** `progress` is between 0 and 1, rounded down to a whole percent. */
  onProgress(progress: number): void;
  /** `error` is null when the verified file is at its final path. */
  onSettled(error: DownloadError | null): void;
}

/** Transfers, verifies and moves one file. It calls back only while running, and asynchronously. */
export interface DownloadJob {
  /** Starts or resumes the job. Does nothing when it is running. */
  run(): void;
  /** Stops the job and keeps the received bytes. */
  suspend(): void;
  /** Stops the job and removes its temporary file. */
  dispose(): void;
}

export function createDownloadJob(options: DownloadJobOptions): DownloadJob {
  const { track, url, files, onProgress, onSettled } = options;
  const temporaryPath = createTemporaryPath(track);
  const transfer = files.createTransfer({ url, path: temporaryPath, onProgress: handleProgress });
  const stallTimer = createStallTimer(() => onSettled('timeout'));
  let currentRun: AbortController | null = null;
  let remainingBytes = track.bytes;

  function handleProgress(receivedBytes: number): void {
    if (currentRun === null) return;
    remainingBytes = track.bytes - receivedBytes;
    // A body longer than the track cannot match its sha256, and must not fill the disk.
    if (remainingBytes < 0) {
      onSettled('checksum');
      return;
    }
    stallTimer.restart();
    onProgress(Math.floor((receivedBytes * 100) / track.bytes) / 100);
  }

  function isDiskFull(): boolean {
    return files.getFreeBytes() < remainingBytes;
  }

  async function transferFile(signal: AbortSignal): Promise<DownloadError | null> {
    if (isDiskFull()) return 'diskFull';
    stallTimer.restart();
    const error = await transfer.run(signal);
    // The platforms report a failed write with the same error code as a failed connection.
    return error === 'network' && isDiskFull() ? 'diskFull' : error;
  }

  async function downloadFile(signal: AbortSignal): Promise<DownloadError | null> {
    const error = await transferFile(signal);
    if (error !== null || signal.aborted) return error;
    stallTimer.stop();
    return (await files.computeSha256(temporaryPath)) === track.sha256 ? null : 'checksum';
  }

  function moveToFinalPath(): DownloadError | null {
    try {
      files.moveFile(temporaryPath, getLocalPath(track));
      return null;
    } catch {
      return 'storage';
    }
  }

  async function run(): Promise<void> {
    if (currentRun !== null) return;
    currentRun = new AbortController();
    const { signal } = currentRun;
    const error = await downloadFile(signal).catch((): DownloadError => 'storage');
    if (!signal.aborted) onSettled(error ?? moveToFinalPath());
  }

  function suspend(): void {
    stallTimer.stop();
    currentRun?.abort();
    currentRun = null;
  }

  function dispose(): void {
    transfer.dispose();
    suspend();
    // A file that cannot be removed now is removed as an orphan at the next launch.
    tryRemoveFile(files, temporaryPath);
  }

  return { run, suspend, dispose };
}
