import { z } from 'zod';

import { parseJson } from '@/lib/storage/parseJson';
import {
  tombstonesSchema,
  type WatchlistCollection,
  watchlistSchema,
} from '@/lib/watchlists/watchlist';

/** The keys and values of the remote store: one key per list, and one for all tombstones. */
export type RemoteItems = Record<string, string>;

/** The new value of each key that changes. Null removes the key. */
export type RemoteChanges = Record<string, string | null>;

const FORMAT_VERSION = 1;
const LIST_KEY_PREFIX = 'list/';
const TOMBSTONES_KEY = 'tombstones';

const listRecordSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  watchlist: watchlistSchema,
});
const tombstonesRecordSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  tombstones: tombstonesSchema,
});
const newerRecordSchema = z.object({ version: z.number().gt(FORMAT_VERSION) });

/** Leaves out every record that cannot be read. */
export function decodeCollection(items: RemoteItems): WatchlistCollection {
  const watchlists = Object.entries(items)
    .filter(([key]) => key.startsWith(LIST_KEY_PREFIX))
    .flatMap(([, text]) => listRecordSchema.safeParse(parseJson(text)).data?.watchlist ?? []);
  const tombstones = tombstonesRecordSchema.safeParse(parseJson(items[TOMBSTONES_KEY] ?? '')).data
    ?.tombstones;
  return { watchlists, tombstones: tombstones ?? {} };
}

/** Equal collections encode to equal text, so that two devices do not rewrite each other's records. */
function encodeCollection({ watchlists, tombstones }: WatchlistCollection): RemoteChanges {
  const deletedIds = Object.keys(tombstones).sort();
  const records: RemoteChanges = {};
  if (deletedIds.length > 0) {
    const sortedTombstones = Object.fromEntries(deletedIds.map((id) => [id, tombstones[id]]));
    records[TOMBSTONES_KEY] = JSON.stringify({
      version: FORMAT_VERSION,
      tombstones: sortedTombstones,
    });
  }
  for (const id of deletedIds) records[LIST_KEY_PREFIX + id] = null;
  for (const watchlist of watchlists) {
    records[LIST_KEY_PREFIX + watchlist.id] = JSON.stringify(
      listRecordSchema.parse({ version: FORMAT_VERSION, watchlist }),
    );
  }
  return records;
}

/**
 * Returns the writes that make `items` hold `collection`. A record of a newer format is left as it
 * is, and a damaged one is first copied to `quarantine/<key>`.
 */
export function getRemoteChanges(
  items: RemoteItems,
  collection: WatchlistCollection,
): RemoteChanges {
  const changes: RemoteChanges = {};
  for (const [key, text] of Object.entries(encodeCollection(collection))) {
    const storedText = items[key] ?? null;
    if (storedText === text) continue;
    if (storedText !== null) {
      const storedRecord = parseJson(storedText);
      if (newerRecordSchema.safeParse(storedRecord).success) continue;
      const schema = key === TOMBSTONES_KEY ? tombstonesRecordSchema : listRecordSchema;
      if (!schema.safeParse(storedRecord).success) changes[`quarantine/${key}`] = storedText;
    }
    changes[key] = text;
  }
  return changes;
}
