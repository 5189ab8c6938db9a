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
  const highlights = findTextHighlights(excerpt, query);
  return (
    <View style={[styles.note, highlights.length > 0 && styles.matchedNote]}>
      <AppText variant="detail" color="textMuted" numberOfLines={3} style={styles.text}>
        <Highlights text={excerpt} spans={highlights} />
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
  // A highlight is barely visible on surfaceMuted.
  matchedNote: { backgroundColor: colors.background },
  // A note may be in any language.
  text: { writingDirection: 'auto' },
}));
