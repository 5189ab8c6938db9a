import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Control } from '@/components/ui/Control';
import { useBook } from '@/contexts/BookContext';
import { useVisibleCouplet } from '@/hooks/use-access';
import { formatCoupletNumber } from '@/lib/book/book-labels';
import type { Couplet, TextSpan } from '@/lib/book/book-package';
import { createRange } from '@/lib/book/couplet-range';
import { matchesOnlySecondHemistich } from '@/lib/search/highlight';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { SPACING } from '@/theme/tokens';
import { CoupletQuote } from './CoupletQuote';
import { DisclosureIcon } from './DisclosureIcon';

interface CoupletLinkProps {
  couplet: Couplet;
  highlights: readonly TextSpan[];
  /** Set it unless a heading above the row names the section. */
  showsSection?: boolean;
  onOpen?(): void;
}

/** A row that quotes a couplet with its location, and opens the Reader there. */
export function CoupletLink({
  couplet,
  highlights,
  showsSection = false,
  onOpen,
}: CoupletLinkProps): ReactNode {
  const navigation = useNavigation();
  const book = useBook();
  const { first, second } = useVisibleCouplet(couplet);
  const poem = book.getPoem(couplet.poemId);
  const isLocked = second === null;
  const isMatchHidden = isLocked && matchesOnlySecondHemistich(couplet, highlights);
  const matchNote = isMatchHidden && t('book.inSecondHemistich');
  const location = joinLabels(
    showsSection && book.getSection(poem.sectionId).label,
    poem.name,
    formatCoupletNumber(couplet.index),
  );

  function openReader(): void {
    onOpen?.();
    navigation.navigate('Reader', {
      poemId: poem.id,
      lookup: { range: createRange(couplet.index) },
    });
  }

  return (
    <Control
      label={joinLabels(first, second, location, matchNote, isLocked && t('common.locked'))}
      onPress={openReader}
      style={styles.link}
    >
      <CoupletQuote couplet={couplet} highlights={highlights} />
      <View style={styles.footer}>
        <AppText variant="caption" color="textSubtle" style={styles.location}>
          {location}
        </AppText>
        {isMatchHidden && (
          <AppText variant="captionStrong" color="accentText" isCompact>
            {matchNote}
          </AppText>
        )}
        <DisclosureIcon isLocked={isLocked} size={16} />
      </View>
    </Control>
  );
}

const styles = StyleSheet.create({
  link: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  location: { flex: 1 },
});
