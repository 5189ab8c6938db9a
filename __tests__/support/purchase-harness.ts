import { createFakeBilling } from '@/dev/stand-ins/fake-billing';
import { FREE_ENTITLEMENT } from '@/lib/access/entitlement';
import { createPurchaseController } from '@/lib/billing/purchase-controller';
import { createValueStore } from '@/lib/store/store';

export const OWNED_RESULT = { status: 'owned', purchaseToken: 'late-token' } as const;

export function createPurchaseHarness(initialEntitlement = FREE_ENTITLEMENT) {
  const billing = createFakeBilling();
  const entitlement = createValueStore(initialEntitlement);
  const controller = createPurchaseController(billing, entitlement);

  function startPendingPayment() {
    billing.outcome.replaceState('pending');
    return controller.runOperation('buy');
  }

  return { billing, entitlement, controller, startPendingPayment };
}

/** Returns a `Billing` method that resolves to `response` after `delayMs`. */
export function delayResponse<Response>(response: Response, delayMs: number) {
  return () => new Promise<Response>((resolve) => setTimeout(resolve, delayMs, response));
}
