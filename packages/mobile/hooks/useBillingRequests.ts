import { useState } from 'react';

import type { PlanId } from '@/lib/plan/entitlement';
import { useServices } from '@/services/ServicesProvider';
import { refreshEntitlement, setEntitlement } from '@/store/entitlement';

import { getCurrentPermissions } from './usePermissions';

/** The keys of `paywall.messages`. */
export type BillingOutcome =
  | 'purchased'
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'restored'
  | 'nothingToRestore'
  | 'restoreCancelled'
  | 'unreachable';

export interface BillingRequests {
  /** The request that awaits the store's answer. No other request starts meanwhile. */
  activeRequest: 'purchase' | 'restore' | null;
  purchase: (planId: PlanId) => void;
  restore: () => void;
  manageSubscription: () => void;
}

export function useBillingRequests(onOutcome: (outcome: BillingOutcome) => void): BillingRequests {
  const { billing } = useServices();
  const [activeRequest, setActiveRequest] = useState<BillingRequests['activeRequest']>(null);

  async function requestPurchase(planId: PlanId): Promise<BillingOutcome> {
    const result = await billing.purchase(planId);
    if (result.status !== 'completed') return result.status;
    setEntitlement(result.entitlement);
    return 'purchased';
  }

  async function requestRestore(): Promise<BillingOutcome> {
    const result = await billing.restore();
    if (result.status === 'cancelled') return 'restoreCancelled';
    setEntitlement(result.entitlement);
    return getCurrentPermissions().isSupporter ? 'restored' : 'nothingToRestore';
  }

  function startRequest(
    kind: 'purchase' | 'restore',
    request: () => Promise<BillingOutcome>,
  ): void {
    if (activeRequest !== null) return;
    setActiveRequest(kind);
    void request()
      .catch((): BillingOutcome => (kind === 'purchase' ? 'failed' : 'unreachable'))
      .then((outcome) => {
        setActiveRequest(null);
        onOutcome(outcome);
      });
  }

  return {
    activeRequest,
    purchase: (planId) => startRequest('purchase', () => requestPurchase(planId)),
    restore: () => startRequest('restore', requestRestore),
    manageSubscription: () =>
      void billing.manageSubscription().then(
        () => refreshEntitlement(billing),
        () => onOutcome('unreachable'),
      ),
  };
}
