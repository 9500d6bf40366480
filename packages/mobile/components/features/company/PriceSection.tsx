import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChangePill } from '@/components/shared/ChangePill';
import { TimeFrameStrip } from '@/components/shared/TimeFrameStrip';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { usePriceSeries } from '@/hooks/usePriceSeries';
import type { PriceSeries, Snapshot } from '@/lib/api/types';
import { formatPointTime } from '@/lib/market/seriesAxis';

import { PriceChart } from './PriceChart';

interface PriceHeadlineProps {
  security: Snapshot;
  series: PriceSeries | undefined;
  /** The point under the finger, which replaces the current price. */
  selectedIndex: number | null;
}

function PriceHeadline({ security, series, selectedIndex }: PriceHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isScrubbing = series !== undefined && selectedIndex !== null;
  const baseline = series?.baseline ?? null;
  const price = isScrubbing ? (series.prices[selectedIndex] ?? null) : security.price;
  const difference = price !== null && baseline ? price - baseline : null;
  const selectedChangePct = difference !== null && baseline ? (difference / baseline) * 100 : null;
  const changePct = isScrubbing ? selectedChangePct : security.changePct;
  const captions = [
    changePct !== null &&
      difference !== null &&
      formatter.formatPriceChange(difference, price ?? 0, security.currency),
    isScrubbing
      ? formatPointTime(series, selectedIndex, formatter)
      : t(`market.timeFrames.long.${security.frame}`),
  ];

  return (
    <View accessible className="gap-1">
      <Text isNumeric maxFontSizeMultiplier={1.4} className="font-extrabold text-4xl">
        {formatter.formatPrice(price, security.currency)}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <ChangePill changePct={changePct} />
        <Text isNumeric className="shrink text-sm text-secondary">
          {captions.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

/** The price, and the chart card whose scrubbing changes it. */
export function PriceSection({
  security,
  status,
}: {
  security: Snapshot;
  status: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const query = usePriceSeries([security], security.frame);
  const series = query.data?.[0];

  function renderChart(): ReactElement {
    if (series && series.prices.length > 1) {
      return (
        <PriceChart security={security} series={series} onSelectionChange={setSelectedIndex} />
      );
    }
    if (query.isPending) {
      return (
        <Skeleton>
          <SkeletonBlock className="h-[200px] rounded-icon" />
        </Skeleton>
      );
    }
    const hasFailed = query.data === undefined;
    return (
      <View className="min-h-[200px] items-center justify-center px-4">
        <Text className="text-center text-secondary">
          {t(hasFailed ? 'company.chartFailed' : 'company.noHistory')}
        </Text>
        {hasFailed && (
          <Button
            variant="ghost"
            size="medium"
            label={t('common.retry')}
            onPress={() => void query.refetch()}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <View className="gap-1.5 px-1">
        <PriceHeadline security={security} series={series} selectedIndex={selectedIndex} />
        <View className="min-h-5 flex-row items-center">{status}</View>
      </View>
      <Card className="gap-2 p-2.5 pt-3.5">
        {renderChart()}
        <TimeFrameStrip />
      </Card>
    </>
  );
}
