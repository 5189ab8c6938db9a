import { StackActions, useNavigation } from '@react-navigation/native';
import { usePlaybackController } from '@/contexts/PlaybackContext';
import { selectRecitedIndex } from '@/lib/playback/playback-state';
import type { ReaderVisit } from '@/lib/reading/reader-visit';

/**
 * Returns a function that goes back to the Reader of the current track's poem if the stack has one,
 * and otherwise pushes one at the recited couplet. `navigate` would replace a focused Reader's poem.
 */
export function useOpenRecitedPoem(): (poemId: string) => void {
  const navigation = useNavigation();
  const playback = usePlaybackController();
  return (poemId) => {
    const routes = navigation.getState()?.routes ?? [];
    const readerIndex = routes.findLastIndex(
      ({ name, params }) => name === 'Reader' && (params as ReaderVisit).poemId === poemId,
    );
    const coupletIndex = selectRecitedIndex(playback.getState()) ?? undefined;
    navigation.dispatch(
      readerIndex === -1
        ? StackActions.push('Reader', { poemId, coupletIndex } satisfies ReaderVisit)
        : StackActions.pop(routes.length - 1 - readerIndex),
    );
  };
}
