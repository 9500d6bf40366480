import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/layout/goBack';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';

export function StoreUnavailable(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        icon={Store}
        title={t('paywall.unavailable.title')}
        message={t('paywall.unavailable.message')}
        action={{ label: t('common.back'), onPress: goBack }}
      />
    </Card>
  );
}
