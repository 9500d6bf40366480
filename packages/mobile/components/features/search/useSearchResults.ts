import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useApi } from '@/hooks/useApi';
import { getLoadedMarkets, loadCachedMarkets } from '@/hooks/useMarketData';
import { searchSecurities } from '@/lib/api/marketRequests';
import type { Snapshot } from '@/lib/api/types';
import { searchSnapshots } from '@/lib/market/searchSnapshots';
import { selectMarketSnapshots } from '@/lib/market/snapshotCache';

const DEBOUNCE_DELAY_MS = 150;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

interface SearchResults {
  /** Undefined until there is something to show. */
  results: Snapshot[] | undefined;
  /** True when the results come only from the markets on the device. */
  isOffline: boolean;
  retry: () => unknown;
}

/** Searches the server, and the cached markets while it cannot be reached. `text` is not empty. */
export function useSearchResults(text: string): SearchResults {
  const api = useApi();
  const client = useQueryClient();
  const query = useDebouncedText(text);

  const remote = useQuery({
    queryKey: ['search', query],
    queryFn: () => searchSecurities(api, query),
    placeholderData: keepPreviousData,
  });

  // It stays true while the next request is pending, so that typing offline does not flicker.
  const [isOffline, setIsOffline] = useState(false);
  if (!remote.isFetching && remote.isError !== isOffline) setIsOffline(remote.isError);

  const { data: storedSnapshots } = useQuery({
    queryKey: ['storedSnapshots'],
    enabled: isOffline,
    queryFn: async () => {
      await loadCachedMarkets(client);
      return getLoadedMarkets(client).flatMap(({ value }) => selectMarketSnapshots(value, '1D'));
    },
  });
  const storedResults = useMemo(
    () => (isOffline && storedSnapshots ? searchSnapshots(storedSnapshots, query) : undefined),
    [isOffline, storedSnapshots, query],
  );

  return { results: isOffline ? storedResults : remote.data, isOffline, retry: remote.refetch };
}
