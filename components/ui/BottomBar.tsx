import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { CONTENT_COLUMN, SPACING } from '@/theme/tokens';

/** A raised bar that extends under the home indicator. */
export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(styleSheets);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surfaceRaised },
  content: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
}));
