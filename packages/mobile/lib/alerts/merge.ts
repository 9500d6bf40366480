import { type PriceAlert, type StoredAlert, storedAlertSchema } from './alert';

function toStoredAlert(serverAlert: PriceAlert): StoredAlert {
  return storedAlertSchema.parse({
    ...serverAlert,
    uploadStatus: 'uploaded',
    referenceQuote: null,
  });
}

/** Takes the server's version of an alert, unless the phone holds a later edit. */
export function mergeAlert(alert: StoredAlert, serverAlert: PriceAlert | undefined): StoredAlert {
  if (serverAlert && serverAlert.revision >= alert.revision) return toStoredAlert(serverAlert);
  // Only the phone deletes alerts, so the server has lost this one. Uploading would arm it, which
  // is wrong for one that has triggered.
  const isLost = alert.uploadStatus === 'uploaded' && alert.triggeredAt === null;
  return isLost ? { ...alert, uploadStatus: 'pending' } : alert;
}

/** Merges the server's full list. Alerts that only the server has come back after a reinstall. */
export function mergeAlerts(
  alerts: readonly StoredAlert[],
  serverAlerts: readonly PriceAlert[],
  deletedIds: readonly string[],
): StoredAlert[] {
  const serverAlertsById = new Map(serverAlerts.map((alert) => [alert.id, alert]));
  const knownIds = new Set([...alerts.map(({ id }) => id), ...deletedIds]);
  return [
    ...alerts.map((alert) => mergeAlert(alert, serverAlertsById.get(alert.id))),
    ...serverAlerts.filter(({ id }) => !knownIds.has(id)).map(toStoredAlert),
  ];
}
