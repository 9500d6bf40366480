import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlertButton } from '@/components/features/alerts/AlertButton';
import { StarButton } from '@/components/features/watchlists/StarButton';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { DataStatus } from '@/components/shared/DataStatus';
import { NoDataState } from '@/components/shared/NoDataState';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFormatter } from '@/hooks/useFormatter';
import { useMarkets } from '@/hooks/useMarkets';
import { useRefreshWithPriceSeries } from '@/hooks/usePriceSeries';
import { useTimeFrame } from '@/hooks/useTimeFrame';
import { findHomeMarkets } from '@/lib/market/freshness';
import { getSecurityLabels } from '@/lib/market/securityNames';

import { CompanySkeleton } from './CompanySkeleton';
import { GroupLinksCard } from './GroupLinksCard';
import { KeyFiguresCard } from './KeyFiguresCard';
import { PriceSection } from './PriceSection';
import { RatiosCard } from './RatiosCard';
import { useCompany } from './useCompany';

interface CompanyPaneProps {
  symbol: string;
  /** Given when the page is a pane beside the Map. */
  onClose?: () => void;
}

export function CompanyPane({ symbol, onClose }: CompanyPaneProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { timeFrame } = useTimeFrame();
  const { query, security, isUnknown } = useCompany(symbol, timeFrame);
  const markets = useMarkets().data ?? [];
  const labels = security && getSecurityLabels(security, language);

  const refresh = useRefreshWithPriceSeries(query.refetch);

  function renderContent(): ReactElement {
    if (isUnknown) {
      return (
        <EmptyState
          icon={SearchX}
          title={t('company.unknown.title')}
          message={t('company.unknown.message')}
          action={{ label: t('common.search'), onPress: () => router.navigate('/search') }}
        />
      );
    }
    if (!security)
      return query.isError ? <NoDataState onRetry={query.refetch} /> : <CompanySkeleton />;
    return (
      <>
        <PriceSection
          key={symbol}
          security={security}
          status={<DataStatus query={query} states={findHomeMarkets([security], markets)} />}
        />
        <KeyFiguresCard security={security} />
        <GroupLinksCard security={security} />
        <RatiosCard security={security} />
      </>
    );
  }

  return (
    <View className="flex-1">
      <ScreenHeader
        title={labels?.title ?? symbol}
        subtitle={security && `${labels?.subtitle} · ${security.exchange}`}
        onClose={onClose}
      >
        {security && <AlertButton security={security} />}
        {security && <StarButton security={security} />}
      </ScreenHeader>
      <ScreenScrollView onRefresh={isUnknown ? undefined : refresh}>
        {renderContent()}
      </ScreenScrollView>
    </View>
  );
}
