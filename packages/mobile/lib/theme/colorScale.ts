import { quantileSorted } from 'd3-array';

import type { TimeFrame } from '@/lib/api/types';
import type { ColorMetric } from '@/lib/market/constants';

/** A color table holds the ramp from its down end at index 0 to its up end, then the no-data gray. */
export const MIDDLE_COLOR_INDEX = 32;
export const RAMP_COLOR_COUNT = 2 * MIDDLE_COLOR_INDEX + 1;
export const NO_DATA_COLOR_INDEX = RAMP_COLOR_COUNT;

/** The change, in percent, at which each time frame's colors saturate. */
export const CHANGE_LIMITS: Record<TimeFrame, number> = {
  '1D': 3,
  '1W': 6,
  '1M': 10,
  '3M': 15,
  '6M': 15,
  YTD: 25,
  '1Y': 25,
  '5Y': 60,
  '10Y': 60,
};

const LOWER_IS_UP_METRICS: readonly ColorMetric[] = ['pe', 'ps', 'pb'];

export interface ColorScale {
  low: number;
  middle: number;
  high: number;
  /** Whether `low` takes the up hue. */
  isReversed: boolean;
}

export function createChangeScale(timeFrame: TimeFrame): ColorScale {
  const limit = CHANGE_LIMITS[timeFrame];
  return { low: -limit, middle: 0, high: limit, isReversed: false };
}

/** Returns the scale of `metric` over a market's `values`, or null when no value is known. */
export function createColorScale(
  metric: ColorMetric,
  timeFrame: TimeFrame,
  values: readonly (number | null)[],
): ColorScale | null {
  if (metric === 'change') return createChangeScale(timeFrame);
  const sortedValues = [...Float64Array.from(values.filter((value) => value !== null)).sort()];
  const [low, middle, high] = [0.05, 0.5, 0.95].map((share) => quantileSorted(sortedValues, share));
  if (low === undefined || middle === undefined || high === undefined) return null;
  return { low, middle, high, isReversed: LOWER_IS_UP_METRICS.includes(metric) };
}

export function getColorIndex(scale: ColorScale | null, value: number | null): number {
  if (scale === null || value === null) return NO_DATA_COLOR_INDEX;
  const { low, middle, high, isReversed } = scale;
  if (value === middle) return MIDDLE_COLOR_INDEX;
  const isAboveMiddle = value > middle;
  const halfRange = isAboveMiddle ? high - middle : middle - low;
  const stepCount = Math.round(
    Math.min(1, Math.abs(value - middle) / halfRange) * MIDDLE_COLOR_INDEX,
  );
  return MIDDLE_COLOR_INDEX + (isAboveMiddle === isReversed ? -stepCount : stepCount);
}
