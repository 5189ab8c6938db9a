import type { BillingStatus } from './billing';

export type PurchaseOperation = 'buy' | 'restore';
/** The `Billing` methods that report ownership. */
export type OwnershipRequest = PurchaseOperation | 'currentEntitlement';
/** `declined` is `notOwned` after a payment, until `clearDecline` resets it. */
type Ownership = 'owned' | 'notOwned' | 'pending' | 'declined';

/** Stores no message: purchase-message.ts derives each one from these fields. */
export interface PurchaseState {
  isOnline: boolean;
  /** True while the focused screen shows the purchase messages. */
  isMessageVisible: boolean;
  /** Undefined while loading, and null when the store gave no price. */
  price: string | null | undefined;
  ownership: Ownership;
  /** The user's latest Buy or Restore. */
  operation: { name: PurchaseOperation; status: BillingStatus | 'running' } | null;
}

export function getRunningOperation({ operation }: PurchaseState): PurchaseOperation | null {
  return operation?.status === 'running' ? operation.name : null;
}

export function startOperation(state: PurchaseState, name: PurchaseOperation): PurchaseState {
  return { ...clearDecline(state), operation: { name, status: 'running' } };
}

export function clearDecline(state: PurchaseState): PurchaseState {
  return state.ownership === 'declined' ? { ...state, ownership: 'notOwned' } : state;
}

export function clearFinishedOperation(state: PurchaseState): PurchaseState {
  return getRunningOperation(state) ? state : { ...state, operation: null };
}

/** An operation ends with its own response, or when another response changes the ownership. */
export function applyResponse(
  state: PurchaseState,
  request: OwnershipRequest,
  status: BillingStatus,
): PurchaseState {
  const ownership = getNextOwnership(state.ownership, request, status);
  if (request === state.operation?.name) {
    return { ...state, ownership, operation: { name: request, status } };
  }
  return ownership === state.ownership ? state : { ...state, ownership, operation: null };
}

function getNextOwnership(
  ownership: Ownership,
  request: OwnershipRequest,
  status: BillingStatus,
): Ownership {
  switch (status) {
    case 'owned':
      return 'owned';
    case 'pending':
      return ownership === 'owned' ? 'owned' : 'pending';
    case 'notOwned': {
      const hasPayment = request === 'buy' || ownership === 'pending' || ownership === 'declined';
      return hasPayment ? 'declined' : 'notOwned';
    }
    case 'cancelled':
    case 'unavailable':
      return ownership;
  }
}
