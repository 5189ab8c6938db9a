import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { Badge } from './Badge';
import { Control } from './Control';
import type { IconName } from './Icon';

interface BadgeButtonProps {
  label: string;
  icon?: IconName;
  onPress(): void;
}

/** A labelled action at the end of a `Header`. */
export function BadgeButton({ label, icon, onPress }: BadgeButtonProps): ReactNode {
  return (
    <Control label={label} onPress={onPress} style={styles.button}>
      <Badge label={label} icon={icon} />
    </Control>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingEnd: SPACING.md },
});
