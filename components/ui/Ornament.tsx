import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { type ColorName, SPACING } from '@/theme/tokens';

export function Ornament(): ReactNode {
  const styles = useStyles(styleSheets);
  return (
    <View style={styles.row}>
      <View style={styles.line} />
      <Diamond size={8} color="accent" />
      <View style={styles.line} />
    </View>
  );
}

export function Diamond({ size, color }: { size: number; color: ColorName }): ReactNode {
  const styles = useStyles(styleSheets);
  const backgroundColor = useTheme().colors[color];
  return <View style={[styles.diamond, { width: size, height: size, backgroundColor }]} />;
}

const styleSheets = createStyleSheets((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  line: { width: 56, height: 1, backgroundColor: colors.accent },
  diamond: { transform: [{ rotate: '45deg' }] },
}));
