import type { MarketReturns, Snapshot } from '@/lib/api/types';

/** A market's rows. `securities[i]` and index `i` of each array of `returns` are one security. */
export interface MarketData {
  /** Keeps its identity across refreshes that fetch only `returns`. */
  securities: Snapshot[];
  returns: MarketReturns;
}
