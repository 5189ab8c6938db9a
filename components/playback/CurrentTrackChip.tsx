import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Control } from '@/components/ui/Control';
import { useBook } from '@/contexts/BookContext';
import { useOpenRecitedPoem } from '@/hooks/use-open-recited-poem';
import { usePoemPlayback } from '@/hooks/use-playback';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import type { AudioTrack } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';
import { RADIUS, SPACING } from '@/theme/tokens';
import { PlayButton } from './PlayButton';

/** The compact player's form inside the audio bar of another poem's Reader. */
export function CurrentTrackChip({ track }: { track: AudioTrack }): ReactNode {
  const styles = useStyles(styleSheets);
  const poem = useBook().getPoem(track.poemId);
  const status = usePoemPlayback(poem.id, (state) => state.status);
  const openRecitedPoem = useOpenRecitedPoem();
  return (
    <View style={styles.chip}>
      <PlayButton track={track} status={status} size={32} poemName={poem.name} />
      <Control
        label={t('playback.returnToPoem', { poem: poem.name })}
        onPress={() => openRecitedPoem(poem.id)}
        style={styles.name}
      >
        <AppText variant="captionStrong" isCompact numberOfLines={2}>
          {poem.name}
        </AppText>
      </Control>
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  chip: {
    flexDirection: 'row',
    maxWidth: '46%',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  name: { flexShrink: 1, justifyContent: 'center', paddingEnd: SPACING.md },
}));
