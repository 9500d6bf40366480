import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { CACHE_BUDGET_BYTES, readCacheEntry, writeCacheEntry } from './cache';

const THIRD_OF_BUDGET = 'x'.repeat(CACHE_BUDGET_BYTES / 3 - 10);

async function readText(key: string) {
  return (await readCacheEntry(key, z.string()))?.value;
}

async function readStoredValues() {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return pairs.map(([, value]) => value ?? '');
}

async function writeLargeEntries(keys: string[]) {
  for (const key of keys) await writeCacheEntry(key, 1, () => THIRD_OF_BUDGET);
}

it('returns a value with the time of its write', async () => {
  await writeCacheEntry('key', 123, () => 'value');
  expect(await readCacheEntry('key', z.string())).toEqual({ value: 'value', savedAt: 123 });
});

it('stores no value of 1 MB or more', async () => {
  await writeCacheEntry('key', 1, () => '株'.repeat(1_000_000));
  const byteCounts = (await readStoredValues()).map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

it('does not split a surrogate pair between chunks', async () => {
  await writeCacheEntry('key', 1, () => '𠮷'.repeat(400_000));
  const storedValues = await readStoredValues();
  expect(storedValues.every((value) => Buffer.from(value).toString() === value)).toBe(true);
});

it('evicts the oldest entry beyond the budget', async () => {
  await writeLargeEntries(['first', 'second', 'third', 'fourth']);
  expect([await readText('first'), (await readText('second'))?.length]).toEqual([
    undefined,
    THIRD_OF_BUDGET.length,
  ]);
});

it('keeps an entry that was written again unchanged', async () => {
  await writeLargeEntries(['first', 'second', 'third', 'first', 'fourth']);
  expect(await readText('first')).toHaveLength(THIRD_OF_BUDGET.length);
});

it('never evicts a record of the user', async () => {
  await AsyncStorage.setItem('record/watchlists', 'lists');
  await writeLargeEntries(['first', 'second', 'third', 'fourth']);
  expect(await AsyncStorage.getItem('record/watchlists')).toBe('lists');
});

it('removes the chunks of a replaced value', async () => {
  await writeCacheEntry('key', 1, () => 'old');
  await writeCacheEntry('key', 2, () => 'new');
  expect(await readStoredValues()).not.toContain('"old"');
});

it('misses when a chunk is truncated', async () => {
  await writeCacheEntry('key', 1, () => 'value');
  await AsyncStorage.setItem('cache/v1/key/1/0', '"val');
  expect(await readText('key')).toBeUndefined();
});

it('works again after its index is corrupted', async () => {
  await AsyncStorage.setItem('cache/v1/index', '[{"key"');
  await writeCacheEntry('key', 1, () => 'value');
  expect(await readText('key')).toBe('value');
});

it('keeps the earlier value when the storage is full', async () => {
  await writeCacheEntry('key', 1, () => 'old');
  jest.spyOn(AsyncStorage, 'multiSet').mockRejectedValueOnce(new Error('Disk is full'));
  await writeCacheEntry('key', 2, () => 'new');
  expect(await readText('key')).toBe('old');
});
