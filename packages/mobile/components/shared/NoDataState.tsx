import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

/** The state of a screen whose request failed and that has nothing cached. */
export function NoDataState({ onRetry }: { onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudOff}
      title={t('common.noData.title')}
      message={t('common.noData.message')}
      action={{ label: t('common.retry'), onPress: () => void onRetry() }}
    />
  );
}
