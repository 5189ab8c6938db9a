import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The next step, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Circle size={96} color="highlight">
        <Icon name={icon} size={44} color="accentText" />
      </Circle>
      <AppText role="heading" variant="headline" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 0.8,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxl,
  },
  title: { marginTop: SPACING.lg, marginBottom: SPACING.xs },
  action: { minWidth: 200, marginTop: SPACING.xxl },
});
