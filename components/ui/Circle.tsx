import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { type ColorName, RADIUS } from '@/theme/tokens';

interface CircleProps {
  size: number;
  color: ColorName;
  children: ReactNode;
}

export function Circle({ size, color, children }: CircleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[color] }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
