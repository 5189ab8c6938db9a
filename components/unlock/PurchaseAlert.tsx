import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import type { PurchaseMessage } from '@/lib/billing/purchase-message';
import { t } from '@/locales/i18n';
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '@/theme/tokens';

const ICONS: Partial<Record<PurchaseMessage, IconName>> = {
  pending: 'time-outline',
  pendingOffline: 'cloud-offline-outline',
  offline: 'cloud-offline-outline',
};

export function PurchaseAlert({ message }: { message: PurchaseMessage }): ReactNode {
  const styles = useStyles(styleSheets);
  const text = t(`unlock.messages.${message}`);
  useAnnouncement(text);
  return (
    <View style={styles.alert}>
      <Icon name={ICONS[message] ?? 'alert-circle-outline'} size={20} color="accentText" />
      <AppText role="alert" variant="detail" maxFontScale={COMPACT_FONT_SCALE} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.highlight,
  },
  text: { flex: 1 },
}));
