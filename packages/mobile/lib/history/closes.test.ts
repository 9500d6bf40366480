import { range } from 'd3-array';

import { addDays } from './calendarDates';
import { downsampleCloses, mergeHistories, sliceYear } from './closes';
import type { History } from './types';

function createHistory(
  valuesByDate: Record<string, number>,
  years: History['years'] = [],
): History {
  return {
    years,
    bearMarkets: [],
    drawdowns: [],
    closes: {
      dates: Object.keys(valuesByDate),
      values: Object.values(valuesByDate),
      monthlyAverageCount: 0,
    },
  };
}

describe('mergeHistories', () => {
  const bundled = createHistory({ '2026-11-30': 1, '2026-12-31': 2 }, [
    { year: 2026, returnPct: 6, isApproximate: false },
  ]);

  test("takes the server's history when it reaches later", () => {
    const server = createHistory({ '2027-01-04': 3 });

    expect(mergeHistories(bundled, server)).toBe(server);
  });

  test("takes the server's history when it is finer", () => {
    const server = createHistory({ '2026-11-30': 1, '2026-12-01': 5, '2026-12-31': 2 });

    expect(mergeHistories(bundled, server)).toBe(server);
  });

  test("keeps the bundled figures, with the server's closes, when the server ends earlier", () => {
    const merged = mergeHistories(bundled, createHistory({ '2026-11-27': 5, '2026-11-30': 1 }));

    expect(merged).toEqual(
      createHistory({ '2026-11-27': 5, '2026-11-30': 1, '2026-12-31': 2 }, bundled.years),
    );
  });
});

test("a year's closes start at the final close of the year before", () => {
  const { closes } = createHistory({
    '2007-12-28': 1,
    '2007-12-31': 2,
    '2008-12-31': 3,
    '2009-01-02': 4,
  });

  expect(sliceYear(closes, 2008).map(({ value }) => value)).toEqual([2, 3]);
});

test('downsampling keeps the ends, the extremes and the requested dates', () => {
  const extremes: Record<number, number> = { 30: 200, 60: 50 };
  const closes = range(100).map((index) => ({
    date: addDays('1969-12-01', index),
    value: extremes[index] ?? 100,
    isMonthlyAverage: false,
  }));

  const downsampled = downsampleCloses(closes, 1, [addDays('1969-12-01', 45)]);

  expect(downsampled.map((close) => closes.indexOf(close))).toEqual([0, 30, 45, 60, 99]);
});
