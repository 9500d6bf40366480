import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack } from '@/components/layout/goBack';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

export function StoreUnavailable(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3 pb-2">
      <Card>
        <ListRow
          icon={Store}
          title={t('paywall.unavailable.title')}
          subtitle={t('paywall.unavailable.message')}
        />
      </Card>
      <Button variant="secondary" label={t('common.back')} onPress={goBack} />
    </View>
  );
}
