import { FREE_ENTITLEMENT } from '@/lib/plan/entitlement';
import { createFakeBilling, type FakeBilling } from '@/test/fakes/createFakeBilling';

/** Its first report is partial, so a subscription that the app has stored survives a reload. */
export function createDevBilling(): FakeBilling {
  return createFakeBilling({ ...FREE_ENTITLEMENT, isPartial: true });
}
