import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { REFRESH_INTERVAL_MS } from '@/lib/market/freshness';
import type { CacheAccess } from '@/lib/storage/cacheAccess';

interface CachedQueryOptions<Data> {
  queryKey: readonly string[];
  fetchData: (previousData: Data | undefined) => Promise<Data>;
  cache: CacheAccess<Data>;
  /** Milliseconds from `fetchedAt` to the next refresh. Omit it for no periodic refresh. */
  getRefreshInterval?: (data: Data, fetchedAt: number) => number;
  isEnabled?: boolean;
  /** For data that rarely changes: within this time, opening the app does not refresh it. */
  staleTime?: number;
}

/**
 * A query that starts from the device's cache and refreshes only while its screen is focused.
 * After a failed request, `isError` is true and `data` is the last good value, if there is one.
 */
export function useCachedQuery<Data>(options: CachedQueryOptions<Data>): UseQueryResult<Data> {
  const { queryKey, fetchData, cache, getRefreshInterval, isEnabled = true, staleTime } = options;
  return useQuery<Data>({
    queryKey,
    enabled: isEnabled,
    ...(staleTime !== undefined && {
      staleTime,
      refetchOnWindowFocus: true,
      refetchOnReconnect: true,
    }),
    subscribed: useIsFocused(),
    queryFn: async ({ client }) => {
      if (client.getQueryData(queryKey) === undefined) {
        const cached = await cache.read();
        if (cached) client.setQueryData(queryKey, cached.value, { updatedAt: cached.savedAt });
      }
      const data = await fetchData(client.getQueryData<Data>(queryKey));
      void cache.write(data);
      return data;
    },
    refetchInterval: ({ state }) => {
      if (state.status === 'error') return REFRESH_INTERVAL_MS;
      return state.data !== undefined && getRefreshInterval
        ? getRefreshInterval(state.data, state.dataUpdatedAt)
        : false;
    },
  });
}
