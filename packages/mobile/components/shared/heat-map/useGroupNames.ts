import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getIndustryName } from '@/i18n/getIndustryName';
import type { ZoomLevel } from '@/lib/treemap/types';

type GetGroupNames = (level: ZoomLevel) => [fullName: string, ...shorterNames: string[]];

export function useGroupNames(): GetGroupNames {
  const { t } = useTranslation();
  return useCallback<GetGroupNames>(
    (level) => {
      switch (level.kind) {
        case 'sector':
          return [t(`market.sectors.${level.sector}`), t(`market.shortSectors.${level.sector}`)];
        case 'industry':
          return [getIndustryName(t, level.industry)];
        case 'smaller':
          return [t('map.smaller', { memberCount: level.symbols.length })];
      }
    },
    [t],
  );
}
