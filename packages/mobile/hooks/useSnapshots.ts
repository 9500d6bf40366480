import { type QueryClient, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { fetchSnapshots } from '@/lib/api/marketRequests';
import type { Snapshot, TimeFrame } from '@/lib/api/types';
import { findHomeMarkets, getRefreshInterval } from '@/lib/market/freshness';
import {
  cacheSnapshots,
  readCachedSnapshots,
  selectMarketSnapshots,
} from '@/lib/market/snapshotCache';
import type { CachedValue } from '@/lib/storage/cache';

import { useApi } from './useApi';
import { useCachedQuery } from './useCachedQuery';
import { getLoadedMarkets, loadCachedMarkets } from './useMarketData';
import { useMarkets } from './useMarkets';

export interface SnapshotSet {
  snapshots: Snapshot[];
  /** Symbols that the server does not know. A symbol that is only missing offline is not listed. */
  unknownSymbols: string[];
}

/** Returns the newest stored row of each symbol, from earlier requests and from loaded markets. */
async function findStoredSnapshots(
  client: QueryClient,
  symbols: readonly string[],
  timeFrame: TimeFrame,
): Promise<CachedValue<SnapshotSet> | undefined> {
  const symbolSet = new Set(symbols);
  const isRequested = ({ symbol }: Snapshot): boolean => symbolSet.has(symbol);
  const marketRows = getLoadedMarkets(client).flatMap(({ value: market, savedAt }) =>
    selectMarketSnapshots(market, timeFrame, isRequested).map((value) => ({ value, savedAt })),
  );
  const cachedRows = (await readCachedSnapshots(timeFrame)).filter(({ value }) =>
    isRequested(value),
  );
  const oldestFirst = [...marketRows, ...cachedRows].sort(
    (left, right) => left.savedAt - right.savedAt,
  );
  const rows = [...new Map(oldestFirst.map((row) => [row.value.symbol, row])).values()];
  if (rows.length === 0) return undefined;
  return {
    value: { snapshots: rows.map((row) => row.value), unknownSymbols: [] },
    savedAt: Math.min(...rows.map((row) => row.savedAt)),
  };
}

/** Takes at most 300 symbols, in any order. The order of the result is unspecified. */
export function useSnapshots(
  symbols: readonly string[],
  timeFrame: TimeFrame,
): UseQueryResult<SnapshotSet> {
  const api = useApi();
  const client = useQueryClient();
  const markets = useMarkets().data ?? [];
  const sortedSymbols = [...symbols].sort();
  const queryKey = ['snapshots', timeFrame, sortedSymbols.join(',')];

  async function fetchData(previousData: SnapshotSet | undefined): Promise<SnapshotSet> {
    try {
      const snapshots = await fetchSnapshots(api, sortedSymbols, timeFrame);
      const knownSymbols = new Set(snapshots.map(({ symbol }) => symbol));
      return { snapshots, unknownSymbols: symbols.filter((symbol) => !knownSymbols.has(symbol)) };
    } catch (error) {
      // Reading every cached market is slow, so it waits until the network has failed.
      const previousCount = previousData
        ? previousData.snapshots.length + previousData.unknownSymbols.length
        : 0;
      if (previousCount < symbols.length) {
        await loadCachedMarkets(client);
        const stored = await findStoredSnapshots(client, symbols, timeFrame);
        if (stored) client.setQueryData(queryKey, stored.value, { updatedAt: stored.savedAt });
      }
      throw error;
    }
  }

  return useCachedQuery<SnapshotSet>({
    queryKey,
    isEnabled: symbols.length > 0,
    fetchData,
    cache: {
      read: () => findStoredSnapshots(client, symbols, timeFrame),
      write: ({ snapshots }) => cacheSnapshots(timeFrame, snapshots),
    },
    getRefreshInterval: ({ snapshots }, fetchedAt) =>
      getRefreshInterval(findHomeMarkets(snapshots, markets), fetchedAt),
  });
}
