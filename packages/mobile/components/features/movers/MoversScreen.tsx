import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TabHeader } from '@/components/layout/TabHeader';
import { DataStatus } from '@/components/shared/DataStatus';
import { MarketPickerSheet } from '@/components/shared/MarketPickerSheet';
import { NoDataState } from '@/components/shared/NoDataState';
import { SecurityRowsSkeleton } from '@/components/shared/SecurityRow';
import { TimeFramePicker } from '@/components/shared/TimeFramePicker';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLinkOption } from '@/hooks/useLinkParameter';
import { useMarkets } from '@/hooks/useMarkets';
import { useTimeFrame } from '@/hooks/useTimeFrame';
import { MARKET_IDS, RANKINGS, TIME_FRAMES } from '@/lib/market/constants';
import { updateSettings, useSettings } from '@/store/settings';

import { MoverList } from './MoverList';
import { useMovers } from './useMovers';

export function MoversScreen(): ReactElement {
  const { t } = useTranslation();
  const [ranking, setRanking] = useState<(typeof RANKINGS)[number]>('gainers');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const marketId = useSettings((settings) => settings.marketId);
  const { timeFrame, selectTimeFrame } = useTimeFrame();
  const states = useMarkets().data?.filter(({ id }) => id === marketId) ?? [];
  const query = useMovers(marketId, timeFrame, states);
  const movers = query.data?.[ranking];
  const marketName = t(`market.names.${marketId}`);
  useLinkOption('market', MARKET_IDS, (id) => updateSettings({ marketId: id }));
  useLinkOption('frame', TIME_FRAMES, selectTimeFrame);
  useLinkOption('ranking', RANKINGS, setRanking);

  function renderPlaceholder(): ReactElement {
    if (!movers)
      return query.isError ? (
        <NoDataState onRetry={query.refetch} />
      ) : (
        <SecurityRowsSkeleton rowCount={10} />
      );
    return (
      <EmptyState
        icon={ArrowUpDown}
        title={t(`movers.empty.${ranking}`)}
        action={{ label: t('movers.chooseMarket'), onPress: () => setIsPickerOpen(true) }}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title={t('common.tabs.movers')}>
        <Chip
          isPicker
          label={marketName}
          aria-label={`${t('market.market')}, ${marketName}`}
          onPress={() => setIsPickerOpen(true)}
        />
        <TimeFramePicker />
      </TabHeader>
      <View className="px-3">
        <SegmentedControl
          label={t('movers.ranking')}
          options={RANKINGS.map((value) => ({ value, label: t(`movers.rankings.${value}`) }))}
          value={ranking}
          onChange={setRanking}
        />
        <View className="min-h-8 flex-row items-center px-1 py-1">
          {movers && <DataStatus query={query} states={states} />}
        </View>
      </View>
      {movers && movers.length > 0 ? (
        <MoverList
          key={`${marketId}/${timeFrame}/${ranking}`}
          movers={movers}
          timeFrame={timeFrame}
          showsVolume={ranking === 'mostActive'}
          onRefresh={query.refetch}
        />
      ) : (
        <ScreenScrollView onRefresh={query.refetch}>{renderPlaceholder()}</ScreenScrollView>
      )}
      <MarketPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        marketId={marketId}
        onSelect={(selectedId) => updateSettings({ marketId: selectedId })}
      />
    </Screen>
  );
}
