import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { NoDataState } from '@/components/shared/NoDataState';
import { SecurityRowsSkeleton } from '@/components/shared/SecurityRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { usePermissions } from '@/hooks/usePermissions';
import { usePlanGate } from '@/hooks/usePlanGate';
import { useServices } from '@/services/ServicesProvider';
import { useAlerts } from '@/store/alerts';

import { AlertList } from './AlertList';
import { PermissionNotice } from './PermissionNotice';
import { syncAlerts, useHasAlertSyncFailed } from './sync/syncAlerts';

/** Lists all alerts, or those of the company in the `symbol` parameter if it has any. */
export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const { canUseAlerts } = usePermissions();
  const runIfAllowed = usePlanGate();
  const { symbol } = useLocalSearchParams<{ symbol?: string }>();
  const allAlerts = useAlerts((state) => state.alerts);
  const isRestored = useAlerts((state) => state.isRestored);
  const hasSyncFailed = useHasAlertSyncFailed();

  const companyAlerts = allAlerts.filter((alert) => alert.symbol === symbol);
  const alerts = companyAlerts.length > 0 ? companyAlerts : allAlerts;

  const findCompany = (): void =>
    runIfAllowed(canUseAlerts, 'alerts', () => router.push('/search'));
  const refresh = (): Promise<unknown> =>
    Promise.all([syncAlerts(services), queryClient.invalidateQueries({ queryKey: ['snapshots'] })]);

  function renderWithoutAlerts(): ReactElement {
    if (canUseAlerts && !isRestored) {
      return hasSyncFailed ? (
        <NoDataState onRetry={refresh} />
      ) : (
        <SecurityRowsSkeleton rowCount={4} />
      );
    }
    return (
      <EmptyState
        icon={Bell}
        title={t('alerts.empty.title')}
        message={canUseAlerts ? t('alerts.empty.message') : t('alerts.empty.locked')}
        action={{
          label: canUseAlerts ? t('alerts.findStock') : t('alerts.unlock'),
          onPress: findCompany,
        }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('alerts.title')}>
        {alerts.length > 0 && (
          <IconButton icon={Plus} label={t('alerts.findStock')} onPress={findCompany} />
        )}
      </ScreenHeader>
      <ScreenScrollView onRefresh={refresh}>
        {alerts.length === 0 ? (
          renderWithoutAlerts()
        ) : (
          <>
            {canUseAlerts ? (
              <PermissionNotice message={t('alerts.permission.alerts')} />
            ) : (
              <Notice
                tone="info"
                icon={Lock}
                message={t('alerts.lapsed')}
                action={{
                  label: t('alerts.unlock'),
                  onPress: () => runIfAllowed(false, 'alerts', () => void refresh()),
                }}
              />
            )}
            {hasSyncFailed && (
              <Notice
                icon={CloudOff}
                message={t('alerts.offline')}
                action={{ label: t('common.retry'), onPress: () => void refresh() }}
              />
            )}
            <AlertList alerts={alerts} />
            {alerts.length < allAlerts.length && (
              <Button
                variant="ghost"
                label={t('alerts.showAll')}
                onPress={() => router.setParams({ symbol: undefined })}
              />
            )}
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
