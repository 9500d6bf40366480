import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { subscribeToNotificationEvents } from '@/hooks/useLiveEvents';
import { getBackgroundExpiry } from '@/lib/plan/entitlement';
import { useServices } from '@/services/ServicesProvider';
import { useAlerts } from '@/store/alerts';
import { useEntitlement } from '@/store/entitlement';
import { refreshPushPermission, usePushPermission } from '@/store/pushPermission';
import { useSettings } from '@/store/settings';

import { presentOnce } from './sync/notifications';
import { syncAlerts } from './sync/syncAlerts';
import { useNotificationTaps } from './useNotificationTaps';

const POLL_INTERVAL_MS = 60_000;

/** Returns a string that differs after every change that the server has to learn of. */
function useLocalChangeKey(): string {
  const alertsKey = useAlerts(({ alerts, closeNoteMarketIds }) =>
    [...alerts.map(({ id, revision }) => `${id}/${revision}`), ...closeNoteMarketIds].join(),
  );
  const isCloseNoteOn = useSettings((settings) => settings.closeNoteOn);
  const expiry = useEntitlement(getBackgroundExpiry);
  const isPermitted = usePushPermission((permission) => permission === 'granted');
  return [alertsKey, isCloseNoteOn, expiry, isPermitted, useFormatter().language].join();
}

/** Keeps alerts and notifications current while the app runs. The root layout mounts it once. */
export function useAlertSync(): void {
  const services = useServices();
  const isAppActive = useIsAppActive();
  const localChangeKey = useLocalChangeKey();
  useNotificationTaps();

  useEffect(() => {
    if (!isAppActive) return undefined;
    void syncAlerts(services);
    const timer = setInterval(() => void syncAlerts(services), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services, isAppActive, localChangeKey]);

  useEffect(() => {
    const { push } = services;
    const sync = (): void => void syncAlerts(services);
    void refreshPushPermission(push);
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPushPermission(push);
    });
    const unsubscribers = [
      () => appState.remove(),
      onlineManager.subscribe((isOnline) => isOnline && sync()),
      subscribeToNotificationEvents(sync),
      push.onTokenChange(sync),
      push.onReceive((notification) => void presentOnce(push, notification).then(sync, sync)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [services]);
}
