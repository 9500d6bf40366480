import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { type SnapshotSet, useSnapshots } from '@/hooks/useSnapshots';
import { useTimeFrame } from '@/hooks/useTimeFrame';
import type { Snapshot } from '@/lib/api/types';
import { createEntries, type WatchlistEntry } from '@/lib/watchlists/entries';

interface WatchlistData {
  query: UseQueryResult<SnapshotSet>;
  /** One for each symbol, in the list's order. */
  entries: WatchlistEntry[];
  /** The entries' securities. Undefined until the first rows have loaded. */
  securities: Snapshot[] | undefined;
  /** True while the rows are still those of the previous time frame. */
  isOutdated: boolean;
}

/** The previous rows stay on screen while an edit or another time frame loads. */
export function useWatchlistData(symbols: readonly string[]): WatchlistData {
  const { timeFrame } = useTimeFrame();
  const query = useSnapshots(symbols, timeFrame);
  const [previousData, setPreviousData] = useState(query.data);
  if (!query.isPending && query.data !== previousData) setPreviousData(query.data);
  const data = query.isPending ? previousData : query.data;

  return {
    query,
    isOutdated: data?.snapshots.some(({ frame }) => frame !== timeFrame) ?? false,
    ...useMemo(() => {
      const entries = createEntries(symbols, data?.snapshots ?? [], data?.unknownSymbols ?? []);
      return { entries, securities: data && entries.flatMap(({ security }) => security ?? []) };
    }, [symbols, data]),
  };
}
