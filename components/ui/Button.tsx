import type { ReactNode } from 'react';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { type ColorName, RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Control, type ControlProps } from './Control';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'accentText',
  danger: 'danger',
};

interface ButtonProps extends ControlProps {
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  onPress,
  style,
  children,
  ...controlProps
}: ButtonProps): ReactNode {
  const styles = useStyles(styleSheets);
  const color = CONTENT_COLORS[variant];
  return (
    <Control
      label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...controlProps}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="bodyStrong" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
      {children}
    </Control>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceMuted },
  danger: { backgroundColor: colors.surfaceMuted },
  plain: {},
}));
