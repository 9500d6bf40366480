import type { PriceSeries } from '@/lib/api/types';
import type { DateFormatter, DateStyle } from '@/lib/format/dates';

const DAY_SECONDS = 86_400;

/** Intraday points are evenly spaced, which hides breaks. Closes thin out with age, so they keep their times. */
export function getSeriesPoints({
  times,
  prices,
  isIntraday,
}: PriceSeries): { x: number; y: number }[] {
  return prices.map((y, index) => ({ x: isIntraday ? index : (times[index] ?? 0), y }));
}

function formatSeriesTime(
  series: PriceSeries,
  time: number,
  style: DateStyle,
  formatter: DateFormatter,
): string {
  return series.isIntraday
    ? formatter.formatInstant(time * 1000, style, series.timeZone)
    : formatter.formatCalendarDate(time * 1000, style);
}

/** Formats the time of one point. Intraday times are the exchange's. */
export function formatPointTime(
  series: PriceSeries,
  index: number,
  formatter: DateFormatter,
): string {
  return formatSeriesTime(
    series,
    series.times[index] ?? 0,
    series.isIntraday ? 'monthDayTime' : 'date',
    formatter,
  );
}

function chooseLabelStyle(spanSeconds: number, isIntraday: boolean): DateStyle {
  if (isIntraday && spanSeconds < DAY_SECONDS / 2) return 'time';
  return spanSeconds < 200 * DAY_SECONDS ? 'monthDay' : 'monthYear';
}

/** Returns at most `labelCount` evenly spaced labels. A series with fewer points gets only its ends. */
export function createTimeLabels(
  series: PriceSeries,
  labelCount: number,
  formatter: DateFormatter,
): { value: number; text: string }[] {
  const positions = getSeriesPoints(series).map(({ x }) => x);
  const [firstX = 0, lastX = 0] = [positions[0], positions.at(-1)];
  const style = chooseLabelStyle(
    (series.times.at(-1) ?? 0) - (series.times[0] ?? 0),
    series.isIntraday,
  );

  const labels = Array.from({ length: labelCount }, (_, labelIndex) => {
    const value = firstX + ((lastX - firstX) * labelIndex) / (labelCount - 1);
    const time = series.isIntraday ? (series.times[Math.round(value)] ?? 0) : value;
    return { value, text: formatSeriesTime(series, time, style, formatter) };
  });
  if (positions.length >= labelCount)
    return labels.filter(({ text }, index) => text !== labels[index - 1]?.text);
  return labels.filter((_, index) => index === 0 || index === labelCount - 1);
}
