import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChangePill } from '@/components/shared/ChangePill';
import { DataStatus } from '@/components/shared/DataStatus';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMarkets } from '@/hooks/useMarkets';
import type { Snapshot } from '@/lib/api/types';
import { findHomeMarkets } from '@/lib/market/freshness';
import { getCapWeights } from '@/lib/market/mapData';
import { getGroupChange } from '@/lib/market/statistics';
import { updateWatchlistView } from '@/store/watchlistView';

interface WatchlistSummaryProps {
  query: UseQueryResult;
  securities: Snapshot[] | undefined;
  /** The number of stocks that the current view cannot draw. */
  hiddenCount: number;
}

/** The list's change and how current it is. */
export function WatchlistSummary({
  query,
  securities,
  hiddenCount,
}: WatchlistSummaryProps): ReactElement {
  const { t } = useTranslation();
  const markets = useMarkets().data ?? [];
  const changePct = securities
    ? getGroupChange(
        getCapWeights(securities),
        securities.map((security) => security.changePct),
      )
    : null;
  if (!securities && query.isError) {
    const action = { label: t('common.retry'), onPress: () => void query.refetch() };
    return (
      <View className="px-3 pb-2">
        <Notice icon={CloudOff} message={t('common.noData.title')} action={action} />
      </View>
    );
  }
  return (
    <View className="min-h-7 flex-row flex-wrap items-center gap-x-2 gap-y-1 px-3.5 pb-2">
      {changePct !== null && <ChangePill changePct={changePct} />}
      {securities && <DataStatus query={query} states={findHomeMarkets(securities, markets)} />}
      {hiddenCount > 0 && (
        <Touchable hitSlop={15} onPress={() => updateWatchlistView({ view: 'list' })}>
          <Text className="font-semibold text-xs text-warning underline">
            {t('watchlists.hiddenCount', { hiddenCount })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
