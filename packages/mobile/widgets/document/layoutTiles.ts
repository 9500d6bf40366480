import { mean } from 'd3-array';

import type { Snapshot } from '@/lib/api/types';
import type { Formatter } from '@/lib/format/formatter';
import { createTitleReader } from '@/lib/heat-map/tileTitles';
import { getCapWeights } from '@/lib/market/mapData';
import type { NamedSecurity } from '@/lib/market/securityNames';
import type { MapTheme } from '@/lib/theme/mapThemes';
import { MIN_TOUCH_TARGET } from '@/lib/theme/tokens';
import { canHoldTitle, fitTitle, fitValue, type MeasureText } from '@/lib/treemap/fitLabel';
import { insetTile } from '@/lib/treemap/insetTile';
import { layoutTreemap } from '@/lib/treemap/layoutTreemap';
import type { TreemapSecurity } from '@/lib/treemap/types';

import { getCompanyLink } from '../links';
import type { WidgetTile, WidgetRect } from './types';

const MAX_TILE_COUNT = 150;
const MAX_RADIUS_SHARE = 0.25;
/** A watchlist's smallest tile, as a share of its mean tile, so that every stock stays visible. */
const MIN_WATCHLIST_WEIGHT_SHARE = 0.4;
/** Stands in for an unknown or zero change, so that the label has room for a sign and digits. */
const TYPICAL_CHANGE = -1;

export type TileMember = TreemapSecurity & NamedSecurity & Pick<Snapshot, 'changePct'>;

export interface TileOptions {
  bounds: WidgetRect;
  /** The mean area of a tile, in square points. It limits the tiles to the largest members. */
  meanTileArea: number;
  isFlat: boolean;
  hasLinks: boolean;
  theme: MapTheme;
  formatter: Formatter;
  measureText: MeasureText;
}

/** Returns a member for each of `symbols`, also for one with no row or no market cap. */
export function createWatchlistMembers(
  symbols: readonly string[],
  snapshots: readonly Snapshot[],
): TileMember[] {
  const caps = getCapWeights(snapshots);
  const minCap = (mean(caps) || 1) * MIN_WATCHLIST_WEIGHT_SHARE;
  return symbols.map((symbol) => {
    const index = snapshots.findIndex((snapshot) => snapshot.symbol === symbol);
    const cap = Math.max(caps[index] ?? 0, minCap);
    return {
      symbol,
      shortName: symbol,
      localName: null,
      localLanguage: null,
      sector: 'other',
      industry: null,
      currency: 'USD',
      changePct: null,
      ...snapshots[index],
      marketCap: cap,
      marketCapUsd: cap,
    };
  });
}

function roundLength(length: number): number {
  return Math.round(length * 100) / 100;
}

/** `sortedMembers` is the result of `sortByCap`. */
export function layoutTiles(
  sortedMembers: readonly TileMember[],
  { bounds, meanTileArea, isFlat, hasLinks, theme, formatter, measureText }: TileOptions,
): WidgetTile[] {
  const { width, height } = bounds;
  const tileCount = Math.min(MAX_TILE_COUNT, Math.ceil((width * height) / meanTileArea));
  const members = sortedMembers.slice(0, tileCount);
  const readTitle = createTitleReader(members, formatter.language);
  const layout = layoutTreemap(members, { width, height, isFlat, headerHeight: 0, minTileArea: 0 });

  return layout.tiles.flatMap((tile) => {
    const member = members[tile.memberIndexes[0]];
    if (!member) return [];
    const rect = insetTile(tile, theme.gap);
    const shortSide = Math.min(rect.width, rect.height);
    const title = canHoldTitle(rect) ? fitTitle(readTitle(member), rect, measureText) : null;
    const value = formatter.formatChange(member.changePct || TYPICAL_CHANGE);
    return {
      symbol: member.symbol,
      rect: {
        x: roundLength(bounds.x + rect.x),
        y: roundLength(bounds.y + rect.y),
        width: roundLength(rect.width),
        height: roundLength(rect.height),
      },
      cornerRadius: roundLength(Math.min(theme.cornerRadius, shortSide * MAX_RADIUS_SHARE)),
      titleLines: [...(title?.lines ?? [])],
      titleSize: title?.fontSize ?? 0,
      valueSize: title && fitValue(value, title, rect, measureText),
      link: hasLinks && shortSide >= MIN_TOUCH_TARGET ? getCompanyLink(member.symbol) : null,
    };
  });
}
