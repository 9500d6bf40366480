import { z } from 'zod';

import { type StoredAlert, storedAlertSchema } from '@/lib/alerts/alert';
import type { MarketId } from '@/lib/api/types';
import { MARKET_IDS } from '@/lib/market/constants';

import { createPersistedStore } from './createPersistedStore';

const alertsSchema = z.object({
  alerts: z.array(storedAlertSchema),
  /** Deletions that the server has not confirmed. */
  deletedIds: z.array(z.string()),
  /** Whether the server's list has been read since the app was installed. */
  isRestored: z.boolean(),
  closeNoteMarketIds: z.array(z.enum(MARKET_IDS)),
  lastPushToken: z.string().nullable(),
  /** The most recent last. */
  shownNotificationIds: z.array(z.string()),
});

export const useAlerts = createPersistedStore<z.infer<typeof alertsSchema>>({
  name: 'alerts',
  version: 1,
  schema: alertsSchema,
  initialState: {
    alerts: [],
    deletedIds: [],
    isRestored: false,
    closeNoteMarketIds: [],
    lastPushToken: null,
    shownNotificationIds: [],
  },
});

export type AlertDraft = Pick<
  StoredAlert,
  'id' | 'symbol' | 'currency' | 'direction' | 'target' | 'referenceQuote'
>;

export function updateAlert(id: string, update: (alert: StoredAlert) => StoredAlert): void {
  useAlerts.setState(({ alerts }) => ({
    alerts: alerts.map((alert) => (alert.id === id ? update(alert) : alert)),
  }));
}

/** Creates an alert or replaces the one with the same id. Either way it is armed and queued. */
export function saveAlert(draft: AlertDraft): void {
  useAlerts.setState(({ alerts }) => {
    const previous = alerts.find(({ id }) => id === draft.id);
    const alert: StoredAlert = {
      ...draft,
      revision: (previous?.revision ?? 0) + 1,
      createdAt: previous?.createdAt ?? new Date().toISOString(),
      triggeredAt: null,
      triggeredPrice: null,
      uploadStatus: 'pending',
    };
    return { alerts: [...alerts.filter((other) => other !== previous), alert] };
  });
}

/** With no reference quote, the server waits for a crossing that follows the upload. */
export function rearmAlert(alert: StoredAlert): void {
  saveAlert({ ...alert, referenceQuote: null });
}

export function deleteAlert(id: string): void {
  useAlerts.setState(({ alerts, deletedIds }) => ({
    alerts: alerts.filter((alert) => alert.id !== id),
    deletedIds: [...deletedIds, id],
  }));
}

export function undoAlertDeletion(alert: StoredAlert): void {
  useAlerts.setState(({ alerts, deletedIds }) => ({
    alerts: [...alerts.filter(({ id }) => id !== alert.id), alert],
    deletedIds: deletedIds.filter((id) => id !== alert.id),
  }));
}

export function toggleCloseNoteMarket(marketId: MarketId): void {
  useAlerts.setState(({ closeNoteMarketIds }) => ({
    closeNoteMarketIds: MARKET_IDS.filter(
      (id) => closeNoteMarketIds.includes(id) !== (id === marketId),
    ),
  }));
}
