import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { TransferRequest } from '@/lib/downloads/audio-files';
import type { DownloadError } from '@/lib/downloads/download';
import { runDownloadTask } from './download-task';
import { readResumeState, removeResumeState, writeResumeState } from './resume-state';

export function transferFile(request: TransferRequest): Promise<DownloadError | null> {
  return Platform.OS === 'ios' ? transferOnIos(request) : transferOnAndroid(request);
}

/** Android appends to the file at `request.path`, and its resume data is that file's length. */
async function transferOnAndroid(request: TransferRequest): Promise<DownloadError | null> {
  const file = new File(Paths.document, request.path);
  const { error } = await runDownloadTask(request, file.exists ? String(file.size) : undefined);
  return error;
}

/** iOS creates the file at `request.path` when it is complete, and resumes only a paused task. */
async function transferOnIos(request: TransferRequest): Promise<DownloadError | null> {
  const { path, signal } = request;
  const savedState = readResumeState(path);
  let receivedBytes = savedState?.receivedBytes ?? 0;

  function handleProgress(bytes: number): void {
    receivedBytes = bytes;
    request.onProgress(bytes);
  }

  const { error, resumeData } = await runDownloadTask(
    { ...request, onProgress: handleProgress },
    savedState?.resumeData,
  );
  if (resumeData) writeResumeState(path, { resumeData, receivedBytes });
  else removeResumeState(path);
  // Resume data fails once the system has purged its bytes, with no distinct error.
  const shouldRestart = error !== null && savedState !== null && !signal.aborted;
  return shouldRestart ? transferOnIos(request) : error;
}
