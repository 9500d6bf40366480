import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { max } from 'd3-array';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/shallow';

import { useFormatter } from '@/hooks/useFormatter';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { getLoadedMarkets } from '@/hooks/useMarketData';
import { useServices } from '@/services/ServicesProvider';
import { useEntitlement } from '@/store/entitlement';
import { useSettings } from '@/store/settings';
import { useWatchlists } from '@/store/watchlists';
import { useWidgets } from '@/store/widgets';
import { refreshWidgets, refreshWidgetsBeforeSuspension } from '@/widgets/refreshWidgets';

const DEBOUNCE_MS = 1000;
/** No widget is visible while the app is, so new market data rewrites them at most this often. */
const DATA_PERIOD_MS = 5 * 60_000;

/** Returns the index of the period in which market data last arrived. */
function useDataPeriodIndex(): number {
  const client = useQueryClient();
  return useSyncExternalStore(
    useCallback(
      (listener: () => void) =>
        client.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
      [client],
    ),
    () =>
      Math.floor((max(getLoadedMarkets(client), ({ savedAt }) => savedAt) ?? 0) / DATA_PERIOD_MS),
  );
}

/** Rewrites the widgets at launch, on leaving the app, and when anything that they show changes. */
export function useWidgetSync(): void {
  const services = useServices();
  const isAppActive = useIsAppActive();
  const dataPeriodIndex = useDataPeriodIndex();
  const formatter = useFormatter();
  const entitlement = useEntitlement();
  const presets = useWidgets((state) => state.presets);
  const watchlists = useWatchlists((state) => state.watchlists);
  const theme = useSettings(
    useShallow(({ appearance, colorScheme, themeId }) => ({ appearance, colorScheme, themeId })),
  );

  useEffect(() => {
    // Timers do not run in the background.
    if (!isAppActive) {
      void refreshWidgetsBeforeSuspension(services);
      return undefined;
    }
    const timer = setTimeout(() => void refreshWidgets(services), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [services, isAppActive, dataPeriodIndex, formatter, entitlement, presets, watchlists, theme]);
}
