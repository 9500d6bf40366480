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

/** Returns the market cap in US dollars, or 0 when it is unknown, negative or not finite. */
export function getCapWeight({ marketCapUsd }: Pick<Snapshot, 'marketCapUsd'>): number {
  return marketCapUsd !== null && marketCapUsd > 0 && marketCapUsd < Infinity ? marketCapUsd : 0;
}
