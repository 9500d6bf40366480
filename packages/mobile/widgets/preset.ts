import { z } from 'zod';

import type { MarketId, SectorId } from '@/lib/api/types';
import { MARKET_IDS, RANKINGS, SECTOR_IDS, TIME_FRAMES } from '@/lib/market/constants';
import { DEFAULT_TIME_FRAME } from '@/lib/plan/limits';
import type { Watchlist } from '@/lib/watchlists/watchlist';

export const WIDGET_KINDS = ['marketMap', 'sectors', 'watchlist', 'movers'] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];

export const WIDGET_SIZES = ['small', 'medium', 'large'] as const;
export type WidgetSize = (typeof WIDGET_SIZES)[number];

/** Every preset holds every option. `OPTIONS_BY_KIND` lists those that its kind reads. */
export const presetSchema = z.object({
  id: z.string(),
  kind: z.enum(WIDGET_KINDS),
  marketId: z.enum(MARKET_IDS),
  sector: z.enum(SECTOR_IDS),
  /** Null follows the first watchlist. */
  watchlistId: z.string().nullable(),
  ranking: z.enum(RANKINGS),
  timeFrame: z.enum(TIME_FRAMES),
  /** The size of the preview. A placed widget has the size that the Home Screen gives it. */
  size: z.enum(WIDGET_SIZES),
});
export type WidgetPreset = z.infer<typeof presetSchema>;

export const OPTIONS_BY_KIND = {
  marketMap: ['marketId', 'timeFrame'],
  sectors: ['marketId', 'sector', 'timeFrame'],
  watchlist: ['watchlistId', 'timeFrame'],
  movers: ['marketId', 'ranking', 'timeFrame'],
} as const satisfies Record<WidgetKind, readonly (keyof WidgetPreset)[]>;
export type PresetOption = (typeof OPTIONS_BY_KIND)[WidgetKind][number];

/** The id of a default preset is its kind. */
export function createDefaultPreset(kind: WidgetKind): WidgetPreset {
  return {
    id: kind,
    kind,
    marketId: 'sp500',
    sector: 'technology',
    watchlistId: null,
    ranking: 'gainers',
    timeFrame: DEFAULT_TIME_FRAME,
    size: 'medium',
  };
}

export const LOCK_SCREEN_PRESET = { ...createDefaultPreset('marketMap'), id: 'lockScreen' };

export function isDefaultPreset({ id, kind }: WidgetPreset): boolean {
  return id === kind;
}

export function hasSameOptions(first: WidgetPreset, second: WidgetPreset): boolean {
  return (
    first.kind === second.kind &&
    OPTIONS_BY_KIND[first.kind].every((option) => first[option] === second[option])
  );
}

/** Returns the list of `preset`, or the first list when that one has been deleted. */
export function findWatchlist(
  preset: WidgetPreset,
  watchlists: readonly Watchlist[],
): Watchlist | undefined {
  return watchlists.find(({ id }) => id === preset.watchlistId) ?? watchlists[0];
}

const FIRST_ASSET_CLASS_INDEX = SECTOR_IDS.indexOf('equity');
const STOCK_SECTOR_IDS = SECTOR_IDS.slice(0, FIRST_ASSET_CLASS_INDEX);
const FUND_SECTOR_IDS = [...SECTOR_IDS.slice(FIRST_ASSET_CLASS_INDEX, -1), 'real-estate'] as const;

/** Returns the groups of a market: asset classes for ETFs, else sectors. */
export function listSectorIds(marketId: MarketId): readonly SectorId[] {
  return marketId.startsWith('etf-') ? FUND_SECTOR_IDS : STOCK_SECTOR_IDS;
}

/** Applies `changes`, and replaces a sector that the new market does not have. */
export function editPreset(preset: WidgetPreset, changes: Partial<WidgetPreset>): WidgetPreset {
  const edited = { ...preset, ...changes };
  const sectorIds = listSectorIds(edited.marketId);
  return sectorIds.includes(edited.sector)
    ? edited
    : { ...edited, sector: sectorIds[0] ?? edited.sector };
}
