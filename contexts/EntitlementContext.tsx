import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { Entitlement } from '@/lib/access/entitlement';
import {
  createPurchaseController,
  type PurchaseController,
} from '@/lib/billing/purchase-controller';
import { useServices } from './ServicesContext';
import { useUserData } from './UserDataContext';
import { useRequiredContext } from './use-required-context';

const EntitlementContext = createContext<PurchaseController | null>(null);

/** Verifies the stored entitlement while online: at launch, and each time the app becomes active. */
export function EntitlementProvider({ children }: PropsWithChildren): ReactNode {
  const { billing, connection } = useServices();
  const { entitlement } = useUserData();
  const [controller] = useState(() => createPurchaseController(billing, entitlement));
  const isOnline = useStore(connection, (type) => type !== 'offline');

  useEffect(() => {
    if (!isOnline) return;
    controller.verifyEntitlement();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') controller.verifyEntitlement();
    });
    return () => subscription.remove();
  }, [controller, isOnline]);

  return <EntitlementContext value={controller}>{children}</EntitlementContext>;
}

export function usePurchaseController(): PurchaseController {
  return useRequiredContext(EntitlementContext, 'EntitlementContext');
}

export function useEntitlement(): Entitlement {
  return useStore(useUserData().entitlement);
}
