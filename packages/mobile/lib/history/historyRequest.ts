import { z } from 'zod';

import { type ApiClient, sendRequest } from '@/lib/api/client';

import type { History } from './types';

const date = z.iso.date();
const indexLevel = z.number().positive();

const drawdownSchema = z.object({
  peakDate: date,
  peakClose: indexLevel,
  troughDate: date,
  troughClose: indexLevel,
  drawdownPct: z.number(),
  recoveryDate: date.nullable(),
  recoveryClose: indexLevel.nullable(),
});

export const historySchema = z.object({
  years: z
    .array(z.object({ year: z.int(), returnPct: z.number(), isApproximate: z.boolean() }))
    .min(1),
  bearMarkets: z.array(drawdownSchema),
  drawdowns: z.array(drawdownSchema),
  closes: z
    .object({
      dates: z.array(date).min(1),
      values: z.array(indexLevel),
      monthlyAverageCount: z.int(),
    })
    .refine(({ dates, values }) => dates.length === values.length),
}) satisfies z.ZodType<History>;

export function fetchHistory(api: ApiClient): Promise<History> {
  return sendRequest(historySchema, (signal) => api.GET('/history', { signal }));
}
