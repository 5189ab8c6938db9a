import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Control } from '@/components/ui/Control';
import { IconButton } from '@/components/ui/IconButton';
import { useBook } from '@/contexts/BookContext';
import { usePlaybackController } from '@/contexts/PlaybackContext';
import { selectRecitedIndex } from '@/hooks/use-playback';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { formatPoemLocation, formatPoemName } from '@/lib/book/book-labels';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { CONTENT_COLUMN, SPACING } from '@/theme/tokens';
import { PlayButton } from './PlayButton';
import { STATUS_NOTES } from './playback-labels';

/** The compact player, shown while a track is loaded, except for the poem `excludedPoemId`. */
export function MiniPlayer({ excludedPoemId }: { excludedPoemId?: string }): ReactNode {
  const styles = useStyles(styleSheets);
  const navigation = useNavigation();
  const book = useBook();
  const playback = usePlaybackController();
  const track = useStore(playback, (state) => state.track);
  const status = useStore(playback, (state) => state.status);
  if (!track || track.poemId === excludedPoemId) return null;
  const poem = book.getPoem(track.poemId);
  const note = STATUS_NOTES[status];

  const openPoem = (): void => {
    const coupletIndex = selectRecitedIndex(playback.getState()) ?? undefined;
    navigation.navigate('Reader', { poemId: poem.id, coupletIndex });
  };

  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <PlayButton track={track} status={status} size={38} />
        <Control
          label={joinLabels(t('playback.returnToPoem', { poem: formatPoemName(poem) }), note?.text)}
          onPress={openPoem}
          style={styles.titles}
        >
          <AppText variant="label" isCompact>
            {poem.title}
          </AppText>
          <AppText
            variant="caption"
            color={note?.color ?? 'textSubtle'}
            isCompact
            numberOfLines={2}
          >
            {note?.text ?? formatPoemLocation(book, poem)}
          </AppText>
        </Control>
        <IconButton
          icon="close"
          size={20}
          color="textSubtle"
          label={t('playback.dismiss')}
          onPress={playback.stop}
        />
      </Card>
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  container: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderColor: colors.accent,
    backgroundColor: colors.surfaceRaised,
  },
  titles: { flex: 1, justifyContent: 'center' },
}));
