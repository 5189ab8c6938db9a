import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { useBook } from '@/contexts/BookContext';
import { useBookFonts } from '@/contexts/BookFontsContext';
import type { GlossEntry } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';
import { SPACING } from '@/theme/tokens';
import { SenseLink } from './SenseLink';

/** The headword with its meaning and other senses, above the couplets that use it. */
export function EntryHeader({ entry }: { entry: GlossEntry }): ReactNode {
  const book = useBook();
  const bookFonts = useBookFonts();
  const otherSenses = entry.otherSenseIds.map(book.getGlossEntry);
  return (
    <View>
      <Card style={styles.card}>
        <AppText role="heading" isCentered variant={bookFonts.headword}>
          {entry.headword}
        </AppText>
        <AppText isCentered variant={bookFonts.meaning}>
          {entry.meaning}
        </AppText>
      </Card>
      {otherSenses.length > 0 && <Heading title={t('glossary.otherSenses')} />}
      <View style={styles.senses}>
        {otherSenses.map((sense) => (
          <SenseLink key={sense.id} entry={sense} />
        ))}
      </View>
      <Heading title={t('glossary.occurrences', { total: entry.coupletIds.length })} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.lg, padding: SPACING.lg, paddingBottom: SPACING.xxl },
  senses: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
