import type { Entitlement } from '@/lib/access/entitlement';
import { createValueStore, type ReadonlyStore, type ValueStore } from '@/lib/store/store';
import type { Billing, BillingResult, BillingStatus } from './billing';

export const PRICE_TIMEOUT_MS = 10_000;

export type PurchaseOperation = 'buy' | 'restore';

export interface PurchaseController {
  /** The store dialog that is in progress, if any. */
  operation: ReadonlyStore<PurchaseOperation | null>;
  isPaymentPending: ReadonlyStore<boolean>;
  /** Resolves to null on an error or a timeout. */
  fetchPrice(): Promise<string | null>;
  /** Resolves to `cancelled` while another operation is in progress, so a double tap buys once. */
  runOperation(operation: PurchaseOperation): Promise<BillingStatus>;
  /** Updates the stored entitlement from the store, without a dialog. */
  verifyEntitlement(): Promise<void>;
}

export function createPurchaseController(
  billing: Billing,
  entitlement: ValueStore<Entitlement>,
): PurchaseController {
  const operation = createValueStore<PurchaseOperation | null>(null);
  const isPaymentPending = createValueStore(false);
  let grantCount = 0;

  function saveEntitlement(purchaseToken: string | null): void {
    const verifiedAt = new Date().toISOString();
    entitlement.replaceState({ full: purchaseToken !== null, purchaseToken, verifiedAt });
  }

  function applyResult(result: BillingResult): void {
    if (result.status === 'cancelled' || result.status === 'unavailable') return;
    isPaymentPending.replaceState(result.status === 'pending');
    if (result.status !== 'owned') return;
    grantCount += 1;
    saveEntitlement(result.purchaseToken);
  }

  function fetchPrice(): Promise<string | null> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), PRICE_TIMEOUT_MS);
      billing
        .getPrice()
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timer));
    });
  }

  async function runOperation(requestedOperation: PurchaseOperation): Promise<BillingStatus> {
    if (operation.getState() !== null) return 'cancelled';
    operation.replaceState(requestedOperation);
    const result = await callStore(() => billing[requestedOperation]());
    applyResult(result);
    operation.replaceState(null);
    return result.status;
  }

  async function verifyEntitlement(): Promise<void> {
    const initialGrantCount = grantCount;
    const result = await callStore(() => billing.currentEntitlement());
    // A purchase that completed while the check was in flight is newer than the check's result.
    if (grantCount !== initialGrantCount) return;
    applyResult(result);
    if (result.status === 'notOwned' && entitlement.getState().full) saveEntitlement(null);
  }

  return { operation, isPaymentPending, fetchPrice, runOperation, verifyEntitlement };
}

async function callStore(sendRequest: () => Promise<BillingResult>): Promise<BillingResult> {
  try {
    return await sendRequest();
  } catch {
    return { status: 'unavailable' };
  }
}
