import { FREE_ENTITLEMENT } from '@/lib/access/entitlement';
import type { Book } from '@/lib/book/book';
import type { AudioTrack } from '@/lib/book/book-package';
import type { AudioFiles } from '@/lib/downloads/audio-files';
import type { Download } from '@/lib/downloads/download';
import { createDownloadQueue } from '@/lib/downloads/download-queue';
import type { Connection } from '@/lib/network/connection';
import { createPlaybackController } from '@/lib/playback/playback-controller';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/settings';
import { createValueStore } from '@/lib/store/store';
import { audioBook } from './audio-book';
import { createFakeAudioFiles } from './fake-audio-files';
import { createFakeAudioPlayer } from './fake-audio-player';

interface HarnessOptions {
  book?: Book;
  baseUrl?: string;
  records?: Download[];
  connection?: Connection;
  settings?: Partial<Settings>;
  isFull?: boolean;
}

interface FakeHarnessOptions extends HarnessOptions {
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
  const dependencies = { book, records, settings, entitlement, connection };
  const getUrl = (track: AudioTrack) => `${baseUrl}/audio/${track.objectKey}`;
  const queue = createDownloadQueue({ ...dependencies, files, getDownloadUrl: getUrl });
  const stopQueue = queue.start();
  teardowns.push(stopQueue);
  return {
    ...dependencies,
    queue,
    stopQueue,
    getUrl,
    getDownload: (track: AudioTrack) => queue.getState().get(track.id),
    getStates: (tracks: AudioTrack[]) =>
      tracks.map((track) => queue.getState().get(track.id)?.state ?? 'none'),
    updateSettings: (changes: Partial<Settings>) =>
      settings.replaceState({ ...settings.getState(), ...changes }),
    setFullVersion: (full: boolean) => entitlement.replaceState({ ...FREE_ENTITLEMENT, full }),
  };
}

/** Starts a queue over the fake files. */
export function startFakeQueue(options: FakeHarnessOptions = {}) {
  const files = createFakeAudioFiles();
  for (const track of options.localTracks ?? []) files.addTrackFile(track);
  return { ...startTestQueue(files, options), files };
}

/** Starts a playback controller over the fake player, with a queue over the fake files. */
export function startTestPlayback(options: FakeHarnessOptions = {}) {
  const harness = startFakeQueue(options);
  const player = createFakeAudioPlayer();
  const playback = createPlaybackController({
    ...harness,
    player,
    downloads: harness.queue,
    getStreamUrl: harness.getUrl,
    findLocalUri: harness.queue.findLocalUri,
  });
  const stopPlayback = playback.start();
  teardowns.push(stopPlayback);
  return { ...harness, player, playback, stopPlayback };
}
