import { z } from 'zod';

import type { ApiSchemas } from '@/lib/api/types';
import { MARKET_IDS } from '@/lib/market/constants';

export type AppNotification = ApiSchemas['Notification'];

/** Validates the data of a system notification, which may come from any sender or app version. */
export const notificationSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  symbol: z.string().nullable(),
  marketId: z.enum(MARKET_IDS).nullable(),
}) satisfies z.ZodType<AppNotification>;
