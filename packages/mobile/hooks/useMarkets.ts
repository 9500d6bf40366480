import type { UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import { fetchMarkets } from '@/lib/api/marketRequests';
import { marketSchema } from '@/lib/api/responseSchemas';
import type { Market } from '@/lib/api/types';
import { REFRESH_INTERVAL_MS } from '@/lib/market/freshness';
import { createCacheAccess } from '@/lib/storage/cacheAccess';

import { useApi } from './useApi';
import { useCachedQuery } from './useCachedQuery';

const queryKey = ['markets'];

/** The response lists every constituent, so it is refreshed only when a trading status changes. */
function getTimeUntilStatusChange(markets: Market[], fetchedAt: number): number {
  const changeTimes = markets.map((market) => Date.parse(market.nextStatusChangeAt));
  return Math.max(REFRESH_INTERVAL_MS, Math.min(...changeTimes) - fetchedAt);
}

export function useMarkets(): UseQueryResult<Market[]> {
  const api = useApi();
  return useCachedQuery({
    queryKey,
    fetchData: () => fetchMarkets(api),
    cache: createCacheAccess(queryKey, z.array(marketSchema)),
    getRefreshInterval: getTimeUntilStatusChange,
  });
}
