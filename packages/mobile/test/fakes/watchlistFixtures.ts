import type { Watchlist, WatchlistCollection } from '@/lib/watchlists/watchlist';

const CREATED_AT = '2026-01-01T00:00:00.000Z';

/** `index` determines the id and the order. */
export function createTestWatchlist(index: number, overrides: Partial<Watchlist> = {}): Watchlist {
  return {
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    name: `List ${index}`,
    symbols: [],
    order: index * 1024,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function createTestCollection(...watchlists: Partial<Watchlist>[]): WatchlistCollection {
  return {
    watchlists: watchlists.map((overrides, index) => createTestWatchlist(index, overrides)),
    tombstones: {},
  };
}
