import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DataStatus } from '@/components/shared/DataStatus';
import { openCompany } from '@/components/shared/openCompany';
import { SecurityRow, SymbolBadge } from '@/components/shared/SecurityRow';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useMarkets } from '@/hooks/useMarkets';
import { useSnapshots } from '@/hooks/useSnapshots';
import type { StoredAlert } from '@/lib/alerts/alert';
import { findHomeMarkets } from '@/lib/market/freshness';

import { AlertRow } from './AlertRow';
import { AlertSheet } from './AlertSheet';

interface SymbolHeaderProps {
  symbol: string;
  isUnavailable: boolean;
}

/** Heads a company's card while it has no price. */
function SymbolHeader({ symbol, isUnavailable }: SymbolHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible className="min-h-[62px] flex-row items-center gap-2.5 px-3.5 py-2">
      <SymbolBadge symbol={symbol} />
      <View className="flex-1">
        <Text className="font-bold">{symbol}</Text>
        {isUnavailable && <Text className="text-sm text-secondary">{t('alerts.unavailable')}</Text>}
      </View>
    </View>
  );
}

/** One card per company, in symbol order, with the highest target first. */
export function AlertList({ alerts }: { alerts: readonly StoredAlert[] }): ReactElement {
  const [editing, setEditing] = useState<{ alert: StoredAlert; isOpen: boolean } | null>(null);
  const sortedAlerts = [...alerts].sort((left, right) => right.target - left.target);
  const symbols = [...new Set(alerts.map(({ symbol }) => symbol))].sort();
  const markets = useMarkets().data ?? [];
  const query = useSnapshots(symbols, '1D');
  const { snapshots = [], unknownSymbols = [] } = query.data ?? {};

  return (
    <>
      {query.data && (
        <View className="px-1">
          <DataStatus query={query} states={findHomeMarkets(snapshots, markets)} />
        </View>
      )}
      {symbols.map((symbol) => {
        const snapshot = snapshots.find((candidate) => candidate.symbol === symbol);
        return (
          <Card key={symbol} isDivided>
            {snapshot ? (
              <SecurityRow security={snapshot} onPress={() => openCompany(symbol)} />
            ) : (
              <SymbolHeader symbol={symbol} isUnavailable={unknownSymbols.includes(symbol)} />
            )}
            {sortedAlerts
              .filter((alert) => alert.symbol === symbol)
              .map((alert) => (
                <AlertRow
                  key={alert.id}
                  alert={alert}
                  price={snapshot?.price ?? null}
                  onEdit={() => setEditing({ alert, isOpen: true })}
                />
              ))}
          </Card>
        );
      })}
      {editing && (
        <AlertSheet
          isOpen={editing.isOpen}
          onClose={() => setEditing({ ...editing, isOpen: false })}
          security={editing.alert}
          alert={editing.alert}
        />
      )}
    </>
  );
}
