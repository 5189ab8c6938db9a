import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Highlights } from '@/components/book/Highlights';
import { AppText } from '@/components/ui/AppText';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { getNoteExcerpt } from '@/lib/favorites/note-excerpt';
import { findTextHighlights } from '@/lib/search/highlight';
import { SPACING } from '@/theme/tokens';

export function NotePreview({ note, query }: { note: string; query: string }): ReactNode {
  const styles = useStyles(styleSheets);
  const excerpt = getNoteExcerpt(note, query);
  return (
    <View style={styles.note}>
      <AppText variant="detail" color="textMuted" numberOfLines={3}>
        <Highlights text={excerpt} spans={findTextHighlights(excerpt, query)} />
      </AppText>
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  note: {
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: 10,
    backgroundColor: colors.surfaceMuted,
  },
}));
