import type { TimeFrame } from '@/lib/api/types';

import { createMapData, getCapWeights, type MapData } from './mapData';
import type { MarketData } from './types';

/** Returns the map data of the `count` securities with the largest market caps. */
export function selectLargestSecurities(
  { securities, returns }: MarketData,
  timeFrame: TimeFrame,
  count: number,
): MapData {
  const caps = getCapWeights(securities);
  const largest = securities
    .map((security, index) => ({ security, index, cap: caps[index] ?? 0 }))
    .sort((left, right) => right.cap - left.cap)
    .slice(0, count)
    .map(({ security, index }) => ({
      ...security,
      changePct: returns.changePct[timeFrame][index] ?? null,
    }));
  return createMapData(largest, timeFrame);
}
