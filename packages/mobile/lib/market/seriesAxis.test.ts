import type { PriceSeries } from '@/lib/api/types';
import { createDateFormatter } from '@/lib/format/dates';

import { createTimeLabels, getSeriesPoints } from './seriesAxis';

const formatter = createDateFormatter({ language: 'en', tag: 'en-GB' });

function createSeries(isIntraday: boolean, instants: string[]): PriceSeries {
  const times = instants.map((instant) => Date.parse(instant) / 1000);
  return {
    symbol: '7203.T',
    frame: '1D',
    baseline: 1,
    timeZone: 'Asia/Tokyo',
    isIntraday,
    times,
    prices: times.map(() => 1),
  };
}

const tokyoSession = createSeries(true, [
  '2026-03-04T01:30Z',
  '2026-03-04T02:30Z',
  '2026-03-04T04:00Z',
]);

it('spaces intraday points evenly across a lunch break', () => {
  expect(getSeriesPoints(tokyoSession).map(({ x }) => x)).toEqual([0, 1, 2]);
});

it('labels intraday points in the time of the exchange', () => {
  expect(createTimeLabels(tokyoSession, 3, formatter).map(({ text }) => text)).toEqual([
    '10:30',
    '11:30',
    '13:00',
  ]);
});

it('spaces the labels of thinned closes by time', () => {
  const series = createSeries(false, ['2020-01-15', '2023-12-15', '2024-01-15']);
  expect(createTimeLabels(series, 3, formatter).map(({ text }) => text)).toEqual([
    'Jan 2020',
    'Jan 2022',
    'Jan 2024',
  ]);
});
