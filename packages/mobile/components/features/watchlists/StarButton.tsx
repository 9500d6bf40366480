import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/hooks/useFormatter';
import { usePermissions } from '@/hooks/usePermissions';
import type { Snapshot } from '@/lib/api/types';
import { getDisplayName } from '@/lib/market/securityNames';
import { createWatchlist, useWatchlists } from '@/store/watchlists';

import { NameSheet } from './NameSheet';
import { useWatchlistActions } from './useWatchlistActions';

/** The star on a company's page, and the watchlist chooser behind it. */
export function StarButton({ security }: { security: Snapshot }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { checkNewSymbol } = usePermissions();
  const { isReadOnly, runIfListFits, toggleSymbol } = useWatchlistActions();
  const watchlists = useWatchlists((state) => state.watchlists);
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const { symbol } = security;
  const isStarred = watchlists.some(({ symbols }) => symbols.includes(symbol));

  function handleStarPress(): void {
    const [firstList] = watchlists;
    // A free user whose list is full has nothing to choose from, so the Paywall opens at once.
    if (
      firstList &&
      !isStarred &&
      checkNewSymbol(firstList.symbols.length) === 'requiresSupporter'
    ) {
      toggleSymbol(firstList, symbol);
    } else {
      setIsChooserOpen(true);
    }
  }

  function openNameSheet(): void {
    setIsChooserOpen(false);
    setIsNameSheetOpen(true);
  }

  return (
    <>
      <IconButton
        icon={Star}
        isActive={isStarred}
        label={t(isStarred ? 'watchlists.star.edit' : 'watchlists.star.add')}
        onPress={handleStarPress}
      />
      <Sheet
        isOpen={isChooserOpen}
        onClose={() => setIsChooserOpen(false)}
        title={t('watchlists.star.add')}
        subtitle={getDisplayName(security, language)}
      >
        <View>
          {watchlists.length === 0 && (
            <OptionRow
              role="checkbox"
              title={t('watchlists.defaultName')}
              subtitle={t('watchlists.stockCount', { count: 0 })}
              isSelected={false}
              onPress={() => createWatchlist(t('watchlists.defaultName'), [symbol])}
            />
          )}
          {watchlists.map((watchlist) => (
            <OptionRow
              key={watchlist.id}
              role="checkbox"
              title={watchlist.name}
              subtitle={t('watchlists.stockCount', { count: watchlist.symbols.length })}
              isSelected={watchlist.symbols.includes(symbol)}
              isLocked={isReadOnly(watchlist)}
              onPress={() => toggleSymbol(watchlist, symbol)}
            />
          ))}
        </View>
        <Button
          variant="secondary"
          icon={Plus}
          label={t('watchlists.new')}
          onPress={() => runIfListFits(openNameSheet)}
        />
      </Sheet>
      <NameSheet
        isOpen={isNameSheetOpen}
        onClose={() => setIsNameSheetOpen(false)}
        onSubmit={(name) => createWatchlist(name, [symbol])}
      />
    </>
  );
}
