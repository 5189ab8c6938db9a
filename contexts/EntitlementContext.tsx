import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { Entitlement } from '@/lib/access/entitlement';
import {
  createPurchaseController,
  type PurchaseController,
} from '@/lib/billing/purchase-controller';
import { getPaymentNotice } from '@/lib/billing/purchase-message';
import { t } from '@/locales/i18n';
import { useShowNotice } from './NoticeContext';
import { useServices } from './ServicesContext';
import { useUserData } from './UserDataContext';
import { useRequiredContext } from './use-required-context';

const EntitlementContext = createContext<PurchaseController | null>(null);

/**
 * Verifies the stored entitlement at launch, when the connection returns, each time the app becomes
 * active, and repeatedly while a payment is pending.
 */
export function EntitlementProvider({ children }: PropsWithChildren): ReactNode {
  const { billing, connection } = useServices();
  const { entitlement } = useUserData();
  const showNotice = useShowNotice();
  const [controller] = useState(() => createPurchaseController(billing, entitlement));
  const isOnline = useStore(connection, (type) => type !== 'offline');
  const isPaymentPending = useStore(controller, (state) => state.ownership === 'pending');

  useEffect(() => {
    controller.setIsOnline(isOnline);
    controller.verifyEntitlement();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') controller.verifyEntitlement();
    });
    return () => subscription.remove();
  }, [controller, isOnline]);

  useEffect(
    () => (isPaymentPending ? controller.pollEntitlement() : undefined),
    [controller, isPaymentPending],
  );

  useEffect(
    () =>
      controller.subscribe((state, previousState) => {
        const message = getPaymentNotice(state, previousState);
        if (message) showNotice(t(`unlock.messages.${message}`));
      }),
    [controller, showNotice],
  );

  return <EntitlementContext value={controller}>{children}</EntitlementContext>;
}

export function usePurchaseController(): PurchaseController {
  return useRequiredContext(EntitlementContext, 'EntitlementContext');
}

export function useEntitlement(): Entitlement {
  return useStore(useUserData().entitlement);
}
