import { max } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { useGroupNames } from '@/components/shared/heat-map/useGroupNames';
import { useFormatter } from '@/hooks/useFormatter';
import type { MarketId, MarketReturns } from '@/lib/api/types';
import type { MapData } from '@/lib/market/mapData';
import type { ZoomPath } from '@/lib/treemap/types';
import { useSettings } from '@/store/settings';

export interface SharedMap {
  marketId: MarketId;
  data: MapData;
  returns: MarketReturns;
  zoomPath: ZoomPath;
}

interface ShareCaption {
  /** The market, or the group that the map is zoomed to. */
  title: string;
  /** The time frame, and whatever else a reader needs to read the sizes and colors. */
  subtitle: string;
  /** The time of the data, which is not the time of sharing when the data are cached. */
  dateLine: string;
}

function joinParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function useShareCaption({ marketId, data, returns, zoomPath }: SharedMap): ShareCaption {
  const { t } = useTranslation();
  const { formatCalendarDate, formatInstant } = useFormatter();
  const getGroupNames = useGroupNames();
  const { colorMetric, sizeMode } = useSettings();
  const marketName = t(`market.names.${marketId}`);
  const level = zoomPath.at(-1);

  function describeDate(): string {
    if (returns.status !== 'closed')
      return returns.updatedAt ? formatInstant(returns.updatedAt, 'dateTime') : '';
    // `updatedAt` advances through a weekend. Every exchange closes on its trading day's UTC date.
    const lastQuoteTime = max(data.securities, ({ asOf }) => asOf);
    return joinParts([
      t('market.status.closed'),
      lastQuoteTime && formatCalendarDate(lastQuoteTime),
    ]);
  }

  return {
    title: level ? getGroupNames(level)[0] : marketName,
    subtitle: joinParts([
      level && marketName,
      t(`market.timeFrames.long.${data.timeFrame}`),
      colorMetric !== 'change' && t(`map.metrics.${colorMetric}.name`),
      sizeMode === 'equal' && t('map.sizeMode.equal.name'),
    ]),
    dateLine: describeDate(),
  };
}
