import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Control } from '@/components/ui/Control';
import { IconButton } from '@/components/ui/IconButton';
import { useBook } from '@/contexts/BookContext';
import { usePlaybackController } from '@/contexts/PlaybackContext';
import { useOpenRecitedPoem } from '@/hooks/use-open-recited-poem';
import { useRepeatedRange } from '@/hooks/use-playback';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { formatPoemLocation } from '@/lib/book/book-labels';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { CONTENT_COLUMN, SPACING } from '@/theme/tokens';
import { PlayButton } from './PlayButton';
import { formatRepeatedRange, STATUS_NOTES } from './playback-labels';

/** The compact player, shown outside the Reader while a track is loaded. */
export function MiniPlayer(): ReactNode {
  const styles = useStyles(styleSheets);
  const book = useBook();
  const playback = usePlaybackController();
  const openRecitedPoem = useOpenRecitedPoem();
  const track = useStore(playback, (state) => state.track);
  const status = useStore(playback, (state) => state.status);
  const range = useRepeatedRange();
  if (!track) return null;
  const poem = book.getPoem(track.poemId);
  const note = STATUS_NOTES[status];
  const detail =
    note?.text ?? (range ? formatRepeatedRange(range) : formatPoemLocation(book, poem));

  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <PlayButton track={track} status={status} size={38} />
        <Control
          label={joinLabels(t('playback.returnToPoem', { poem: poem.name }), detail)}
          onPress={() => openRecitedPoem(poem.id)}
          style={styles.titles}
        >
          <AppText variant="label" isCompact>
            {poem.name}
          </AppText>
          <AppText
            variant="caption"
            color={note?.color ?? 'textSubtle'}
            isCompact
            numberOfLines={2}
          >
            {detail}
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
