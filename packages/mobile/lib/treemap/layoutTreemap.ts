import type { SizeMode } from '@/lib/market/constants';

import { groupMembers, type Member, selectMembers } from './members';
import { squarify } from './squarify';
import type {
  Group,
  GroupLevel,
  Rect,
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

/** A company, an industry, or the merged tail of either. */
interface Block {
  weight: number;
  members: readonly Member[];
  isIndustry: boolean;
}

interface Placement {
  tiles: Tile[];
  group: Group | null;
  minTileArea: number;
}

function listIndexes(members: readonly Member[]): number[] {
  return members.map(({ index }) => index);
}

/** Returns one block for each of `items` that is large enough, and one for all the others. */
function createBlocks<Item extends { weight: number }>(
  items: readonly Item[],
  minWeightShare: number,
  getMembers: (item: Item) => readonly Member[],
  isIndustry: boolean,
): Block[] {
  const minWeight = minWeightShare * items.reduce((total, { weight }) => total + weight, 0);
  const blocks: Block[] = [];
  const tail = { weight: 0, members: [] as Member[], isIndustry: false };
  for (const item of items) {
    if (item.weight >= minWeight) {
      blocks.push({ weight: item.weight, members: getMembers(item), isIndustry });
    } else {
      tail.weight += item.weight;
      tail.members.push(...getMembers(item));
    }
  }
  return tail.weight > 0 ? [...blocks, tail] : blocks;
}

function placeBlocks(blocks: readonly Block[], bounds: Rect, placement: Placement): void {
  squarify(blocks, bounds, ({ members, isIndustry }, rect) => {
    if (isIndustry) return placeCompanies(members, rect, placement);
    const memberIndexes = listIndexes(members) as [number, ...number[]];
    const { x, y, width, height } = rect;
    placement.tiles.push({ x, y, width, height, memberIndexes, group: placement.group });
  });
}

function placeCompanies(members: readonly Member[], bounds: Rect, placement: Placement): void {
  const minWeightShare = placement.minTileArea / (bounds.width * bounds.height);
  placeBlocks(
    createBlocks(members, minWeightShare, (member) => [member], false),
    bounds,
    placement,
  );
}

function placeIndustries(members: readonly Member[], bounds: Rect, placement: Placement): void {
  const minWeightShare = placement.minTileArea / (bounds.width * bounds.height);
  const industries = groupMembers(members, 'industry');
  placeBlocks(
    createBlocks(industries, minWeightShare, (industry) => industry.members, true),
    bounds,
    placement,
  );
}

function keepWeighted(members: readonly Member[]): Member[] {
  return members.filter(({ weight }) => weight > 0);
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
    const totalWeight = members.reduce((total, { weight }) => total + weight, 0);
    const largestArea = (width * height * (members[0]?.weight ?? 0)) / totalWeight;
    const placement = { tiles, group: null, minTileArea: Math.min(minTileArea, largestArea / 2) };
    placeCompanies(keepWeighted(members), viewport, placement);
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
      placeContent(keepWeighted(groupedMembers), content, { tiles, group, minTileArea });
    },
  );
  return layout;
}
