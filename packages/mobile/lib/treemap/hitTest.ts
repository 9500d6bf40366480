import type { Group, Rect, TreemapLayout } from './types';

const VALUES_PER_RECT = 4;

/** Returns the left, top, right and bottom of each rectangle, in a form that is cheap to copy to a worklet. */
export function packRects(rects: readonly Rect[]): Float64Array {
  const edges = new Float64Array(rects.length * VALUES_PER_RECT);
  rects.forEach(({ x, y, width, height }, index) => {
    edges.set([x, y, x + width, y + height], index * VALUES_PER_RECT);
  });
  return edges;
}

/** Returns the index of the rectangle of `packRects` that holds the point, or -1. */
export function findRectIndex(edges: Float64Array, x: number, y: number): number {
  'worklet';
  for (let offset = 0; offset < edges.length; offset += VALUES_PER_RECT) {
    if (
      x >= (edges[offset] as number) &&
      y >= (edges[offset + 1] as number) &&
      x < (edges[offset + 2] as number) &&
      y < (edges[offset + 3] as number)
    ) {
      return offset / VALUES_PER_RECT;
    }
  }
  return -1;
}

export function findRect<Item extends Rect>(
  rects: readonly Item[],
  x: number,
  y: number,
): Item | undefined {
  return rects.find(
    (rect) => x >= rect.x && y >= rect.y && x < rect.x + rect.width && y < rect.y + rect.height,
  );
}

/** Returns the group whose header holds the point. */
export function findHeaderGroup(layout: TreemapLayout, x: number, y: number): Group | undefined {
  const group = findRect(layout.groups, x, y);
  return group && y < group.y + group.headerHeight ? group : undefined;
}
