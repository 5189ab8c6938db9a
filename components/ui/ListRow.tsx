import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinLabels } from '@/locales/labels';
import { SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Control, type ControlProps } from './Control';

interface ListRowProps extends Partial<Omit<ControlProps, 'children'>> {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  detail,
  leading,
  trailing,
  style,
  ...controlProps
}: ListRowProps): ReactNode {
  return (
    <Control label={joinLabels(title, detail)} style={[styles.row, style]} {...controlProps}>
      {leading}
      <View style={styles.text}>
        <AppText variant={detail ? 'bodyStrong' : 'body'}>{title}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textSubtle">
            {detail}
          </AppText>
        )}
      </View>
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
