import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Sortable from 'react-native-sortables';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { usePermissions } from '@/hooks/usePermissions';
import { MIN_TOUCH_TARGET } from '@/lib/theme/tokens';
import { moveWatchlist, useWatchlists } from '@/store/watchlists';

import { EditableWatchlistRow } from './EditableWatchlistRow';

export function EditWatchlistsScreen(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const watchlists = useWatchlists((state) => state.watchlists);
  const canReorder = usePermissions().canReorderWatchlists && watchlists.length > 1;
  const isEmpty = watchlists.length === 0;

  useEffect(() => {
    if (isEmpty) router.dismissTo('/watchlists');
  }, [isEmpty]);

  return (
    <Screen>
      <ScreenHeader
        title={t('watchlists.edit')}
        subtitle={canReorder ? t('watchlists.reorderHint') : undefined}
      />
      <Animated.ScrollView
        ref={scrollViewRef}
        contentContainerStyle={{ paddingTop: 4, paddingHorizontal: 12, paddingBottom: bottom + 16 }}
      >
        <Sortable.Grid
          customHandle
          data={watchlists}
          rowGap={8}
          overDrag="vertical"
          activeItemScale={1.02}
          dragActivationDelay={0}
          dragActivationFailOffset={MIN_TOUCH_TARGET}
          sortEnabled={canReorder}
          scrollableRef={scrollViewRef}
          onDragEnd={({ key, fromIndex, toIndex }) => {
            if (toIndex !== fromIndex) moveWatchlist(key, toIndex);
          }}
          renderItem={({ item, index }) => (
            <EditableWatchlistRow
              watchlist={item}
              onMove={
                canReorder
                  ? (offset) => moveWatchlist(item.id, Math.max(0, index + offset))
                  : undefined
              }
            />
          )}
        />
      </Animated.ScrollView>
    </Screen>
  );
}
