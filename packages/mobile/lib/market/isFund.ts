import type { Snapshot } from '@/lib/api/types';

/** A fund's `marketCap` is its net assets, its `sector` an asset class and its `industry` a category. */
export function isFund({ marketIds }: Pick<Snapshot, 'marketIds'>): boolean {
  return marketIds.includes('etf-all') || marketIds.includes('etf-popular');
}
