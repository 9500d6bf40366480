import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { Watchlist } from '@/lib/watchlists/watchlist';
import { updateWatchlistView } from '@/store/watchlistView';

import { useWatchlistActions } from './useWatchlistActions';

/** Leaves part of the previous chip in view when the selected one is scrolled to. */
const SCROLL_MARGIN = 64;

interface WatchlistChipsProps {
  watchlists: Watchlist[];
  selectedId: string;
}

export function WatchlistChips({ watchlists, selectedId }: WatchlistChipsProps): ReactElement {
  const { isReadOnly } = useWatchlistActions();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [offsetsById, setOffsetsById] = useState<Record<string, number>>({});
  const selectedOffset = offsetsById[selectedId] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mt-1.5 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-3 pb-2 pt-1.5"
    >
      {watchlists.map((watchlist) => (
        <Chip
          key={watchlist.id}
          label={`${watchlist.name} · ${watchlist.symbols.length}`}
          isSelected={watchlist.id === selectedId}
          isLocked={isReadOnly(watchlist)}
          onPress={() => updateWatchlistView({ selectedId: watchlist.id })}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsById((offsets) => ({ ...offsets, [watchlist.id]: layout.x }))
          }
        />
      ))}
    </ScrollView>
  );
}
