import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TabHeader } from '@/components/layout/TabHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useLinkParameter } from '@/hooks/useLinkParameter';
import { createWatchlist, useWatchlists } from '@/store/watchlists';
import { updateWatchlistView, useWatchlistView } from '@/store/watchlistView';

import { AccountChangePrompt } from './AccountChangePrompt';
import { NameSheet } from './NameSheet';
import { useWatchlistActions } from './useWatchlistActions';
import { WatchlistChips } from './WatchlistChips';
import { WatchlistContent } from './WatchlistContent';

export function WatchlistsScreen(): ReactElement {
  const { t } = useTranslation();
  const watchlists = useWatchlists((state) => state.watchlists);
  const selectedId = useWatchlistView((state) => state.selectedId);
  const { runIfListFits } = useWatchlistActions();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const watchlist = watchlists.find(({ id }) => id === selectedId) ?? watchlists[0];
  useLinkParameter('list', (id) => updateWatchlistView({ selectedId: id }));

  return (
    <Screen>
      <TabHeader title={t('common.tabs.watchlists')}>
        {watchlist && (
          <IconButton
            icon={Pencil}
            label={t('watchlists.edit')}
            onPress={() => router.push('/edit-watchlists')}
          />
        )}
        <IconButton
          icon={Plus}
          label={t('watchlists.new')}
          onPress={() => runIfListFits(() => setIsNameSheetOpen(true))}
        />
      </TabHeader>
      <AccountChangePrompt />
      {watchlist ? (
        // It scrolls only when the controls leave the stocks too little room, as in landscape.
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
          <WatchlistChips watchlists={watchlists} selectedId={watchlist.id} />
          <WatchlistContent key={watchlist.id} watchlist={watchlist} />
        </ScrollView>
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={Star}
            title={t('watchlists.empty.title')}
            message={t('watchlists.empty.message')}
            action={{ label: t('watchlists.empty.action'), onPress: () => router.push('/search') }}
          />
        </ScreenScrollView>
      )}
      <NameSheet
        isOpen={isNameSheetOpen}
        onClose={() => setIsNameSheetOpen(false)}
        onSubmit={(name) => updateWatchlistView({ selectedId: createWatchlist(name) })}
      />
    </Screen>
  );
}
