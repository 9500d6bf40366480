import { range } from 'd3-array';

import {
  createChangeScale,
  createColorScale,
  getColorIndex,
  MIDDLE_COLOR_INDEX,
  NO_DATA_COLOR_INDEX,
  RAMP_COLOR_COUNT,
} from './colorScale';

const UP_END_INDEX = RAMP_COLOR_COUNT - 1;

test.each([
  ['1D', 3],
  ['1W', 6],
  ['1M', 10],
  ['3M', 15],
  ['6M', 15],
  ['YTD', 25],
  ['1Y', 25],
  ['5Y', 60],
  ['10Y', 60],
] as const)('change over %s saturates at ±%d%%', (timeFrame, limit) => {
  const indexes = [-2, -1, -0.5, 0, 0.5, 1, 2].map((share) =>
    getColorIndex(createChangeScale(timeFrame), share * limit),
  );

  expect(indexes).toEqual([0, 0, 16, 32, 48, 64, 64]);
});

test('another metric runs from its 5th percentile through its median to its 95th', () => {
  const values = [null, ...range(101).map((value) => value ** 2)].reverse();

  expect(createColorScale('beta', '1D', values)).toMatchObject({
    low: 25,
    middle: 2500,
    high: 9025,
  });
});

test.each([
  ['pe', UP_END_INDEX],
  ['ps', UP_END_INDEX],
  ['pb', UP_END_INDEX],
  ['yield', 0],
  ['beta', 0],
] as const)('the lowest %s takes color %d', (metric, expectedIndex) => {
  expect(getColorIndex(createColorScale(metric, '1D', [1, 2, 3]), 1)).toBe(expectedIndex);
});

test('a value that most of the market shares takes the middle color', () => {
  expect(getColorIndex(createColorScale('yield', '1D', [0, 0, 0, 4]), 0)).toBe(MIDDLE_COLOR_INDEX);
});

test('an unknown value takes the no-data color', () => {
  expect(getColorIndex(createChangeScale('1D'), null)).toBe(NO_DATA_COLOR_INDEX);
});

test('a metric with no known value has no scale', () => {
  expect(createColorScale('pe', '1D', [null])).toBeNull();
});
