import type { Snapshot, TimeFrame } from '@/lib/api/types';

import type { MarketData } from './types';

export type NumberColumn = readonly (number | null)[];

/** The securities of a map at one time frame. Index `i` of each array is one security. */
export interface MapData {
  securities: readonly Snapshot[];
  /** Changes when the securities or their order change. */
  membersVersion: string;
  timeFrame: TimeFrame;
  changes: NumberColumn;
  prices: NumberColumn;
  volumes: NumberColumn;
}

export function selectMapData({ securities, returns }: MarketData, timeFrame: TimeFrame): MapData {
  return {
    securities,
    membersVersion: returns.membersVersion,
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
    membersVersion: snapshots.map(({ symbol }) => symbol).join(),
    timeFrame,
    changes: snapshots.map(({ changePct }) => changePct),
    prices: snapshots.map(({ price }) => price),
    volumes: snapshots.map(({ volume }) => volume),
  };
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
