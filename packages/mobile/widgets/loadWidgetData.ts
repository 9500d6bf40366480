import { min } from 'd3-array';
import { z } from 'zod';

import type { ApiClient } from '@/lib/api/client';
import { fetchMarkets, fetchMovers, fetchSnapshots } from '@/lib/api/marketRequests';
import { marketSchema, moversSchema } from '@/lib/api/responseSchemas';
import type { Market, MarketState, Snapshot, TimeFrame } from '@/lib/api/types';
import { findHomeMarkets, getFreshness } from '@/lib/market/freshness';
import {
  cacheMarketData,
  fetchMarketData,
  readCachedMarketData,
} from '@/lib/market/loadMarketData';
import {
  cacheSnapshots,
  readCachedSnapshots,
  selectMarketSnapshots,
} from '@/lib/market/snapshotCache';
import type { CachedValue } from '@/lib/storage/cache';
import { createCacheAccess } from '@/lib/storage/cacheAccess';

import type { WidgetData } from './document/WidgetData';
import { type LoadPolicy, loadThroughCache } from './loadThroughCache';
import type { WidgetPreset } from './preset';

// Widgets share the app's cache entries, so neither fetches what the other has just fetched.

/** A background refresh fetches only the returns until the market caps are a day old. */
const MAX_SECURITIES_AGE_MS = 24 * 60 * 60_000;

export interface DataRequest {
  api: ApiClient;
  preset: WidgetPreset;
  /** The symbols of the preset's watchlist. */
  symbols: readonly string[];
  policy: LoadPolicy;
}

function summarizeStates(
  states: readonly MarketState[],
  fetchedAt: number,
): Pick<WidgetData, 'fetchedAt' | 'updatedAt' | 'isSimulated'> {
  return {
    fetchedAt,
    updatedAt: getFreshness(states, fetchedAt, Date.now()).updatedAt,
    isSimulated: states.some(({ isSimulated }) => isSimulated),
  };
}

async function loadMarkets({ api, policy }: DataRequest): Promise<Market[]> {
  const cache = createCacheAccess(['markets'], z.array(marketSchema));
  const resource = { key: 'markets', ...cache, fetch: () => fetchMarkets(api) };
  return (await loadThroughCache(resource, policy))?.value ?? [];
}

async function loadMarketMembers({ api, preset, policy }: DataRequest): Promise<WidgetData | null> {
  const { kind, marketId, timeFrame } = preset;
  const loaded = await loadThroughCache(
    {
      key: `market/${marketId}`,
      read: () => readCachedMarketData(marketId),
      fetch: (cached) => fetchMarketData(api, marketId, cached, MAX_SECURITIES_AGE_MS),
      write: (data) => cacheMarketData(marketId, data),
    },
    policy,
  );
  if (!loaded) return null;
  const { returns } = loaded.value;
  const isSector = kind === 'sectors';
  return {
    securities: selectMarketSnapshots(
      loaded.value,
      timeFrame,
      ({ sector }) => !isSector || sector === preset.sector,
    ),
    marketIds: [marketId],
    ...summarizeStates([returns], loaded.savedAt),
    index: isSector
      ? null
      : { level: returns.indexLevel, change: returns.indexChangePct[timeFrame] },
  };
}

async function loadRanking(request: DataRequest): Promise<WidgetData | null> {
  const { marketId, timeFrame, ranking } = request.preset;
  const queryKey = ['movers', marketId, timeFrame];
  const [loaded, markets] = await Promise.all([
    loadThroughCache(
      {
        key: queryKey.join('/'),
        ...createCacheAccess(queryKey, moversSchema),
        fetch: () => fetchMovers(request.api, marketId, timeFrame),
      },
      request.policy,
    ),
    loadMarkets(request),
  ]);
  if (!loaded) return null;
  const states = markets.filter(({ id }) => id === marketId);
  return {
    securities: loaded.value[ranking],
    marketIds: [marketId],
    ...summarizeStates(states, loaded.savedAt),
    index: null,
  };
}

/** A row that the response leaves out keeps its market cap and name, but not its old change. */
async function fetchWatchlistRows(
  { api, preset, symbols }: DataRequest,
  cachedRows: readonly Snapshot[],
): Promise<Snapshot[]> {
  const rows = await fetchSnapshots(api, symbols, preset.timeFrame);
  const returnedSymbols = new Set(rows.map(({ symbol }) => symbol));
  const missingRows = cachedRows.filter(({ symbol }) => !returnedSymbols.has(symbol));
  return [...rows, ...missingRows.map((row) => ({ ...row, changePct: null }))];
}

async function readWatchlistRows(
  symbols: readonly string[],
  timeFrame: TimeFrame,
): Promise<CachedValue<Snapshot[]> | undefined> {
  const symbolSet = new Set(symbols);
  const rows = (await readCachedSnapshots(timeFrame)).filter(({ value }) =>
    symbolSet.has(value.symbol),
  );
  const savedAt = min(rows, (row) => row.savedAt);
  return savedAt === undefined ? undefined : { value: rows.map(({ value }) => value), savedAt };
}

async function loadWatchlistMembers(request: DataRequest): Promise<WidgetData | null> {
  const { symbols, preset } = request;
  if (symbols.length === 0) return null;
  const [loaded, markets] = await Promise.all([
    loadThroughCache<Snapshot[]>(
      {
        key: `snapshots/${preset.timeFrame}/${symbols.join(',')}`,
        read: () => readWatchlistRows(symbols, preset.timeFrame),
        isComplete: (rows) => rows.length === symbols.length,
        fetch: (cachedRows = []) => fetchWatchlistRows(request, cachedRows),
        write: (rows) => cacheSnapshots(preset.timeFrame, rows),
      },
      request.policy,
    ),
    loadMarkets(request),
  ]);
  if (!loaded) return null;
  const homeMarkets = findHomeMarkets(loaded.value, markets);
  return {
    securities: loaded.value,
    marketIds: homeMarkets.map(({ id }) => id),
    ...summarizeStates(homeMarkets, loaded.savedAt),
    index: null,
  };
}

/** Never rejects. Returns null when the request fails and nothing is cached. */
export function loadWidgetData(request: DataRequest): Promise<WidgetData | null> {
  switch (request.preset.kind) {
    case 'marketMap':
    case 'sectors':
      return loadMarketMembers(request);
    case 'watchlist':
      return loadWatchlistMembers(request);
    case 'movers':
      return loadRanking(request);
  }
}
