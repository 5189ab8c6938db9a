import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useBook } from '@/contexts/BookContext';
import { findAdjacentPoem } from '@/lib/book/book';
import type { Poem } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';
import { COMPACT_FONT_SCALE, SPACING } from '@/theme/tokens';
import { Ornament } from './Ornament';
import { NextPoemLink, PreviousPoemLink } from './PoemLinks';

export function PoemHeader({ poem }: { poem: Poem }): ReactNode {
  const previousPoem = findAdjacentPoem(useBook(), poem, -1);
  return (
    <View>
      {previousPoem && <PreviousPoemLink poem={previousPoem} />}
      <View style={styles.title}>
        <AppText role="heading" variant="poemTitle" maxFontScale={COMPACT_FONT_SCALE} isCentered>
          {poem.title}
        </AppText>
        <Ornament />
      </View>
    </View>
  );
}

export function PoemFooter({ poem }: { poem: Poem }): ReactNode {
  const nextPoem = findAdjacentPoem(useBook(), poem, 1);
  return (
    <View style={styles.footer}>
      <Ornament />
      {nextPoem ? (
        <NextPoemLink poem={nextPoem} />
      ) : (
        <AppText variant="poemTitle" color="accentText" isCentered>
          {t('reader.endOfBook')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  // The bottom padding keeps the link clear of a floating button or snackbar.
  footer: { gap: SPACING.xxl, padding: SPACING.lg, paddingBottom: 72 },
});
