import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionRow } from '@/components/ui/OptionRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { MARKET_IDS_BY_REGION, REGIONS } from '@/lib/market/constants';
import { toggleCloseNoteMarket, useAlerts } from '@/store/alerts';

interface CloseNoteMarketSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function CloseNoteMarketSheet({ isOpen, onClose }: CloseNoteMarketSheetProps): ReactElement {
  const { t } = useTranslation();
  const marketIds = useAlerts((state) => state.closeNoteMarketIds);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('alerts.closeNote.title')}
      subtitle={t('alerts.closeNote.marketsHint')}
    >
      {REGIONS.map((region) => (
        <View key={region}>
          <SectionTitle>{t(`market.regions.${region}`)}</SectionTitle>
          {MARKET_IDS_BY_REGION[region].map((id) => (
            <OptionRow
              key={id}
              role="checkbox"
              title={t(`market.names.${id}`)}
              isSelected={marketIds.includes(id)}
              onPress={() => toggleCloseNoteMarket(id)}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}
