import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { syncAlerts } from '@/components/features/alerts/sync/syncAlerts';
import type { Services } from '@/services/Services';
import { refreshEntitlement } from '@/store/entitlement';
import { flushStores, loadStores } from '@/store/persistedStores';
import { refreshWidgets } from '@/widgets/refreshWidgets';

const TASK_NAME = 'background-refresh';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Registers the app's only background task. The system decides when it runs. */
export function registerBackgroundRefresh(services: Services): void {
  defineTask(TASK_NAME, async () => {
    await loadStores();
    // The later steps report the entitlement, which the store renews while the app is closed.
    await refreshEntitlement(services.billing);
    await Promise.all([syncAlerts(services), refreshWidgets(services)]);
    await flushStores();
    return BackgroundTaskResult.Success;
  });
  void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
