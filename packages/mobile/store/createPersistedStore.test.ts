import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { writeCacheEntry } from '@/lib/storage/cache';

import { createPersistedStore, useSaveFailureCount } from './createPersistedStore';

const RECORD_KEY = 'record/counter';

async function loadCounterStore(recover?: () => { count: number }) {
  const schema = z.object({ count: z.number() });
  const store = createPersistedStore({
    name: 'counter',
    version: 1,
    schema,
    initialState: { count: 0 },
    recover,
  });
  await store.load();
  return store;
}

async function saveCount(count: number) {
  const store = await loadCounterStore();
  store.setState({ count });
  await store.flush();
}

async function readQuarantinedValues() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('quarantine/'));
  return (await AsyncStorage.multiGet(keys)).map(([, value]) => value);
}

it('loads the state that an earlier launch saved', async () => {
  await saveCount(3);
  expect((await loadCounterStore()).getState()).toEqual({ count: 3 });
});

describe.each([
  ['is truncated', '{"version":1,"state":{"cou'],
  ['does not match the schema', '{"version":1,"state":{"count":"3"}}'],
  ['has an unknown version', '{"version":2,"state":{"count":3}}'],
])('a record that %s', (_, text) => {
  beforeEach(() => AsyncStorage.setItem(RECORD_KEY, text));

  it('loads as the initial state', async () => {
    expect((await loadCounterStore()).getState()).toEqual({ count: 0 });
  });

  it('stays in quarantine after a later save', async () => {
    await saveCount(1);
    expect(await readQuarantinedValues()).toEqual([text]);
  });
});

it('keeps the recovered part of an invalid record for the next launch', async () => {
  await AsyncStorage.setItem(RECORD_KEY, '{"version":1,"state":{"count":"3"}}');
  await loadCounterStore(() => ({ count: 3 }));
  expect((await loadCounterStore()).getState()).toEqual({ count: 3 });
});

it('does not overwrite a record that the storage failed to read', async () => {
  await saveCount(3);
  jest.spyOn(AsyncStorage, 'getItem').mockRejectedValueOnce(new Error('Read failed'));
  await saveCount(9);
  expect((await loadCounterStore()).getState()).toEqual({ count: 3 });
});

it('drops the cache to save a record when the storage is full', async () => {
  await writeCacheEntry('markets', 1, () => []);
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('Disk is full'));
  await saveCount(3);
  expect(await AsyncStorage.getAllKeys()).toEqual([RECORD_KEY]);
});

it('reports a change that could not be saved', async () => {
  const error = new Error('Disk is full');
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  await saveCount(3);
  expect(useSaveFailureCount.getState()).toBe(1);
});
