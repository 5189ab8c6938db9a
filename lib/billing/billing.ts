/**
 * - `owned`: the store confirms a completed purchase.
 * - `notOwned`: the store definitely has no purchase for this account. Only this status revokes.
 * - `pending`: a payment awaits approval.
 * - `cancelled`: the user closed the store's dialog.
 * - `unavailable`: the store did not respond. A rejected promise means the same.
 */
export type BillingResult =
  | { status: 'owned'; purchaseToken: string }
  | { status: 'notOwned' | 'pending' | 'cancelled' | 'unavailable' };

export type BillingStatus = BillingResult['status'];

/** The app store's one-time unlock. docs/releasing.md has the contract for an adapter. */
export interface Billing {
  /** Resolves to the price with its currency, or to null when the store is unavailable. */
  getPrice(): Promise<string | null>;
  buy(): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
  /** Checks ownership without showing a dialog. */
  currentEntitlement(): Promise<BillingResult>;
}
