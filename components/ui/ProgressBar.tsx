import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { RADIUS } from '@/theme/tokens';

/** Decorative: the row states the percentage in text. `progress` is from 0 to 1. */
export function ProgressBar({ progress }: { progress: number }): ReactNode {
  const styles = useStyles(styleSheets);
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${progress * 100}%` }]} />
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
