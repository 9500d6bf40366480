import { z } from 'zod';

import type { Snapshot, TimeFrame } from '@/lib/api/types';
import { type CachedValue, readCacheEntry, writeCacheEntry } from '@/lib/storage/cache';

import { snapshotTableSchema, toSnapshotTable } from './snapshotTable';
import type { MarketData } from './types';

const MAX_CACHED_SNAPSHOTS = 1_500;

const entrySchema = z.object({ table: snapshotTableSchema, savedAt: z.array(z.number()) });

/** Returns the rows of watchlists and company pages at `timeFrame`, newest first. */
export async function readCachedSnapshots(timeFrame: TimeFrame): Promise<CachedValue<Snapshot>[]> {
  const entry = (await readCacheEntry(`snapshots/${timeFrame}`, entrySchema))?.value;
  return entry?.table.map((value, index) => ({ value, savedAt: entry.savedAt[index] ?? 0 })) ?? [];
}

let lastMerge = Promise.resolve();

/** Rows are cached by symbol, so that a list that is edited offline still has its values. */
export function cacheSnapshots(timeFrame: TimeFrame, snapshots: Snapshot[]): Promise<void> {
  const savedAt = Date.now();
  const symbols = new Set(snapshots.map(({ symbol }) => symbol));
  lastMerge = lastMerge.then(async () => {
    const otherRows = (await readCachedSnapshots(timeFrame)).filter(
      ({ value }) => !symbols.has(value.symbol),
    );
    const rows = [...snapshots.map((value) => ({ value, savedAt })), ...otherRows].slice(
      0,
      MAX_CACHED_SNAPSHOTS,
    );
    await writeCacheEntry(`snapshots/${timeFrame}`, savedAt, () => ({
      table: toSnapshotTable(rows.map((row) => row.value)),
      savedAt: rows.map((row) => row.savedAt),
    }));
  });
  return lastMerge;
}

/** Returns the market's rows that pass `isIncluded`, with their latest values at `timeFrame`. */
export function selectMarketSnapshots(
  { securities, returns }: MarketData,
  timeFrame: TimeFrame,
  isIncluded: (security: Snapshot) => boolean = () => true,
): Snapshot[] {
  return securities.flatMap((security, index) =>
    isIncluded(security)
      ? {
          ...security,
          frame: timeFrame,
          price: returns.prices[index] ?? null,
          volume: returns.volumes[index] ?? null,
          changePct: returns.changePct[timeFrame][index] ?? null,
        }
      : [],
  );
}
