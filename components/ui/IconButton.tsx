import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/tokens';
import { Circle } from './Circle';
import { Control, type ControlProps } from './Control';
import { Icon, type IconName } from './Icon';

interface IconButtonProps extends Omit<ControlProps, 'style' | 'children'> {
  icon: IconName;
  size?: number;
  color?: ColorName;
  /** Draws a smaller icon on a muted circle. */
  isFilled?: boolean;
}

export function IconButton({
  icon,
  size,
  color,
  isFilled = false,
  ...controlProps
}: IconButtonProps): ReactNode {
  return (
    <Control style={styles.button} {...controlProps}>
      {isFilled ? (
        <Circle size={36} color="surfaceMuted">
          <Icon name={icon} size={20} color={color} />
        </Circle>
      ) : (
        <Icon name={icon} size={size} color={color} />
      )}
    </Control>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
