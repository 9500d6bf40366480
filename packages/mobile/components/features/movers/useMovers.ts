import type { UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { fetchMovers } from '@/lib/api/marketRequests';
import { moversSchema } from '@/lib/api/responseSchemas';
import type { MarketId, MarketState, Movers, TimeFrame } from '@/lib/api/types';
import { getRefreshInterval } from '@/lib/market/freshness';
import { createCacheAccess } from '@/lib/storage/cacheAccess';

export function useMovers(
  marketId: MarketId,
  timeFrame: TimeFrame,
  states: readonly MarketState[],
): UseQueryResult<Movers> {
  const api = useApi();
  const queryKey = ['movers', marketId, timeFrame];
  return useCachedQuery({
    queryKey,
    fetchData: () => fetchMovers(api, marketId, timeFrame),
    cache: createCacheAccess(queryKey, moversSchema),
    getRefreshInterval: (_, fetchedAt) => getRefreshInterval(states, fetchedAt),
  });
}
