import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoupletQuote } from '@/components/book/CoupletQuote';
import { useBook } from '@/contexts/BookContext';
import { useBookFonts } from '@/contexts/BookFontsContext';
import { useFontScale } from '@/contexts/FontScaleContext';
import { useSetting } from '@/hooks/use-setting';
import { BOOK_FONTS, NASTALIQ_FONT } from '@/theme/fonts';
import { createBookStyle } from '@/theme/typography';

/** The book's first couplet. It reserves the tallest font's height, so the picker below stays still. */
export function VersePreview(): ReactNode {
  const [couplet] = useBook().couplets;
  const [fontIndex] = useSetting('verseFont');
  const nominalSize = useBookFonts().quote.fontSize / BOOK_FONTS[fontIndex].scale;
  const { lineHeight, paddingTop } = createBookStyle(NASTALIQ_FONT, nominalSize);
  const minHeight = 2 * (paddingTop + lineHeight) * useFontScale();
  return (
    <View style={[styles.preview, { minHeight }]}>
      {couplet && <CoupletQuote couplet={couplet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { justifyContent: 'center' },
});
