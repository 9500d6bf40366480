import type { ApiClient } from '@/lib/api/client';
import { fetchMarketReturns, fetchMarketSnapshots } from '@/lib/api/marketRequests';
import { marketReturnsSchema } from '@/lib/api/responseSchemas';
import type { MarketId } from '@/lib/api/types';
import { type CachedValue, readCacheEntry, writeCacheEntry } from '@/lib/storage/cache';

import { snapshotTableSchema, toSnapshotTable } from './snapshotTable';
import type { MarketData } from './types';

/** Market caps and ratios drift with prices, so even unchanged members are fetched again. */
const MAX_SECURITIES_AGE_MS = 30 * 60_000;

export interface LoadedMarketData extends MarketData {
  securitiesFetchedAt: number;
}

function isAligned({ securities, returns }: MarketData): boolean {
  return (
    securities.length === returns.symbols.length &&
    securities.every(({ symbol }, index) => symbol === returns.symbols[index])
  );
}

async function fetchSecuritiesAndReturns(
  api: ApiClient,
  marketId: MarketId,
): Promise<LoadedMarketData> {
  const [securities, returns] = await Promise.all([
    fetchMarketSnapshots(api, marketId),
    fetchMarketReturns(api, marketId),
  ]);
  return { securities, returns, securitiesFetchedAt: Date.now() };
}

/** Fetches only the returns when the securities of `reusableData` are still current. */
export async function fetchMarketData(
  api: ApiClient,
  marketId: MarketId,
  reusableData?: LoadedMarketData,
  maxSecuritiesAgeMs = MAX_SECURITIES_AGE_MS,
): Promise<LoadedMarketData> {
  if (reusableData && Date.now() - reusableData.securitiesFetchedAt < maxSecuritiesAgeMs) {
    const returns = await fetchMarketReturns(api, marketId);
    if (returns.membersVersion === reusableData.returns.membersVersion) {
      return { ...reusableData, returns };
    }
  }
  let data = await fetchSecuritiesAndReturns(api, marketId);
  // The members can change between the two responses.
  if (!isAligned(data)) data = await fetchSecuritiesAndReturns(api, marketId);
  if (!isAligned(data))
    throw new Error(`The snapshots and returns of ${marketId} list different symbols`);
  return data;
}

export async function cacheMarketData(marketId: MarketId, data: LoadedMarketData): Promise<void> {
  await Promise.all([
    writeCacheEntry(`securities/${marketId}`, data.securitiesFetchedAt, () =>
      toSnapshotTable(data.securities),
    ),
    writeCacheEntry(`returns/${marketId}`, Date.now(), () => data.returns),
  ]);
}

export async function readCachedMarketData(
  marketId: MarketId,
): Promise<CachedValue<LoadedMarketData> | undefined> {
  const [securities, returns] = await Promise.all([
    readCacheEntry(`securities/${marketId}`, snapshotTableSchema),
    readCacheEntry(`returns/${marketId}`, marketReturnsSchema),
  ]);
  if (!securities || !returns) return undefined;
  const data = {
    securities: securities.value,
    returns: returns.value,
    securitiesFetchedAt: securities.savedAt,
  };
  return isAligned(data) ? { value: data, savedAt: returns.savedAt } : undefined;
}
