import type { Snapshot } from '@/lib/api/types';
import type { NumberFormatter } from '@/lib/format/numbers';

import type { ColorMetric } from './constants';
import type { MapData, NumberColumn } from './mapData';

type MetricReader = (
  security: Snapshot,
  price: number | null,
  volume: number | null,
) => number | null;

/** A price ratio over negative earnings or book value has no meaning. */
function keepPositive(ratio: number | null): number | null {
  return ratio !== null && ratio > 0 ? ratio : null;
}

function getPercentDistance(price: number | null, reference: number): number | null {
  return price === null ? null : ((price - reference) / reference) * 100;
}

// The price is refreshed more often than the 52-week range, so it can be outside of that range.
const METRIC_READERS: Record<Exclude<ColorMetric, 'change'>, MetricReader> = {
  pe: ({ pe }) => keepPositive(pe),
  ps: ({ ps }) => keepPositive(ps),
  pb: ({ pb }) => keepPositive(pb),
  yield: ({ divYield }) => divYield,
  from52High: ({ high52 }, price) =>
    high52 ? getPercentDistance(price, Math.max(high52, price ?? high52)) : null,
  from52Low: ({ low52 }, price) =>
    low52 ? getPercentDistance(price, Math.min(low52, price ?? low52)) : null,
  relVolume: ({ avgVolume30 }, _price, volume) =>
    avgVolume30 && volume !== null ? volume / avgVolume30 : null,
  beta: ({ beta }) => beta,
};

/** Returns each security's value of `metric`. Percentages are in percent, and null is drawn gray. */
export function getMetricValues(data: MapData, metric: ColorMetric): NumberColumn {
  if (metric === 'change') return data.changes;
  const readMetric = METRIC_READERS[metric];
  return data.securities.map((security, index) =>
    readMetric(security, data.prices[index] ?? null, data.volumes[index] ?? null),
  );
}

export function formatMetricValue(
  formatter: NumberFormatter,
  metric: ColorMetric,
  value: number | null,
): string {
  switch (metric) {
    case 'change':
      return formatter.formatChange(value);
    case 'from52High':
    case 'from52Low':
      return formatter.formatChange(value, 1);
    case 'yield':
      return formatter.formatPercent(value);
    case 'pe':
    case 'ps':
    case 'pb':
      return formatter.formatNumber(value, 1);
    case 'relVolume':
      return formatter.formatNumber(value, 2) + (value === null ? '' : '×');
    case 'beta':
      return formatter.formatNumber(value, 2);
  }
}
