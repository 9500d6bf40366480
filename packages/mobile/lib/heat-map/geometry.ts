import type { Formatter } from '@/lib/format/formatter';
import type { NamedSecurity } from '@/lib/market/securityNames';
import { canHoldTitle, fitTitle, type FittedTitle } from '@/lib/treemap/fitLabel';
import { fitHeader, type FittedHeader } from '@/lib/treemap/fitHeader';
import { insetTile } from '@/lib/treemap/insetTile';
import type { Group, GroupLevel, Rect, Tile, TreemapLayout } from '@/lib/treemap/types';
import { isMergedTile } from '@/lib/treemap/zoom';

import type { TextPainter } from './textPainter';
import { createTitleReader } from './tileTitles';

export const HEADER_PADDING = 2.5;
/** The space between a header's name and its change. */
export const HEADER_SEPARATOR = '  ';

/** The translated text of a map, and the means to measure and draw it. */
export interface MapText {
  formatter: Formatter;
  painter: TextPainter;
  /** Returns the full name of a group, then any shorter ones. */
  getGroupNames: (level: GroupLevel) => readonly string[];
  getSmallerTitle: (memberCount: number) => string;
}

export interface TileGeometry {
  tile: Tile;
  drawnRect: Rect;
  /** The part of `drawnRect` that no header covers. */
  labelRect: Rect;
  title: FittedTitle | null;
}

export interface HeaderGeometry extends FittedHeader {
  group: Group;
  /** The width that is left for the change, at a font size of 1. */
  remainingWidth: number;
}

/** Everything about a drawn map that stays the same across time frames and metrics. */
export interface MapGeometry {
  layout: TreemapLayout;
  tiles: readonly TileGeometry[];
  headers: readonly HeaderGeometry[];
}

function excludeHeader(rect: Rect, group: Group): Rect {
  const top = Math.max(rect.y, group.y + group.headerHeight);
  return { ...rect, y: top, height: rect.y + rect.height - top };
}

function fitHeaders(
  groups: readonly Group[],
  { formatter, painter: { measureText }, getGroupNames }: MapText,
): HeaderGeometry[] {
  const typicalChange = HEADER_SEPARATOR + formatter.formatChange(-1);
  return groups.flatMap((group) => {
    if (group.headerHeight === 0) return [];
    const width = group.width - 2 * HEADER_PADDING;
    const header = fitHeader(getGroupNames(group.level), typicalChange, width, measureText);
    if (!header) return [];
    return {
      ...header,
      group,
      remainingWidth: width / header.fontSize - measureText(header.name, 'header'),
    };
  });
}

export function createMapGeometry(
  layout: TreemapLayout,
  securities: readonly NamedSecurity[],
  gap: number,
  text: MapText,
): MapGeometry {
  const readTitle = createTitleReader(securities, text.formatter.language);

  function getTitle(tile: Tile): string {
    const security = securities[tile.memberIndexes[0]];
    return security && !isMergedTile(tile)
      ? readTitle(security)
      : text.getSmallerTitle(tile.memberIndexes.length);
  }

  const tiles = layout.tiles.map((tile) => {
    const drawnRect = insetTile(tile, gap);
    const labelRect =
      layout.hasOverlayHeaders && tile.group ? excludeHeader(drawnRect, tile.group) : drawnRect;
    const title = canHoldTitle(labelRect)
      ? fitTitle(getTitle(tile), labelRect, text.painter.measureText)
      : null;
    return { tile, drawnRect, labelRect, title };
  });
  return { layout, tiles, headers: fitHeaders(layout.groups, text) };
}
