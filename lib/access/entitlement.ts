import { z } from 'zod';

export const entitlementSchema = z.object({
  full: z.boolean(),
  purchaseToken: z.string().nullable(),
  verifiedAt: z.iso.datetime().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { full: false, purchaseToken: null, verifiedAt: null };
