import type { AudioTrack } from '@/lib/book/book-package';

export type PlaybackStatus =
  'idle' | 'buffering' | 'playing' | 'paused' | 'ended' | 'offline' | 'failed';

export interface PlaybackState {
  /** Null exactly when `status` is `idle`. */
  track: AudioTrack | null;
  status: PlaybackStatus;
  positionMs: number;
}

export const IDLE_PLAYBACK: PlaybackState = { track: null, status: 'idle', positionMs: 0 };

/** True when audio is playing, or will play as soon as enough of it has loaded. */
export function isPlaybackActive(status: PlaybackStatus): boolean {
  return status === 'buffering' || status === 'playing';
}

export function getDurationMs(track: AudioTrack): number {
  return track.durationSec * 1000;
}

export function clampPositionMs(track: AudioTrack, positionMs: number): number {
  return Math.min(Math.max(positionMs, 0), getDurationMs(track));
}

/** Returns the current position for the current, unfinished track, and 0 for any other. */
export function getResumePositionMs(state: PlaybackState, track: AudioTrack): number {
  const isFinished = state.status === 'ended' || state.positionMs >= getDurationMs(track);
  return state.track?.id === track.id && !isFinished ? state.positionMs : 0;
}
