import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { usePurchaseController } from '@/contexts/EntitlementContext';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePrice } from '@/hooks/use-price';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import type { BillingStatus } from '@/lib/billing/billing';
import type { PurchaseOperation } from '@/lib/billing/purchase-controller';
import { t } from '@/locales/i18n';
import { localizeDigits } from '@/locales/numbers';
import { RADIUS, SPACING } from '@/theme/tokens';

type Outcome = 'pending' | 'unavailable' | 'notOwned' | 'priceUnavailable';

export function PurchaseActions(): ReactNode {
  const styles = useStyles(styleSheets);
  const purchases = usePurchaseController();
  const operation = useStore(purchases.operation);
  const isPaymentPending = useStore(purchases.isPaymentPending);
  const { price, reloadPrice } = usePrice();
  const [lastStatus, setLastStatus] = useState<BillingStatus | null>(null);
  const outcome = getOutcome(lastStatus, isPaymentPending, price === null);

  async function runOperation(requestedOperation: PurchaseOperation): Promise<void> {
    setLastStatus(null);
    setLastStatus(await purchases.runOperation(requestedOperation));
  }

  function retryPrice(): void {
    setLastStatus(null);
    reloadPrice();
  }

  return (
    <View style={styles.actions}>
      {outcome ? (
        <OutcomeMessage outcome={outcome} />
      ) : (
        <AppText variant="caption" color="textSubtle" isCentered>
          {t('unlock.oneTime')}
        </AppText>
      )}
      {price === undefined && (
        <Button variant="secondary" label={t('unlock.priceLoading')} isBusy />
      )}
      {price === null && <Button icon="refresh" label={t('common.retry')} onPress={retryPrice} />}
      {typeof price === 'string' && (
        <Button
          label={t(operation === 'buy' ? 'unlock.buying' : 'unlock.buy', {
            price: localizeDigits(price),
          })}
          isBusy={operation === 'buy'}
          disabled={operation === 'restore' || isPaymentPending}
          onPress={() => runOperation('buy')}
        />
      )}
      <Button
        variant="plain"
        label={t('unlock.restore')}
        isBusy={operation === 'restore'}
        disabled={operation === 'buy'}
        onPress={() => runOperation('restore')}
      />
    </View>
  );
}

function getOutcome(
  lastStatus: BillingStatus | null,
  isPaymentPending: boolean,
  isPriceUnavailable: boolean,
): Outcome | null {
  if (lastStatus === 'unavailable' || lastStatus === 'notOwned') return lastStatus;
  if (isPaymentPending) return 'pending';
  return isPriceUnavailable ? 'priceUnavailable' : null;
}

function OutcomeMessage({ outcome }: { outcome: Outcome }): ReactNode {
  const styles = useStyles(styleSheets);
  const message = t(`unlock.outcome.${outcome}`);
  const icon = outcome === 'pending' ? 'time-outline' : 'alert-circle-outline';
  useAnnouncement(message);
  return (
    <View style={styles.message}>
      <Icon name={icon} size={20} color="accentText" />
      <AppText role="alert" variant="detail" style={styles.messageText}>
        {message}
      </AppText>
    </View>
  );
}

const styleSheets = createStyleSheets((colors) => ({
  actions: { gap: SPACING.sm },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.highlight,
  },
  messageText: { flex: 1 },
}));
