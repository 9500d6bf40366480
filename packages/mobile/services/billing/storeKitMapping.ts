import { FREE_ENTITLEMENT, planIdSchema, type PlanId } from '@/lib/plan/entitlement';
import type { StoreEntitlement } from '@/lib/plan/storeEntitlement';
import type { StoreKitProduct, StoreKitTransaction } from '@/modules/store-kit/types';

import type { Product } from '../Billing';

/** The two products of one subscription group in App Store Connect. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'tickertile.supporter.monthly',
  yearly: 'tickertile.supporter.yearly',
};

const DAYS_PER_UNIT = { day: 1, week: 7, month: 30, year: 365 };

export function mapProducts(
  storeProducts: StoreKitProduct[],
  transactions: StoreKitTransaction[],
): Product[] {
  // `isEligibleForIntroOffer` can keep its first value until the app restarts.
  const hasUsedTrial = transactions.some(({ isIntroductoryOffer }) => isIntroductoryOffer);
  return planIdSchema.options.flatMap((planId) => {
    const product = storeProducts.find(({ id }) => id === PRODUCT_IDS[planId]);
    if (!product) return [];
    const { price, displayPrice, freeTrialUnit, freeTrialUnitCount } = product;
    const trialDays =
      freeTrialUnit !== null && product.isEligibleForIntroOffer && !hasUsedTrial
        ? DAYS_PER_UNIT[freeTrialUnit] * freeTrialUnitCount
        : null;
    return [{ planId, price, displayPrice, trialDays }];
  });
}

export function getExpiry({ expirationTime }: StoreKitTransaction): number {
  return expirationTime ?? 0;
}

function getAccessEndTime(transaction: StoreKitTransaction): number {
  const { renewalState, gracePeriodExpirationTime } = transaction;
  const graceEndTime = renewalState === 'inGracePeriod' ? gracePeriodExpirationTime : null;
  return Math.max(getExpiry(transaction), graceEndTime ?? 0);
}

function grantsAccess({ isRevoked, renewalState }: StoreKitTransaction): boolean {
  if (isRevoked) return false;
  return renewalState === null || renewalState === 'subscribed' || renewalState === 'inGracePeriod';
}

/**
 * Returns the entitlement of the transaction that expires last. A grace period belongs to the whole
 * subscription group, so it cannot tell two transactions apart.
 */
export function mapTransactions(transactions: StoreKitTransaction[]): StoreEntitlement {
  const candidates = transactions
    .filter(({ isUpgraded }) => !isUpgraded)
    .sort((left, right) => getExpiry(right) - getExpiry(left));
  if (candidates.length === 0) return { ...FREE_ENTITLEMENT, isPartial: true };

  const transaction = candidates.find(grantsAccess);
  if (!transaction) return FREE_ENTITLEMENT;

  return {
    isSupporter: true,
    plan: transaction.productId === PRODUCT_IDS.yearly ? 'yearly' : 'monthly',
    expiresAt: new Date(getAccessEndTime(transaction)).toISOString(),
    inTrial: transaction.isIntroductoryOffer && transaction.renewalState !== 'inGracePeriod',
    // A subscription renews until it is cancelled.
    willRenew: transaction.willAutoRenew ?? true,
    // A refund of the other plan's transaction is conclusive even without renewal information.
    isPartial: transaction.renewalState === null && !candidates.some(({ isRevoked }) => isRevoked),
  };
}
