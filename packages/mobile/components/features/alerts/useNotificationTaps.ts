import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { openCompany } from '@/components/shared/openCompany';
import { useServices } from '@/services/ServicesProvider';

import { markNotificationShown } from './sync/notifications';

/** Opens the company or market of a tapped notification. */
export function useNotificationTaps(): void {
  const { push } = useServices();
  const { dismissAll } = useBottomSheetModal();

  useEffect(
    () =>
      push.onOpen(({ id, symbol, marketId }) => {
        // The tap removes it from the system's list, where a later collection would look for it.
        markNotificationShown(id);
        dismissAll();
        if (symbol) openCompany(symbol);
        else if (marketId)
          router.dismissTo({ pathname: '/', params: { market: marketId, frame: '1D' } });
      }),
    [push, dismissAll],
  );
}
