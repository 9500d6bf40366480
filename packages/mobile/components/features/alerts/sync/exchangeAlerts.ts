import type { StoredAlert } from '@/lib/alerts/alert';
import { mergeAlert, mergeAlerts } from '@/lib/alerts/merge';
import type { AlertRequests } from '@/lib/api/alertRequests';
import { ApiError } from '@/lib/api/client';
import { updateAlert, useAlerts } from '@/store/alerts';

/** The statuses of a request that a retry cannot fix: over the limit, or an unknown symbol. */
const REFUSAL_STATUSES = [409, 422];

async function uploadDeletions(requests: AlertRequests): Promise<void> {
  for (const deletedId of useAlerts.getState().deletedIds) {
    await requests.deleteAlert(deletedId);
    useAlerts.setState(({ deletedIds }) => ({
      deletedIds: deletedIds.filter((id) => id !== deletedId),
    }));
  }
}

async function downloadAlerts(requests: AlertRequests): Promise<void> {
  const serverAlerts = await requests.fetchAlerts();
  useAlerts.setState(({ alerts, deletedIds }) => ({
    alerts: mergeAlerts(alerts, serverAlerts, deletedIds),
    isRestored: true,
  }));
}

async function uploadAlert(requests: AlertRequests, sent: StoredAlert): Promise<void> {
  try {
    const serverAlert = await requests.saveAlert(sent);
    updateAlert(sent.id, (alert) => mergeAlert(alert, serverAlert));
  } catch (error) {
    if (!(error instanceof ApiError && REFUSAL_STATUSES.includes(error.status))) throw error;
    updateAlert(sent.id, (alert) =>
      alert.revision === sent.revision ? { ...alert, uploadStatus: 'refused' } : alert,
    );
  }
}

/** Sends the queued changes and reads the server's list. What fails stays queued. */
export async function exchangeAlerts(requests: AlertRequests): Promise<void> {
  await uploadDeletions(requests);
  await downloadAlerts(requests);
  for (const alert of useAlerts.getState().alerts) {
    if (alert.uploadStatus === 'pending') await uploadAlert(requests, alert);
  }
}
