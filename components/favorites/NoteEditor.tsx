import { type ReactNode, useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { CoupletQuote } from '@/components/book/CoupletQuote';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useBook } from '@/contexts/BookContext';
import { useBottomInset } from '@/contexts/BottomInsetContext';
import { useFavoritesController } from '@/contexts/FavoritesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLoadFailure } from '@/hooks/use-load-failure';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { formatCoupletId } from '@/lib/book/book';
import type { ListedFavorite } from '@/lib/favorites/favorite-list';
import type { NoteResult } from '@/lib/favorites/favorites-controller';
import { countCharacters, getNoteLimit } from '@/lib/favorites/note';
import { MAX_STORED_MEGABYTES } from '@/lib/store/storage-limit';
import { t } from '@/locales/i18n';
import { COMPACT_FONT_SCALE, SPACING } from '@/theme/tokens';
import { TEXT_VARIANTS } from '@/theme/typography';

/** Every accepted edit updates the favorites store, which supplies the field's value. */
export function NoteEditor({ item }: { item: ListedFavorite }): ReactNode {
  const styles = useStyles(styleSheets);
  const { colors, colorScheme } = useTheme();
  const paddingBottom = useBottomInset() + SPACING.md;
  const { saveNote } = useFavoritesController();
  const loadFailure = useLoadFailure(['favorites']);
  const [lastResult, setLastResult] = useState<NoteResult>('accepted');
  const { id, poemId, note = '' } = item.favorite;
  const couplet = useBook().getCouplet(formatCoupletId(poemId, item.range?.fromIndex ?? 0));
  const limit = getNoteLimit(note);
  const errorMessage = {
    accepted: loadFailure && t(`favorites.note.${loadFailure}`),
    tooLong: t('favorites.note.tooLong', { limit }),
    storageFull: t('favorites.storageFull', { megabytes: MAX_STORED_MEGABYTES }),
  }[lastResult];
  useAnnouncement(errorMessage);

  return (
    <View style={[styles.page, { paddingBottom }]}>
      <Card style={styles.quote}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.quoteContent}>
          <CoupletQuote couplet={couplet} />
        </ScrollView>
      </Card>
      <Card style={[styles.field, errorMessage !== null && styles.invalidField]}>
        <TextInput
          autoFocus
          multiline
          aria-label={t('favorites.note.field')}
          placeholder={t(
            loadFailure ? 'favorites.note.unsavedPlaceholder' : 'favorites.note.placeholder',
          )}
          placeholderTextColor={colors.textSubtle}
          selectionColor={colors.accent}
          keyboardAppearance={colorScheme}
          value={note}
          onChangeText={(text) => setLastResult(saveNote(id, text))}
          style={styles.input}
        />
        <View style={styles.statusRow}>
          {errorMessage !== null && (
            <AppText
              role="alert"
              variant="caption"
              color="danger"
              maxFontScale={COMPACT_FONT_SCALE}
              style={styles.error}
            >
              {errorMessage}
            </AppText>
          )}
          <AppText variant="caption" color="textSubtle" isCompact>
            {t('favorites.note.length', { length: countCharacters(note), limit })}
          </AppText>
        </View>
      </Card>
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  page: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  // Above the keyboard of a small phone, the quote shrinks and the field keeps its height.
  quote: { flexShrink: 1, overflow: 'hidden' },
  quoteContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  field: { flexGrow: 1, flexBasis: 132, maxHeight: 360, borderColor: colors.accent },
  invalidField: { borderColor: colors.danger },
  input: {
    ...TEXT_VARIANTS.body,
    flex: 1,
    paddingHorizontal: SPACING.lg,
    marginTop: SPACING.md,
    paddingVertical: 0,
    color: colors.text,
    verticalAlign: 'top',
    writingDirection: 'rtl',
  },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  error: { flex: 1 },
}));
