import { isPoemAccessible } from '@/lib/access/access';
import type { Entitlement } from '@/lib/access/entitlement';
import type { Book } from '@/lib/book/book';
import type { AudioTrack } from '@/lib/book/book-package';
import type { Connection } from '@/lib/network/connection';
import type { Settings } from '@/lib/settings/settings';
import { createValueStore, type ReadonlyStore } from '@/lib/store/store';
import { createStallTimer } from '@/lib/timers/stall-timer';
import type { AudioPlayer, PlayerError, PlayerUpdate } from './audio-player';
import { getLockScreenMetadata } from './lock-screen-metadata';
import {
  clampPositionMs,
  getResumePositionMs,
  IDLE_PLAYBACK,
  isPlaybackActive,
  type PlaybackState,
} from './playback-state';

/** An error further than this from the retried position is a new error, with its own retry. */
const RETRY_WINDOW_MS = 10_000;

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

export interface PlaybackController extends ReadonlyStore<PlaybackState> {
  /** Without `positionMs`, resumes the current track or restarts it. Ignores a locked track. */
  play(track: AudioTrack, positionMs?: number): void;
  pause(): void;
  seekTo(positionMs: number): void;
  seekBy(deltaMs: number): void;
  /** Returns to idle and clears the lock screen. */
  stop(): void;
  /** Subscribes to the dependencies. The returned teardown also stops playback. */
  start(): () => void;
}

interface Source {
  track: AudioTrack;
  uri: string;
  isLocal: boolean;
}

export function createPlaybackController(dependencies: PlaybackDependencies): PlaybackController {
  const { book, player, settings, entitlement, connection, downloads } = dependencies;
  const { replaceState, ...store } = createValueStore(IDLE_PLAYBACK);
  const stallTimer = createStallTimer(() => handleError('unplayable'));
  let loadedSource: Source | null = null;
  let hasSourcePlayed = false;
  let retryPositionMs: number | null = null;

  function updateState(changes: Partial<PlaybackState>): void {
    const state = { ...store.getState(), ...changes };
    if (isPlaybackActive(state.status)) stallTimer.restart();
    else stallTimer.stop();
    replaceState(state);
  }

  function findSource(track: AudioTrack): Source | null {
    const localUri = dependencies.findLocalUri(track);
    if (localUri !== null) return { track, uri: localUri, isLocal: true };
    if (connection.getState() === 'offline') return null;
    return { track, uri: dependencies.getStreamUrl(track), isLocal: false };
  }

  function loadTrack(track: AudioTrack, positionMs: number): void {
    loadedSource = findSource(track);
    hasSourcePlayed = false;
    if (loadedSource === null) {
      unloadTrack({ track, status: 'offline', positionMs });
      return;
    }
    player.load({
      uri: loadedSource.uri,
      positionMs,
      rate: settings.getState().playbackRate,
      metadata: getLockScreenMetadata(book, track),
      onUpdate: handleUpdate,
      onError: handleError,
    });
    updateState({ track, status: 'buffering', positionMs });
  }

  function unloadTrack(changes: Partial<PlaybackState>): void {
    loadedSource = null;
    player.unload();
    updateState(changes);
  }

  function handleUpdate(update: PlayerUpdate): void {
    const { status, positionMs } = store.getState();
    hasSourcePlayed ||= update.status === 'playing';
    const isUnchanged = update.status === status && update.positionMs === positionMs;
    // A player that has reached the end goes on to report itself as paused.
    const isPauseAfterEnd = status === 'ended' && update.status === 'paused';
    if (!isUnchanged && !isPauseAfterEnd) updateState(update);
  }

  function handleError(error: PlayerError): void {
    const { track, status, positionMs } = store.getState();
    const wasRetried =
      retryPositionMs !== null && Math.abs(positionMs - retryPositionMs) <= RETRY_WINDOW_MS;
    if (track === null || !isPlaybackActive(status)) {
      unloadTrack({ status });
    } else if (wasRetried) {
      const isOffline = error === 'unreachable' || findSource(track) === null;
      unloadTrack({ status: isOffline ? 'offline' : 'failed' });
    } else {
      retryPositionMs = positionMs;
      loadTrack(track, positionMs);
    }
  }

  function play(track: AudioTrack, requestedPositionMs?: number): void {
    if (!isPoemAccessible(book, track.poemId, entitlement.getState())) return;
    const state = store.getState();
    const startMs = requestedPositionMs ?? getResumePositionMs(state, track);
    const positionMs = clampPositionMs(track, startMs);
    retryPositionMs = null;
    if (loadedSource?.track.id !== track.id || loadedSource.uri !== findSource(track)?.uri) {
      loadTrack(track, positionMs);
      return;
    }
    if (positionMs !== state.positionMs) seekTo(positionMs);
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
    if (loadedSource !== null) player.seekTo(positionMs);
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

  function replaceDeletedSource(): void {
    if (!loadedSource?.isLocal) return;
    if (dependencies.findLocalUri(loadedSource.track) !== null) return;
    const { status, positionMs } = store.getState();
    if (isPlaybackActive(status)) loadTrack(loadedSource.track, positionMs);
    else unloadTrack({ status });
  }

  function start(): () => void {
    const unsubscribers = [
      settings.subscribe(({ playbackRate }, previous) => {
        if (playbackRate !== previous.playbackRate) player.setRate(playbackRate);
      }),
      entitlement.subscribe(stopLockedTrack),
      connection.subscribe(clearOfflineStatus),
      downloads.subscribe(replaceDeletedSource),
    ];
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
      stop();
    };
  }

  return { ...store, play, pause, seekTo, seekBy, stop, start };
}
