import { useStore } from 'zustand';
import { usePlaybackController } from '@/contexts/PlaybackContext';
import { findCurrentCoupletIndex } from '@/lib/playback/cues';
import { IDLE_PLAYBACK, type PlaybackState } from '@/lib/playback/playback-state';

/**
 * Selects from one poem's playback state, which is idle while another poem plays.
 * The caller renders only when the selected value changes.
 */
export function usePoemPlayback<Value>(
  poemId: string,
  selectValue: (state: PlaybackState) => Value,
): Value {
  return useStore(usePlaybackController(), (state) =>
    selectValue(state.track?.poemId === poemId ? state : IDLE_PLAYBACK),
  );
}

export function selectRecitedIndex({ track, status, positionMs }: PlaybackState): number | null {
  const isReciting = status === 'buffering' || status === 'playing' || status === 'paused';
  return track && isReciting ? findCurrentCoupletIndex(track.cues, positionMs) : null;
}
