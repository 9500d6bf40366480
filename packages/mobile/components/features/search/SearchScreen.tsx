import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { openCompany } from '@/components/shared/openCompany';
import { showOnMap } from '@/components/shared/showOnMap';
import { IconButton } from '@/components/ui/IconButton';
import { addRecentSearch } from '@/store/recentSearches';

import { SecuritySearch } from './SecuritySearch';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.search')} />
      <SecuritySearch
        onSelect={({ symbol }) => {
          addRecentSearch(symbol);
          openCompany(symbol);
        }}
        renderAction={(security) => (
          <IconButton
            icon={LocateFixed}
            label={`${t('search.showOnMap')}, ${security.symbol}`}
            isDisabled={security.marketIds.length === 0}
            onPress={() => {
              addRecentSearch(security.symbol);
              showOnMap(security, 'tile');
            }}
          />
        )}
      />
    </Screen>
  );
}
