import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import type { MapValues } from '@/lib/heat-map/coloring';
import { formatMetricValue } from '@/lib/market/metrics';

type DescribeTile = (name: string, change: number | null, metricValue?: number | null) => string;

/** Returns a function that gives a screen reader's text: name, change, and any other metric on screen. */
export function useTileDescription({ metric }: MapValues): DescribeTile {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (name, change, metricValue) => {
    const parts = [name, change === null ? t('map.noValue') : formatter.formatChange(change)];
    if (metric !== 'change' && metricValue !== undefined) {
      const value =
        metricValue === null ? t('map.noValue') : formatMetricValue(formatter, metric, metricValue);
      parts.push(`${t(`map.metrics.${metric}.name`)} ${value}`);
    }
    return parts.join(', ');
  };
}
