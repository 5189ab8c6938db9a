import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { usePlaybackController } from '@/contexts/PlaybackContext';
import { isPlaybackActive, type PlaybackState } from '@/lib/playback/playback-state';
import { selectRecitedIndex } from './use-playback';

/** While `isFollowing`, scrolls to each recited couplet and moves on with playback to the next poem. */
export function useFollowPlayback(
  poemId: string,
  isFollowing: boolean,
  scrollToCouplet: (coupletIndex: number) => void,
): void {
  const navigation = useNavigation();
  const playback = usePlaybackController();
  const isEnabled = useIsFocused() && isFollowing;

  const showRecitedCouplet = useEffectEvent((state: PlaybackState) => {
    const recitedIndex = findRecitedIndex(state, poemId);
    if (recitedIndex !== null) scrollToCouplet(recitedIndex);
  });

  useEffect(() => {
    if (!isEnabled) return;
    // A paused track moves the text only when it is sought, so the poem can resume elsewhere.
    if (isPlaybackActive(playback.getState().status)) showRecitedCouplet(playback.getState());
    return playback.subscribe((state, previous) => {
      const { track } = state;
      if (previous.track?.poemId === poemId && track && track.poemId !== poemId) {
        navigation.dispatch(
          StackActions.replace('Reader', { poemId: track.poemId, coupletIndex: 0 }),
        );
      } else if (findRecitedIndex(state, poemId) !== findRecitedIndex(previous, poemId)) {
        showRecitedCouplet(state);
      }
    });
  }, [isEnabled, navigation, playback, poemId]);
}

function findRecitedIndex(state: PlaybackState, poemId: string): number | null {
  return state.track?.poemId === poemId ? selectRecitedIndex(state) : null;
}
