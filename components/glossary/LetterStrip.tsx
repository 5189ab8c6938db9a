import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Adjustable } from '@/components/ui/Adjustable';
import { AppText } from '@/components/ui/AppText';
import { useBottomSafeArea } from '@/contexts/BottomInsetContext';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { t } from '@/locales/i18n';
import { RADIUS, SPACING } from '@/theme/tokens';

const MAX_FONT_SIZE = 13;
const MIN_FONT_SIZE = 8;

interface LetterStripProps {
  letters: string[];
  currentLetter: string;
  onSelect(letter: string): void;
}

/** The letters share the available height, and respond to a tap and to a drag along the strip. */
export function LetterStrip({ letters, currentLetter, onSelect }: LetterStripProps): ReactNode {
  const styles = useStyles(styleSheets);
  const marginBottom = useBottomSafeArea() + SPACING.sm;
  const [height, setHeight] = useState(0);
  const letterHeight = height / letters.length;
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(MAX_FONT_SIZE, letterHeight * 0.75));

  function getLetter(letterIndex: number): string {
    return letters[Math.min(Math.max(letterIndex, 0), letters.length - 1)] ?? currentLetter;
  }

  function handleDrag({ y }: { y: number }): void {
    const letter = getLetter(Math.floor(y / letterHeight));
    if (letter !== currentLetter) onSelect(letter);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ y }) => onSelect(getLetter(Math.floor(y / letterHeight))))
    .onUpdate(handleDrag)
    // A fast drag can end beyond its last update.
    .onEnd(handleDrag);

  return (
    <GestureDetector gesture={gesture}>
      <Adjustable
        label={t('glossary.letterIndex')}
        valueText={currentLetter}
        onAdjust={(step) => onSelect(getLetter(letters.indexOf(currentLetter) + step))}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[styles.strip, { marginBottom }]}
      >
        {letters.map((letter) => (
          <View key={letter} style={[styles.cell, letter === currentLetter && styles.currentCell]}>
            <AppText
              variant="captionStrong"
              color={letter === currentLetter ? 'onAccent' : 'accentText'}
              maxFontScale={1}
              style={[styles.letter, { fontSize }]}
            >
              {letter}
            </AppText>
          </View>
        ))}
      </Adjustable>
    </GestureDetector>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  strip: { paddingHorizontal: SPACING.xs },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', width: 26 },
  currentCell: { borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  // A cell can be shorter than a line of text.
  letter: { position: 'absolute', height: 20, lineHeight: 20 },
}));
