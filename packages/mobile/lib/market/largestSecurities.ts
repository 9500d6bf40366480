import type { TimeFrame } from '@/lib/api/types';

import { createMapData, type MapData } from './mapData';
import { selectMarketSnapshots } from './snapshotCache';
import { sortByCap } from './sortByCap';
import type { MarketData } from './types';

/** Returns the map data of the `count` securities with the largest market caps. */
export function selectLargestSecurities(
  market: MarketData,
  timeFrame: TimeFrame,
  count: number,
): MapData {
  const largest = new Set(sortByCap(market.securities).slice(0, count));
  const snapshots = selectMarketSnapshots(market, timeFrame, (security) => largest.has(security));
  return createMapData(snapshots, timeFrame);
}
