import { FREE_ENTITLEMENT } from '@/lib/access/entitlement';
import type { Book } from '@/lib/book/book';
import type { AudioTrack } from '@/lib/book/book-package';
import type { AudioFiles } from '@/lib/downloads/audio-files';
import { type Download, findDownload } from '@/lib/downloads/download';
import { createDownloadQueue } from '@/lib/downloads/download-queue';
import type { Connection } from '@/lib/network/connection';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/settings';
import { createValueStore } from '@/lib/store/store';
import { audioBook } from './audio-book';
import { createFakeAudioFiles } from './fake-audio-files';

interface HarnessOptions {
  book?: Book;
  baseUrl?: string;
  records?: Download[];
  connection?: Connection;
  settings?: Partial<Settings>;
  isFull?: boolean;
}

export interface FakeHarnessOptions extends HarnessOptions {
  /** Tracks that are already downloaded. */
  localTracks?: AudioTrack[];
}

const teardowns: (() => void)[] = [];

afterEach(() => {
  for (const teardown of teardowns.splice(0)) teardown();
});

/** Starts a queue over `files`. The defaults are the full version on Wi-Fi, with no records. */
export function startTestQueue(files: AudioFiles, options: HarnessOptions = {}) {
  const { book = audioBook, baseUrl = 'http://127.0.0.1', isFull = true } = options;
  const records = createValueStore(options.records ?? []);
  const settings = createValueStore({ ...DEFAULT_SETTINGS, ...options.settings });
  const entitlement = createValueStore({ ...FREE_ENTITLEMENT, full: isFull });
  const connection = createValueStore(options.connection ?? 'wifi');
  const isAppActive = createValueStore(true);
  const dependencies = { book, records, settings, entitlement, connection, isAppActive };
  const getUrl = (track: AudioTrack) => `${baseUrl}/audio/${track.objectKey}`;
  const queue = createDownloadQueue({ ...dependencies, files, getDownloadUrl: getUrl });
  const stopQueue = queue.subscribeToDependencies();
  teardowns.push(stopQueue);
  const getDownload = (track: AudioTrack) => findDownload(queue.getState(), track.id);
  return {
    ...dependencies,
    queue,
    stopQueue,
    getUrl,
    getDownload,
    getReceivedBytes: (track: AudioTrack) => queue.receivedBytes.getState()[track.id] ?? 0,
    getStates: (tracks: AudioTrack[]) => tracks.map((track) => getDownload(track)?.state ?? 'none'),
    updateSettings: (changes: Partial<Settings>) =>
      settings.replaceState({ ...settings.getState(), ...changes }),
    setFullVersion: (full: boolean) => entitlement.replaceState({ ...FREE_ENTITLEMENT, full }),
  };
}

/** Starts a queue over the fake files. */
export function startFakeQueue(options: FakeHarnessOptions = {}) {
  const files = createFakeAudioFiles();
  for (const track of options.localTracks ?? []) files.addTrackFile(track);
  const harness = startTestQueue(files, options);
  return {
    ...harness,
    files,
    async downloadTrack(track: AudioTrack) {
      harness.queue.enqueueDownloads([track]);
      await files.completeTransfer(track);
    },
    deleteTrack: (track: AudioTrack) => harness.queue.removeDownloads([track]),
  };
}
