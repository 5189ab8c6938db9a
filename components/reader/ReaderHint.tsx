import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { t } from '@/locales/i18n';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/theme/tokens';

/** Teaches the tap and the long press. */
export function ReaderHint({ onDismiss }: { onDismiss(): void }): ReactNode {
  const styles = useStyles(styleSheets);
  return (
    <View style={styles.hint}>
      <AppText variant="detail" maxFontScale={1.5} style={styles.message}>
        {t('reader.hint')}
      </AppText>
      <Button variant="plain" label={t('reader.dismissHint')} onPress={onDismiss} />
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.highlight,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1 },
}));
