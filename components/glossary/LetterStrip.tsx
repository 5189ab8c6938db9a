import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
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
  const stripTop = useRef(0);
  const letterHeight = height / letters.length;
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(MAX_FONT_SIZE, letterHeight * 0.75));

  function getLetter(letterIndex: number): string {
    return letters[Math.min(Math.max(letterIndex, 0), letters.length - 1)] ?? currentLetter;
  }

  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    stripTop.current = nativeEvent.pageY - nativeEvent.locationY;
    onSelect(getLetter(Math.floor(nativeEvent.locationY / letterHeight)));
  }

  /** Outside the strip, `locationY` refers to another view. */
  function handleDrag({ nativeEvent }: GestureResponderEvent): void {
    const letter = getLetter(Math.floor((nativeEvent.pageY - stripTop.current) / letterHeight));
    if (letter !== currentLetter) onSelect(letter);
  }

  return (
    <Adjustable
      label={t('glossary.letterIndex')}
      valueText={currentLetter}
      onAdjust={(step) => onSelect(getLetter(letters.indexOf(currentLetter) + step))}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleTouchStart}
      onResponderMove={handleDrag}
      onResponderRelease={handleDrag}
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
  );
}

const styleSheets = createStyleSheets((colors) => ({
  strip: { paddingHorizontal: SPACING.xs, pointerEvents: 'box-only' },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', width: 26 },
  currentCell: { borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  // A cell can be shorter than a line of text.
  letter: { position: 'absolute', height: 20, lineHeight: 20 },
}));
