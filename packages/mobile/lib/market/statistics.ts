import { sum } from 'd3-array';

import type { NumberColumn } from './mapData';

// In this module, `caps` is the result of `getCapWeights`, and `memberIndexes` selects the
// securities to include.

const CONTRIBUTOR_COUNT = 5;

export interface Breadth {
  advancerCount: number;
  declinerCount: number;
  unchangedCount: number;
}

export interface Contribution {
  securityIndex: number;
  /** Market cap ÷ the market's total × change, in percentage points. */
  points: number;
}

export interface Contributions {
  contributors: Contribution[];
  detractors: Contribution[];
}

/** Leaves out the securities whose change is unknown. */
export function countBreadth(changes: NumberColumn, memberIndexes: readonly number[]): Breadth {
  const breadth = { advancerCount: 0, declinerCount: 0, unchangedCount: 0 };
  for (const index of memberIndexes) {
    const change = changes[index] ?? null;
    if (change === null) continue;
    if (change > 0) breadth.advancerCount += 1;
    else if (change < 0) breadth.declinerCount += 1;
    else breadth.unchangedCount += 1;
  }
  return breadth;
}

/** Returns the change of the members' total cap since the start of the time frame, in percent. */
export function getGroupChange(
  caps: readonly number[],
  changes: NumberColumn,
  memberIndexes: Iterable<number> = caps.keys(),
): number | null {
  let startTotal = 0;
  let endTotal = 0;
  for (const index of memberIndexes) {
    const change = changes[index] ?? null;
    if (change === null || change <= -100) continue;
    const cap = caps[index] ?? 0;
    startTotal += cap / (1 + change / 100);
    endTotal += cap;
  }
  return startTotal > 0 ? (endTotal / startTotal - 1) * 100 : null;
}

/** Inserts into `ranking`, which is ordered by descending magnitude, and keeps only its top. */
function insertRanked(ranking: Contribution[], securityIndex: number, points: number): void {
  const lastEntry = ranking[CONTRIBUTOR_COUNT - 1];
  if (lastEntry && Math.abs(points) <= Math.abs(lastEntry.points)) return;
  ranking.push({ securityIndex, points });
  ranking.sort((first, second) => Math.abs(second.points) - Math.abs(first.points));
  ranking.splice(CONTRIBUTOR_COUNT);
}

/** Returns the top five members each way. Weights are shares of the whole market, not of the members. */
export function rankContributions(
  caps: readonly number[],
  changes: NumberColumn,
  memberIndexes: readonly number[],
): Contributions {
  const totalCap = sum(caps);
  const contributors: Contribution[] = [];
  const detractors: Contribution[] = [];
  for (const index of memberIndexes) {
    const points = ((caps[index] ?? 0) / totalCap) * (changes[index] ?? 0);
    if (points > 0) insertRanked(contributors, index, points);
    else if (points < 0) insertRanked(detractors, index, points);
  }
  return { contributors, detractors };
}
