import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showOnMap } from '@/components/shared/showOnMap';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { getIndustryName } from '@/i18n/getIndustryName';
import type { Snapshot } from '@/lib/api/types';
import { isFund } from '@/lib/market/isFund';

export function GroupLinksCard({ security }: { security: Snapshot }): ReactElement {
  const { t } = useTranslation();
  const isOnMap = security.marketIds.length > 0;
  return (
    <Card isDivided>
      <ListRow
        title={t(isFund(security) ? 'company.assetClass' : 'market.sector')}
        value={t(`market.sectors.${security.sector}`)}
        onPress={isOnMap ? () => showOnMap(security, 'sector') : undefined}
      />
      {security.industry !== null && (
        <ListRow
          title={t(isFund(security) ? 'company.category' : 'market.industry')}
          value={getIndustryName(t, security.industry)}
          onPress={isOnMap ? () => showOnMap(security, 'industry') : undefined}
        />
      )}
      {isOnMap && (
        <ListRow title={t('search.showOnMap')} onPress={() => showOnMap(security, 'tile')} />
      )}
    </Card>
  );
}
