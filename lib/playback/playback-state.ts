import type { AudioTrack } from '@/lib/book/book-package';
import { findCurrentCoupletIndex } from './cues';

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

/**
 * Keeps a seek before the end of the audio, which is in the last second because `durationSec` is
 * rounded up. A player reports a seek to the end as a finished track, also while paused.
 */
export function clampPositionMs(track: AudioTrack, positionMs: number): number {
  return Math.min(Math.max(positionMs, 0), getDurationMs(track) - 1000);
}

/** Returns the current position for the current, unfinished track, and null for any other. */
export function findResumePositionMs(state: PlaybackState, track: AudioTrack): number | null {
  return state.track?.id === track.id && state.status !== 'ended' ? state.positionMs : null;
}

export function selectRecitedIndex({ track, status, positionMs }: PlaybackState): number | null {
  const isReciting = isPlaybackActive(status) || status === 'paused';
  return track && isReciting ? findCurrentCoupletIndex(track.cues, positionMs) : null;
}
