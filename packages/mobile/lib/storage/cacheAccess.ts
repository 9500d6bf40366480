import type { z } from 'zod';

import { type CachedValue, readCacheEntry, writeCacheEntry } from './cache';

export interface CacheAccess<Data> {
  read: () => Promise<CachedValue<Data> | undefined>;
  write: (data: Data) => Promise<void>;
}

/** Stores a response whole, under its query key. */
export function createCacheAccess<Data>(
  queryKey: readonly string[],
  schema: z.ZodType<Data>,
): CacheAccess<Data> {
  const key = queryKey.join('/');
  return {
    read: () => readCacheEntry(key, schema),
    write: (data) => writeCacheEntry(key, Date.now(), () => data),
  };
}
