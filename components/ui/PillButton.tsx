import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { type ColorName, RADIUS, SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Control, type ControlProps } from './Control';
import { Icon, type IconName } from './Icon';

const VARIANT_COLORS = {
  muted: { background: 'surfaceMuted', content: 'textMuted' },
  tinted: { background: 'highlight', content: 'accentText' },
  filled: { background: 'accent', content: 'onAccent' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

interface PillButtonProps extends Omit<ControlProps, 'style' | 'children'> {
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
}

/** A small labelled button for a header. */
export function PillButton({
  label,
  variant = 'tinted',
  icon,
  ...controlProps
}: PillButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Control label={label} style={styles.button} {...controlProps}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={15} color={content} />}
        <AppText variant="label" color={content} isCompact>
          {label}
        </AppText>
      </View>
    </Control>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 32,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
