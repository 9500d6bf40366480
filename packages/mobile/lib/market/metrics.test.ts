import type { Snapshot } from '@/lib/api/types';
import { createSnapshot } from '@/test/fakes/marketFixtures';

import type { ColorMetric } from './constants';
import { createMapData } from './mapData';
import { getMetricValues } from './metrics';

test.each<[ColorMetric, Partial<Snapshot>, number | null]>([
  ['from52High', { price: 75, high52: 100 }, -25],
  ['from52High', { price: 110, high52: 100 }, 0],
  ['from52High', { price: null }, null],
  ['from52Low', { price: 75, low52: 50 }, 50],
  ['from52Low', { low52: null }, null],
  ['relVolume', { volume: 300, avgVolume30: 200 }, 1.5],
  ['relVolume', { avgVolume30: 0 }, null],
  ['pe', { pe: -12 }, null],
  ['pb', { pb: -3 }, null],
  ['yield', { divYield: 0 }, 0],
  ['beta', { beta: -0.4 }, -0.4],
])('%s of %j is %p', (metric, fields, expectedValue) => {
  const data = createMapData([createSnapshot({ symbol: 'AAPL', ...fields })], '1D');

  expect(getMetricValues(data, metric)).toEqual([expectedValue]);
});
