import { type DownloadTask, File, Paths } from 'expo-file-system';
import {
  classifyHttpError,
  type Transfer,
  type TransferRequest,
} from '@/lib/downloads/audio-files';
import type { DownloadError } from '@/lib/downloads/download';

export function createDeviceTransfer({ url, path, onProgress }: TransferRequest): Transfer {
  let task: DownloadTask | null = null;
  let lastRun: Promise<DownloadError | null> = Promise.resolve(null);

  function dispose(): void {
    task?.cancel();
    task?.release();
    task = null;
  }

  function pauseTask(): void {
    if (task?.state === 'active') task.pause();
  }

  /** A task restarts when it has failed, or when it was paused before it had any resume data. */
  function resumeOrRestartTask(): Promise<File | null> {
    if (task?.state === 'paused' && task.savable().resumeData) return task.resumeAsync();
    dispose();
    task = File.createDownloadTask(url, new File(Paths.document, path), {
      sessionType: 'background',
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return task.downloadAsync();
  }

  async function runTask(signal: AbortSignal): Promise<DownloadError | null> {
    // A task can complete although a pause was requested.
    if (signal.aborted || task?.state === 'completed') return null;
    signal.addEventListener('abort', pauseTask);
    try {
      await resumeOrRestartTask();
      return null;
    } catch (error) {
      return classifyTaskError(error);
    }
  }

  function run(signal: AbortSignal): Promise<DownloadError | null> {
    // A pause is asynchronous: the task can resume only after its previous run has settled.
    lastRun = lastRun.then(() => runTask(signal));
    return lastRun;
  }

  return { run, dispose };
}

/** Every download failure has the same error code, so only the message gives the cause. */
function classifyTaskError(error: unknown): DownloadError | null {
  const message = String(error);
  const statusCode = /\bHTTP (\d{3})\b/.exec(message)?.[1];
  if (statusCode !== undefined) return classifyHttpError(Number(statusCode));
  if (/ENOSPC|No space left/.test(message)) return 'diskFull';
  return message.includes('Failed to move downloaded file') ? 'storage' : 'network';
}
