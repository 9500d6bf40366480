import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SecurityRowsSkeleton } from '@/components/shared/SecurityRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMarketData } from '@/hooks/useMarketData';
import { useSnapshots } from '@/hooks/useSnapshots';
import type { Snapshot } from '@/lib/api/types';
import { selectMarketSnapshots } from '@/lib/market/snapshotCache';
import { sortByCap } from '@/lib/market/sortByCap';
import type { MarketData } from '@/lib/market/types';
import { clearRecentSearches, useRecentSearches } from '@/store/recentSearches';
import { useSettings } from '@/store/settings';

import { type ResultActions, ResultsCard } from './ResultsCard';

const SUGGESTION_COUNT = 8;

function selectLargestMembers(market: MarketData): Snapshot[] {
  return sortByCap(selectMarketSnapshots(market, '1D')).slice(0, SUGGESTION_COUNT);
}

/** What the search shows before any text: recent searches, then the current market's largest members. */
export function Suggestions(actions: ResultActions): ReactElement {
  const { t } = useTranslation();
  const recentSymbols = useRecentSearches((state) => state.symbols);
  const recentRows = useSnapshots(recentSymbols, '1D').data?.snapshots ?? [];
  const recentSecurities = recentSymbols.flatMap(
    (symbol) => recentRows.find((row) => row.symbol === symbol) ?? [],
  );
  const marketId = useSettings((settings) => settings.marketId);
  const { data: market, isPending } = useMarketData(marketId);
  const largestMembers = useMemo(() => (market ? selectLargestMembers(market) : []), [market]);

  if (recentSecurities.length === 0 && largestMembers.length === 0) {
    if (isPending) return <SecurityRowsSkeleton rowCount={5} />;
    return (
      <View>
        <EmptyState
          icon={Search}
          title={t('search.prompt.title')}
          message={t('search.prompt.message')}
        />
      </View>
    );
  }
  return (
    <>
      {recentSecurities.length > 0 && (
        <>
          <View className="flex-row flex-wrap items-end justify-between">
            <SectionTitle>{t('search.recent')}</SectionTitle>
            <Touchable hitSlop={14} onPress={clearRecentSearches} className="px-1">
              <Text className="font-semibold text-sm text-accent-text">
                {t('search.clearRecent')}
              </Text>
            </Touchable>
          </View>
          <ResultsCard securities={recentSecurities} {...actions} />
        </>
      )}
      {largestMembers.length > 0 && (
        <>
          <SectionTitle>
            {t('search.largest', { market: t(`market.names.${marketId}`) })}
          </SectionTitle>
          <ResultsCard securities={largestMembers} {...actions} />
        </>
      )}
    </>
  );
}
