import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { Control, type ControlProps } from './Control';

export interface RowControlProps extends ControlProps {
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A pressable row whose `children` fill the width between `leading` and `trailing`. */
export function RowControl({
  leading,
  trailing,
  style,
  children,
  ...controlProps
}: RowControlProps): ReactNode {
  return (
    <Control style={[styles.row, style]} {...controlProps}>
      {leading}
      <View style={styles.text}>{children}</View>
      {trailing}
    </Control>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
