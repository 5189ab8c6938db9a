import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/tokens';

/** Decorative: the control around it sets `aria-busy`. */
export function Spinner({ color }: { color: ColorName }): ReactNode {
  return <ActivityIndicator aria-hidden color={useTheme().colors[color]} />;
}
