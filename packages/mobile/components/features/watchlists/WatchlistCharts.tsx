import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useRefreshControl } from '@/components/layout/useRefreshControl';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import type { Snapshot } from '@/lib/api/types';

import { ChartCard } from './ChartCard';

const BATCH_SIZE = 50;
const MIN_CARD_WIDTH = 170;
const MAX_COLUMN_COUNT = 3;
const CONTENT_STYLE = { paddingHorizontal: 8, paddingBottom: 12 };

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(MAX_COLUMN_COUNT, Math.max(1, Math.floor(width / (MIN_CARD_WIDTH * fontScale))));
}

interface WatchlistChartsProps {
  /** In the list's own order, which keeps each request the same when the sort order changes. */
  securities: Snapshot[];
  sortedSecurities: Snapshot[];
  onRefresh: () => Promise<unknown>;
}

export function WatchlistCharts({
  securities,
  sortedSecurities,
  onRefresh,
}: WatchlistChartsProps): ReactElement {
  function getBatch(security: Snapshot): Snapshot[] {
    const startIndex = Math.floor(securities.indexOf(security) / BATCH_SIZE) * BATCH_SIZE;
    return securities.slice(startIndex, startIndex + BATCH_SIZE);
  }

  return (
    <FlashList
      nestedScrollEnabled
      data={sortedSecurities}
      numColumns={useColumnCount()}
      keyExtractor={({ symbol }) => symbol}
      contentContainerStyle={CONTENT_STYLE}
      refreshControl={useRefreshControl(onRefresh)}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <ChartCard security={item} batch={getBatch(item)} />}
    />
  );
}

export function WatchlistChartsSkeleton({ cardCount }: { cardCount: number }): ReactElement {
  const width = `${100 / useColumnCount()}%` as const;
  return (
    <Skeleton className="-mx-1 flex-row flex-wrap">
      {Array.from({ length: cardCount }, (_, index) => (
        <View key={index} className="p-1" style={{ width }}>
          <SkeletonBlock className="h-[126px] rounded-card" />
        </View>
      ))}
    </Skeleton>
  );
}
