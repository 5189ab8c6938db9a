import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { DownloadButton } from '@/components/downloads/DownloadButton';
import { AppText } from '@/components/ui/AppText';
import { BottomBar } from '@/components/ui/BottomBar';
import { Icon } from '@/components/ui/Icon';
import { useBook } from '@/contexts/BookContext';
import { useListeningController, usePlaybackController } from '@/contexts/PlaybackContext';
import { usePoemPlayback } from '@/hooks/use-playback';
import type { AudioTrack, Poem } from '@/lib/book/book-package';
import { getCoupletStartMs } from '@/lib/playback/cues';
import { t } from '@/locales/i18n';
import { SPACING } from '@/theme/tokens';
import { CurrentTrackChip } from './CurrentTrackChip';
import { ListenButton } from './ListenButton';
import { TrackControls } from './TrackControls';

interface PlayerBarProps {
  poem: Poem;
  /** Returns the couplet at which Play starts when the track is not loaded. */
  getStartIndex(): number;
  onPlay(): void;
}

/** The Reader's audio bar: one row until the poem's track is loaded, and then all the controls. */
export function PlayerBar({ poem, getStartIndex, onPlay }: PlayerBarProps): ReactNode {
  const book = useBook();
  const { playTrack } = useListeningController();
  const track = book.findTrack(poem.audioId);
  const isLoaded = usePoemPlayback(poem.id, (state) => state.track !== null);
  const otherTrack = useStore(usePlaybackController(), (state) =>
    state.track?.poemId === poem.id || state.status === 'ended' ? null : state.track,
  );

  function startTrack(poemTrack: AudioTrack): void {
    playTrack(poemTrack, getCoupletStartMs(poemTrack.cues, getStartIndex()));
    onPlay();
  }

  if (book.audioTracks.length === 0) return null;
  return (
    <BottomBar>
      {track && isLoaded ? (
        <TrackControls track={track} onPlay={onPlay} />
      ) : (
        <View style={styles.row}>
          {track ? (
            <ListenButton
              track={track}
              isNarrow={otherTrack !== null}
              onPress={() => startTrack(track)}
            />
          ) : (
            <NoTrackNote />
          )}
          {otherTrack && <CurrentTrackChip track={otherTrack} />}
          {track && <DownloadButton track={track} />}
        </View>
      )}
    </BottomBar>
  );
}

function NoTrackNote(): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name="headset-outline" size={16} color="textSubtle" />
      <AppText variant="caption" color="textSubtle" isCompact numberOfLines={2} style={styles.text}>
        {t('playback.noTrack')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.sm },
  note: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
