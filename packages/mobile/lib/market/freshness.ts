import type { Market, MarketState, Snapshot } from '@/lib/api/types';

export const REFRESH_INTERVAL_MS = 60_000;
const DAY_MS = 24 * 60 * 60_000;

/** Applies the 24-hour rule on the device too, since a cached `isStale` ages. */
export function isMarketStale({ isStale, updatedAt }: MarketState, now: number): boolean {
  return isStale || (updatedAt !== null && now - Date.parse(updatedAt) > DAY_MS);
}

/** Returns 60 s while any of `states` is open, else the time until the first of them opens. */
export function getRefreshInterval(states: readonly MarketState[], now: number): number {
  const delays = states.map(({ status, nextStatusChangeAt }) =>
    status === 'open' ? 0 : Date.parse(nextStatusChangeAt) - now,
  );
  return Math.max(REFRESH_INTERVAL_MS, Math.min(DAY_MS, ...delays));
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
