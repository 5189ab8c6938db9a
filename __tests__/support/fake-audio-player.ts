import type {
  AudioPlayer,
  LoadRequest,
  LockScreenMetadata,
  PlayerError,
  PlayerUpdate,
} from '@/lib/playback/audio-player';
import { isPlaybackActive } from '@/lib/playback/playback-state';

interface FakeSource {
  uri: string;
  positionMs: number;
  rate: number;
  metadata: LockScreenMetadata;
  isPlaying: boolean;
}

/** Emits nothing by itself: a loaded track stays in `buffering` until the test emits an update. */
export interface FakeAudioPlayer extends AudioPlayer {
  /** Every request passed to `load`, oldest first. */
  loadRequests: LoadRequest[];
  /** Returns null when nothing is loaded, which also means that the lock screen is clear. */
  getSource(): FakeSource | null;
  /** `positionMs` defaults to the current position. */
  emitUpdate(status: PlayerUpdate['status'], positionMs?: number): void;
  emitError(error?: PlayerError): void;
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
  const loadRequests: LoadRequest[] = [];
  let source: (FakeSource & LoadRequest) | null = null;

  function updateSource(changes: Partial<FakeSource>) {
    if (source !== null) source = { ...source, ...changes };
  }

  function getLoadedSource() {
    if (source === null) throw new Error('The fake player has no loaded source');
    return source;
  }

  return {
    loadRequests,
    load(request) {
      loadRequests.push(request);
      source = { ...request, isPlaying: true };
    },
    play: () => updateSource({ isPlaying: true }),
    pause: () => updateSource({ isPlaying: false }),
    seekTo: (positionMs) => updateSource({ positionMs }),
    setRate: (rate) => updateSource({ rate }),
    unload() {
      source = null;
    },
    getSource: () => source,
    emitUpdate(status, positionMs = getLoadedSource().positionMs) {
      updateSource({ positionMs, isPlaying: isPlaybackActive(status) });
      getLoadedSource().onUpdate({ status, positionMs });
    },
    emitError: (error = 'unplayable') => getLoadedSource().onError(error),
  };
}
