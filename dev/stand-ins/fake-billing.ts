import type { Billing, BillingResult } from '@/lib/billing/billing';
import { createValueStore, type ValueStore } from '@/lib/store/store';

/** The first three decide the result of `buy`. The others affect every call. */
export const BILLING_OUTCOMES = [
  'success',
  'pending',
  'cancelled',
  'unavailable',
  'error',
  'timeout',
] as const;
export const PURCHASE_STATUSES = ['notOwned', 'pending', 'owned'] as const;

export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];
type PurchaseStatus = (typeof PURCHASE_STATUSES)[number];

export interface FakeBilling extends Billing {
  outcome: ValueStore<BillingOutcome>;
  /** The store's own record. Replace it to refund a purchase or to approve a pending one. */
  purchase: ValueStore<PurchaseStatus>;
}

export function createFakeBilling(): FakeBilling {
  const outcome = createValueStore<BillingOutcome>('success');
  const purchase = createValueStore<PurchaseStatus>('notOwned');

  /** Resolves to false when the store is unavailable. */
  async function connectToStore(): Promise<boolean> {
    if (outcome.getState() === 'error') throw new Error('Fake billing outcome is "error"');
    if (outcome.getState() === 'timeout') await new Promise(() => {});
    return outcome.getState() !== 'unavailable';
  }

  async function getOwnership(): Promise<BillingResult> {
    if (!(await connectToStore())) return { status: 'unavailable' };
    const status = purchase.getState();
    return status === 'owned' ? { status, purchaseToken: 'fake-purchase-token' } : { status };
  }

  async function buy(): Promise<BillingResult> {
    if (outcome.getState() === 'cancelled') return { status: 'cancelled' };
    if (outcome.getState() === 'success') purchase.replaceState('owned');
    if (outcome.getState() === 'pending') purchase.replaceState('pending');
    return getOwnership();
  }

  return {
    outcome,
    purchase,
    getPrice: async () => ((await connectToStore()) ? '4.99 دلار' : null),
    buy,
    restore: getOwnership,
    currentEntitlement: getOwnership,
  };
}
