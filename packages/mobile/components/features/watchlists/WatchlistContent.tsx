import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SecurityRowsSkeleton } from '@/components/shared/SecurityRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFormatter } from '@/hooks/useFormatter';
import { useRefreshWithPriceSeries } from '@/hooks/usePriceSeries';
import { getCapWeights } from '@/lib/market/mapData';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';
import { sortEntries } from '@/lib/watchlists/entries';
import type { Watchlist } from '@/lib/watchlists/watchlist';
import { updateWatchlistView, useWatchlistView, WATCHLIST_VIEWS } from '@/store/watchlistView';

import { useWatchlistActions } from './useWatchlistActions';
import { useWatchlistData } from './useWatchlistData';
import { WatchlistCharts, WatchlistChartsSkeleton } from './WatchlistCharts';
import { WatchlistMap } from './WatchlistMap';
import { WatchlistRows } from './WatchlistRows';
import { WatchlistSummary } from './WatchlistSummary';
import { WatchlistToolbar } from './WatchlistToolbar';

const MAX_SKELETON_COUNT = 8;

export function WatchlistContent({ watchlist }: { watchlist: Watchlist }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { view, sortKey, sizeMode } = useWatchlistView();
  const actions = useWatchlistActions();
  const { query, entries, securities, isOutdated } = useWatchlistData(watchlist.symbols);
  const sortedEntries = useMemo(
    () => sortEntries(entries, sortKey, language),
    [entries, sortKey, language],
  );
  const isReadOnly = actions.isReadOnly(watchlist);
  const canSizeByCap = getCapWeights(securities ?? []).every((cap) => cap > 0);
  const hiddenCount =
    securities && !query.isPending && view !== 'list' ? entries.length - securities.length : 0;

  const refresh = useRefreshWithPriceSeries(query.refetch);
  const addStocks = (): void =>
    actions.runIfEditable(watchlist, () =>
      router.push({ pathname: '/add-stocks/[id]', params: { id: watchlist.id } }),
    );

  function renderView(): ReactElement {
    const isLoading = !securities && !query.isError;
    if (view === 'map' && (isLoading || securities?.length)) {
      return (
        <WatchlistMap
          securities={securities}
          sizeMode={canSizeByCap ? sizeMode : 'equal'}
          onRefresh={refresh}
        />
      );
    }
    if (isLoading) {
      const count = Math.min(entries.length, MAX_SKELETON_COUNT);
      return (
        <ScreenScrollView>
          {view === 'list' ? (
            <SecurityRowsSkeleton rowCount={count} />
          ) : (
            <WatchlistChartsSkeleton cardCount={count} />
          )}
        </ScreenScrollView>
      );
    }
    if (view === 'charts' && securities?.length) {
      const sortedSecurities = sortedEntries.flatMap(({ security }) => security ?? []);
      return (
        <WatchlistCharts
          securities={securities}
          sortedSecurities={sortedSecurities}
          onRefresh={refresh}
        />
      );
    }
    // The rows also stand in for the other views when there is nothing for those to draw.
    const onRemove = isReadOnly
      ? undefined
      : (symbol: string) => actions.removeSymbolWithUndo(watchlist, symbol);
    return <WatchlistRows entries={sortedEntries} onRemove={onRemove} onRefresh={refresh} />;
  }

  if (entries.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={Star}
          title={t('watchlists.emptyList')}
          message={t('watchlists.empty.message')}
          action={{ label: t('watchlists.addStocks'), onPress: addStocks }}
        />
      </ScreenScrollView>
    );
  }
  return (
    <>
      <View className="gap-2 px-3 pb-1">
        {isReadOnly && <Notice icon={Lock} tone="info" message={t('watchlists.readOnly')} />}
        <SegmentedControl
          label={t('watchlists.view')}
          options={WATCHLIST_VIEWS.map((value) => ({
            value,
            label: t(`watchlists.views.${value}`),
          }))}
          value={view}
          onChange={(value) => updateWatchlistView({ view: value })}
        />
      </View>
      <WatchlistToolbar
        canSizeByCap={canSizeByCap}
        isReadOnly={isReadOnly}
        onAddStocks={addStocks}
      />
      {/* In a scroll view, Yoga sizes `flex-1` by its content, and a list would mount every row. */}
      <View
        collapsable={false}
        className={mergeClassNames('h-[260px] grow', isOutdated && 'opacity-60')}
      >
        <WatchlistSummary query={query} securities={securities} hiddenCount={hiddenCount} />
        {renderView()}
      </View>
    </>
  );
}
