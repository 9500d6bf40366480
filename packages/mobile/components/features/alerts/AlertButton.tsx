import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { usePermissions } from '@/hooks/usePermissions';
import { usePlanGate } from '@/hooks/usePlanGate';
import { getAlertState } from '@/lib/alerts/alert';
import type { Snapshot } from '@/lib/api/types';
import { useAlerts } from '@/store/alerts';

import { AlertSheet } from './AlertSheet';

/** The bell on a company's page. */
export function AlertButton({ security }: { security: Snapshot }): ReactElement {
  const { t } = useTranslation();
  const { canUseAlerts } = usePermissions();
  const runIfAllowed = usePlanGate();
  // Null until the first press, so that an unused sheet requests no price.
  const [isOpen, setIsOpen] = useState<boolean | null>(null);
  const { symbol } = security;
  const alerts = useAlerts((state) => state.alerts).filter((alert) => alert.symbol === symbol);
  const activeCount = alerts.filter(
    (alert) => getAlertState(alert, canUseAlerts) === 'active',
  ).length;
  const label =
    activeCount > 0 ? t('alerts.bell.active', { activeCount }) : t('alerts.setup.title');

  function openAlerts(): void {
    setIsOpen(false);
    router.push({ pathname: '/alerts', params: { symbol } });
  }

  return (
    <>
      <IconButton
        icon={Bell}
        label={canUseAlerts ? label : t('common.lockedOption', { name: label })}
        isActive={activeCount > 0}
        onPress={() => runIfAllowed(canUseAlerts, 'alerts', () => setIsOpen(true))}
      />
      {isOpen !== null && (
        <AlertSheet isOpen={isOpen} onClose={() => setIsOpen(false)} security={security}>
          <Button
            variant="ghost"
            size="medium"
            label={
              alerts.length > 0
                ? t('alerts.bell.manageCount', { alertCount: alerts.length })
                : t('alerts.bell.manage')
            }
            onPress={openAlerts}
          />
        </AlertSheet>
      )}
    </>
  );
}
