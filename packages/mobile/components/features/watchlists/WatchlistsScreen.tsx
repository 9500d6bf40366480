import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TabHeader } from '@/components/layout/TabHeader';
import { EmptyState } from '@/components/ui/EmptyState';

export function WatchlistsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.watchlists')} />
      <ScreenScrollView>
        <EmptyState
          icon={Star}
          title={t('watchlists.empty.title')}
          message={t('watchlists.empty.message')}
          action={{
            label: t('watchlists.empty.action'),
            onPress: () => router.navigate('/search'),
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
