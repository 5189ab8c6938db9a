import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useBookType } from '@/contexts/BookTypeContext';
import { useVisibleCouplet } from '@/hooks/use-access';
import { createThemedStyles, useStyles } from '@/hooks/use-styles';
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
  const styles = useStyles(themedStyles);
  const { quote } = useBookType();
  const { first, second } = useVisibleCouplet(couplet);
  return (
    <View style={hasBorder && styles.border}>
      <AppText style={quote}>
        <Highlights text={first} spans={highlights} />
        {second === null && t('common.ellipsis')}
      </AppText>
      {second !== null && (
        <AppText style={[quote, styles.second]}>
          <Highlights text={second} spans={highlights} textOffset={getSecondOffset(couplet)} />
        </AppText>
      )}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  border: { paddingStart: SPACING.md, borderStartWidth: 2, borderColor: colors.accent },
  second: { alignSelf: 'flex-end' },
}));
