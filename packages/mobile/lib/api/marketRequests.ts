import { z } from 'zod';

import { type ApiClient, sendRequest } from './client';
import {
  marketReturnsSchema,
  marketSchema,
  moversSchema,
  priceSeriesListSchema,
  snapshotListSchema,
} from './responseSchemas';
import type {
  Market,
  MarketId,
  MarketReturns,
  Movers,
  PriceSeries,
  Snapshot,
  TimeFrame,
} from './types';

export function fetchMarkets(api: ApiClient): Promise<Market[]> {
  return sendRequest(z.array(marketSchema), (signal) => api.GET('/markets', { signal }));
}

export function fetchMarketSnapshots(api: ApiClient, marketId: MarketId): Promise<Snapshot[]> {
  return sendRequest(snapshotListSchema, (signal) =>
    api.GET('/markets/{id}/snapshots', {
      params: { path: { id: marketId }, query: { frame: '1D' } },
      signal,
    }),
  );
}

export function fetchMarketReturns(api: ApiClient, marketId: MarketId): Promise<MarketReturns> {
  return sendRequest(marketReturnsSchema, (signal) =>
    api.GET('/markets/{id}/returns', { params: { path: { id: marketId } }, signal }),
  );
}

export function fetchMovers(api: ApiClient, marketId: MarketId, frame: TimeFrame): Promise<Movers> {
  return sendRequest(moversSchema, (signal) =>
    api.GET('/markets/{id}/movers', {
      params: { path: { id: marketId }, query: { frame } },
      signal,
    }),
  );
}

/** Takes at most 300 symbols. The result leaves out those that the server does not know. */
export function fetchSnapshots(
  api: ApiClient,
  symbols: readonly string[],
  frame: TimeFrame,
): Promise<Snapshot[]> {
  return sendRequest(snapshotListSchema, (signal) =>
    api.GET('/snapshots', { params: { query: { symbols: symbols.join(','), frame } }, signal }),
  );
}

/** Takes at most 50 symbols. */
export function fetchPriceSeries(
  api: ApiClient,
  symbols: readonly string[],
  frame: TimeFrame,
): Promise<PriceSeries[]> {
  return sendRequest(priceSeriesListSchema, (signal) =>
    api.GET('/prices', { params: { query: { symbols: symbols.join(','), frame } }, signal }),
  );
}

export function searchSecurities(api: ApiClient, query: string): Promise<Snapshot[]> {
  return sendRequest(snapshotListSchema, (signal) =>
    api.GET('/securities', { params: { query: { query } }, signal }),
  );
}
