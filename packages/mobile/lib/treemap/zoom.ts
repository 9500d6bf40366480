import { layoutTreemap, type LayoutOptions } from './layoutTreemap';
import { selectMembers } from './members';
import type { Rect, Tile, TreemapLayout, TreemapSecurity, ZoomLevel, ZoomPath } from './types';

/** The area, in square points, of a tile that a finger can hit. */
const TOUCHABLE_AREA = 44 * 44;

export function isMergedTile(tile: Tile): boolean {
  return tile.memberIndexes.length > 1;
}

/** Returns the level that opens the "N smaller" tile `tile`. */
export function getSmallerLevel(securities: readonly TreemapSecurity[], tile: Tile): ZoomLevel {
  return {
    kind: 'smaller',
    symbols: tile.memberIndexes.flatMap((index) => securities[index]?.symbol ?? []),
  };
}

/** Returns the tile that shows the security, alone or merged with others. */
export function findSecurityTile(layout: TreemapLayout, securityIndex: number): Tile | undefined {
  return layout.tiles.find(({ memberIndexes }) => memberIndexes.includes(securityIndex));
}

/** Returns the shortest path, from its sector down, at which the security has a touchable tile of its own. */
export function findZoomPath(
  securities: readonly TreemapSecurity[],
  securityIndex: number,
  options: LayoutOptions,
): ZoomPath {
  const security = securities[securityIndex];
  if (!security) return [];
  const zoomPath: ZoomLevel[] = [{ kind: 'sector', sector: security.sector }];
  for (;;) {
    const tile = findSecurityTile(
      layoutTreemap(securities, { ...options, zoomPath }),
      securityIndex,
    );
    if (!tile) return zoomPath;
    if (tile.group && (isMergedTile(tile) || tile.width * tile.height < TOUCHABLE_AREA)) {
      zoomPath.push(tile.group.level);
    } else if (isMergedTile(tile)) {
      zoomPath.push(getSmallerLevel(securities, tile));
    } else {
      return zoomPath;
    }
  }
}

/** Returns the rectangle that the members of `innerLayout` take in `outerLayout`, if they take any. */
export function findZoomRect(
  outerLayout: TreemapLayout,
  innerLayout: TreemapLayout,
): Rect | undefined {
  const innerIndexes = new Set(innerLayout.memberIndexes);
  const tiles = outerLayout.tiles.filter(({ memberIndexes }) =>
    memberIndexes.some((index) => innerIndexes.has(index)),
  );
  if (tiles.length === 0) return undefined;
  const x = Math.min(...tiles.map((tile) => tile.x));
  const y = Math.min(...tiles.map((tile) => tile.y));
  const right = Math.max(...tiles.map((tile) => tile.x + tile.width));
  const bottom = Math.max(...tiles.map((tile) => tile.y + tile.height));
  return { x, y, width: right - x, height: bottom - y };
}

/** Drops the last levels of `zoomPath` until it has members. A path that has them keeps its identity. */
export function trimZoomPath(securities: readonly TreemapSecurity[], zoomPath: ZoomPath): ZoomPath {
  if (zoomPath.length === 0 || selectMembers(securities, zoomPath, 'equal').length > 0)
    return zoomPath;
  return trimZoomPath(securities, zoomPath.slice(0, -1));
}
