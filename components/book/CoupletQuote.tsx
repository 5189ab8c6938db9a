import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useBookFonts } from '@/contexts/BookFontsContext';
import { useVisibleCouplet } from '@/hooks/use-access';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import type { Couplet, TextSpan } from '@/lib/book/book-package';
import { getSecondOffset } from '@/lib/reading/text-segments';
import { t } from '@/locales/i18n';
import { SPACING } from '@/theme/tokens';
import { Highlights } from './Highlights';

interface CoupletQuoteProps {
  couplet: Couplet;
  highlights?: readonly TextSpan[];
  hasBorder?: boolean;
}

/** A couplet outside the Reader's list. A locked couplet shows only its first hemistich. */
export function CoupletQuote({
  couplet,
  highlights = [],
  hasBorder = false,
}: CoupletQuoteProps): ReactNode {
  const styles = useStyles(styleSheets);
  const { quote } = useBookFonts();
  const { first, second } = useVisibleCouplet(couplet);
  return (
    <View style={[styles.quote, hasBorder && styles.border]}>
      <AppText variant={quote}>
        <Highlights text={first} spans={highlights} />
        {second === null && t('common.ellipsis')}
      </AppText>
      {second !== null && (
        <AppText variant={quote} style={styles.second}>
          <Highlights text={second} spans={highlights} textOffset={getSecondOffset(couplet)} />
        </AppText>
      )}
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  // On a tablet the hemistichs would otherwise stand far apart.
  quote: { maxWidth: 420 },
  border: { paddingStart: SPACING.md, borderStartWidth: 2, borderColor: colors.accent },
  second: { alignSelf: 'flex-end' },
}));
