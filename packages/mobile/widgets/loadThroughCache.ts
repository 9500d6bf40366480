import { REFRESH_INTERVAL_MS } from '@/lib/market/freshness';
import type { CachedValue } from '@/lib/storage/cache';

export type LoadPolicy = 'cacheOnly' | 'refresh';

interface Resource<Value> {
  /** Concurrent refreshes of one key share a request. */
  key: string;
  read: () => Promise<CachedValue<Value> | undefined>;
  /** Returns false for a cached value that must be refreshed whatever its age. */
  isComplete?: (cachedValue: Value) => boolean;
  fetch: (cachedValue: Value | undefined) => Promise<Value>;
  write: (value: Value) => Promise<void>;
}

const refreshesByKey = new Map<string, Promise<unknown>>();

async function refreshResource<Value>(
  resource: Resource<Value>,
): Promise<CachedValue<Value> | undefined> {
  const cached = await resource.read();
  const isRecent = cached && Math.abs(Date.now() - cached.savedAt) < REFRESH_INTERVAL_MS;
  if (isRecent && (resource.isComplete?.(cached.value) ?? true)) return cached;
  try {
    const value = await resource.fetch(cached?.value);
    await resource.write(value);
    return { value, savedAt: Date.now() };
  } catch {
    return cached;
  }
}

/** Returns the cached value while it is under a minute old, and after a failed request. */
export function loadThroughCache<Value>(
  resource: Resource<Value>,
  policy: LoadPolicy,
): Promise<CachedValue<Value> | undefined> {
  if (policy === 'cacheOnly') return resource.read();
  const refresh =
    refreshesByKey.get(resource.key) ??
    refreshResource(resource).finally(() => refreshesByKey.delete(resource.key));
  refreshesByKey.set(resource.key, refresh);
  return refresh as Promise<CachedValue<Value> | undefined>;
}
