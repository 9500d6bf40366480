import { addDays } from 'date-fns/addDays';

import { FREE_ENTITLEMENT, type Entitlement, type PlanId } from '@/lib/plan/entitlement';
import type { StoreEntitlement } from '@/lib/plan/storeEntitlement';
import type { Billing, Product } from '@/services/Billing';

export type PurchaseOutcome = 'completed' | 'pending' | 'cancelled' | 'failed';

export interface FakeBilling extends Billing {
  /** How `purchase` ends. */
  purchaseOutcome: PurchaseOutcome;
  /** While false, every request rejects. */
  isReachable: boolean;
  isEligibleForTrial: boolean;
  /** A subscription that only `restore` finds, as after a purchase on another device. */
  restorableEntitlement: Entitlement | null;
  manageRequestCount: number;
  /** Changes what the store reports and notifies the listeners. */
  setEntitlement: (entitlement: Entitlement) => void;
  /** Starts or renews a paid subscription, as the approval of a pending purchase does. */
  grant: (planId?: PlanId) => void;
  lapse: () => void;
}

const TRIAL_DAYS = 7;
const PERIOD_DAYS: Record<PlanId, number> = { monthly: 30, yearly: 365 };

export function createSupporterEntitlement(
  planId: PlanId = 'yearly',
  inTrial = false,
): Entitlement {
  const expiresAt = addDays(Date.now(), inTrial ? TRIAL_DAYS : PERIOD_DAYS[planId]).toISOString();
  return { isSupporter: true, plan: planId, expiresAt, inTrial, willRenew: true };
}

export function createFakeBilling(
  initialEntitlement: StoreEntitlement = FREE_ENTITLEMENT,
): FakeBilling {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let entitlement = initialEntitlement;

  async function respond<Result>(getResult: () => Result): Promise<Result> {
    if (!billing.isReachable) throw new Error('FakeBilling.isReachable is false');
    return Promise.resolve(getResult());
  }

  function listProducts(): Product[] {
    const trialDays = billing.isEligibleForTrial ? TRIAL_DAYS : null;
    return [
      { planId: 'monthly', price: 2.99, displayPrice: '$2.99', trialDays: null },
      { planId: 'yearly', price: 19.99, displayPrice: '$19.99', trialDays },
    ];
  }

  const billing: FakeBilling = {
    isAvailable: true,
    isReachable: true,
    isEligibleForTrial: true,
    purchaseOutcome: 'completed',
    restorableEntitlement: null,
    manageRequestCount: 0,

    getProducts: () => respond(listProducts),
    getEntitlement: () => respond(() => entitlement),
    purchase: (planId) =>
      respond(() => {
        const status = billing.purchaseOutcome;
        if (status === 'failed') throw new Error(`FakeBilling refused planId=${planId}`);
        if (status !== 'completed') return { status };
        const inTrial = planId === 'yearly' && billing.isEligibleForTrial;
        entitlement = createSupporterEntitlement(planId, inTrial);
        if (inTrial) billing.isEligibleForTrial = false;
        return { status, entitlement };
      }),
    restore: () =>
      respond(() => {
        entitlement = billing.restorableEntitlement ?? entitlement;
        return { status: 'completed', entitlement };
      }),
    manageSubscription: () =>
      respond(() => {
        billing.manageRequestCount += 1;
      }),
    onEntitlementChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setEntitlement(nextEntitlement) {
      entitlement = nextEntitlement;
      listeners.forEach((listener) => listener(nextEntitlement));
    },
    grant: (planId) => billing.setEntitlement(createSupporterEntitlement(planId)),
    lapse: () => billing.setEntitlement(FREE_ENTITLEMENT),
  };
  return billing;
}
