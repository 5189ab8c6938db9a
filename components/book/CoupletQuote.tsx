import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useBookFonts } from '@/contexts/BookFontsContext';
import { useVisibleCouplet } from '@/hooks/use-access';
import type { Couplet, TextSpan } from '@/lib/book/book-package';
import { getSecondOffset } from '@/lib/reading/text-segments';
import { t } from '@/locales/i18n';
import { SIZE } from '@/theme/tokens';
import { Highlights } from './Highlights';

interface CoupletQuoteProps {
  couplet: Couplet;
  highlights?: readonly TextSpan[];
}

/** A couplet outside the Reader's list. A locked couplet shows only its first hemistich. */
export function CoupletQuote({ couplet, highlights = [] }: CoupletQuoteProps): ReactNode {
  const { quote } = useBookFonts();
  const { first, second } = useVisibleCouplet(couplet);
  return (
    <View style={styles.quote}>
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

const styles = StyleSheet.create({
  quote: { maxWidth: SIZE.maxStackedWidth },
  second: { alignSelf: 'flex-end' },
});
