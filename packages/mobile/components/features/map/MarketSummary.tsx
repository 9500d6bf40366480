import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChangePill } from '@/components/shared/ChangePill';
import { DataStatus } from '@/components/shared/DataStatus';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { MarketId } from '@/lib/api/types';
import { getSceneChange, type MapScene } from '@/lib/heat-map/scene';
import type { MarketData } from '@/lib/market/types';

const ROW_CLASS_NAME = 'min-h-[22px] flex-row flex-wrap items-center gap-x-2 gap-y-1 px-4';

interface MarketSummaryProps {
  marketId: MarketId;
  query: UseQueryResult<MarketData>;
  scene: MapScene | null;
}

/** The index's level and change, or the zoomed group's change, and how current the data are. */
export function MarketSummary({ marketId, query, scene }: MarketSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  if (!query.data || !scene || scene.data.securities.length === 0) {
    return (
      <View className={ROW_CLASS_NAME}>
        {query.isPending && <SkeletonBlock className="h-3.5 w-40" />}
      </View>
    );
  }

  const { returns } = query.data;
  const isZoomed = scene.geometry.layout.zoomPath.length > 0;
  return (
    <View className={ROW_CLASS_NAME}>
      {isZoomed && <Text className="text-sm text-secondary">{t(`market.names.${marketId}`)}</Text>}
      {!isZoomed && !query.isError && returns.indexLevel !== null && (
        <Text isNumeric className="font-bold text-sm">
          {formatNumber(returns.indexLevel, 2)}
        </Text>
      )}
      <ChangePill changePct={getSceneChange(scene, returns)} />
      <DataStatus query={query} states={[returns]} />
    </View>
  );
}
