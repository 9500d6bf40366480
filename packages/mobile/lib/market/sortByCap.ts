import { type CapFields, getCapWeights } from './mapData';

/** Returns the securities that have a market cap, largest first. */
export function sortByCap<Security extends CapFields>(securities: readonly Security[]): Security[] {
  const caps = getCapWeights(securities);
  return securities
    .map((security, index) => ({ security, cap: caps[index] ?? 0 }))
    .filter(({ cap }) => cap > 0)
    .sort((left, right) => right.cap - left.cap)
    .map(({ security }) => security);
}
