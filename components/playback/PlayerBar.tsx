import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BottomBar } from '@/components/ui/BottomBar';
import { Icon } from '@/components/ui/Icon';
import { useBook } from '@/contexts/BookContext';
import type { Poem } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';
import { SPACING } from '@/theme/tokens';
import { MiniPlayer } from './MiniPlayer';
import { TrackControls } from './TrackControls';

interface PlayerBarProps {
  poem: Poem;
  onPlay(): void;
}

/** The Reader's footer: this poem's controls, under the compact player when another poem plays. */
export function PlayerBar({ poem, onPlay }: PlayerBarProps): ReactNode {
  const track = useBook().findTrack(poem.audioId);
  return (
    <>
      <MiniPlayer excludedPoemId={poem.id} />
      <BottomBar>
        {track ? (
          <TrackControls track={track} onPlay={onPlay} />
        ) : (
          <View style={styles.noTrack}>
            <Icon name="headset-outline" size={16} color="textSubtle" />
            <AppText variant="caption" color="textSubtle" isCompact>
              {t('playback.noTrack')}
            </AppText>
          </View>
        )}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  noTrack: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
  },
});
