import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  type StyleProp,
  Text,
  View,
  type ViewStyle,
} from 'react-native';
import { useBookFonts } from '@/contexts/BookFontsContext';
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
  const runStyles = isLarge ? bookFonts.largeVerseRuns : bookFonts.verseRuns;
  return (
    <View style={[runStyles.row, style]}>
      {runs.map(({ start, text, wordRef }) => {
        const paddedText = runStyles.padding + text + runStyles.padding;
        return wordRef ? (
          <View key={start} style={styles.underline}>
            <Text
              // The couplet is one screen reader element.
              accessible={false}
              accessibilityRole="none"
              allowFontScaling={false}
              suppressHighlighting
              onPress={(event) => onPress(event, wordRef)}
              onLongPress={onLongPress}
              style={[runStyles.text, wordRef === openWordRef && styles.openWord]}
            >
              {paddedText}
            </Text>
          </View>
        ) : (
          <Text key={start} allowFontScaling={false} style={runStyles.text}>
            {paddedText}
          </Text>
        );
      })}
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  underline: {
    flexShrink: 1,
    // Above the padding of the adjacent runs, so that it receives their overlapping touches.
    zIndex: 1,
    marginBottom: -1,
    borderBottomWidth: 1,
    borderColor: colors.accentIcon,
  },
  openWord: { color: colors.accentText },
}));
