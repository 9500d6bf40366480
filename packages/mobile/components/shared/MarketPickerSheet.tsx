import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionRow } from '@/components/ui/OptionRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/hooks/useFormatter';
import { useMarkets } from '@/hooks/useMarkets';
import { useNow } from '@/hooks/useNow';
import type { Market, MarketId } from '@/lib/api/types';
import { MARKET_IDS_BY_REGION, REGIONS } from '@/lib/market/constants';
import { getFreshness } from '@/lib/market/freshness';

import { ChangePill } from './ChangePill';
import { describeTradingStatus } from './describeTradingStatus';

interface MarketOptionsProps {
  marketId: MarketId;
  onSelect: (marketId: MarketId) => void;
}

function MarketOptions({ marketId, onSelect }: MarketOptionsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const query = useMarkets();

  function describeMarket(market: Market): string {
    if (market.constituents.length === 0) return t('market.status.noData');
    const { updatedAt, isStale } = getFreshness([market], query.dataUpdatedAt, now);
    if (query.isError || isStale) {
      const time = formatter.formatRecentTime(updatedAt, now);
      return t('market.status.lastUpdated', { time });
    }
    return describeTradingStatus(market, now, t, formatter);
  }

  return (
    <>
      {REGIONS.map((region) => (
        <View key={region} className="gap-1">
          <SectionTitle>{t(`market.regions.${region}`)}</SectionTitle>
          <View role="radiogroup">
            {MARKET_IDS_BY_REGION[region].map((id) => {
              const market = query.data?.find((candidate) => candidate.id === id);
              const changePct = market?.indexLevelChangePct ?? null;
              return (
                <OptionRow
                  key={id}
                  title={t(`market.names.${id}`)}
                  subtitle={market && describeMarket(market)}
                  isSelected={id === marketId}
                  onPress={() => onSelect(id)}
                >
                  {changePct !== null && <ChangePill changePct={changePct} />}
                </OptionRow>
              );
            })}
          </View>
        </View>
      ))}
    </>
  );
}

type MarketPickerSheetProps = MarketOptionsProps & { isOpen: boolean; onClose: () => void };

export function MarketPickerSheet({
  isOpen,
  onClose,
  marketId,
  onSelect,
}: MarketPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('market.market')}>
      <MarketOptions
        marketId={marketId}
        onSelect={(selectedId) => {
          onClose();
          onSelect(selectedId);
        }}
      />
    </Sheet>
  );
}
