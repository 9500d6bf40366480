import { z } from 'zod';

import { SIZE_MODES } from '@/lib/market/constants';
import { SORT_KEYS } from '@/lib/watchlists/entries';

import { createPersistedStore } from './createPersistedStore';

export const WATCHLIST_VIEWS = ['map', 'list', 'charts'] as const;

const viewSchema = z.object({
  selectedId: z.string().nullable(),
  view: z.enum(WATCHLIST_VIEWS),
  sortKey: z.enum(SORT_KEYS),
  sizeMode: z.enum(SIZE_MODES),
});

/** How this device shows the watchlists. It is not synced. */
export const useWatchlistView = createPersistedStore({
  name: 'watchlistView',
  version: 1,
  schema: viewSchema,
  initialState: { selectedId: null, view: 'map', sortKey: 'added', sizeMode: 'cap' },
});

export function updateWatchlistView(changes: Partial<z.infer<typeof viewSchema>>): void {
  useWatchlistView.setState(changes);
}
