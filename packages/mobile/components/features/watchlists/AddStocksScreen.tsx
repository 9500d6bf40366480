import { Redirect, useLocalSearchParams } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SecuritySearch } from '@/components/features/search/SecuritySearch';
import { goBack } from '@/components/layout/goBack';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useWatchlists } from '@/store/watchlists';

import { useWatchlistActions } from './useWatchlistActions';

export function AddStocksScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const watchlist = useWatchlists(({ watchlists }) =>
    watchlists.find((candidate) => candidate.id === id),
  );
  const { toggleSymbol } = useWatchlistActions();
  if (!watchlist) return <Redirect href="/watchlists" />;

  return (
    <Screen>
      <ScreenHeader
        title={watchlist.name}
        subtitle={t('watchlists.stockCount', { count: watchlist.symbols.length })}
      >
        <Button
          variant="ghost"
          size="medium"
          label={t('common.done')}
          onPress={goBack}
          className="px-2"
        />
      </ScreenHeader>
      <SecuritySearch
        onSelect={({ symbol }) => toggleSymbol(watchlist, symbol)}
        renderAction={({ symbol }) => {
          const isInList = watchlist.symbols.includes(symbol);
          return (
            <IconButton
              icon={Star}
              isActive={isInList}
              label={t(isInList ? 'watchlists.remove' : 'watchlists.add', { symbol })}
              onPress={() => toggleSymbol(watchlist, symbol)}
            />
          );
        }}
      />
    </Screen>
  );
}
