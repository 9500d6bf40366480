import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/format/formatter';
import type { Watchlist } from '@/lib/watchlists/watchlist';

import type { WidgetPreset } from '../preset';
import type { WidgetMessage, WidgetStrings, WidgetValues } from './types';

export const CAPTION_SEPARATOR = ' · ';

/** The sample label comes first, so that a caption that is truncated still says it. */
export function getCaptionParts(
  { sampleData, timeFrame }: WidgetStrings,
  { isSimulated }: WidgetValues,
  updateTime: string,
): string[] {
  return isSimulated ? [sampleData, timeFrame, updateTime] : [timeFrame, updateTime];
}

export function getTitles(
  t: TFunction,
  preset: WidgetPreset,
  watchlist: Watchlist | undefined,
): { title: string; shortTitle: string } {
  const marketName = t(`market.names.${preset.marketId}`);
  switch (preset.kind) {
    case 'marketMap':
      return { title: marketName, shortTitle: marketName };
    case 'sectors':
      return {
        title: t(`market.sectors.${preset.sector}`),
        shortTitle: t(`market.shortSectors.${preset.sector}`),
      };
    case 'watchlist': {
      const title = watchlist?.name ?? t('widgets.native.watchlist.name');
      return { title, shortTitle: title };
    }
    case 'movers': {
      const ranking = t(`movers.rankings.${preset.ranking}`);
      return { title: ranking + CAPTION_SEPARATOR + marketName, shortTitle: ranking };
    }
  }
}

/** Returns the name under which a preset is listed, such as "Technology · S&P 500 · 1D". */
export function getPresetName(
  t: TFunction,
  preset: WidgetPreset,
  watchlist: Watchlist | undefined,
): string {
  return [
    getTitles(t, preset, watchlist).title,
    ...(preset.kind === 'sectors' ? [t(`market.names.${preset.marketId}`)] : []),
    t(`market.timeFrames.short.${preset.timeFrame}`),
  ].join(CAPTION_SEPARATOR);
}

export type PlaceholderId = 'emptyWatchlist' | 'emptyGroup' | 'loading' | 'noData';

const MESSAGE_ICONS = {
  locked: 'lock',
  emptyWatchlist: 'star',
  emptyGroup: 'chart',
  noMovers: 'chart',
  loading: 'chart',
  noData: 'offline',
} as const;

function createMessage(t: TFunction, id: keyof typeof MESSAGE_ICONS): WidgetMessage {
  return {
    icon: MESSAGE_ICONS[id],
    title: t(`widgets.messages.${id}.title`),
    detail: t(`widgets.messages.${id}.detail`),
  };
}

export function createStrings(
  t: TFunction,
  formatter: Formatter,
  preset: WidgetPreset,
  placeholderId: PlaceholderId,
): WidgetStrings {
  return {
    localeTag: formatter.tag,
    decimalSeparator: formatter.decimalSeparator,
    percentSuffix: formatter.formatPercent(0, 0).slice(1),
    timeFrame: t(`market.timeFrames.short.${preset.timeFrame}`),
    sampleData: t('market.status.sampleData'),
    locked: createMessage(t, 'locked'),
    placeholder: createMessage(t, placeholderId),
    noMovers: createMessage(t, 'noMovers'),
  };
}
