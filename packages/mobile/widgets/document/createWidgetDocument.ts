import { getI18n } from '@/i18n/getI18n';
import { getFormatter } from '@/lib/format/formatter';
import type { AppLocale } from '@/lib/format/languages';
import { sortByCap } from '@/lib/market/sortByCap';
import { MAP_THEMES } from '@/lib/theme/mapThemes';
import type { Watchlist } from '@/lib/watchlists/watchlist';

import type { WidgetDimensions } from '../dimensions';
import { COMPANY_LINK_PREFIX, getWidgetLink, PAYWALL_LINK } from '../links';
import type { WidgetKind, WidgetPreset } from '../preset';
import { createSource } from './createSource';
import { createStrings, getTitles, type PlaceholderId } from './createStrings';
import { createStyle, type StyleOptions } from './createStyle';
import { createValues } from './createValues';
import { layoutFrame, layoutRows } from './layoutFrame';
import { createWatchlistMembers, layoutTiles, type TileMember } from './layoutTiles';
import { getLockTime } from './locks';
import { createWidthEstimator } from './measureText';
import { DOCUMENT_VERSION, type WidgetDocument, type WidgetLayout } from './types';
import type { WidgetData } from './WidgetData';

/** In square points. A market shows many small tiles, and a sector fewer with labels. */
const MEAN_TILE_AREAS: Record<WidgetKind, number> = {
  marketMap: 400,
  sectors: 1000,
  watchlist: 500,
  movers: Infinity,
};

/** What every document has in common. */
export interface WidgetContext extends StyleOptions {
  apiUrl: string;
  locale: AppLocale;
  /** The end of the subscription in epoch milliseconds, or 0 without one. */
  supporterUntil: number;
}

export interface DocumentOptions extends WidgetContext {
  preset: WidgetPreset;
  watchlist: Watchlist | undefined;
  /** Null when nothing has been loaded. */
  data: WidgetData | null;
  /** Whether a request is about to follow. */
  isLoading?: boolean;
  /** The document has one layout for each. */
  dimensions: readonly WidgetDimensions[];
}

function listMembers({ preset, watchlist, data }: DocumentOptions): TileMember[] {
  if (data === null || preset.kind === 'movers') return [];
  return sortByCap(
    preset.kind === 'watchlist'
      ? createWatchlistMembers(watchlist?.symbols ?? [], data.securities)
      : data.securities,
  );
}

function getPlaceholderId({ preset, watchlist, data, isLoading }: DocumentOptions): PlaceholderId {
  if (preset.kind === 'watchlist' && !watchlist?.symbols.length) return 'emptyWatchlist';
  if (data) return 'emptyGroup';
  return isLoading ? 'loading' : 'noData';
}

function createLayouts(options: DocumentOptions, fontDesign: string): WidgetLayout[] {
  const { preset, supporterUntil } = options;
  const members = listMembers(options);
  return options.dimensions.map((dimensions) => {
    const { header, footer, content } = layoutFrame(dimensions);
    return {
      ...dimensions,
      locksAt: getLockTime(preset, dimensions.size, supporterUntil),
      header,
      footer,
      tiles: layoutTiles(members, {
        bounds: content,
        meanTileArea: MEAN_TILE_AREAS[preset.kind],
        isFlat: preset.kind !== 'marketMap',
        hasLinks: preset.kind !== 'marketMap' && dimensions.size !== 'small',
        theme: MAP_THEMES[options.themeId],
        formatter: getFormatter(options.locale),
        measureText: createWidthEstimator(fontDesign),
      }),
      rows: preset.kind === 'movers' ? layoutRows(content, dimensions) : [],
      hasRowSubtitles: dimensions.size === 'large',
    };
  });
}

/** Turns a preset into its document. It reads no clock, store or network. */
export function createWidgetDocument(options: DocumentOptions): WidgetDocument {
  const { apiUrl, preset, watchlist, data, locale } = options;
  const { language } = locale;
  const { t } = getI18n(language);
  const style = createStyle(options, preset.timeFrame);
  const layouts = createLayouts(options, style.fontDesign);
  const placeholderId = getPlaceholderId(options);
  const source =
    placeholderId === 'emptyWatchlist'
      ? null
      : createSource({ apiUrl, preset, symbols: watchlist?.symbols ?? [], data, language });
  return {
    version: DOCUMENT_VERSION,
    presetId: preset.id,
    ...getTitles(t, preset, watchlist),
    link: getWidgetLink(preset, watchlist?.id),
    paywallLink: PAYWALL_LINK,
    companyLinkPrefix: COMPANY_LINK_PREFIX,
    layouts,
    style,
    strings: createStrings(t, getFormatter(locale), preset, placeholderId),
    source,
    values:
      data &&
      source &&
      createValues(data, { kind: preset.kind, sourceKey: source.key, layouts, language }),
  };
}
