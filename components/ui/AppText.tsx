import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { useFontScale } from '@/contexts/FontScaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import { COMPACT_FONT_SCALE, type ColorName } from '@/theme/tokens';
import {
  type FontStyle,
  NO_BREAK_SPACE,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/theme/typography';

interface AppTextProps extends Omit<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> {
  /** The name of an interface style, or one of the book's styles. */
  variant?: TextVariant | FontStyle;
  color?: ColorName;
  isCentered?: boolean;
  /** For bars and badges: one line, with a limited system font scale. */
  isCompact?: boolean;
  maxFontScale?: number;
}

/**
 * Sets the font and direction of all text but a hemistich's runs. Alignment follows the direction;
 * use `alignSelf` for the far side, because native RTL swaps the physical values of `textAlign`.
 */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isCompact = false,
  maxFontScale,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const scaleLimit = maxFontScale ?? (isCompact ? COMPACT_FONT_SCALE : Number.POSITIVE_INFINITY);
  const fontScale = Math.min(useFontScale(), scaleLimit);
  const fontStyle = typeof variant === 'string' ? TEXT_VARIANTS[variant] : variant;
  const padding = NO_BREAK_SPACE.repeat(fontStyle.paddingSpaceCount);
  return (
    <Text
      // Android 14 scales a large lineHeight less than its fontSize, which clips tall fonts.
      allowFontScaling={false}
      numberOfLines={isCompact ? 1 : undefined}
      style={[
        styles.text,
        scaleFontStyle(fontStyle, fontScale),
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    >
      {padding}
      {children}
      {padding}
    </Text>
  );
}

function scaleFontStyle(style: FontStyle, fontScale: number): TextStyle {
  return {
    fontFamily: style.fontFamily,
    fontSize: style.fontSize * fontScale,
    lineHeight: style.lineHeight * fontScale,
    ...(style.paddingTop > 0 && { paddingTop: style.paddingTop * fontScale }),
  };
}

const styles = StyleSheet.create({
  text: { writingDirection: 'rtl' },
  centered: { textAlign: 'center' },
});
