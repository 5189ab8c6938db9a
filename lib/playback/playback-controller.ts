import { isPoemAccessible } from '@/lib/access/access';
import type { Entitlement } from '@/lib/access/entitlement';
import type { Book } from '@/lib/book/book';
import type { AudioTrack } from '@/lib/book/book-package';
import type { Connection } from '@/lib/network/connection';
import type { Settings } from '@/lib/settings/settings';
import { createValueStore, type ReadonlyStore } from '@/lib/store/store';
import { createStallTimer, STALL_TIMEOUT_MS } from '@/lib/timers/stall-timer';
import type { AudioPlayer, PlayerError, PlayerUpdate } from './audio-player';
import { getLockScreenMetadata } from './lock-screen-metadata';
import {
  clampPositionMs,
  findResumePositionMs,
  getDurationMs,
  IDLE_PLAYBACK,
  isPlaybackActive,
  type PlaybackState,
} from './playback-state';

/** An error further than this from the retried position is a new error, with its own retry. */
const RETRY_WINDOW_MS = 10_000;
/** The stall timeout of a stream whose file has been downloaded. iOS may not report a stall. */
const REPLACEABLE_STREAM_TIMEOUT_MS = 1000;

interface PlaybackDependencies {
  book: Book;
  player: AudioPlayer;
  settings: ReadonlyStore<Settings>;
  entitlement: ReadonlyStore<Entitlement>;
  connection: ReadonlyStore<Connection>;
  /** Notifies when the result of `findLocalUri` may have changed. */
  downloads: Pick<ReadonlyStore<unknown>, 'subscribe'>;
  getStreamUrl(track: AudioTrack): string;
  findLocalUri(track: AudioTrack): string | null;
}

/** Plays one track. What follows or repeats is decided by the `ListeningController`. */
export interface PlaybackController extends ReadonlyStore<PlaybackState> {
  /**
   * Without `positionMs`, resumes the current track or restarts it. A track that is locked or has
   * no source does not replace the current one.
   */
  play(track: AudioTrack, positionMs?: number): void;
  pause(): void;
  seekTo(positionMs: number): void;
  seekBy(deltaMs: number): void;
  /** Returns to idle and clears the lock screen. */
  stop(): void;
  /** True when `track` is downloaded or the device is online. */
  hasSource(track: AudioTrack): boolean;
  /** Notifies when the result of `hasSource` may have changed. */
  subscribeToSources(listener: () => void): () => void;
  /** The returned teardown also stops playback. */
  subscribeToDependencies(): () => void;
}

export function createPlaybackController(dependencies: PlaybackDependencies): PlaybackController {
  const { book, player, settings, entitlement, connection, downloads, findLocalUri } = dependencies;
  const { replaceState, ...store } = createValueStore(IDLE_PLAYBACK);
  const stallTimer = createStallTimer(
    () => handleError('unplayable'),
    () => (hasNewFile() ? REPLACEABLE_STREAM_TIMEOUT_MS : STALL_TIMEOUT_MS),
  );
  let loadedUri: string | null = null;
  let wasLoadedFromFile = false;
  let hasSourcePlayed = false;
  let retryPositionMs: number | null = null;

  function updateState(changes: Partial<PlaybackState>): void {
    const state = { ...store.getState(), ...changes };
    if (isPlaybackActive(state.status)) stallTimer.restart();
    else stallTimer.stop();
    replaceState(state);
  }

  function findSourceUri(track: AudioTrack): string | null {
    const isOffline = connection.getState() === 'offline';
    return findLocalUri(track) ?? (isOffline ? null : dependencies.getStreamUrl(track));
  }

  function hasSource(track: AudioTrack): boolean {
    return findSourceUri(track) !== null;
  }

  /** True when the current track has been downloaded since it was last loaded. */
  function hasNewFile(): boolean {
    const { track } = store.getState();
    return track !== null && !wasLoadedFromFile && findLocalUri(track) !== null;
  }

  function loadTrack(track: AudioTrack, positionMs: number): void {
    loadedUri = findSourceUri(track);
    wasLoadedFromFile = findLocalUri(track) !== null;
    hasSourcePlayed = false;
    if (loadedUri === null) {
      unloadTrack({ status: 'offline', positionMs });
      return;
    }
    player.load({
      uri: loadedUri,
      positionMs,
      rate: settings.getState().playbackRate,
      metadata: getLockScreenMetadata(book, track),
      onUpdate: (update) => handleUpdate(track, update),
      onError: handleError,
    });
    updateState({ track, status: 'buffering', positionMs });
  }

  function unloadTrack(changes: Partial<PlaybackState>): void {
    loadedUri = null;
    player.unload();
    updateState(changes);
  }

  function handleUpdate(track: AudioTrack, update: PlayerUpdate): void {
    const state = store.getState();
    const { status } = update;
    const positionMs = status === 'ended' ? getDurationMs(track) : update.positionMs;
    hasSourcePlayed ||= status === 'playing';
    if (status === state.status && positionMs === state.positionMs) return;
    // After `ended`, the player's later updates have the status `paused`.
    if (state.status === 'ended' && status === 'paused') return;
    if (status === 'buffering' && hasNewFile()) loadTrack(track, positionMs);
    else updateState({ status, positionMs });
  }

  function handleError(error: PlayerError): void {
    const { track, status, positionMs } = store.getState();
    const wasRetried =
      retryPositionMs !== null && Math.abs(positionMs - retryPositionMs) <= RETRY_WINDOW_MS;
    if (track === null || !isPlaybackActive(status)) {
      unloadTrack({ status });
    } else if (wasRetried && !hasNewFile()) {
      const isOffline = error === 'unreachable' || !hasSource(track);
      unloadTrack({ status: isOffline ? 'offline' : 'failed' });
    } else {
      retryPositionMs = positionMs;
      loadTrack(track, positionMs);
    }
  }

  function play(track: AudioTrack, requestedPositionMs?: number): void {
    const state = store.getState();
    const isCurrent = track.id === state.track?.id;
    if (!isPoemAccessible(book, track.poemId, entitlement.getState())) return;
    if (!isCurrent && !hasSource(track)) return;
    const startMs = requestedPositionMs ?? findResumePositionMs(state, track) ?? 0;
    retryPositionMs = null;
    if (!isCurrent || loadedUri === null || loadedUri !== findSourceUri(track)) {
      loadTrack(track, clampPositionMs(track, startMs));
      return;
    }
    if (startMs !== state.positionMs) seekTo(startMs);
    if (isPlaybackActive(state.status)) return;
    player.play();
    updateState({ status: hasSourcePlayed ? 'playing' : 'buffering' });
  }

  function pause(): void {
    if (!isPlaybackActive(store.getState().status)) return;
    player.pause();
    updateState({ status: 'paused' });
  }

  function seekTo(requestedPositionMs: number): void {
    const { track, status } = store.getState();
    if (track === null) return;
    const positionMs = clampPositionMs(track, requestedPositionMs);
    if (loadedUri !== null) player.seekTo(positionMs);
    updateState({ status: status === 'ended' ? 'paused' : status, positionMs });
  }

  function seekBy(deltaMs: number): void {
    seekTo(store.getState().positionMs + deltaMs);
  }

  function stop(): void {
    unloadTrack(IDLE_PLAYBACK);
  }

  function stopLockedTrack(): void {
    const { track } = store.getState();
    if (track !== null && !isPoemAccessible(book, track.poemId, entitlement.getState())) stop();
  }

  function clearOfflineStatus(): void {
    const isOnline = connection.getState() !== 'offline';
    if (isOnline && store.getState().status === 'offline') updateState({ status: 'paused' });
  }

  /** A stream that is playing or paused stays loaded, because a reload is audible. */
  function handleNewFile(): void {
    const { track, status, positionMs } = store.getState();
    if (track === null || !hasNewFile()) return;
    if (status === 'buffering') loadTrack(track, positionMs);
    else if (status === 'offline' || status === 'failed') updateState({ status: 'paused' });
  }

  function handleDeletedFile(): void {
    const { track, status, positionMs } = store.getState();
    if (track === null || !wasLoadedFromFile || findLocalUri(track) !== null) return;
    wasLoadedFromFile = false;
    if (isPlaybackActive(status)) loadTrack(track, positionMs);
    else unloadTrack({ status });
  }

  function subscribeToSources(listener: () => void): () => void {
    return combineTeardowns([connection.subscribe(listener), downloads.subscribe(listener)]);
  }

  function subscribeToDependencies(): () => void {
    return combineTeardowns([
      settings.subscribe(({ playbackRate }, previous) => {
        if (playbackRate !== previous.playbackRate) player.setRate(playbackRate);
      }),
      entitlement.subscribe(stopLockedTrack),
      connection.subscribe(clearOfflineStatus),
      downloads.subscribe(handleNewFile),
      downloads.subscribe(handleDeletedFile),
      stop,
    ]);
  }

  const commands = { play, pause, seekTo, seekBy, stop };
  return { ...store, ...commands, hasSource, subscribeToSources, subscribeToDependencies };
}

function combineTeardowns(teardowns: (() => void)[]): () => void {
  return () => {
    for (const teardown of teardowns) teardown();
  };
}
