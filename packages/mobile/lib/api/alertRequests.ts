import { z } from 'zod';

import { type PriceAlert, priceAlertSchema, type StoredAlert } from '@/lib/alerts/alert';
import { type AppNotification, notificationSchema } from '@/lib/alerts/notification';

import { type ApiClient, sendRequest } from './client';
import type { ApiSchemas } from './types';

export type DeviceRegistration = ApiSchemas['DeviceRegistration'];

/** The endpoints that belong to one install. */
export interface AlertRequests {
  registerDevice: (registration: Omit<DeviceRegistration, 'installId'>) => Promise<unknown>;
  fetchAlerts: () => Promise<PriceAlert[]>;
  saveAlert: (alert: StoredAlert) => Promise<PriceAlert>;
  deleteAlert: (id: string) => Promise<unknown>;
  fetchNotifications: () => Promise<AppNotification[]>;
  acknowledgeNotification: (id: string) => Promise<unknown>;
}

export function createAlertRequests(api: ApiClient, installId: string): AlertRequests {
  const header = { 'X-Install-Id': installId };
  return {
    registerDevice: (registration) =>
      sendRequest(z.unknown(), (signal) =>
        api.POST('/devices', { body: { ...registration, installId }, signal }),
      ),
    fetchAlerts: () =>
      sendRequest(z.array(priceAlertSchema), (signal) =>
        api.GET('/alerts', { params: { header }, signal }),
      ),
    saveAlert: ({ id, symbol, direction, target, revision, referenceQuote }) =>
      sendRequest(priceAlertSchema, (signal) =>
        api.PUT('/alerts/{id}', {
          params: { header, path: { id } },
          body: { symbol, direction, target, revision, referenceQuote },
          signal,
        }),
      ),
    deleteAlert: (id) =>
      sendRequest(z.unknown(), (signal) =>
        api.DELETE('/alerts/{id}', { params: { header, path: { id } }, signal }),
      ),
    fetchNotifications: () =>
      sendRequest(z.array(notificationSchema), (signal) =>
        api.GET('/notifications', { params: { header }, signal }),
      ),
    acknowledgeNotification: (id) =>
      sendRequest(z.unknown(), (signal) =>
        api.DELETE('/notifications/{id}', { params: { header, path: { id } }, signal }),
      ),
  };
}
