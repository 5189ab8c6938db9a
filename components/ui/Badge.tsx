import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { RADIUS, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  icon?: IconName;
}

export function Badge({ label, icon }: BadgeProps): ReactNode {
  const styles = useStyles(styleSheets);
  return (
    <View style={styles.badge}>
      {icon && <Icon name={icon} size={13} color="accentText" />}
      <AppText variant="captionStrong" color="accentText" isCompact>
        {label}
      </AppText>
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 30,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.highlight,
  },
}));
