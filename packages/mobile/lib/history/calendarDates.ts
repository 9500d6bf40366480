// Dates are ISO 8601 strings. `Date.parse` reads them as 00:00 UTC, so nothing here depends on the
// device's time zone. date-fns computes in local time, where old dates have irregular offsets.
import { millisecondsInDay } from 'date-fns/constants';

const MAX_MONTHS_AS_DAYS = 6;
const MAX_MONTHS_AS_MONTHS = 24;

export interface Duration {
  unit: 'days' | 'months' | 'years';
  /** Years have up to one decimal; days and months are whole. */
  count: number;
}

export function getYear(date: string): number {
  return new Date(date).getUTCFullYear();
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

export function countDays(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

function countFullMonths(startDate: string, endDate: string): number {
  const start = new Date(startDate);
  const end = new Date(endDate);
  const monthCount =
    (end.getUTCFullYear() - start.getUTCFullYear()) * 12 + end.getUTCMonth() - start.getUTCMonth();
  return end.getUTCDate() < start.getUTCDate() ? monthCount - 1 : monthCount;
}

/** Returns the time between two dates, in the unit that suits its length. */
export function getDuration(startDate: string, endDate: string): Duration {
  const monthCount = countFullMonths(startDate, endDate);
  if (monthCount < MAX_MONTHS_AS_DAYS)
    return { unit: 'days', count: countDays(startDate, endDate) };
  if (monthCount < MAX_MONTHS_AS_MONTHS) return { unit: 'months', count: monthCount };
  return { unit: 'years', count: Math.round((monthCount / 12) * 10) / 10 };
}
