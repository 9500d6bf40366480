import type { SectorId, Snapshot } from '@/lib/api/types';
import type { CapFields } from '@/lib/market/mapData';

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

export type TreemapSecurity = Pick<Snapshot, 'symbol' | 'sector' | 'industry'> & CapFields;

export type GroupLevel =
  { kind: 'sector'; sector: SectorId } | { kind: 'industry'; industry: string | null };

/** One step of a zoom. `smaller` holds the members of an "N smaller" tile. */
export type ZoomLevel = GroupLevel | { kind: 'smaller'; symbols: readonly string[] };

/** The steps from the whole market to the securities on screen. */
export type ZoomPath = readonly ZoomLevel[];

export interface Tile extends Rect {
  /** Indexes into the securities: one for a company, several for an "N smaller" tile. */
  memberIndexes: readonly [number, ...number[]];
  /** The group on screen that holds the tile, or null in a flat layout. */
  group: Group | null;
}

export interface Group extends Rect {
  level: GroupLevel;
  memberIndexes: readonly number[];
  /** The height of the header at the top of the group, or 0 when the group is too small for one. */
  headerHeight: number;
}

export interface TreemapLayout extends Size {
  zoomPath: ZoomPath;
  /** Every security under `zoomPath`, including those that have no area. */
  memberIndexes: readonly number[];
  tiles: readonly Tile[];
  /** The sectors of a market, the industries of a sector, and none below that. Largest first. */
  groups: readonly Group[];
  /** Whether headers are drawn over the tiles and take no area. */
  hasOverlayHeaders: boolean;
}
