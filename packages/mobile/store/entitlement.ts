import { shallow } from 'zustand/shallow';

import { entitlementSchema, FREE_ENTITLEMENT } from '@/lib/plan/entitlement';
import { mergeStoreEntitlement, type StoreEntitlement } from '@/lib/plan/storeEntitlement';
import type { Billing } from '@/services/Billing';

import { createPersistedStore } from './createPersistedStore';

export const useEntitlement = createPersistedStore({
  name: 'entitlement',
  version: 1,
  schema: entitlementSchema,
  initialState: FREE_ENTITLEMENT,
});

export function setEntitlement(report: StoreEntitlement): void {
  const stored = useEntitlement.getState();
  const merged = mergeStoreEntitlement(stored, report);
  if (!shallow(stored, merged)) useEntitlement.setState(merged);
}

/** Never rejects: while the store cannot be reached, the entitlement holds until it expires. */
export async function refreshEntitlement(billing: Billing): Promise<void> {
  const storedBeforeRequest = useEntitlement.getState();
  const report = await billing.getEntitlement().catch(() => null);
  // A purchase that completed during the request is newer than `report`.
  if (report && useEntitlement.getState() === storedBeforeRequest) setEntitlement(report);
}
