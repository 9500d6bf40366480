import { BUNDLED_HISTORY as history } from './bundledHistory';
import { alignAtPeak, getChangeOnDay, listBySimilarity } from './comparison';
import {
  findCurrentDrawdown,
  findDrawdown,
  getDrawdownNameId,
  getRank,
  listDrawdownsInYear,
  sliceDrawdown,
} from './drawdowns';
import { historySchema } from './historyRequest';
import type { Drawdown } from './types';

const financialCrisis = findDrawdown(history, '2007-10-09') as Drawdown;

test('the bundled history is a valid response with 101 years, 14 bear markets and 34 drawdowns', () => {
  const { years, bearMarkets, drawdowns } = historySchema.parse(history);

  expect([years.length, bearMarkets.length, drawdowns.length]).toEqual([101, 14, 34]);
});

test('every bundled bear market has a name of its own', () => {
  const nameIds = history.bearMarkets.map((bearMarket) => getDrawdownNameId(bearMarket, history));

  expect(new Set(nameIds).size).toBe(14);
  expect(nameIds).not.toContain('bearMarket');
});

test('a drawdown without a name goes by its kind', () => {
  const unnamed = { ...financialCrisis, peakDate: '2031-05-02' };

  expect(getDrawdownNameId(unnamed, history)).toBe('correction');
  expect(getDrawdownNameId(unnamed, { ...history, bearMarkets: [unnamed] })).toBe('bearMarket');
});

test.each(history.drawdowns)('the chart of $peakDate has its turning points', (drawdown) => {
  const turningDates = [drawdown.peakDate, drawdown.troughDate, drawdown.recoveryDate];

  expect(sliceDrawdown(drawdown, history).map(({ date }) => date)).toEqual(
    expect.arrayContaining(turningDates.filter((date) => date !== null)),
  );
});

test('the current drawdown is the unrecovered one', () => {
  expect(findCurrentDrawdown(history)?.peakDate).toBe('2026-10-06');
});

test('a year lists the drawdowns that were declining in it, not those that were recovering', () => {
  expect(listDrawdownsInYear(history, 2008)).toEqual([financialCrisis]);
  expect(listDrawdownsInYear(history, 2010)).toEqual([]);
});

test('2007 ranks third by depth and fifth by length', () => {
  expect(getRank(financialCrisis, history, 'depth')).toBe(3);
  expect(getRank(financialCrisis, history, 'length')).toBe(5);
});

describe('comparison', () => {
  test('an aligned drawdown starts at zero and stops at the horizon', () => {
    const points = alignAtPeak(financialCrisis, history, 517);

    expect(points[0]).toEqual({ x: 0, y: 0 });
    expect(points.at(-1)).toEqual({ x: 517, y: expect.closeTo(-56.78, 2) as number });
  });

  test('a drawdown has no change on a day after its recovery', () => {
    expect(getChangeOnDay(financialCrisis, history, 2_000)).toBeNull();
  });

  test('the most similar drawdown is the nearest in depth', () => {
    expect(listBySimilarity(financialCrisis, history)[0]?.peakDate).toBe('1937-03-06');
  });
});
