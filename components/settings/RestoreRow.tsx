import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { usePurchaseController } from '@/contexts/EntitlementContext';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePurchaseState } from '@/hooks/use-purchase-state';
import { getResultMessage } from '@/lib/billing/purchase-message';
import { getRunningOperation } from '@/lib/billing/purchase-state';
import { t } from '@/locales/i18n';

/** Its second line is the purchase message, or else the edition in use. */
export function RestoreRow(): ReactNode {
  const purchases = usePurchaseController();
  const state = usePurchaseState();
  const isBusy = getRunningOperation(state) !== null;
  const message = getResultMessage(state);
  const messageText = message && t(`unlock.messages.${message}`);
  const edition = state.ownership === 'owned' ? 'fullVersionActive' : 'freeVersionActive';
  useAnnouncement(messageText);

  return (
    <ListRow
      title={t('unlock.restore')}
      detail={messageText ?? t(`settings.${edition}`)}
      aria-busy={isBusy}
      trailing={
        isBusy ? (
          <Spinner color="accentText" />
        ) : (
          <Icon name="refresh" size={20} color="textSubtle" />
        )
      }
      onPress={() => purchases.runOperation('restore')}
    />
  );
}
