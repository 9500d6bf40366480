import { create } from 'zustand';

import { getCurrentPermissions } from '@/hooks/usePermissions';
import { createAlertRequests } from '@/lib/api/alertRequests';
import { createApiClient } from '@/lib/api/client';
import { getInstallId } from '@/services/installId';
import type { Services } from '@/services/Services';
import { useAlerts } from '@/store/alerts';

import { buildRegistration } from './buildRegistration';
import { exchangeAlerts } from './exchangeAlerts';
import { collectNotifications } from './notifications';

type SyncServices = Pick<Services, 'apiUrl' | 'fetch' | 'push' | 'secureStorage'>;

interface SyncSession {
  /** The JSON of the registration that the server is known to hold. */
  registration?: string;
  lastRun: Promise<void>;
  isRunQueued: boolean;
}

const sessions = new WeakMap<SyncServices, SyncSession>();

export const useHasAlertSyncFailed = create<boolean>(() => false);

function hasAlertsToSync(): boolean {
  const { alerts, deletedIds } = useAlerts.getState();
  return getCurrentPermissions().canUseAlerts || alerts.length + deletedIds.length > 0;
}

async function runSync(services: SyncServices, session: SyncSession): Promise<void> {
  const installId = await getInstallId(services.secureStorage);
  const requests = createAlertRequests(createApiClient(services), installId);

  const registration = await buildRegistration(services.push);
  if (JSON.stringify(registration) !== session.registration) {
    await requests.registerDevice(registration);
    session.registration = JSON.stringify(registration);
  }

  if (!hasAlertsToSync()) return;
  try {
    await exchangeAlerts(requests);
  } finally {
    await collectNotifications(requests, services.push);
  }
}

/**
 * Registers the install, exchanges alerts with the server and shows undelivered notifications.
 * It needs loaded stores but no mounted component, and never rejects. Runs take turns, and calls
 * during a run share the next one.
 */
export function syncAlerts(services: SyncServices): Promise<void> {
  const session = sessions.get(services) ?? { lastRun: Promise.resolve(), isRunQueued: false };
  sessions.set(services, session);
  if (session.isRunQueued) return session.lastRun;

  session.isRunQueued = true;
  session.lastRun = session.lastRun.then(async () => {
    session.isRunQueued = false;
    try {
      await runSync(services, session);
      useHasAlertSyncFailed.setState(false, true);
    } catch {
      // The cause can be a server that no longer knows the install.
      session.registration = undefined;
      useHasAlertSyncFailed.setState(true, true);
    }
  });
  return session.lastRun;
}
