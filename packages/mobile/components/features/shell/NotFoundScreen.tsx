import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { EmptyState } from '@/components/ui/EmptyState';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon={Unlink}
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
          action={{ label: t('common.backToMap'), onPress: () => router.dismissTo('/') }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
