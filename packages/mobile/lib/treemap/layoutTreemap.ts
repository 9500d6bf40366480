import { max, sum } from 'd3-array';

import type { SizeMode } from '@/lib/market/constants';

import { groupMembers, listIndexes, selectMembers } from './members';
import { placeCompanies, placeIndustries } from './placeTiles';
import { squarify } from './squarify';
import type {
  Group,
  GroupLevel,
  Size,
  Tile,
  TreemapLayout,
  TreemapSecurity,
  ZoomPath,
} from './types';

const HEADER_HEIGHT = 17;
const MIN_TILE_AREA = 16;
const MIN_HEADER_WIDTH = 36;
const MIN_HEADED_CONTENT_HEIGHT = 14;

export interface LayoutOptions extends Size {
  sizeMode?: SizeMode;
  zoomPath?: ZoomPath;
  /** Lays out companies with no sectors or industries. */
  isFlat?: boolean;
  /** 0 leaves the headers out. */
  headerHeight?: number;
  /** Tiles under this area, in square points, merge into one "N smaller" tile. 0 merges none. */
  minTileArea?: number;
}

function getGroupKind(zoomPath: ZoomPath, isFlat: boolean): GroupLevel['kind'] | null {
  const lastLevel = zoomPath.at(-1);
  if (isFlat) return null;
  if (!lastLevel) return 'sector';
  return lastLevel.kind === 'sector' ? 'industry' : null;
}

/** Lays out the securities under `zoomPath` as a squarified treemap: sector, industry, company. */
export function layoutTreemap(
  securities: readonly TreemapSecurity[],
  options: LayoutOptions,
): TreemapLayout {
  const { width, height, sizeMode = 'cap', zoomPath = [], isFlat = false } = options;
  const { headerHeight = HEADER_HEIGHT, minTileArea = MIN_TILE_AREA } = options;
  const viewport = { x: 0, y: 0, width, height };
  const members = selectMembers(securities, zoomPath, sizeMode);
  const groupKind = getGroupKind(zoomPath, isFlat);
  // Industry headers that took area would make the tiles of an equally weighted sector unequal.
  const hasOverlayHeaders = groupKind === 'industry' && sizeMode === 'equal';
  const tiles: Tile[] = [];
  const groups: Group[] = [];
  const layout = {
    width,
    height,
    zoomPath,
    memberIndexes: listIndexes(members),
    tiles,
    groups,
    hasOverlayHeaders,
  };
  if (width <= 0 || height <= 0) return layout;

  if (groupKind === null) {
    // The largest member never merges, so that each "N smaller" tile opens onto fewer members.
    const weights = members.map(({ weight }) => weight);
    const largestArea = (width * height * (max(weights) ?? 0)) / sum(weights);
    const placement = { tiles, group: null, minTileArea: Math.min(minTileArea, largestArea / 2) };
    placeCompanies(members, viewport, placement);
    return layout;
  }

  squarify(
    groupMembers(members, groupKind),
    viewport,
    ({ level, members: groupedMembers }, rect) => {
      const hasHeader =
        rect.width >= MIN_HEADER_WIDTH && rect.height >= headerHeight + MIN_HEADED_CONTENT_HEIGHT;
      const group = {
        ...rect,
        level,
        memberIndexes: listIndexes(groupedMembers),
        headerHeight: hasHeader ? headerHeight : 0,
      };
      groups.push(group);
      const topInset = hasOverlayHeaders ? 0 : group.headerHeight;
      const content = { ...rect, y: rect.y + topInset, height: rect.height - topInset };
      const placeContent = groupKind === 'sector' ? placeIndustries : placeCompanies;
      placeContent(groupedMembers, content, { tiles, group, minTileArea });
    },
  );
  return layout;
}
