import type { PlanId } from '@/lib/plan/entitlement';
import type { StoreEntitlement } from '@/lib/plan/storeEntitlement';

export interface Product {
  planId: PlanId;
  /** In the storefront's currency. Used only to compare plans. */
  price: number;
  /** The price as the store formats it, such as `$19.99`. */
  displayPrice: string;
  /** The length of the free trial that this user is eligible for, or null. */
  trialDays: number | null;
}

export type PurchaseResult =
  { status: 'completed'; entitlement: StoreEntitlement } | { status: 'pending' | 'cancelled' };

export type RestoreResult =
  { status: 'completed'; entitlement: StoreEntitlement } | { status: 'cancelled' };

/** The platform's subscription store. A method rejects when the store fails or cannot be reached. */
export interface Billing {
  /** False on a platform where the app sells no subscription. */
  isAvailable: boolean;
  getProducts: () => Promise<Product[]>;
  /** Never prompts, so it can run in the background. */
  getEntitlement: () => Promise<StoreEntitlement>;
  purchase: (planId: PlanId) => Promise<PurchaseResult>;
  restore: () => Promise<RestoreResult>;
  /** Opens the store's own page for changing or cancelling the subscription. */
  manageSubscription: () => Promise<void>;
  /** Returns a function that removes `listener`. */
  onEntitlementChange: (listener: (entitlement: StoreEntitlement) => void) => () => void;
}
