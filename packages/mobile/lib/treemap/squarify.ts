import { type HierarchyRectangularNode, treemapSquarify } from 'd3-hierarchy';

import type { Rect } from './types';

const tileChildren = treemapSquarify.ratio(1);

/**
 * Divides `bounds` among `items` in proportion to their `weight`, and calls `visitItem` with each
 * rectangle. `items` are ordered by descending weight, and each weight is positive.
 */
export function squarify<Item extends { weight: number }>(
  items: readonly Item[],
  { x, y, width, height }: Rect,
  visitItem: (item: Item, rect: Rect) => void,
): void {
  const children = items.map((item) => ({ item, value: item.weight, x0: 0, y0: 0, x1: 0, y1: 0 }));
  const value = children.reduce((total, child) => total + child.value, 0);
  // A tiling method reads only `children` and `value`, and writes the corners of each child.
  const parent = { children, value } as unknown as HierarchyRectangularNode<unknown>;
  tileChildren(parent, x, y, x + width, y + height);
  for (const { item, x0, y0, x1, y1 } of children) {
    visitItem(item, { x: x0, y: y0, width: x1 - x0, height: y1 - y0 });
  }
}
