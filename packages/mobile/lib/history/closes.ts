import { bisectLeft, bisectRight, greatest, group, least } from 'd3-array';

import type { History, HistoryCloses } from './types';

export interface IndexClose {
  date: string;
  value: number;
  /** Whether `value` is the average of the date's month. */
  isMonthlyAverage: boolean;
}

export function getLastDate({ dates }: HistoryCloses): string {
  return dates.at(-1) ?? '';
}

export function getLastClose(closes: HistoryCloses): IndexClose {
  return { date: getLastDate(closes), value: closes.values.at(-1) ?? NaN, isMonthlyAverage: false };
}

/** Returns the closes of `year`, after the final close of the year before. */
export function sliceYear(closes: HistoryCloses, year: number): IndexClose[] {
  const baseDate = closes.dates[bisectLeft(closes.dates, `${year}-01-01`) - 1] ?? '';
  return sliceCloses(closes, baseDate, `${year}-12-31`);
}

/** Returns the closes from `startDate` to `endDate`, both included. */
export function sliceCloses(
  { dates, values, monthlyAverageCount }: HistoryCloses,
  startDate: string,
  endDate: string,
): IndexClose[] {
  const startIndex = bisectLeft(dates, startDate);
  return dates.slice(startIndex, bisectRight(dates, endDate)).map((date, offset) => ({
    date,
    value: values[startIndex + offset] ?? NaN,
    isMonthlyAverage: startIndex + offset < monthlyAverageCount,
  }));
}

/**
 * Reduces `closes` to the high and the low of each of `bucketCount` equal periods, so that a chart
 * keeps its extremes. The first and last close and those on `keptDates` always remain.
 */
export function downsampleCloses(
  closes: readonly IndexClose[],
  bucketCount: number,
  keptDates: readonly (string | null)[] = [],
): readonly IndexClose[] {
  const first = closes[0];
  const last = closes.at(-1);
  if (!first || !last || closes.length <= 2 * bucketCount) return closes;

  const startTime = Date.parse(first.date);
  const bucketDuration = (Date.parse(last.date) - startTime) / bucketCount;
  const buckets = group(closes, ({ date }) =>
    Math.floor((Date.parse(date) - startTime) / bucketDuration),
  );
  const selectedDates = new Set([first.date, last.date, ...keptDates]);
  for (const bucket of buckets.values()) {
    selectedDates.add(least(bucket, ({ value }) => value)?.date ?? null);
    selectedDates.add(greatest(bucket, ({ value }) => value)?.date ?? null);
  }
  return closes.filter(({ date }) => selectedDates.has(date));
}

/**
 * Returns the server's history, unless the bundled one reaches later. Then the bundled figures
 * apply, with the server's closes for the period that it covers, since those may be daily.
 */
export function mergeHistories(bundled: History, server: History | undefined): History {
  if (!server) return bundled;
  const serverLastDate = getLastDate(server.closes);
  if (serverLastDate >= getLastDate(bundled.closes)) return server;

  const laterIndex = bisectRight(bundled.closes.dates, serverLastDate);
  return {
    ...bundled,
    closes: {
      ...server.closes,
      dates: [...server.closes.dates, ...bundled.closes.dates.slice(laterIndex)],
      values: [...server.closes.values, ...bundled.closes.values.slice(laterIndex)],
    },
  };
}
