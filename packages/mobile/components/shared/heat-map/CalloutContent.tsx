import { sum } from 'd3-array';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChangePill } from '@/components/shared/ChangePill';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { getTileChange, getTileValue } from '@/lib/heat-map/coloring';
import type { MapScene } from '@/lib/heat-map/scene';
import { isFund } from '@/lib/market/isFund';
import { getCurrentSnapshot } from '@/lib/market/mapData';
import { formatMetricValue } from '@/lib/market/metrics';
import { getSecurityLabels } from '@/lib/market/securityNames';
import type { Tile } from '@/lib/treemap/types';
import { isMergedTile } from '@/lib/treemap/zoom';

import { useGroupNames } from './useGroupNames';

function CalloutRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row items-center justify-between gap-3">{children}</View>;
}

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <CalloutRow>
      <Text className="shrink text-sm text-secondary">{label}</Text>
      <Text isNumeric className="font-semibold text-sm">
        {value}
      </Text>
    </CalloutRow>
  );
}

export function CalloutContent({
  scene,
  tile,
}: {
  scene: MapScene;
  tile: Tile;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getGroupNames = useGroupNames();
  const { data, values } = scene;
  const security = getCurrentSnapshot(data, tile.memberIndexes[0]);
  if (!security) return null;

  const isMerged = isMergedTile(tile);
  const { title, subtitle } = isMerged
    ? {
        title: t('map.smaller', { memberCount: tile.memberIndexes.length }),
        subtitle: getGroupNames({ kind: 'sector', sector: security.sector })[0],
      }
    : getSecurityLabels(security, formatter.language);
  const marketCap = isMerged
    ? formatter.formatCompactMoney(
        sum(tile.memberIndexes, (index) => data.securities[index]?.marketCapUsd) || null,
        'USD',
      )
    : formatter.formatCompactMoney(security.marketCap, security.currency);

  return (
    <>
      <CalloutRow>
        <Text numberOfLines={2} className="shrink font-bold text-md">
          {title}
        </Text>
        {!isMerged && (
          <Text isNumeric className="font-bold text-md">
            {formatter.formatPrice(security.price, security.currency)}
          </Text>
        )}
      </CalloutRow>
      <CalloutRow>
        <Text numberOfLines={2} className="shrink text-sm text-secondary">
          {subtitle}
        </Text>
        <ChangePill changePct={getTileChange(tile, values)} />
      </CalloutRow>
      <View className="mt-1 gap-1 border-t border-border pt-2">
        {values.metric !== 'change' && (
          <Figure
            label={t(`map.metrics.${values.metric}.name`)}
            value={formatMetricValue(formatter, values.metric, getTileValue(tile, values))}
          />
        )}
        <Figure
          label={t(isFund(security) ? 'market.fundAssets' : 'market.marketCap')}
          value={marketCap}
        />
      </View>
    </>
  );
}
