import type { PurchaseState } from './purchase-state';

/** A key of `messages` in locales/fa/unlock.json. */
export type PurchaseMessage =
  | 'pending'
  | 'pendingOffline'
  | 'approved'
  | 'declined'
  | 'offline'
  | 'priceUnavailable'
  | 'buyUnavailable'
  | 'restoreUnavailable'
  | 'nothingToRestore'
  | 'restored';

/** Returns the state of the user's payment, or else the result of their latest operation. */
export function getResultMessage(state: PurchaseState): PurchaseMessage | null {
  const { isOnline, ownership, operation } = state;
  if (ownership === 'pending') return isOnline ? 'pending' : 'pendingOffline';
  if (ownership === 'declined') return 'declined';
  if (operation?.status === 'unavailable') {
    return isOnline ? `${operation.name}Unavailable` : 'offline';
  }
  if (operation?.name !== 'restore') return null;
  if (operation.status === 'owned') return 'restored';
  return operation.status === 'notOwned' ? 'nothingToRestore' : null;
}

/** Like `getResultMessage`, but also explains why Buy cannot be pressed. */
export function getUnlockMessage(state: PurchaseState): PurchaseMessage | null {
  if (!state.isOnline && state.ownership !== 'pending') return 'offline';
  return getResultMessage(state) ?? (state.price === null ? 'priceUnavailable' : null);
}

/** Returns the result of a pending payment that has just ended while no screen shows its state. */
export function getPaymentNotice(
  state: PurchaseState,
  previousState: PurchaseState,
): PurchaseMessage | null {
  const hasPaymentEnded = previousState.ownership === 'pending' && state.ownership !== 'pending';
  if (!hasPaymentEnded || state.isMessageVisible) return null;
  return state.ownership === 'owned' ? 'approved' : 'declined';
}
