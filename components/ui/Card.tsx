import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { RADIUS } from '@/theme/tokens';

/** Consecutive rows form one card with dividers: only the first and last have rounded corners. */
interface CardProps extends ViewProps {
  isFirst?: boolean;
  isLast?: boolean;
}

export function Card({ isFirst = true, isLast = true, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles(styleSheets);
  return (
    <View
      style={[styles.card, isFirst && styles.first, isLast && styles.last, style]}
      {...viewProps}
    />
  );
}

const styleSheets = createStyleSheets((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopStartRadius: RADIUS.card, borderTopEndRadius: RADIUS.card },
  last: { borderBottomStartRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card },
}));
