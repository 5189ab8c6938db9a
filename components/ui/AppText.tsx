import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { COMPACT_FONT_SCALE, type ColorName } from '@/theme/tokens';
import { TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** For bars and badges: one line, with a limited system font scale. */
  isCompact?: boolean;
}

/**
 * The one owner of fonts and text direction. Alignment follows the direction; use `alignSelf` for
 * the far side, because native RTL swaps the physical values of `textAlign`.
 */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isCompact = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      numberOfLines={isCompact ? 1 : undefined}
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : undefined}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { writingDirection: 'rtl' },
  centered: { textAlign: 'center' },
});
