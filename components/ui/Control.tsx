import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { usePressFilter } from '@/contexts/PressContext';
import { OPACITY, SIZE } from '@/theme/tokens';

export interface ControlProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader announces. When a press changes it, a double tap counts as one press. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be pressed: a role, a label, a 44 dp target and feedback. */
export function Control({
  label,
  style,
  disabled,
  onPress,
  ...pressableProps
}: ControlProps): ReactNode {
  const acceptPress = usePressFilter(label);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={(event) => acceptPress(event) && onPress?.(event)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
