import { LANGUAGES } from '@/lib/format/languages';
import { getCapWeights } from '@/lib/market/mapData';

import type { WidgetPreset } from '../preset';
import type { WidgetSource } from './types';
import type { WidgetData } from './WidgetData';

export interface SourceOptions {
  apiUrl: string;
  preset: WidgetPreset;
  /** The symbols of the preset's watchlist. */
  symbols: readonly string[];
  data: WidgetData | null;
  language: string;
}

/** The market's snapshots are never requested: they can exceed a widget extension's memory. */
function getRequest({ preset, symbols }: SourceOptions): { format: string; path: string } {
  const { kind, marketId, timeFrame } = preset;
  if (kind === 'watchlist') {
    const query = `symbols=${encodeURIComponent(symbols.join(','))}&frame=${timeFrame}`;
    return { format: 'snapshots', path: `/snapshots?${query}` };
  }
  return kind === 'movers'
    ? { format: 'movers', path: `/markets/${marketId}/movers?frame=${timeFrame}` }
    : { format: 'returns', path: `/markets/${marketId}/returns` };
}

/** Returns each cap at the start of the time frame. The mean change by these is the group's change. */
function getStartWeights({ securities }: WidgetData): Record<string, number> {
  const caps = getCapWeights(securities);
  return Object.fromEntries(
    securities.map(({ symbol, changePct }, index) => {
      const growth = 1 + (changePct ?? 0) / 100;
      return [symbol, growth > 0 ? Math.round((caps[index] ?? 0) / growth) : 0];
    }),
  );
}

export function createSource(options: SourceOptions): WidgetSource {
  const { preset, data, language } = options;
  const apiUrl = options.apiUrl.replace(/\/$/, '');
  const { format, path } = getRequest(options);
  const isGroup = preset.kind === 'sectors' || preset.kind === 'watchlist';
  return {
    key: [path, preset.timeFrame, preset.sector, preset.ranking, language].join(' '),
    format,
    url: apiUrl + path,
    timeFrame: preset.timeFrame,
    ranking: preset.ranking,
    marketsUrl: `${apiUrl}/markets`,
    marketIds: data?.marketIds ?? [preset.marketId],
    weights: data && isGroup ? getStartWeights(data) : {},
    localLanguages: LANGUAGES.filter((other) => other.startsWith(language.slice(0, 2))),
  };
}
