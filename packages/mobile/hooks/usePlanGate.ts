import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import { useCallback } from 'react';

import type { SupporterFeature } from '@/lib/plan/limits';
import { setPendingAction } from '@/store/pendingAction';

type RunIfAllowed = (isAllowed: boolean, feature: SupporterFeature, action: () => void) => void;

/** Returns a function that runs `action` now, or after a purchase on the Paywall for `feature`. */
export function usePlanGate(): RunIfAllowed {
  const { dismissAll } = useBottomSheetModal();
  return useCallback<RunIfAllowed>(
    (isAllowed, feature, action) => {
      if (isAllowed) {
        action();
        return;
      }
      // Sheets are drawn above the navigator and would cover the Paywall.
      dismissAll();
      setPendingAction(action);
      router.navigate({ pathname: '/paywall', params: { feature } });
    },
    [dismissAll],
  );
}
