import { getCapWeights } from '@/lib/market/mapData';
import { getSecurityLabels } from '@/lib/market/securityNames';
import { countBreadth, getGroupChange } from '@/lib/market/statistics';

import type { WidgetKind } from '../preset';
import type { WidgetLayout, WidgetValues } from './types';
import type { WidgetData } from './WidgetData';

interface ValueOptions {
  kind: WidgetKind;
  sourceKey: string;
  layouts: readonly WidgetLayout[];
  language: string;
}

/** Keeps only the changes that a tile of `layouts` shows. */
export function createValues(
  { securities, fetchedAt, updatedAt, isSimulated, index }: WidgetData,
  { kind, sourceKey, layouts, language }: ValueOptions,
): WidgetValues {
  const isRanking = kind === 'movers';
  const changes = securities.map(({ changePct }) => changePct);
  const groupChange = isRanking ? null : getGroupChange(getCapWeights(securities), changes);
  const { advancerCount, declinerCount } = countBreadth(changes, [...changes.keys()]);
  const movedCount = advancerCount + declinerCount;
  const tileSymbols = new Set(layouts.flatMap(({ tiles }) => tiles.map(({ symbol }) => symbol)));
  return {
    sourceKey,
    fetchedAt,
    updatedAt,
    isSimulated,
    change: index ? index.change : groupChange,
    indexLevel: index?.level ?? null,
    advancerShare: index && movedCount > 0 ? advancerCount / movedCount : null,
    changes: Object.fromEntries(
      securities.flatMap(({ symbol, changePct }) =>
        changePct !== null && tileSymbols.has(symbol) ? [[symbol, changePct]] : [],
      ),
    ),
    movers: (isRanking ? securities : []).map((security) => ({
      symbol: security.symbol,
      ...getSecurityLabels(security, language),
      change: security.changePct,
    })),
  };
}
