import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { parseJson } from './parseJson';

// AsyncStorage on Android reads values of up to 2 MB and holds 6 MB, shared with the user's records.
export const CACHE_BUDGET_BYTES = 4_000_000;
/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk is under 1 MB. */
const CHUNK_LENGTH = 300_000;
const MAX_ENTRY_COUNT = 300;
const KEY_PREFIX = 'cache/v1/';
const INDEX_KEY = `${KEY_PREFIX}index`;

const entrySchema = z.object({
  key: z.string(),
  savedAt: z.number(),
  byteCount: z.number(),
  chunkCount: z
    .int()
    .min(0)
    .max(CACHE_BUDGET_BYTES / CHUNK_LENGTH + 1),
});
type Entry = z.infer<typeof entrySchema>;

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs operations one at a time, because each reads and rewrites the index. */
function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => undefined);
  return result;
}

/** Returns the entries, most recently written first. */
async function readIndex(): Promise<Entry[]> {
  const text = await AsyncStorage.getItem(INDEX_KEY);
  return z
    .array(entrySchema)
    .catch([])
    .parse(parseJson(text ?? '[]'));
}

/** `savedAt` is part of each key, so an interrupted write cannot mix chunks of two versions. */
function getChunkKeys({ key, savedAt, chunkCount }: Entry): string[] {
  return Array.from(
    { length: chunkCount },
    (_, index) => `${KEY_PREFIX}${key}/${savedAt}/${index}`,
  );
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const splitsSurrogatePair = (text.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH + (splitsSurrogatePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function selectEntriesWithinBudget(entries: Entry[]): Entry[] {
  let totalBytes = 0;
  return entries
    .slice(0, MAX_ENTRY_COUNT)
    .filter((entry) => (totalBytes += entry.byteCount) <= CACHE_BUDGET_BYTES);
}

async function removeKeysExcept(retainedKeys: string[]): Promise<void> {
  const retained = new Set(retainedKeys);
  const keys = await AsyncStorage.getAllKeys();
  const removedKeys = keys.filter((key) => key.startsWith(KEY_PREFIX) && !retained.has(key));
  if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
}

export interface CachedValue<Value> {
  value: Value;
  savedAt: number;
}

/** Returns undefined when the entry is missing, unreadable or does not match `schema`. */
export function readCacheEntry<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<CachedValue<Value> | undefined> {
  return enqueueOperation(async () => {
    const entry = (await readIndex()).find((candidate) => candidate.key === key);
    if (!entry) return undefined;
    const chunks = await AsyncStorage.multiGet(getChunkKeys(entry));
    const value = schema.parse(JSON.parse(chunks.map(([, chunk]) => chunk).join('')));
    return { value, savedAt: entry.savedAt };
  }).catch(() => undefined);
}

/**
 * Stores the result of `getValue` and evicts the oldest entries beyond the budget. An entry that is
 * already stored with this `savedAt` only becomes the newest. A failed write is a later cache miss.
 */
export function writeCacheEntry(
  key: string,
  savedAt: number,
  getValue: () => unknown,
): Promise<void> {
  return enqueueOperation(async () => {
    const index = await readIndex();
    let entry = index.find((candidate) => candidate.key === key && candidate.savedAt === savedAt);
    let newChunks: [string, string][] = [];
    if (!entry) {
      const text = JSON.stringify(getValue());
      const chunks = splitIntoChunks(text);
      const byteCount = new TextEncoder().encode(text).length;
      if (byteCount > CACHE_BUDGET_BYTES) return;
      entry = { key, savedAt, byteCount, chunkCount: chunks.length };
      newChunks = getChunkKeys(entry).map((chunkKey, chunkIndex) => [
        chunkKey,
        chunks[chunkIndex] ?? '',
      ]);
    }
    const entries = selectEntriesWithinBudget([
      entry,
      ...index.filter((other) => other.key !== key),
    ]);
    await AsyncStorage.multiSet([...newChunks, [INDEX_KEY, JSON.stringify(entries)]]);
    await removeKeysExcept([INDEX_KEY, ...entries.flatMap(getChunkKeys)]);
  }).catch(() => undefined);
}

export function clearCache(): Promise<void> {
  return enqueueOperation(() => removeKeysExcept([]));
}
