import type { components } from './schema';

export type ApiSchemas = components['schemas'];

export type Market = ApiSchemas['Market'];
export type MarketId = ApiSchemas['MarketId'];
export type MarketReturns = ApiSchemas['MarketReturns'];
export type Movers = ApiSchemas['Movers'];
export type PriceSeries = ApiSchemas['PriceSeries'];
export type SectorId = ApiSchemas['SectorId'];
export type Snapshot = ApiSchemas['Snapshot'];
export type TimeFrame = ApiSchemas['TimeFrame'];

export type MarketState = Pick<
  Market,
  'status' | 'nextStatusChangeAt' | 'updatedAt' | 'isStale' | 'isSimulated' | 'indexLevel'
>;
