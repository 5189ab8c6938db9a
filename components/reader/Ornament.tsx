import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { SPACING } from '@/theme/tokens';

export function Ornament(): ReactNode {
  const styles = useStyles(styleSheets);
  return (
    <View style={styles.row}>
      <View style={styles.line} />
      <View style={styles.diamond} />
      <View style={styles.line} />
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  line: { width: 56, height: 1, backgroundColor: colors.accent },
  diamond: {
    width: 8,
    height: 8,
    backgroundColor: colors.accent,
    transform: [{ rotate: '45deg' }],
  },
}));
