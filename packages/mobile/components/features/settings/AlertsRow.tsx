import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { usePermissions } from '@/hooks/usePermissions';
import { usePlanGate } from '@/hooks/usePlanGate';
import { useAlerts } from '@/store/alerts';

export function AlertsRow(): ReactElement {
  const { t } = useTranslation();
  const runIfAllowed = usePlanGate();
  const hasAlerts = useAlerts((state) => state.alerts.length > 0);
  // After a lapse, the user can still read and delete the paused alerts.
  const canOpen = usePermissions().canUseAlerts || hasAlerts;
  return (
    <ListRow
      icon={Bell}
      title={t('alerts.title')}
      isLocked={!canOpen}
      onPress={() => runIfAllowed(canOpen, 'alerts', () => router.navigate('/alerts'))}
    />
  );
}
