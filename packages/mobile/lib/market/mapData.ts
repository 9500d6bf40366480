import type { Snapshot, TimeFrame } from '@/lib/api/types';

import type { MarketData } from './types';

const MEMBER_FIELDS = ['symbol', 'shortName', 'localName', 'sector', 'industry'] as const;

export type NumberColumn = readonly (number | null)[];

/** The securities of a map at one time frame. Index `i` of each array is one security. */
export interface MapData {
  securities: readonly Snapshot[];
  timeFrame: TimeFrame;
  changes: NumberColumn;
  prices: NumberColumn;
  volumes: NumberColumn;
}

export function selectMapData({ securities, returns }: MarketData, timeFrame: TimeFrame): MapData {
  return {
    securities,
    timeFrame,
    changes: returns.changePct[timeFrame],
    prices: returns.prices,
    volumes: returns.volumes,
  };
}

/** Returns the map data of `snapshots` that were fetched for `timeFrame`, such as a watchlist's. */
export function createMapData(snapshots: readonly Snapshot[], timeFrame: TimeFrame): MapData {
  return {
    securities: snapshots,
    timeFrame,
    changes: snapshots.map(({ changePct }) => changePct),
    prices: snapshots.map(({ price }) => price),
    volumes: snapshots.map(({ volume }) => volume),
  };
}

/** Returns whether both lists have the same securities in the same order, names and groups. */
export function hasSameMembers(first: readonly Snapshot[], second: readonly Snapshot[]): boolean {
  if (first === second) return true;
  return (
    first.length === second.length &&
    first.every((security, index) =>
      MEMBER_FIELDS.every((field) => security[field] === second[index]?.[field]),
    )
  );
}

export type CapFields = Pick<Snapshot, 'marketCap' | 'marketCapUsd' | 'currency'>;

/**
 * Returns each market cap in US dollars, or in the securities' one currency when it has no exchange
 * rate. A cap that is unknown, negative or not finite is 0.
 */
export function getCapWeights(securities: readonly CapFields[]): number[] {
  const usesLocalCurrency = securities.every(
    ({ marketCapUsd, currency }) => marketCapUsd === null && currency === securities[0]?.currency,
  );
  return securities.map(({ marketCap, marketCapUsd }) => {
    const cap = usesLocalCurrency ? marketCap : marketCapUsd;
    return cap !== null && cap > 0 && cap < Infinity ? cap : 0;
  });
}

/** Returns the security at `index` with its latest price and its change in the map's time frame. */
export function getCurrentSnapshot(data: MapData, index: number): Snapshot | undefined {
  const security = data.securities[index];
  return (
    security && {
      ...security,
      frame: data.timeFrame,
      price: data.prices[index] ?? null,
      changePct: data.changes[index] ?? null,
    }
  );
}
