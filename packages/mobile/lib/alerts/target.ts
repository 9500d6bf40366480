import type { Snapshot } from '@/lib/api/types';

import type { AlertDirection } from './alert';

/** The range that the server accepts. */
const MIN_TARGET = 1e-6;
const MAX_TARGET = 1e12;

const QUICK_PICK_PCTS = [2, 5, 10] as const;

export type TargetError = 'invalid' | 'passed';

export function hasPassedTarget(direction: AlertDirection, target: number, price: number): boolean {
  return direction === 'above' ? price >= target : price <= target;
}

/** `target` is null when the input is not a number, and `price` when no price is known. */
export function findTargetError(
  direction: AlertDirection,
  target: number | null,
  price: number | null,
): TargetError | null {
  if (target === null || target < MIN_TARGET || target > MAX_TARGET) return 'invalid';
  return price !== null && hasPassedTarget(direction, target, price) ? 'passed' : null;
}

export function getDistancePct(target: number, price: number): number {
  return (Math.abs(target - price) / price) * 100;
}

/** Returns suggested targets. The one with a null `changePct` is the 52-week high or low. */
export function listQuickPicks(
  direction: AlertDirection,
  { price, high52, low52 }: Pick<Snapshot, 'price' | 'high52' | 'low52'>,
): { changePct: number | null; target: number }[] {
  if (price === null) return [];
  const picks = QUICK_PICK_PCTS.map((distancePct) => {
    const changePct = direction === 'above' ? distancePct : -distancePct;
    return { changePct, target: price * (1 + changePct / 100) };
  });
  const yearExtreme = direction === 'above' ? high52 : low52;
  return yearExtreme === null || hasPassedTarget(direction, yearExtreme, price)
    ? picks
    : [...picks, { changePct: null, target: yearExtreme }];
}
