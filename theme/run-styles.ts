import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import type { BookFont } from './fonts';
import type { Colors } from './tokens';
import { createBookStyle, NO_BREAK_SPACE } from './typography';

/** The styles of a hemistich that is a row of Texts. They are shared: a screen has about a hundred. */
export interface RunStyles {
  row: ViewStyle;
  text: TextStyle;
  /** Aligns the couplet's number with the text. */
  gutter: ViewStyle;
  /** Goes at each end of a run, to keep overhanging glyphs inside its Text. `text` cancels its width. */
  padding: string;
}

/** `size` includes the system font scale. */
export function createRunStyles(font: BookFont, size: number, colors: Colors): RunStyles {
  const { paddingSpaceCount, ...fontStyle } = createBookStyle(font, size);
  // In every font, some glyphs overhang their word by a fraction of a space.
  const spaceCount = Math.max(1, paddingSpaceCount);
  const spaceWidth = fontStyle.fontSize * font.spaceWidth;
  const styles = StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-start',
      columnGap: spaceWidth,
    },
    gutter: { marginTop: fontStyle.paddingTop },
    text: {
      ...fontStyle,
      flexShrink: 1,
      marginHorizontal: -spaceWidth * spaceCount,
      color: colors.text,
      writingDirection: 'rtl',
    },
  });
  return { ...styles, padding: NO_BREAK_SPACE.repeat(spaceCount) };
}
