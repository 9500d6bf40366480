import type { AppNotification } from '@/lib/alerts/notification';
import type { AlertRequests } from '@/lib/api/alertRequests';
import type { Push } from '@/services/Push';
import { useAlerts } from '@/store/alerts';

/** Several times the number of notifications that one install can have in the server's outbox. */
const MAX_SHOWN_ID_COUNT = 500;

const presentingIds = new Set<string>();

function isShown(id: string): boolean {
  return useAlerts.getState().shownNotificationIds.includes(id);
}

export function markNotificationShown(id: string): void {
  if (isShown(id)) return;
  useAlerts.setState(({ shownNotificationIds }) => ({
    shownNotificationIds: [...shownNotificationIds, id].slice(-MAX_SHOWN_ID_COUNT),
  }));
}

/** Shows a notification unless the app or the system has shown it already. */
export async function presentOnce(push: Push, notification: AppNotification): Promise<void> {
  const { id } = notification;
  if (isShown(id) || presentingIds.has(id)) return;
  presentingIds.add(id);
  try {
    if (!(await push.getPresentedIds()).includes(id)) await push.present(notification);
    markNotificationShown(id);
  } finally {
    presentingIds.delete(id);
  }
}

/** Shows what no gateway has delivered. Without permission it all stays on the server. */
export async function collectNotifications(requests: AlertRequests, push: Push): Promise<void> {
  if ((await push.getPermission()) !== 'granted') return;
  for (const notification of await requests.fetchNotifications()) {
    await presentOnce(push, notification);
    await requests.acknowledgeNotification(notification.id);
  }
}
