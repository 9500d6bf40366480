import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { CardList } from '@/components/layout/CardList';
import { openCompany } from '@/components/shared/openCompany';
import { SecurityRow } from '@/components/shared/SecurityRow';
import { Sparkline } from '@/components/shared/Sparkline';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { usePriceSeries, useRefreshWithPriceSeries } from '@/hooks/usePriceSeries';
import type { Snapshot, TimeFrame } from '@/lib/api/types';

interface MoverListProps {
  movers: Snapshot[];
  timeFrame: TimeFrame;
  showsVolume: boolean;
  onRefresh: () => Promise<unknown>;
}

export function MoverList({
  movers,
  timeFrame,
  showsVolume,
  onRefresh,
}: MoverListProps): ReactElement {
  const { t } = useTranslation();
  const { formatCompactNumber } = useFormatter();
  const sparklineWidth = Math.min(160, Math.max(44, useWindowDimensions().width * 0.3 - 64));
  const seriesQuery = usePriceSeries(movers, timeFrame);
  const refresh = useRefreshWithPriceSeries(onRefresh);

  return (
    <CardList
      items={movers}
      getKey={({ symbol }) => symbol}
      onRefresh={refresh}
      renderRow={(security, index) => (
        <SecurityRow
          security={security}
          onPress={() => openCompany(security.symbol)}
          detail={
            showsVolume
              ? t('movers.volume', { volume: formatCompactNumber(security.volume) })
              : undefined
          }
          leading={
            <Text isNumeric className="min-w-4 text-xs text-secondary">
              {index + 1}
            </Text>
          }
          chart={
            <Sparkline
              series={seriesQuery.data?.find(({ symbol }) => symbol === security.symbol)}
              changePct={security.changePct}
              width={sparklineWidth}
              height={28}
            />
          }
        />
      )}
    />
  );
}
