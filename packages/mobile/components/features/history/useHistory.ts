import { millisecondsInHour } from 'date-fns/constants';
import { useMemo } from 'react';

import { useApi } from '@/hooks/useApi';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { BUNDLED_HISTORY } from '@/lib/history/bundledHistory';
import { mergeHistories } from '@/lib/history/closes';
import { fetchHistory, historySchema } from '@/lib/history/historyRequest';
import type { History } from '@/lib/history/types';
import { createCacheAccess } from '@/lib/storage/cacheAccess';

const queryKey = ['history'];

interface HistoryState {
  history: History;
  /** Whether the first answer of the cache or the server is still to come. */
  isPending: boolean;
}

/** Returns the bundled history at once, and the server's when that adds to it. */
export function useHistory(): HistoryState {
  const api = useApi();
  const { data, isPending } = useCachedQuery({
    queryKey,
    fetchData: () => fetchHistory(api),
    cache: createCacheAccess(queryKey, historySchema),
    staleTime: millisecondsInHour,
  });
  const history = useMemo(() => mergeHistories(BUNDLED_HISTORY, data), [data]);
  return { history, isPending };
}
