import type { Entitlement, PlanId } from "@/lib/plan/entitlement";

export interface Product {
  planId: PlanId;
  /** The price as the store formats it, such as `$19.99`. */
  displayPrice: string;
  /** The length of the free trial that this user is eligible for, or null. */
  trialDays: number | null;
}

export type PurchaseResult =
  | { status: "purchased"; entitlement: Entitlement }
  | { status: "pending" | "cancelled" | "failed" };

/** `getProducts`, `getEntitlement` and `restore` reject when the store cannot be reached. */
export interface Billing {
  getProducts: () => Promise<Product[]>;
  getEntitlement: () => Promise<Entitlement>;
  purchase: (planId: PlanId) => Promise<PurchaseResult>;
  restore: () => Promise<Entitlement>;
  /** Returns a function that removes `listener`. */
  onEntitlementChange: (
    listener: (entitlement: Entitlement) => void,
  ) => () => void;
}
