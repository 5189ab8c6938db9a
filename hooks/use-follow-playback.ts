import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { usePlaybackController } from '@/contexts/PlaybackContext';
import {
  isPlaybackActive,
  type PlaybackState,
  selectRecitedIndex,
} from '@/lib/playback/playback-state';
import type { ReaderVisit } from '@/lib/reading/reader-visit';

/** While `isFollowing`, scrolls to each recited couplet and moves on with playback to the next poem. */
export function useFollowPlayback(
  poemId: string,
  isFollowing: boolean,
  scrollToCouplet: (coupletIndex: number) => void,
): void {
  const navigation = useNavigation();
  const playback = usePlaybackController();
  const isEnabled = useIsFocused() && isFollowing;
  const lastRecitedIndex = useRef(findRecitedIndex(playback.getState(), poemId));

  const showRecitedCouplet = useEffectEvent((state: PlaybackState) => {
    const recitedIndex = findRecitedIndex(state, poemId);
    lastRecitedIndex.current = recitedIndex;
    if (recitedIndex !== null) scrollToCouplet(recitedIndex);
  });

  useEffect(() => {
    if (!isEnabled) return;
    const hasMoved = (state: PlaybackState): boolean =>
      findRecitedIndex(state, poemId) !== lastRecitedIndex.current;
    const initialState = playback.getState();
    // A paused track moves the text only if it has moved itself, so the poem can resume elsewhere.
    if (isPlaybackActive(initialState.status) || hasMoved(initialState)) {
      showRecitedCouplet(initialState);
    }
    // In the background, several tracks can end before the next Reader renders.
    let followedPoemId = poemId;
    return playback.subscribe((state, previous) => {
      const { track } = state;
      if (previous.track?.poemId === followedPoemId && track && track.poemId !== followedPoemId) {
        followedPoemId = track.poemId;
        const visit: ReaderVisit = { poemId: followedPoemId, coupletIndex: 0 };
        navigation.dispatch(CommonActions.replaceParams(visit));
      } else if (hasMoved(state)) {
        showRecitedCouplet(state);
      }
    });
  }, [isEnabled, navigation, playback, poemId]);
}

function findRecitedIndex(state: PlaybackState, poemId: string): number | null {
  return state.track?.poemId === poemId ? selectRecitedIndex(state) : null;
}
