import { sort } from 'd3-array';

import { addDays, countDays, getYear } from './calendarDates';
import { downsampleCloses, getLastDate, type IndexClose, sliceCloses } from './closes';
import type { Drawdown, History } from './types';

const CHART_MARGIN_SHARE = 0.08;
const CHART_BUCKET_COUNT = 200;

/** Keyed by the month of the peak, on which data sources agree even where its day differs. */
const NAME_IDS = {
  '1929-09': 'greatDepression',
  '1937-03': 'recession1937',
  '1946-05': 'postwar',
  '1950-06': 'koreanWar',
  '1955-09': 'eisenhowerIllness',
  '1956-08': 'eisenhowerRecession',
  '1961-12': 'kennedySlide',
  '1966-02': 'creditCrunch',
  '1968-11': 'goGoYears',
  '1973-01': 'oilCrisis',
  '1980-11': 'volcker',
  '1987-08': 'blackMonday',
  '1990-07': 'gulfWar',
  '1997-10': 'asianCrisis',
  '1998-07': 'russianDefault',
  '2000-03': 'dotCom',
  '2007-10': 'financialCrisis',
  '2015-05': 'chinaSlowdown',
  '2018-01': 'volatilitySpike',
  '2018-09': 'tradeWar',
  '2020-02': 'covid',
  '2022-01': 'inflation',
  '2025-02': 'tariffs',
} as const;

export type DrawdownNameId = (typeof NAME_IDS)[keyof typeof NAME_IDS] | 'bearMarket' | 'correction';

export const RANK_CRITERIA = ['depth', 'length'] as const;
export type RankCriterion = (typeof RANK_CRITERIA)[number];

/** Returns the event that a drawdown is known by, or else its kind. */
export function getDrawdownNameId({ peakDate }: Drawdown, history: History): DrawdownNameId {
  const nameIds: Partial<Record<string, DrawdownNameId>> = NAME_IDS;
  const isBearMarket = history.bearMarkets.some((bearMarket) => bearMarket.peakDate === peakDate);
  return nameIds[peakDate.slice(0, 7)] ?? (isBearMarket ? 'bearMarket' : 'correction');
}

/** Returns the years of the decline: `2007–2009`, or `1987`. */
export function formatDrawdownYears({ peakDate, troughDate }: Drawdown): string {
  const [peakYear, troughYear] = [getYear(peakDate), getYear(troughDate)];
  return peakYear === troughYear ? String(peakYear) : `${peakYear}–${troughYear}`;
}

/** Returns the date of the recovery, or of the latest close while there is none. */
export function getEndDate({ recoveryDate }: Drawdown, history: History): string {
  return recoveryDate ?? getLastDate(history.closes);
}

export function getLengthInDays(drawdown: Drawdown, history: History): number {
  return countDays(drawdown.peakDate, getEndDate(drawdown, history));
}

/** Returns the closes that chart `drawdown`, with a margin before its peak and after its end. */
export function sliceDrawdown(drawdown: Drawdown, history: History): readonly IndexClose[] {
  const { peakDate, troughDate, recoveryDate } = drawdown;
  const marginDays = Math.ceil(getLengthInDays(drawdown, history) * CHART_MARGIN_SHARE);
  const closes = sliceCloses(
    history.closes,
    addDays(peakDate, -marginDays),
    addDays(getEndDate(drawdown, history), marginDays),
  );
  return downsampleCloses(closes, CHART_BUCKET_COUNT, [peakDate, troughDate, recoveryDate]);
}

export function findDrawdown(history: History, peakDate: string | undefined): Drawdown | undefined {
  return history.drawdowns.find((drawdown) => drawdown.peakDate === peakDate);
}

/** Returns the latest drawdown that has not recovered. */
export function findCurrentDrawdown(history: History): Drawdown | undefined {
  return history.drawdowns.filter(({ recoveryDate }) => recoveryDate === null).at(-1);
}

/** Returns the drawdowns that were declining at some time in `year`. */
export function listDrawdownsInYear(history: History, year: number): Drawdown[] {
  return history.drawdowns.filter(
    ({ peakDate, troughDate }) => getYear(peakDate) <= year && year <= getYear(troughDate),
  );
}

/** Returns the depth in percent or the length in days, as a positive number. */
export function measureDrawdown(
  drawdown: Drawdown,
  history: History,
  criterion: RankCriterion,
): number {
  return criterion === 'depth' ? -drawdown.drawdownPct : getLengthInDays(drawdown, history);
}

/** Returns all drawdowns, the deepest or the longest first. */
export function rankDrawdowns(history: History, criterion: RankCriterion): Drawdown[] {
  return sort(history.drawdowns, (drawdown) => -measureDrawdown(drawdown, history, criterion));
}

/** Returns the position of `drawdown` in `rankDrawdowns`, from 1. */
export function getRank(drawdown: Drawdown, history: History, criterion: RankCriterion): number {
  return (
    rankDrawdowns(history, criterion).findIndex(({ peakDate }) => peakDate === drawdown.peakDate) +
    1
  );
}
