import type { QueryClient, UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { MarketId } from '@/lib/api/types';
import { MARKET_IDS } from '@/lib/market/constants';
import { getRefreshInterval, REFRESH_INTERVAL_MS } from '@/lib/market/freshness';
import {
  cacheMarketData,
  fetchMarketData,
  type LoadedMarketData,
  readCachedMarketData,
} from '@/lib/market/loadMarketData';
import type { CachedValue } from '@/lib/storage/cache';

import { useApi } from './useApi';
import { useCachedQuery } from './useCachedQuery';

export function getMarketQueryKey(marketId: MarketId): readonly string[] {
  return ['market', marketId];
}

/** With `needsRatios`, each refresh fetches the snapshots as well as the returns. */
export function useMarketData(
  marketId: MarketId,
  { needsRatios = false }: { needsRatios?: boolean } = {},
): UseQueryResult<LoadedMarketData> {
  const api = useApi();
  const query = useCachedQuery<LoadedMarketData>({
    queryKey: getMarketQueryKey(marketId),
    fetchData: (previousData) =>
      fetchMarketData(api, marketId, needsRatios ? undefined : previousData),
    cache: {
      read: () => readCachedMarketData(marketId),
      write: (data) => cacheMarketData(marketId, data),
    },
    getRefreshInterval: ({ returns }, fetchedAt) => getRefreshInterval([returns], fetchedAt),
  });

  const refreshOldRatios = useEffectEvent(() => {
    if (query.data && Date.now() - query.data.securitiesFetchedAt > REFRESH_INTERVAL_MS) {
      void query.refetch();
    }
  });
  useEffect(() => {
    if (needsRatios) refreshOldRatios();
  }, [needsRatios]);

  return query;
}

/** Returns the markets that are in memory. */
export function getLoadedMarkets(client: QueryClient): CachedValue<LoadedMarketData>[] {
  return MARKET_IDS.flatMap((marketId) => {
    const state = client.getQueryState<LoadedMarketData>(getMarketQueryKey(marketId));
    return state?.data ? { value: state.data, savedAt: state.dataUpdatedAt } : [];
  });
}

/** Reads every market of the device's cache into memory. */
export async function loadCachedMarkets(client: QueryClient): Promise<void> {
  for (const marketId of MARKET_IDS) {
    const queryKey = getMarketQueryKey(marketId);
    if (client.getQueryData(queryKey) !== undefined) continue;
    const cached = await readCachedMarketData(marketId);
    if (cached) client.setQueryData(queryKey, cached.value, { updatedAt: cached.savedAt });
  }
}
