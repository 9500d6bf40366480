import {
  sortWatchlists,
  type Watchlist,
  type WatchlistCollection,
} from '@/lib/watchlists/watchlist';

/** Starts with `updatedAt`; the content after it settles a tie the same way on every device. */
function getPrecedenceKey({ updatedAt, name, order, symbols }: Watchlist): string {
  return JSON.stringify([updatedAt, name, order, symbols]);
}

/**
 * Keeps the latest version of each list, unless its deletion is as late or later.
 * The result does not depend on the order of the arguments.
 */
export function mergeCollections(
  first: WatchlistCollection,
  second: WatchlistCollection,
): WatchlistCollection {
  const tombstones = { ...first.tombstones };
  for (const [id, deletedAt] of Object.entries(second.tombstones)) {
    if (deletedAt > (tombstones[id] ?? '')) tombstones[id] = deletedAt;
  }

  const latestById = new Map<string, Watchlist>();
  for (const watchlist of [...first.watchlists, ...second.watchlists]) {
    const other = latestById.get(watchlist.id);
    if (!other || getPrecedenceKey(watchlist) > getPrecedenceKey(other))
      latestById.set(watchlist.id, watchlist);
  }

  const watchlists = [...latestById.values()].filter(
    ({ id, updatedAt }) => updatedAt > (tombstones[id] ?? ''),
  );
  return { watchlists: sortWatchlists(watchlists), tombstones };
}
