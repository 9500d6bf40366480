import { z } from 'zod';

import type { ApiSchemas } from '@/lib/api/types';

export type PriceAlert = ApiSchemas['PriceAlert'];
export type AlertDirection = PriceAlert['direction'];
export type AlertState = PriceAlert['state'];

/** The server enforces the same limit. */
export const MAX_ALERT_COUNT = 100;

const instant = z.iso.datetime({ offset: true });

export const priceAlertSchema = z.object({
  id: z.string(),
  symbol: z.string(),
  direction: z.enum(['above', 'below']),
  target: z.number(),
  currency: z.string().regex(/^[A-Za-z]{3}$/),
  state: z.enum(['active', 'triggered', 'disabled']),
  revision: z.int(),
  createdAt: instant,
  triggeredAt: instant.nullable(),
  triggeredPrice: z.number().nullable(),
}) satisfies z.ZodType<PriceAlert>;

/** The phone's copy of an alert. It has no `state`, which follows the current entitlement. */
export const storedAlertSchema = priceAlertSchema.omit({ state: true }).extend({
  uploadStatus: z.enum(['pending', 'uploaded', 'refused']),
  /** The price that the user saw while setting the target. It is kept until the upload. */
  referenceQuote: z.object({ price: z.number(), seenAt: instant }).nullable(),
});
export type StoredAlert = z.infer<typeof storedAlertSchema>;

export function getAlertState(alert: StoredAlert, canUseAlerts: boolean): AlertState {
  if (alert.triggeredAt !== null) return 'triggered';
  return canUseAlerts ? 'active' : 'disabled';
}
