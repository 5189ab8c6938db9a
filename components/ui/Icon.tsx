import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useTheme } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/tokens';

export const ICON_FONT_FILES = Ionicons.font;

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. Glyphs are not mirrored in RTL. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
