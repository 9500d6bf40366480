import { bisectRight, sort } from 'd3-array';

import { addDays, countDays } from './calendarDates';
import { downsampleCloses, sliceCloses } from './closes';
import { getEndDate, getLengthInDays } from './drawdowns';
import type { Drawdown, History } from './types';

const MIN_HORIZON_DAYS = 365;
const HORIZON_MARGIN = 1.1;
const BUCKET_COUNT = 100;

/** `x` is the days since the peak, and `y` the change from the peak in percent. */
export interface AlignedPoint {
  x: number;
  y: number;
}

export function getChangePct(startValue: number, endValue: number): number {
  return (endValue / startValue - 1) * 100;
}

/** Returns how many days after the peak a comparison with `drawdown` shows. */
export function getHorizonInDays(drawdown: Drawdown, history: History): number {
  return Math.max(
    MIN_HORIZON_DAYS,
    Math.round(getLengthInDays(drawdown, history) * HORIZON_MARGIN),
  );
}

/** Returns the course of `drawdown` from its peak to its end, or to `horizonDays` if earlier. */
export function alignAtPeak(
  drawdown: Drawdown,
  history: History,
  horizonDays: number,
): AlignedPoint[] {
  const { peakDate, peakClose } = drawdown;
  const horizonDate = addDays(peakDate, horizonDays);
  const endDate = getEndDate(drawdown, history);
  const closes = sliceCloses(
    history.closes,
    peakDate,
    endDate < horizonDate ? endDate : horizonDate,
  );
  return downsampleCloses(closes, BUCKET_COUNT).map(({ date, value }) => ({
    x: countDays(peakDate, date),
    y: getChangePct(peakClose, value),
  }));
}

/** Returns the change from the peak at the last close up to `day`, or null after the end. */
export function getChangeOnDay(drawdown: Drawdown, history: History, day: number): number | null {
  const { dates, values } = history.closes;
  const date = addDays(drawdown.peakDate, day);
  const value = values[bisectRight(dates, date) - 1];
  if (value === undefined || date > getEndDate(drawdown, history)) return null;
  return getChangePct(drawdown.peakClose, value);
}

/** Returns the other drawdowns, those nearest in depth to `drawdown` first. */
export function listBySimilarity(drawdown: Drawdown, history: History): Drawdown[] {
  return sort(
    history.drawdowns.filter(({ peakDate }) => peakDate !== drawdown.peakDate),
    ({ drawdownPct }) => Math.abs(drawdownPct - drawdown.drawdownPct),
  );
}
