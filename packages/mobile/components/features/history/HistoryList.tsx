import { reverse } from 'd3-array';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { CardList } from '@/components/layout/CardList';
import type { History } from '@/lib/history/types';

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
    <CardList
      items={newestFirst}
      getKey={getKey}
      renderRow={renderRow}
      header={<View className="gap-2.5 pb-2.5">{header}</View>}
      footer={
        <View className="pt-2.5">
          <SourceCredit history={history} />
        </View>
      }
    />
  );
}
