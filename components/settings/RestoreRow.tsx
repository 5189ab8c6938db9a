import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { useEntitlement, usePurchaseController } from '@/contexts/EntitlementContext';
import { useShowNotice } from '@/contexts/NoticeContext';
import { t } from '@/locales/i18n';

export function RestoreRow(): ReactNode {
  const purchases = usePurchaseController();
  const isBusy = useStore(purchases.operation) !== null;
  const { full } = useEntitlement();
  const showNotice = useShowNotice();

  async function restorePurchase(): Promise<void> {
    const status = await purchases.runOperation('restore');
    if (status !== 'cancelled') showNotice(t(`unlock.outcome.${status}`));
  }

  return (
    <ListRow
      title={t('unlock.restore')}
      detail={full ? t('settings.fullVersionActive') : undefined}
      aria-busy={isBusy}
      trailing={
        isBusy ? (
          <Spinner color="accentText" />
        ) : (
          <Icon name="refresh" size={20} color="textSubtle" />
        )
      }
      onPress={restorePurchase}
    />
  );
}
