import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Highlights } from '@/components/book/Highlights';
import { AppText } from '@/components/ui/AppText';
import { Control } from '@/components/ui/Control';
import { useBookFonts } from '@/contexts/BookFontsContext';
import type { GlossEntry } from '@/lib/book/book-package';
import { findHeadwordHighlights, findTextHighlights } from '@/lib/search/highlight';
import { joinLabels } from '@/locales/labels';
import { SPACING } from '@/theme/tokens';

interface EntryRowProps {
  entry: GlossEntry;
  /** Its matches are highlighted. */
  query?: string;
  onOpen?(): void;
}

export function EntryRow({ entry, query = '', onOpen }: EntryRowProps): ReactNode {
  const navigation = useNavigation();
  const bookFonts = useBookFonts();
  const { headword, meaning } = entry;

  function openEntry(): void {
    onOpen?.();
    navigation.navigate('GlossaryEntry', { glossId: entry.id });
  }

  return (
    <Control label={joinLabels(headword, meaning)} onPress={openEntry} style={styles.row}>
      <AppText variant={bookFonts.listHeadword}>
        <Highlights text={headword} spans={findHeadwordHighlights(entry, query)} />
      </AppText>
      <AppText color="textMuted" variant={bookFonts.meaning}>
        <Highlights text={meaning} spans={findTextHighlights(meaning, query)} />
      </AppText>
    </Control>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
