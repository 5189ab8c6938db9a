import type { AudioStatus, AudioPlayer as NativePlayer } from 'expo-audio';
import { reportError } from '@/lib/errors/report-error';
import type { AudioPlayer, LoadRequest, PlayerUpdate } from '@/lib/playback/audio-player';
import { classifyPlayerError } from './classify-player-error';

/** The playback of one source on the shared native player. */
export interface SourceSession extends Omit<AudioPlayer, 'load' | 'unload'> {
  /** Pauses the native player and ends the callbacks of the request. */
  close(): void;
}

/**
 * Loads `request.uri` paused, seeks once it has loaded, and only then plays, so a resumed track
 * does not play from position 0.
 */
export function openSourceSession(player: NativePlayer, request: LoadRequest): SourceSession {
  let phase: 'loading' | 'ready' | 'failed' | 'closed' = 'loading';
  let { positionMs: startPositionMs, rate } = request;
  let shouldPlay = true;
  let reportedStatus: PlayerUpdate['status'] = 'buffering';
  let pendingSeekCount = 0;

  async function handleError(cause: unknown): Promise<void> {
    if (phase === 'failed' || phase === 'closed') return;
    phase = 'failed';
    reportError(`play ${request.uri}`, cause);
    const error = await classifyPlayerError(request.uri);
    if (phase === 'failed') request.onError(error);
  }

  function isReady(): boolean {
    return phase === 'ready' && pendingSeekCount === 0;
  }

  function applyRate(): void {
    player.setPlaybackRate(rate, 'high');
  }

  function playWhenReady(): void {
    if (!shouldPlay || !isReady()) return;
    try {
      player.play();
    } catch (error) {
      // iOS throws when it cannot activate the audio session, for example during a call.
      handleError(error);
    }
  }

  async function seekNativePlayer(positionMs: number): Promise<void> {
    pendingSeekCount += 1;
    // The default tolerance on iOS is unlimited, which would miss the start of a couplet.
    await player.seekTo(positionMs / 1000, 0, 0).catch(handleError);
    pendingSeekCount -= 1;
    playWhenReady();
  }

  function handleLoaded(): void {
    phase = 'ready';
    applyRate();
    if (startPositionMs > 0) seekNativePlayer(startPositionMs);
    else playWhenReady();
  }

  function getUpdateStatus(event: AudioStatus): PlayerUpdate['status'] {
    if (event.didJustFinish) return 'ended';
    // An event that contradicts the last command either predates it or comes from the lock screen
    // or an interruption. The live properties decide.
    const { playing, isBuffering } = event.playing === shouldPlay ? event : player;
    if (isBuffering) return shouldPlay ? 'buffering' : 'paused';
    return playing ? 'playing' : 'paused';
  }

  function reportUpdate(event: AudioStatus): void {
    const status = getUpdateStatus(event);
    shouldPlay = status === 'playing' || status === 'buffering';
    // Android stays in play mode at the end, so a later seek would start playback.
    if (status === 'ended') player.pause();
    // A resume that bypasses `play` loses the rate on iOS and the audio focus on Android.
    if (status === 'playing' && reportedStatus !== 'playing') playWhenReady();
    reportedStatus = status;
    request.onUpdate({ status, positionMs: Math.round(event.currentTime * 1000) });
  }

  function handleStatusEvent(event: AudioStatus): void {
    if (event.error) handleError(event.error);
    else if (isReady()) reportUpdate(event);
    // A queued event can describe the previous source, so `event.isLoaded` is not reliable.
    else if (phase === 'loading' && player.isLoaded) handleLoaded();
  }

  const subscription = player.addListener('playbackStatusUpdate', handleStatusEvent);
  player.replace({ uri: request.uri });

  return {
    play() {
      shouldPlay = true;
      playWhenReady();
    },
    pause() {
      shouldPlay = false;
      player.pause();
    },
    seekTo(positionMs) {
      if (phase === 'ready') seekNativePlayer(positionMs);
      else startPositionMs = positionMs;
    },
    setRate(nextRate) {
      rate = nextRate;
      applyRate();
    },
    close() {
      phase = 'closed';
      subscription.remove();
      player.pause();
    },
  };
}
