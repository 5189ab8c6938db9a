import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useListeningController, usePlaybackController } from '@/contexts/PlaybackContext';
import type { AudioTrack } from '@/lib/book/book-package';
import type { CoupletRange } from '@/lib/book/couplet-range';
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

/** Returns the range of the current track that is being repeated. */
export function useRepeatedRange(): CoupletRange | null {
  return useStore(useListeningController().loop, (loop) => loop?.range ?? null);
}

export function useHasSource(track: AudioTrack): boolean {
  const playback = usePlaybackController();
  return useSyncExternalStore(playback.subscribeToSources, () => playback.hasSource(track));
}
