import { range } from 'd3-array';

const MAX_TICK_COUNT = 5;
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240, 300, 600];

function getMonthNumber(date: string): number {
  const value = new Date(date);
  return value.getUTCFullYear() * 12 + value.getUTCMonth();
}

/**
 * Returns the starts of at most `MAX_TICK_COUNT` round months or years after `startDate` and up to
 * `endDate`, in milliseconds since the epoch.
 */
export function getTimeTicks(startDate: string, endDate: string): number[] {
  const monthNumbers = range(getMonthNumber(startDate) + 1, getMonthNumber(endDate) + 1);
  const listMultiples = (step: number) => monthNumbers.filter((month) => month % step === 0);
  const step = MONTH_STEPS.find((size) => listMultiples(size).length <= MAX_TICK_COUNT) ?? Infinity;
  return listMultiples(step).map((month) => Date.UTC(Math.floor(month / 12), month % 12));
}
