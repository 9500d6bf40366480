import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/components/shared/chart/LineChart';
import { TREND_FILL_COLORS } from '@/components/shared/Sparkline';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import type { PriceSeries, Snapshot } from '@/lib/api/types';
import { getTrend } from '@/lib/format/numbers';
import { createTimeLabels, formatPointTime, getSeriesPoints } from '@/lib/market/seriesAxis';

const PLOT_HEIGHT = 180;

interface PriceChartProps {
  security: Snapshot;
  series: PriceSeries;
  onSelectionChange: (index: number | null) => void;
}

export function PriceChart({ security, series, onSelectionChange }: PriceChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const labelCount = useIsLargeText() ? 2 : 4;
  const points = useMemo(() => getSeriesPoints(series), [series]);
  const xLabels = useMemo(
    () => createTimeLabels(series, labelCount, formatter),
    [series, labelCount, formatter],
  );
  const formatPrice = (price: number | undefined): string =>
    formatter.formatPrice(price ?? null, security.currency);

  return (
    <LineChart
      points={points}
      color={colors[TREND_FILL_COLORS[getTrend(security.changePct)]]}
      baseline={series.baseline ?? undefined}
      height={PLOT_HEIGHT}
      xLabels={xLabels}
      summary={t('company.chartSummary', {
        timeFrame: t(`market.timeFrames.long.${series.frame}`),
        first: formatPrice(series.prices[0]),
        last: formatPrice(series.prices.at(-1)),
        low: formatPrice(Math.min(...series.prices)),
        high: formatPrice(Math.max(...series.prices)),
      })}
      describePoint={(index) =>
        `${formatPointTime(series, index, formatter)}, ${formatPrice(series.prices[index])}`
      }
      onSelectionChange={onSelectionChange}
    />
  );
}
