import { compareSizes, groupMembers, listIndexes, type Member } from './members';
import { squarify } from './squarify';
import type { Group, Rect, Tile } from './types';

interface Placement {
  /** Receives the tiles. */
  tiles: Tile[];
  group: Group | null;
  minTileArea: number;
}

function sumWeights(items: readonly { weight: number }[]): number {
  let totalWeight = 0;
  for (const item of items) totalWeight += item.weight;
  return totalWeight;
}

/** Separates the items that would be under `minTileArea` in `bounds`, and drops those with no weight. */
function splitByArea<Item extends { weight: number }>(
  items: readonly Item[],
  bounds: Rect,
  minTileArea: number,
): { largeItems: Item[]; smallItems: Item[] } {
  const minWeight = (sumWeights(items) * minTileArea) / (bounds.width * bounds.height);
  const largeItems: Item[] = [];
  const smallItems: Item[] = [];
  for (const item of items) {
    if (item.weight > 0) (item.weight < minWeight ? smallItems : largeItems).push(item);
  }
  return { largeItems, smallItems };
}

/** Lays out `items`, followed by one "N smaller" tile of `smallMembers` if there are any. */
function placeWithTail<Item extends { weight: number }>(
  items: readonly Item[],
  smallMembers: readonly Member[],
  bounds: Rect,
  placement: Placement,
  placeItem: (item: Item, rect: Rect) => void,
): void {
  const tail = { weight: sumWeights(smallMembers) };
  squarify(tail.weight > 0 ? [...items, tail] : items, bounds, (item, rect) => {
    if (item === tail) addTile(smallMembers, rect, placement);
    else placeItem(item as Item, rect);
  });
}

function addTile(
  members: readonly Member[],
  { x, y, width, height }: Rect,
  { tiles, group }: Placement,
): void {
  tiles.push({
    x,
    y,
    width,
    height,
    memberIndexes: listIndexes(members) as [number, ...number[]],
    group,
  });
}

export function placeCompanies(
  members: readonly Member[],
  bounds: Rect,
  placement: Placement,
): void {
  // Most of a large market merges, so sorting only the rest saves most of the work.
  const { largeItems, smallItems } = splitByArea(members, bounds, placement.minTileArea);
  placeWithTail(largeItems.sort(compareSizes), smallItems, bounds, placement, (member, rect) =>
    addTile([member], rect, placement),
  );
}

export function placeIndustries(
  members: readonly Member[],
  bounds: Rect,
  placement: Placement,
): void {
  const { largeItems, smallItems } = splitByArea(
    groupMembers(members, 'industry'),
    bounds,
    placement.minTileArea,
  );
  const smallMembers = smallItems
    .flatMap((industry) => industry.members)
    .filter(({ weight }) => weight > 0);
  placeWithTail(largeItems, smallMembers, bounds, placement, (industry, rect) =>
    placeCompanies(industry.members, rect, placement),
  );
}
