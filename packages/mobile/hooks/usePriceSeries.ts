import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { fetchPriceSeries } from '@/lib/api/marketRequests';
import { priceSeriesListSchema } from '@/lib/api/responseSchemas';
import type { PriceSeries, Snapshot, TimeFrame } from '@/lib/api/types';
import { findHomeMarkets, getRefreshInterval } from '@/lib/market/freshness';
import { createCacheAccess } from '@/lib/storage/cacheAccess';

import { useApi } from './useApi';
import { useCachedQuery } from './useCachedQuery';
import { useMarkets } from './useMarkets';

/** Takes at most 50 securities. The order of the result is unspecified. */
export function usePriceSeries(
  securities: readonly Snapshot[],
  timeFrame: TimeFrame,
): UseQueryResult<PriceSeries[]> {
  const api = useApi();
  const markets = useMarkets().data ?? [];
  const symbols = securities.map(({ symbol }) => symbol).sort();
  const queryKey = ['prices', timeFrame, symbols.join(',')];
  return useCachedQuery({
    queryKey,
    isEnabled: symbols.length > 0,
    fetchData: () => fetchPriceSeries(api, symbols, timeFrame),
    cache: createCacheAccess(queryKey, priceSeriesListSchema),
    getRefreshInterval: (_, fetchedAt) =>
      getRefreshInterval(findHomeMarkets(securities, markets), fetchedAt),
  });
}

/** Returns a function that calls `refresh` and refetches every series on the screen. */
export function useRefreshWithPriceSeries(refresh: () => Promise<unknown>): () => Promise<unknown> {
  const client = useQueryClient();
  return () =>
    Promise.all([refresh(), client.refetchQueries({ queryKey: ['prices'], type: 'active' })]);
}
