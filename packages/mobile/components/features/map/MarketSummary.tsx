import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChangePill } from '@/components/shared/ChangePill';
import { DataStatus } from '@/components/shared/DataStatus';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useNow } from '@/hooks/useNow';
import type { MarketId } from '@/lib/api/types';
import { getSceneChange, type MapScene } from '@/lib/heat-map/scene';
import { getFreshness } from '@/lib/market/freshness';
import type { MarketData } from '@/lib/market/types';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';

const ROW_CLASS_NAME = 'min-h-[22px] flex-row items-center gap-x-2 gap-y-1 px-4';

interface MarketSummaryProps {
  marketId: MarketId;
  query: UseQueryResult<MarketData>;
  scene: MapScene | null;
}

/** The index's level and change, or the zoomed group's change, and how current the data are. */
export function MarketSummary({ marketId, query, scene }: MarketSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const isLargeText = useIsLargeText();
  const now = useNow();
  if (!query.data || !scene || scene.data.securities.length === 0) {
    return (
      <View className={ROW_CLASS_NAME}>
        {query.isPending && <SkeletonBlock className="h-3.5 w-40" />}
      </View>
    );
  }

  const { returns } = query.data;
  const isZoomed = scene.geometry.layout.zoomPath.length > 0;
  // A warning replaces the text before the change, so that the row keeps its height.
  const hasWarning = query.isError || getFreshness([returns], query.dataUpdatedAt, now).isStale;
  return (
    <View className={mergeClassNames(ROW_CLASS_NAME, isLargeText && 'flex-wrap')}>
      {isZoomed && !hasWarning && (
        <Text className="text-sm text-secondary">{t(`market.names.${marketId}`)}</Text>
      )}
      {!isZoomed && !hasWarning && returns.indexLevel !== null && (
        <Text isNumeric className="font-bold text-sm">
          {formatNumber(returns.indexLevel, 2)}
        </Text>
      )}
      <ChangePill changePct={getSceneChange(scene, returns)} />
      <DataStatus query={query} states={[returns]} />
    </View>
  );
}
