import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { usePurchaseController } from '@/contexts/EntitlementContext';
import { usePurchaseState } from '@/hooks/use-purchase-state';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import { getUnlockMessage } from '@/lib/billing/purchase-message';
import { getRunningOperation, type PurchaseState } from '@/lib/billing/purchase-state';
import { t } from '@/locales/i18n';
import { localizeDigits } from '@/locales/numbers';
import { SPACING } from '@/theme/tokens';
import { PurchaseAlert } from './PurchaseAlert';

export function PurchaseActions(): ReactNode {
  const styles = useStyles(styleSheets);
  const purchases = usePurchaseController();
  const state = usePurchaseState();
  const { isOnline } = state;
  const message = getUnlockMessage(state);
  const runningOperation = getRunningOperation(state);

  useEffect(() => {
    if (!isOnline) return;
    purchases.loadPrice();
    purchases.verifyEntitlement();
  }, [purchases, isOnline]);

  return (
    <View style={styles.actions}>
      {message ? (
        <PurchaseAlert message={message} />
      ) : (
        <AppText variant="caption" color="textSubtle" isCentered isCompact>
          {t('unlock.oneTime')}
        </AppText>
      )}
      <View>
        <BuyButton state={state} />
        <Button
          variant="plain"
          label={t('unlock.restore')}
          isBusy={runningOperation === 'restore'}
          disabled={!isOnline || runningOperation === 'buy'}
          onPress={() => purchases.runOperation('restore')}
        />
      </View>
    </View>
  );
}

function BuyButton({ state }: { state: PurchaseState }): ReactNode {
  const purchases = usePurchaseController();
  const { isOnline, ownership, price } = state;
  const runningOperation = getRunningOperation(state);

  if (runningOperation === 'buy') return <Button label={t('unlock.buying')} isBusy />;
  if (!isOnline || ownership === 'pending') {
    return <Button variant="secondary" label={t('unlock.buyWithoutPrice')} disabled />;
  }
  if (price === undefined) {
    return <Button variant="secondary" label={t('unlock.priceLoading')} isBusy />;
  }
  if (price === null) {
    return <Button icon="refresh" label={t('unlock.reloadPrice')} onPress={purchases.loadPrice} />;
  }
  return (
    <Button
      label={t('unlock.buy', { price: localizeDigits(price) })}
      disabled={runningOperation === 'restore'}
      onPress={() => purchases.runOperation('buy')}
    />
  );
}

const styleSheets = createStyleSheets((colors) => ({
  actions: {
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
