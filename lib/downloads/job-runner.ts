import type { AudioTrack } from '@/lib/book/book-package';
import { createValueStore, type ReadonlyStore } from '@/lib/store/store';
import type { AudioFiles } from './audio-files';
import { type JobResult, runDownloadJob } from './download-job';
import { getPartialPath } from './download-paths';

/** The size of each partial file, keyed by `audioId`. It is measured, and never persisted. */
export type ReceivedBytes = Readonly<Partial<Record<string, number>>>;

interface JobRunnerOptions {
  files: AudioFiles;
  getDownloadUrl(track: AudioTrack): string;
  /** Called asynchronously, once the job can no longer change its files. */
  onSettled(track: AudioTrack, result: JobResult): void;
}

interface JobRunner {
  receivedBytes: ReadonlyStore<ReceivedBytes>;
  /**
   * Starts a job for each of `tracks` that has none, and aborts the jobs of other tracks. An
   * aborted job counts until it settles, so that two transfers never write to one file.
   */
  setRunningTracks(tracks: AudioTrack[]): void;
  measurePartialFile(track: AudioTrack): void;
}

export function createJobRunner({ files, getDownloadUrl, onSettled }: JobRunnerOptions): JobRunner {
  const receivedBytes = createValueStore<ReceivedBytes>({});
  const controllersById = new Map<string, AbortController>();

  function setReceivedBytes(track: AudioTrack, bytes: number): void {
    const bytesById = receivedBytes.getState();
    if ((bytesById[track.id] ?? 0) === bytes) return;
    receivedBytes.replaceState({ ...bytesById, [track.id]: bytes });
  }

  function measurePartialFile(track: AudioTrack): void {
    setReceivedBytes(track, files.getFileBytes(getPartialPath(track)));
  }

  async function runJob(track: AudioTrack): Promise<void> {
    const controller = new AbortController();
    controllersById.set(track.id, controller);
    const result = await runDownloadJob({
      track,
      files,
      url: getDownloadUrl(track),
      signal: controller.signal,
      onProgress: (bytes) => setReceivedBytes(track, bytes),
    });
    controllersById.delete(track.id);
    onSettled(track, result);
    measurePartialFile(track);
  }

  function setRunningTracks(tracks: AudioTrack[]): void {
    for (const [audioId, controller] of controllersById) {
      if (!tracks.some((track) => track.id === audioId)) controller.abort();
    }
    for (const track of tracks) {
      if (!controllersById.has(track.id)) runJob(track);
    }
  }

  return { receivedBytes, setRunningTracks, measurePartialFile };
}
