import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'zustand';
import { usePurchaseController } from '@/contexts/EntitlementContext';
import type { PurchaseState } from '@/lib/billing/purchase-state';

/** For a component that shows the purchase messages. Its results are cleared when it loses focus. */
export function usePurchaseState(): PurchaseState {
  const purchases = usePurchaseController();
  useFocusEffect(purchases.attachView);
  return useStore(purchases);
}
