import type { Billing } from '@/lib/billing/billing';

/** The `Billing` of a build without a store adapter. It neither grants nor revokes access. */
export const unavailableBilling: Billing = {
  getPrice: async () => null,
  buy: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
  currentEntitlement: async () => ({ status: 'unavailable' }),
};
