import type { MarketId, Snapshot } from '@/lib/api/types';

/** What the API last said about a preset. Times are epoch milliseconds. */
export interface WidgetData {
  /** A market's, sector's or list's members, or a ranking in order, at the preset's time frame. */
  securities: readonly Snapshot[];
  /** The markets whose state applies. */
  marketIds: MarketId[];
  fetchedAt: number;
  updatedAt: number;
  isSimulated: boolean;
  /** Set for a whole market only. */
  index: { level: number | null; change: number | null } | null;
}
