import type { Entitlement } from '@/lib/access/entitlement';
import { reportError } from '@/lib/errors/report-error';
import { createValueStore, type ReadonlyStore, type ValueStore } from '@/lib/store/store';
import type { Billing, BillingResult } from './billing';
import {
  applyResponse,
  clearDecline,
  clearFinishedOperation,
  getRunningOperation,
  type OwnershipRequest,
  type PurchaseOperation,
  type PurchaseState,
  startOperation,
} from './purchase-state';

/** A response that arrives after its timeout is still applied. */
const TIMEOUTS_MS: Record<keyof Billing, number> = {
  getPrice: 10_000,
  currentEntitlement: 10_000,
  restore: 25_000,
  // Allows for a payment form.
  buy: 10 * 60_000,
};
const POLL_INTERVAL_MS = 3000;

export interface PurchaseController extends ReadonlyStore<PurchaseState> {
  /** While offline, every request fails without calling the store. */
  setIsOnline(isOnline: boolean): void;
  loadPrice(): Promise<void>;
  /** Does nothing while an operation is running, so a double tap buys once. */
  runOperation(name: PurchaseOperation): Promise<void>;
  /** Updates the stored entitlement from the store, without a dialog. */
  verifyEntitlement(): Promise<void>;
  /** Repeats `verifyEntitlement`, one request at a time, until the returned function is called. */
  pollEntitlement(): () => void;
  /** Sets `isMessageVisible` until the returned function is called, which also clears the results. */
  attachView(): () => void;
}

export function createPurchaseController(
  billing: Billing,
  entitlement: ValueStore<Entitlement>,
): PurchaseController {
  const { replaceState, ...store } = createValueStore<PurchaseState>({
    isOnline: true,
    isMessageVisible: false,
    price: undefined,
    ownership: entitlement.getState().full ? 'owned' : 'notOwned',
    operation: null,
  });
  const { getState } = store;
  /** Increases with each `owned` or `pending` result. */
  let resultVersion = 0;
  let priceRequestId = 0;

  /** Resolves when `sendRequest` resolves, rejects or exceeds the timeout of `method`. */
  async function callWithTimeout(
    method: keyof Billing,
    sendRequest: () => Promise<void>,
  ): Promise<void> {
    if (!getState().isOnline) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    await Promise.race([
      sendRequest().catch((error: unknown) => reportError(`call Billing.${method}`, error)),
      new Promise((resolve) => {
        timer = setTimeout(resolve, TIMEOUTS_MS[method]);
      }),
    ]);
    clearTimeout(timer);
  }

  function saveEntitlement(purchaseToken: string | null): void {
    const verifiedAt = new Date().toISOString();
    entitlement.replaceState({ full: purchaseToken !== null, purchaseToken, verifiedAt });
  }

  function applyResult(request: OwnershipRequest, result: BillingResult): void {
    if (result.status === 'owned' || result.status === 'pending') resultVersion += 1;
    replaceState(applyResponse(getState(), request, result.status));
    if (result.status === 'owned') saveEntitlement(result.purchaseToken);
    if (result.status === 'notOwned' && entitlement.getState().full) saveEntitlement(null);
  }

  function requestOwnership(request: OwnershipRequest): Promise<void> {
    return callWithTimeout(request, async () => {
      const initialResultVersion = resultVersion;
      const result = await billing[request]();
      // A payment reported while this request was in flight is newer than its `notOwned`.
      const isOutdated = result.status === 'notOwned' && resultVersion !== initialResultVersion;
      applyResult(request, isOutdated ? { status: 'cancelled' } : result);
    });
  }

  function verifyEntitlement(): Promise<void> {
    return requestOwnership('currentEntitlement');
  }

  function pollEntitlement(): () => void {
    let isRequestInFlight = false;
    const timer = setInterval(async () => {
      if (isRequestInFlight) return;
      isRequestInFlight = true;
      await verifyEntitlement();
      isRequestInFlight = false;
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  async function runOperation(name: PurchaseOperation): Promise<void> {
    if (getRunningOperation(getState())) return;
    replaceState(startOperation(getState(), name));
    const runningOperation = getState().operation;
    await requestOwnership(name);
    if (getState().operation === runningOperation) applyResult(name, { status: 'unavailable' });
    // The store can have accepted a payment although `buy` failed.
    if (name === 'buy' && getState().operation?.status === 'unavailable') await verifyEntitlement();
  }

  async function loadPrice(): Promise<void> {
    clearResults();
    const requestId = priceRequestId;
    const setPrice = (price: string | null): void => {
      if (requestId === priceRequestId) replaceState({ ...getState(), price });
    };
    await callWithTimeout('getPrice', async () => setPrice(await billing.getPrice()));
    if (getState().price === undefined) setPrice(null);
  }

  function clearResults(): void {
    priceRequestId += 1;
    replaceState({ ...clearDecline(clearFinishedOperation(getState())), price: undefined });
  }

  function setIsOnline(isOnline: boolean): void {
    clearResults();
    replaceState({ ...getState(), isOnline });
  }

  function attachView(): () => void {
    // A payment that was declined while no view was attached has been reported by a notice.
    replaceState({ ...clearDecline(getState()), isMessageVisible: true });
    return () => {
      clearResults();
      replaceState({ ...getState(), isMessageVisible: false });
    };
  }

  return {
    ...store,
    setIsOnline,
    loadPrice,
    runOperation,
    verifyEntitlement,
    pollEntitlement,
    attachView,
  };
}
