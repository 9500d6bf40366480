import {
  createSupporterEntitlement,
  type FakeBilling,
  type PurchaseOutcome,
} from '@/test/fakes/createFakeBilling';

export interface MenuItem {
  name: string;
  callback: () => void;
}

const PURCHASE_OUTCOMES: PurchaseOutcome[] = ['completed', 'failed', 'cancelled', 'pending'];

export function createBillingMenuItems(billing: FakeBilling): MenuItem[] {
  return [
    { name: 'Supporter: grant, renew or approve', callback: () => billing.grant() },
    {
      name: 'Supporter: grant without renewal',
      callback: () => billing.setEntitlement({ ...createSupporterEntitlement(), willRenew: false }),
    },
    { name: 'Supporter: lapse', callback: billing.lapse },
    ...PURCHASE_OUTCOMES.map((purchaseOutcome) => ({
      name: `Purchases: end as ${purchaseOutcome}`,
      callback: () => Object.assign(billing, { purchaseOutcome }),
    })),
    {
      name: 'Restore: find a subscription',
      callback: () =>
        Object.assign(billing, { restorableEntitlement: createSupporterEntitlement() }),
    },
    { name: 'Store: unreachable', callback: () => Object.assign(billing, { isReachable: false }) },
    {
      name: 'Store: unavailable, as on Android',
      callback: () => Object.assign(billing, { isAvailable: false }),
    },
    {
      name: 'Store: working',
      callback: () => Object.assign(billing, { isReachable: true, isAvailable: true }),
    },
  ];
}
