import { useSyncExternalStore } from 'react';

import { isEntitlementActive } from '@/lib/plan/entitlement';
import { getPermissions, type Permissions } from '@/lib/plan/limits';
import { useEntitlement } from '@/store/entitlement';

import { subscribeToClock } from './useNow';

/** For code outside a render, such as an action that runs after a purchase. */
export function getCurrentPermissions(): Permissions {
  return getPermissions(isEntitlementActive(useEntitlement.getState(), Date.now()));
}

function subscribeToPermissions(listener: () => void): () => void {
  const unsubscribeFromStore = useEntitlement.subscribe(listener);
  const unsubscribeFromClock = subscribeToClock(listener);
  return () => {
    unsubscribeFromStore();
    unsubscribeFromClock();
  };
}

export function usePermissions(): Permissions {
  return useSyncExternalStore(subscribeToPermissions, getCurrentPermissions);
}
