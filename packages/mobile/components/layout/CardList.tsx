import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/theme/mergeClassNames';

import { useRefreshControl } from './useRefreshControl';

const CONTENT_STYLE = { paddingHorizontal: 12, paddingBottom: 16 };

interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactElement;
  onRefresh?: () => Promise<unknown>;
  /** These scroll with the rows, outside the card. */
  header?: ReactElement;
  footer?: ReactElement;
}

/** A virtualized list whose rows look like one divided card. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  onRefresh,
  header,
  footer,
}: CardListProps<Item>): ReactElement {
  return (
    <FlashList
      nestedScrollEnabled
      data={items}
      keyExtractor={getKey}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      refreshControl={useRefreshControl(onRefresh)}
      // Rankings reorder on a refresh, and the list must not scroll to follow a row.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <View
          className={mergeClassNames(
            'overflow-hidden border-x border-b border-border bg-surface',
            index === 0 && 'rounded-t-card border-t',
            index === items.length - 1 && 'rounded-b-card',
          )}
        >
          {renderRow(item, index)}
        </View>
      )}
    />
  );
}
