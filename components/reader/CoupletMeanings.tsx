import { Fragment, type ReactNode } from 'react';
import { Pressable, type PressableProps, Text } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useBook } from '@/contexts/BookContext';
import { useBookFonts } from '@/contexts/BookFontsContext';
import { useVisibleCouplet } from '@/hooks/use-access';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import type { Couplet } from '@/lib/book/book-package';
import { COUPLET_MARGIN, STACKED_GUTTER_WIDTH } from '@/lib/reading/couplet-layout';
import { listHardWords } from '@/lib/reading/hard-words';
import { t } from '@/locales/i18n';
import { SPACING } from '@/theme/tokens';

interface CoupletMeaningsProps extends Pick<PressableProps, 'onPress' | 'onLongPress'> {
  couplet: Couplet;
}

/** The paraphrase and the word meanings under a couplet. A screen reader reads them as one element. */
export function CoupletMeanings({ couplet, ...pressProps }: CoupletMeaningsProps): ReactNode {
  const styles = useStyles(styleSheets);
  const bookFonts = useBookFonts();
  const { paraphrase } = useVisibleCouplet(couplet);
  const words = listHardWords(useBook(), couplet);
  return (
    <Pressable style={styles.meanings} {...pressProps}>
      <AppText variant={bookFonts.meaning} color="textMuted">
        {paraphrase}
      </AppText>
      {words.length > 0 && (
        <AppText variant={bookFonts.smallMeaning} color="textSubtle">
          {words.map(({ wordRef, text, meaning }, wordIndex) => (
            <Fragment key={wordRef.start}>
              {wordIndex > 0 && t('reader.wordSeparator')}
              <Text style={styles.word}>{t('reader.wordLabel', { word: text })}</Text>
              {meaning}
            </Fragment>
          ))}
        </AppText>
      )}
    </Pressable>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  meanings: {
    gap: SPACING.xs,
    paddingStart: COUPLET_MARGIN + STACKED_GUTTER_WIDTH,
    paddingEnd: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  word: { color: colors.accentText },
}));
