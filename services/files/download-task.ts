import { DownloadTask, type DownloadTaskOptions, File, Paths } from 'expo-file-system';
import { classifyHttpError, type TransferRequest } from '@/lib/downloads/audio-files';
import type { DownloadError } from '@/lib/downloads/download';
import { reportError } from '@/lib/errors/report-error';

/**
 * iOS settles a task's promise before it clears the task's fields on the main thread. `release`
 * clears the same fields on the JavaScript thread without a lock, and the race can crash the app.
 */
const RELEASE_DELAY_MS = 5000;

/**
 * The native task starts asynchronously and ignores an earlier pause, so a pause within this delay
 * is repeated at the first progress event. A later pause is never repeated, because on iOS a second
 * pause discards the resume data of the first.
 */
const MAX_START_DELAY_MS = 1000;

interface TaskResult {
  error: DownloadError | null;
  /** Continues the task. Only a paused task has it. */
  resumeData?: string;
}

/**
 * Runs one native task, from `resumeData` or from the first byte. An abort pauses the task and never
 * cancels it: on Android, `cancel` can leave the promise pending forever.
 */
export async function runDownloadTask(
  { url, path, signal, onProgress }: TransferRequest,
  resumeData: string | undefined,
): Promise<TaskResult> {
  const file = new File(Paths.document, path);
  const options: DownloadTaskOptions = {
    sessionType: 'background',
    onProgress: ({ bytesWritten }) => handleProgress(bytesWritten),
  };
  const task = resumeData
    ? DownloadTask.fromSavable({ url, fileUri: file.uri, isDirectory: false, resumeData }, options)
    : File.createDownloadTask(url, file, options);
  const startDeadlineMs = Date.now() + MAX_START_DELAY_MS;
  let wasAbortedEarly = false;
  let hasProgress = false;

  function pauseTask(): void {
    if (task.state === 'active') task.pause();
  }

  function handleAbort(): void {
    wasAbortedEarly = Date.now() < startDeadlineMs;
    pauseTask();
  }

  function handleProgress(receivedBytes: number): void {
    if (wasAbortedEarly && !hasProgress) pauseTask();
    hasProgress = true;
    onProgress(receivedBytes);
  }

  signal.addEventListener('abort', handleAbort);
  try {
    await (resumeData ? task.resumeAsync() : task.downloadAsync());
    if (task.state !== 'paused') return { error: null };
    return { error: null, resumeData: task.savable().resumeData ?? resumeData };
  } catch (error) {
    reportError(`download url ${url}`, error);
    return { error: classifyTaskError(error) };
  } finally {
    setTimeout(() => task.release(), RELEASE_DELAY_MS);
  }
}

/** Every download failure has the same error code, so only the message gives the cause. */
function classifyTaskError(error: unknown): DownloadError | null {
  const message = String(error);
  const statusCode = /\bHTTP (\d{3})\b/.exec(message)?.[1];
  if (statusCode !== undefined) return classifyHttpError(Number(statusCode));
  if (/ENOSPC|No space left/.test(message)) return 'diskFull';
  return message.includes('Failed to move downloaded file') ? 'storage' : 'network';
}
