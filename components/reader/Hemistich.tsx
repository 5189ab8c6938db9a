import type { ReactNode } from 'react';
import { type StyleProp, Text, type TextStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useBookFonts } from '@/contexts/BookFontsContext';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import type { WordRef } from '@/lib/book/book-package';
import type { TextSegment } from '@/lib/reading/text-segments';

interface HemistichProps {
  segments: TextSegment<WordRef>[];
  openWordRef: WordRef | null;
  style: StyleProp<TextStyle>;
  onWordPress(wordRef: WordRef): void;
  onWordLongPress(): void;
}

/** One Text, with a span only for each glossed word: a span per word is slow to mount. */
export function Hemistich({
  segments,
  openWordRef,
  style,
  onWordPress,
  onWordLongPress,
}: HemistichProps): ReactNode {
  const styles = useStyles(styleSheets);
  const { verse } = useBookFonts();
  return (
    <AppText variant={verse} style={style}>
      {segments.map(({ text, span: wordRef }) =>
        wordRef ? (
          <Text
            key={wordRef.start}
            // The default role, link, makes each word a separate TalkBack element.
            accessibilityRole="none"
            onPress={() => onWordPress(wordRef)}
            onLongPress={onWordLongPress}
            style={[styles.word, wordRef === openWordRef && styles.openWord]}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  word: { textDecorationLine: 'underline', textDecorationColor: colors.accentIcon },
  openWord: { color: colors.accentText, backgroundColor: colors.highlight },
}));
