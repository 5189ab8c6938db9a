import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useBook } from '@/contexts/BookContext';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import type { Poem } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '@/theme/tokens';

interface ChapterInvitationProps {
  /** The first poem of a locked chapter. */
  poem: Poem;
  onPress(): void;
}

export function ChapterInvitation({ poem, onPress }: ChapterInvitationProps): ReactNode {
  const styles = useStyles(styleSheets);
  const section = useBook().getSection(poem.sectionId);
  return (
    <View style={styles.card}>
      <AppText variant="poemTitle" color="onCover" maxFontScale={COMPACT_FONT_SCALE} isCentered>
        {section.title}
      </AppText>
      <AppText variant="detail" color="coverAccent" isCentered>
        {t('reader.invitation', {
          section: section.label,
          total: section.poemIds.length,
          poem: poem.name,
        })}
      </AppText>
      <Button
        label={t('reader.readSection', { section: section.label })}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  card: {
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xl,
    borderRadius: RADIUS.cover,
    backgroundColor: colors.cover,
  },
  button: { marginTop: SPACING.lg },
}));
