import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PillButton } from '@/components/ui/PillButton';
import { useBook } from '@/contexts/BookContext';
import { useListeningController } from '@/contexts/PlaybackContext';
import { listSectionTracks } from '@/lib/book/book';
import type { Section } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';
import { SPACING } from '@/theme/tokens';

/** In a narrower window, the icon would truncate the longest section title. */
const MIN_ICON_WINDOW_WIDTH = 360;

export function PlaySectionButton({ section }: { section: Section }): ReactNode {
  const book = useBook();
  const { playSection } = useListeningController();
  const { width } = useWindowDimensions();
  if (listSectionTracks(book, section).length === 0) return null;
  return (
    <View style={styles.container}>
      <PillButton
        icon={width >= MIN_ICON_WINDOW_WIDTH ? 'play' : undefined}
        label={section.order === 0 ? t('playback.playPreface') : t('playback.playChapter')}
        onPress={() => playSection(section)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginEnd: SPACING.sm },
});
