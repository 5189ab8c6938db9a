import type { ReactNode } from 'react';
import { type GestureResponderEvent, type StyleProp, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useBookFonts } from '@/contexts/BookFontsContext';
import { useFontScale } from '@/contexts/FontScaleContext';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import type { WordRef } from '@/lib/book/book-package';
import type { VerseRun } from '@/lib/reading/verse-runs';

interface HemistichProps {
  runs: VerseRun[];
  isLarge: boolean;
  openWordRef: WordRef | null | undefined;
  style?: StyleProp<ViewStyle>;
  onPress(event: GestureResponderEvent, wordRef: WordRef): void;
  onLongPress(): void;
}

/**
 * A wrapping row with one Text per run; one per word is slow to mount. The underline is a border,
 * because Android draws a text decoration in the text's color and through the letters.
 */
export function Hemistich({
  runs,
  isLarge,
  openWordRef,
  style,
  onPress,
  onLongPress,
}: HemistichProps): ReactNode {
  const styles = useStyles(styleSheets);
  const bookFonts = useBookFonts();
  const { font, spaceWidth } = isLarge ? bookFonts.largeVerseRun : bookFonts.verseRun;
  const columnGap = spaceWidth * useFontScale();
  // The margins cancel the no-break spaces that keep overhanging glyphs inside each Text.
  const textStyle = { flexShrink: 1, marginHorizontal: -columnGap * font.paddingSpaceCount };
  return (
    <View style={[styles.row, { columnGap }, style]}>
      {runs.map(({ start, text, wordRef }) =>
        wordRef ? (
          <View key={start} style={styles.underline}>
            <AppText
              accessible={false}
              accessibilityRole="none"
              suppressHighlighting
              variant={font}
              color={wordRef === openWordRef ? 'accentText' : 'text'}
              onPress={(event) => onPress(event, wordRef)}
              onLongPress={onLongPress}
              style={textStyle}
            >
              {text}
            </AppText>
          </View>
        ) : (
          <AppText key={start} variant={font} style={textStyle}>
            {text}
          </AppText>
        ),
      )}
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  underline: {
    flexShrink: 1,
    // Above the padding of the adjacent runs, so that it receives their overlapping touches.
    zIndex: 1,
    marginBottom: -1,
    borderBottomWidth: 1,
    borderColor: colors.accentIcon,
  },
}));
