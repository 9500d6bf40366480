import { z } from 'zod';

import { MARKET_IDS, SECTOR_IDS, TIME_FRAMES } from '@/lib/market/constants';

import type { Market, MarketReturns, Movers, PriceSeries, Snapshot } from './types';

const optionalNumber = z.number().nullable();
const instant = z.iso.datetime({ offset: true });
const timeFrame = z.enum(TIME_FRAMES);

/** Every refresh checks up to 66,000 numbers, and `z.array` would make that a visible pause. */
const numberColumn = z.custom<(number | null)[]>(
  (column) =>
    Array.isArray(column) && column.every((value) => value === null || Number.isFinite(value)),
  'Expected an array of numbers and nulls',
);

const knownTimeZones = new Set<string>();

/** Formatting a time in a zone that the device does not know throws. */
function isTimeZone(timeZone: string): boolean {
  try {
    if (!knownTimeZones.has(timeZone)) new Intl.DateTimeFormat('en', { timeZone });
    knownTimeZones.add(timeZone);
    return true;
  } catch {
    return false;
  }
}

const marketStateShape = {
  status: z.enum(['open', 'break', 'closed']),
  nextStatusChangeAt: instant,
  updatedAt: instant.nullable(),
  isStale: z.boolean(),
  isSimulated: z.boolean(),
  indexLevel: optionalNumber,
};

export const marketSchema = z.object({
  ...marketStateShape,
  id: z.enum(MARKET_IDS),
  name: z.string(),
  region: z.enum(['US', 'Intl', 'Global']),
  indexLevelChangePct: optionalNumber,
  constituents: z.array(z.string()),
}) satisfies z.ZodType<Market>;

export const snapshotSchema = z.object({
  symbol: z.string(),
  name: z.string(),
  shortName: z.string(),
  localName: z.string().nullable(),
  localLanguage: z.enum(['zh-Hans', 'zh-Hant', 'ja', 'ko']).nullable(),
  exchange: z.string(),
  marketIds: z.array(z.enum(MARKET_IDS)),
  sector: z.enum(SECTOR_IDS),
  industry: z.string().nullable(),
  marketCap: optionalNumber,
  marketCapUsd: optionalNumber,
  currency: z.string().regex(/^[A-Za-z]{3}$/),
  frame: timeFrame,
  changePct: optionalNumber,
  price: optionalNumber,
  pe: optionalNumber,
  peNtm: optionalNumber,
  ps: optionalNumber,
  pb: optionalNumber,
  divYield: optionalNumber,
  beta: optionalNumber,
  high52: optionalNumber,
  low52: optionalNumber,
  volume: optionalNumber,
  avgVolume30: optionalNumber,
  asOf: instant.nullable(),
}) satisfies z.ZodType<Snapshot>;

export const snapshotListSchema = z.array(snapshotSchema);

export const marketReturnsSchema = z
  .object({
    ...marketStateShape,
    membersVersion: z.string(),
    symbols: z.array(z.string()),
    prices: numberColumn,
    volumes: numberColumn,
    changePct: z.record(timeFrame, numberColumn),
    indexChangePct: z.record(timeFrame, optionalNumber),
  })
  .refine(
    ({ symbols, prices, volumes, changePct }) =>
      [prices, volumes, ...Object.values(changePct)].every(
        (values) => values.length === symbols.length,
      ),
    'Every array of MarketReturns must have the length of symbols',
  ) satisfies z.ZodType<MarketReturns>;

export const moversSchema = z.object({
  gainers: snapshotListSchema,
  losers: snapshotListSchema,
  mostActive: snapshotListSchema,
}) satisfies z.ZodType<Movers>;

export const priceSeriesListSchema = z.array(
  z
    .object({
      symbol: z.string(),
      frame: timeFrame,
      baseline: optionalNumber,
      timeZone: z.string().refine(isTimeZone, 'Unknown time zone'),
      isIntraday: z.boolean(),
      times: z.array(z.number().min(-1e10).max(1e10)),
      prices: z.array(z.number()),
    })
    .refine(
      ({ times, prices }) => times.length === prices.length,
      'times and prices differ in length',
    ),
) satisfies z.ZodType<PriceSeries[]>;
