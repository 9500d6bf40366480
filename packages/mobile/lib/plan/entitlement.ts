import { addDays } from 'date-fns/addDays';
import { z } from 'zod';

export const planIdSchema = z.enum(['monthly', 'yearly']);
export type PlanId = z.infer<typeof planIdSchema>;

export const entitlementSchema = z.object({
  isSupporter: z.boolean(),
  plan: planIdSchema.nullable(),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
  inTrial: z.boolean(),
  /** Whether the subscription was set to renew when the store was last read. */
  willRenew: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  isSupporter: false,
  plan: null,
  expiresAt: null,
  inTrial: false,
  willRenew: false,
};

const RENEWAL_GRACE_DAYS = 35;

export function isEntitlementActive(entitlement: Entitlement, now: number): boolean {
  const { isSupporter, expiresAt } = entitlement;
  return isSupporter && expiresAt !== null && Date.parse(expiresAt) > now;
}

/**
 * Returns the time until which widgets and the server treat the user as a Supporter, or null.
 * The store renews while the app is closed, so a renewing subscription gets a grace period.
 */
export function getBackgroundExpiry(entitlement: Entitlement): string | null {
  const { isSupporter, expiresAt, willRenew } = entitlement;
  if (!isSupporter || expiresAt === null) return null;
  return addDays(expiresAt, willRenew ? RENEWAL_GRACE_DAYS : 0).toISOString();
}
