import { sortWatchlists, type Watchlist, type WatchlistCollection } from './watchlist';

/** The gap between new lists leaves room to move one list without editing the others. */
const ORDER_STEP = 1024;

type Changes = Partial<Pick<Watchlist, 'name' | 'symbols' | 'order'>>;

/** Returns `now`, or just after `replacedAt` when the device's clock is behind it. */
function createLaterTimestamp(replacedAt: string, now: number): string {
  return new Date(Math.max(now, Date.parse(replacedAt) + 1)).toISOString();
}

export function addWatchlist(
  collection: WatchlistCollection,
  fields: Pick<Watchlist, 'id' | 'name' | 'symbols'>,
  now: number,
): WatchlistCollection {
  const createdAt = new Date(now).toISOString();
  const order = (collection.watchlists.at(-1)?.order ?? 0) + ORDER_STEP;
  const { id, name, symbols } = fields;
  return {
    ...collection,
    watchlists: [
      ...collection.watchlists,
      { id, name, symbols, order, createdAt, updatedAt: createdAt },
    ],
  };
}

export function editWatchlist(
  collection: WatchlistCollection,
  id: string,
  getChanges: (watchlist: Watchlist) => Changes,
  now: number,
): WatchlistCollection {
  const watchlists = collection.watchlists.map((watchlist) =>
    watchlist.id === id
      ? {
          ...watchlist,
          ...getChanges(watchlist),
          updatedAt: createLaterTimestamp(watchlist.updatedAt, now),
        }
      : watchlist,
  );
  return { ...collection, watchlists: sortWatchlists(watchlists) };
}

export function removeWatchlist(
  collection: WatchlistCollection,
  id: string,
  now: number,
): WatchlistCollection {
  const watchlist = collection.watchlists.find((candidate) => candidate.id === id);
  if (!watchlist) return collection;
  return {
    watchlists: collection.watchlists.filter((other) => other !== watchlist),
    tombstones: { ...collection.tombstones, [id]: createLaterTimestamp(watchlist.updatedAt, now) },
  };
}

/** Undoes a deletion, with an edit that is later than its tombstone. */
export function reviveWatchlist(
  collection: WatchlistCollection,
  watchlist: Watchlist,
  now: number,
): WatchlistCollection {
  if (collection.watchlists.some(({ id }) => id === watchlist.id)) return collection;
  const updatedAt = createLaterTimestamp(
    collection.tombstones[watchlist.id] ?? watchlist.updatedAt,
    now,
  );
  return {
    ...collection,
    watchlists: sortWatchlists([...collection.watchlists, { ...watchlist, updatedAt }]),
  };
}

/** Edits only the moved list where it can, since each edit replaces other devices' edits of that list. */
export function reorderWatchlist(
  collection: WatchlistCollection,
  id: string,
  toIndex: number,
  now: number,
): WatchlistCollection {
  const others = collection.watchlists.filter((watchlist) => watchlist.id !== id);
  const nextOrder = others[toIndex]?.order ?? (others.at(-1)?.order ?? 0) + 2 * ORDER_STEP;
  const previousOrder =
    others[Math.min(toIndex, others.length) - 1]?.order ?? nextOrder - 2 * ORDER_STEP;
  if (nextOrder - previousOrder > 1) {
    return editWatchlist(
      collection,
      id,
      () => ({ order: Math.floor((previousOrder + nextOrder) / 2) }),
      now,
    );
  }
  const ids = others.map((watchlist) => watchlist.id);
  ids.splice(toIndex, 0, id);
  return ids.reduce(
    (edited, listId, index) =>
      editWatchlist(edited, listId, () => ({ order: index * ORDER_STEP }), now),
    collection,
  );
}
