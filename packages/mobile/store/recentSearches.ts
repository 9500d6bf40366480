import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

const MAX_RECENT_SEARCHES = 10;

export const useRecentSearches = createPersistedStore({
  name: 'recentSearches',
  version: 1,
  schema: z.object({ symbols: z.array(z.string()) }),
  initialState: { symbols: [] },
});

export function addRecentSearch(symbol: string): void {
  useRecentSearches.setState(({ symbols }) => ({
    symbols: [symbol, ...symbols.filter((other) => other !== symbol)].slice(0, MAX_RECENT_SEARCHES),
  }));
}

export function clearRecentSearches(): void {
  useRecentSearches.setState({ symbols: [] });
}
