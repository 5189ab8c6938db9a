import type { Entitlement } from '@/lib/access/entitlement';
import { createValueStore, type ReadonlyStore, type ValueStore } from '@/lib/store/store';
import type { Billing, BillingResult, BillingStatus } from './billing';

export const PRICE_TIMEOUT_MS = 10_000;
/** Allows for a sign-in or a payment form. A later purchase is found by the next check. */
export const OWNERSHIP_TIMEOUT_MS = 10 * 60_000;

const UNAVAILABLE: BillingResult = { status: 'unavailable' };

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
  let resultVersion = 0;

  function saveEntitlement(purchaseToken: string | null): void {
    const verifiedAt = new Date().toISOString();
    entitlement.replaceState({ full: purchaseToken !== null, purchaseToken, verifiedAt });
  }

  function applyResult(result: BillingResult): void {
    if (result.status === 'cancelled' || result.status === 'unavailable') return;
    isPaymentPending.replaceState(result.status === 'pending');
    if (result.status !== 'notOwned') resultVersion += 1;
    if (result.status === 'owned') saveEntitlement(result.purchaseToken);
  }

  function fetchPrice(): Promise<string | null> {
    return callWithTimeout(() => billing.getPrice(), null, PRICE_TIMEOUT_MS);
  }

  async function runOperation(requestedOperation: PurchaseOperation): Promise<BillingStatus> {
    if (operation.getState() !== null) return 'cancelled';
    operation.replaceState(requestedOperation);
    const result = await callWithTimeout(
      () => billing[requestedOperation](),
      UNAVAILABLE,
      OWNERSHIP_TIMEOUT_MS,
    );
    applyResult(result);
    operation.replaceState(null);
    return result.status;
  }

  async function verifyEntitlement(): Promise<void> {
    const initialResultVersion = resultVersion;
    const result = await callWithTimeout(
      () => billing.currentEntitlement(),
      UNAVAILABLE,
      OWNERSHIP_TIMEOUT_MS,
    );
    // A purchase reported while the check was in flight is newer than the check's result.
    if (resultVersion !== initialResultVersion) return;
    applyResult(result);
    if (result.status === 'notOwned' && entitlement.getState().full) saveEntitlement(null);
  }

  return { operation, isPaymentPending, fetchPrice, runOperation, verifyEntitlement };
}

/** Resolves to `fallback` when the request fails or exceeds `timeoutMs`. */
async function callWithTimeout<Result>(
  sendRequest: () => Promise<Result>,
  fallback: Result,
  timeoutMs: number,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<Result>((resolve) => {
    timer = setTimeout(() => resolve(fallback), timeoutMs);
  });
  try {
    return await Promise.race([sendRequest(), timeout]);
  } catch {
    return fallback;
  } finally {
    clearTimeout(timer);
  }
}
