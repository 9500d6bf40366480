import { FREE_ENTITLEMENT } from '@/lib/plan/entitlement';

import type { Billing } from '../Billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('Billing.isAvailable is false: this platform has no store'));
}

/** For Android, where the app sells no subscription and so grants none. */
export const unavailableBilling: Billing = {
  isAvailable: false,
  getEntitlement: () => Promise.resolve(FREE_ENTITLEMENT),
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  manageSubscription: rejectAsUnavailable,
  onEntitlementChange: () => () => undefined,
};
