import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';
import { useTheme } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/tokens';

export const ICON_FONT_FILES = { ...Ionicons.font, ...MaterialIcons.font };

export type IconName = keyof typeof Ionicons.glyphMap | 'replay-10' | 'forward-10';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. Glyphs are not mirrored in RTL. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  if (name === 'replay-10' || name === 'forward-10') {
    return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
  }
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
