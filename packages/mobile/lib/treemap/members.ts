import type { SizeMode } from '@/lib/market/constants';
import { getCapWeights } from '@/lib/market/mapData';

import type { GroupLevel, TreemapSecurity, ZoomLevel, ZoomPath } from './types';

export interface Member {
  index: number;
  security: TreemapSecurity;
  cap: number;
  weight: number;
}

export interface MemberGroup {
  level: GroupLevel;
  members: Member[];
  cap: number;
  weight: number;
}

/** Orders by descending weight, and equal weights by descending cap. */
export function compareSizes(first: Member | MemberGroup, second: Member | MemberGroup): number {
  return second.weight - first.weight || second.cap - first.cap;
}

function createLevelFilter(level: ZoomLevel): (member: Member) => boolean {
  switch (level.kind) {
    case 'sector':
      return ({ security }) => security.sector === level.sector;
    case 'industry':
      return ({ security }) => security.industry === level.industry;
    case 'smaller': {
      const symbols = new Set(level.symbols);
      return ({ security }) => symbols.has(security.symbol);
    }
  }
}

/** Returns the securities under `zoomPath`, in their given order. */
export function selectMembers(
  securities: readonly TreemapSecurity[],
  zoomPath: ZoomPath,
  sizeMode: SizeMode,
): Member[] {
  const caps = getCapWeights(securities);
  let members = securities.map((security, index) => {
    const cap = caps[index] ?? 0;
    return { index, security, cap, weight: sizeMode === 'equal' ? 1 : cap };
  });
  for (const level of zoomPath) members = members.filter(createLevelFilter(level));
  return members;
}

/** Returns the groups of `kind` that have any weight, heaviest first. */
export function groupMembers(members: readonly Member[], kind: GroupLevel['kind']): MemberGroup[] {
  const groupsByKey = new Map<string | null, MemberGroup>();
  for (const member of members) {
    const key = member.security[kind];
    let group = groupsByKey.get(key);
    if (!group) {
      const { sector, industry } = member.security;
      group = {
        level: kind === 'sector' ? { kind, sector } : { kind, industry },
        members: [],
        cap: 0,
        weight: 0,
      };
      groupsByKey.set(key, group);
    }
    group.members.push(member);
    group.cap += member.cap;
    group.weight += member.weight;
  }
  return [...groupsByKey.values()].filter(({ weight }) => weight > 0).sort(compareSizes);
}

export function listIndexes(members: readonly Member[]): number[] {
  return members.map(({ index }) => index);
}
