import { millisecondsInDay } from 'date-fns/constants';

import type { Market, MarketState, Snapshot } from '@/lib/api/types';

export const REFRESH_INTERVAL_MS = 60_000;

/**
 * Returns when rows fetched at `fetchedAt` were last confirmed, and whether they are stale.
 * `states` can come from a later response than the rows.
 */
export function getFreshness(
  states: readonly MarketState[],
  fetchedAt: number,
  now: number,
): { updatedAt: number; isStale: boolean } {
  const confirmationTimes = states.flatMap(({ updatedAt }) =>
    updatedAt ? Date.parse(updatedAt) : [],
  );
  const updatedAt = Math.min(fetchedAt, ...confirmationTimes);
  // The 24-hour rule applies on the device too, since a cached `isStale` ages.
  const isStale = states.some((state) => state.isStale) || now - updatedAt > millisecondsInDay;
  return { updatedAt, isStale };
}

/** Returns 60 s while any of `states` is open, else the time until the first of them opens. */
export function getRefreshInterval(states: readonly MarketState[], now: number): number {
  const delays = states.map(({ status, nextStatusChangeAt }) =>
    status === 'open' ? 0 : Date.parse(nextStatusChangeAt) - now,
  );
  return Math.max(REFRESH_INTERVAL_MS, Math.min(millisecondsInDay, ...delays));
}

/** Returns the markets whose hours `snapshots` follow. The global map counts only as a last resort. */
export function findHomeMarkets(
  snapshots: readonly Snapshot[],
  markets: readonly Market[],
): Market[] {
  const marketIds = new Set(
    snapshots.map(({ marketIds: ids }) => ids.find((id) => id !== 'global') ?? 'global'),
  );
  return markets.filter(({ id }) => marketIds.has(id));
}
