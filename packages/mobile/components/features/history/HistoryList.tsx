import { FlashList } from '@shopify/flash-list';
import { reverse } from 'd3-array';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import type { History } from '@/lib/history/types';
import { mergeClassNames } from '@/lib/theme/mergeClassNames';

import { SourceCredit } from './SourceCredit';

interface HistoryListProps<Item> {
  history: History;
  header: ReactElement;
  /** Oldest first. The list shows the newest first. */
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

/** A section of the History tab: its overview, rows that form one card, and the sources. */
export function HistoryList<Item>({
  history,
  header,
  items,
  getKey,
  renderRow,
}: HistoryListProps<Item>): ReactElement {
  const newestFirst = useMemo(() => reverse(items), [items]);
  return (
    <FlashList
      data={newestFirst}
      keyExtractor={getKey}
      ListHeaderComponent={<View className="gap-2.5 px-3 pb-2.5">{header}</View>}
      ListFooterComponent={
        <View className="px-3 pb-4 pt-2.5">
          <SourceCredit history={history} />
        </View>
      }
      renderItem={({ item, index }) => (
        <View
          className={mergeClassNames(
            'mx-3 overflow-hidden border-x border-b border-border bg-surface',
            index === 0 && 'rounded-t-card border-t',
            index === items.length - 1 && 'rounded-b-card',
          )}
        >
          {renderRow(item)}
        </View>
      )}
    />
  );
}
