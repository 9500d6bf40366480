import type { Rect, Tile } from './types';

/** The extra inset at the edge of a group, which sets groups apart. */
const GROUP_INSET = 1;
const MAX_INSET_SHARE = 0.12;
const EDGE_TOLERANCE = 1e-6;

/** Returns the drawn part of `tile`. Gaps lie inside the tile and shrink with it. */
export function insetTile(tile: Tile, gap: number): Rect {
  const { x, y, width, height, group } = tile;
  const inset = Math.min(gap / 2, Math.min(width, height) * MAX_INSET_SHARE);
  const edgeInset = inset + Math.min(GROUP_INSET, width * MAX_INSET_SHARE);
  const left = group && x - group.x < EDGE_TOLERANCE ? edgeInset : inset;
  const right = group && group.x + group.width - (x + width) < EDGE_TOLERANCE ? edgeInset : inset;
  return { x: x + left, y: y + inset, width: width - left - right, height: height - 2 * inset };
}
