import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardList } from '@/components/layout/CardList';
import { openCompany } from '@/components/shared/openCompany';
import { SecurityRow, SymbolBadge } from '@/components/shared/SecurityRow';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { WatchlistEntry } from '@/lib/watchlists/entries';

interface WatchlistRowsProps {
  entries: WatchlistEntry[];
  /** Omitted for a read-only list. */
  onRemove?: (symbol: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function WatchlistRows({ entries, onRemove, onRefresh }: WatchlistRowsProps): ReactElement {
  const { t } = useTranslation();

  function renderRow({ symbol, security, isUnavailable }: WatchlistEntry): ReactElement {
    const removeButton = onRemove && (
      <Touchable
        aria-label={t('watchlists.remove', { symbol })}
        onPress={() => onRemove(symbol)}
        className="-ml-3 -mr-2 h-11 w-11 items-center justify-center"
      >
        <Icon icon={Star} size={18} color="accentText" isFilled />
      </Touchable>
    );
    if (security)
      return (
        <SecurityRow
          security={security}
          onPress={() => openCompany(symbol)}
          trailing={removeButton}
        />
      );
    return (
      <View className="min-h-[62px] flex-row items-center gap-2.5 py-2 pl-3.5 pr-3">
        <SymbolBadge symbol={symbol} />
        <View accessible className="flex-1 pr-3">
          <Text className="font-bold">{symbol}</Text>
          <Text className={isUnavailable ? 'text-sm text-warning' : 'text-sm text-secondary'}>
            {t(isUnavailable ? 'watchlists.unavailable' : 'market.status.noData')}
          </Text>
        </View>
        {removeButton}
      </View>
    );
  }

  return (
    <CardList
      items={entries}
      getKey={({ symbol }) => symbol}
      renderRow={renderRow}
      onRefresh={onRefresh}
    />
  );
}
