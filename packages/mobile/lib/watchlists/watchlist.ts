import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;

/** One fixed format, so that two timestamps compare as strings. */
const timestampSchema = z.iso.datetime({ precision: 3 });

export const watchlistNameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

export const watchlistSchema = z.object({
  id: z.uuid(),
  name: watchlistNameSchema,
  symbols: z.array(z.string()),
  order: z.int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Watchlist = z.infer<typeof watchlistSchema>;

/** The time of each deletion, by watchlist id. Tombstones are never pruned. */
export const tombstonesSchema = z.record(z.string(), timestampSchema);

export const collectionSchema = z.object({
  /** In the user's order. */
  watchlists: z.array(watchlistSchema),
  tombstones: tombstonesSchema,
});
export type WatchlistCollection = z.infer<typeof collectionSchema>;

export const EMPTY_COLLECTION: WatchlistCollection = { watchlists: [], tombstones: {} };

/** Returns the valid watchlists and tombstones of a damaged collection. */
export function recoverCollection(invalidCollection: unknown): WatchlistCollection {
  return z
    .object({
      watchlists: z
        .array(z.unknown())
        .transform((items) => items.flatMap((item) => watchlistSchema.safeParse(item).data ?? [])),
      tombstones: tombstonesSchema.catch({}),
    })
    .catch(EMPTY_COLLECTION)
    .parse(invalidCollection);
}

/** Lists that two devices created with the same `order` sort the same way on both. */
export function sortWatchlists(watchlists: readonly Watchlist[]): Watchlist[] {
  return [...watchlists].sort(
    (left, right) =>
      left.order - right.order || (left.createdAt + left.id < right.createdAt + right.id ? -1 : 1),
  );
}
