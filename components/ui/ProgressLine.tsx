import type { ReactNode } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';

/** A thin line that grows from the right as `progress` goes from 0 to 1, without a render. */
export function ProgressLine({ progress }: { progress: SharedValue<number> }): ReactNode {
  const styles = useStyles(styleSheets);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return <Animated.View style={[styles.line, scaleStyle]} />;
}

const styleSheets = createStyleSheets((colors) => ({
  line: { height: 2, backgroundColor: colors.accent, transformOrigin: 'right' },
}));
