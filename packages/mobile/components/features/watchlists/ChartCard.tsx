import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ChangePill } from '@/components/shared/ChangePill';
import { openCompany } from '@/components/shared/openCompany';
import { Sparkline } from '@/components/shared/Sparkline';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { usePriceSeries } from '@/hooks/usePriceSeries';
import type { Snapshot } from '@/lib/api/types';
import { getSecurityLabels } from '@/lib/market/securityNames';

const CHART_HEIGHT = 56;

interface ChartCardProps {
  security: Snapshot;
  /** The securities whose series are fetched in one request with this one's. */
  batch: Snapshot[];
}

export function ChartCard({ security, batch }: ChartCardProps): ReactElement {
  const { language, formatPrice } = useFormatter();
  const [chartWidth, setChartWidth] = useState(0);
  const series = usePriceSeries(batch, security.frame).data?.find(
    ({ symbol }) => symbol === security.symbol,
  );

  return (
    <Touchable
      onPress={() => openCompany(security.symbol)}
      className="m-1 grow gap-1.5 rounded-card border border-border bg-surface p-3"
    >
      <View className="flex-row items-start gap-1">
        <View className="flex-1">
          <Text numberOfLines={1} className="font-bold">
            {getSecurityLabels(security, language).title}
          </Text>
          <Text isNumeric numberOfLines={1} className="text-sm text-secondary">
            {formatPrice(security.price, security.currency)}
          </Text>
        </View>
        <ChangePill changePct={security.changePct} />
      </View>
      <View onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}>
        <Sparkline
          showsBaseline
          series={series}
          changePct={security.changePct}
          width={chartWidth}
          height={CHART_HEIGHT}
        />
      </View>
    </Touchable>
  );
}
