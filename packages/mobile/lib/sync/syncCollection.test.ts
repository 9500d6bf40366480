import fc from 'fast-check';

import {
  addWatchlist,
  editWatchlist,
  removeWatchlist,
  reorderWatchlist,
} from '@/lib/watchlists/edits';
import { EMPTY_COLLECTION } from '@/lib/watchlists/watchlist';
import { createFakeSyncStore, type FakeSyncStore } from '@/test/fakes/createFakeSyncStore';
import { createTestCollection, createTestWatchlist } from '@/test/fakes/watchlistFixtures';

import { syncCollection } from './syncCollection';

const LIST_KEY = `list/${createTestWatchlist(0).id}`;

function createDevice(deviceId: string, collection = EMPTY_COLLECTION, hasUploaded = false) {
  const device = {
    collection,
    sync: (store: FakeSyncStore) =>
      syncCollection(store, {
        deviceId,
        hasUploaded,
        getCollection: () => device.collection,
        setCollection: (merged) => (device.collection = merged),
      }),
  };
  return device;
}

it('keeps a list whose remote record is damaged', async () => {
  const device = createDevice('phone', createTestCollection({}));
  await device.sync(createFakeSyncStore({ [LIST_KEY]: '{"vers' }));
  expect(device.collection).toEqual(createTestCollection({}));
});

it('quarantines a damaged remote record before it replaces it', async () => {
  const store = createFakeSyncStore({ [LIST_KEY]: '{"vers' });
  await createDevice('phone', createTestCollection({})).sync(store);
  expect(store.items[`quarantine/${LIST_KEY}`]).toBe('{"vers');
});

it('leaves a remote record of a newer format as it is', async () => {
  const store = createFakeSyncStore({ [LIST_KEY]: '{"version":2}' });
  await createDevice('phone', createTestCollection({})).sync(store);
  expect(store.items[LIST_KEY]).toBe('{"version":2}');
});

it('uploads nothing to the store of another account', async () => {
  const store = createFakeSyncStore();
  const status = await createDevice('phone', createTestCollection({}), true).sync(store);
  expect([status, store.items]).toEqual(['accountChanged', {}]);
});

it('downloads without asking when its marker is gone and it has no list', async () => {
  const store = createFakeSyncStore();
  await createDevice('tablet', createTestCollection({})).sync(store);
  const device = createDevice('phone', EMPTY_COLLECTION, true);
  await device.sync(store);
  expect(device.collection).toEqual(createTestCollection({}));
});

it('keeps an edit that is made while the store is being read', async () => {
  const device = createDevice('phone');
  const sync = device.sync(createFakeSyncStore());
  device.collection = createTestCollection({});
  await sync;
  expect(device.collection.watchlists).toHaveLength(1);
});

describe('three devices with random edits, outages and skewed clocks', () => {
  const stepsArbitrary = fc.array(
    fc.record({
      deviceIndex: fc.nat(2),
      listIndex: fc.nat(3),
      kind: fc.constantFrom(
        'create',
        'rename',
        'move',
        'delete',
        'sync',
        'syncAllAtOnce',
        'outage',
      ),
    }),
    { minLength: 10, maxLength: 60 },
  );
  const skewsArbitrary = fc.array(fc.integer({ min: -40, max: 40 }), {
    minLength: 3,
    maxLength: 3,
  });
  type Steps = typeof stepsArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  async function simulateDevices(steps: Steps, clockSkews: number[]) {
    const store = createFakeSyncStore();
    const devices = ['a', 'b', 'c'].map((deviceId) => createDevice(deviceId));
    const states = [];
    for (const [stepIndex, { deviceIndex, listIndex, kind }] of steps.entries()) {
      const device = devices[deviceIndex]!;
      const { collection } = device;
      const now = Date.parse('2026-01-01') + stepIndex + clockSkews[deviceIndex]!;
      const id = collection.watchlists[listIndex % collection.watchlists.length]?.id ?? '';
      if (kind === 'create')
        device.collection = addWatchlist(collection, createTestWatchlist(stepIndex), now);
      if (kind === 'rename')
        device.collection = editWatchlist(collection, id, () => ({ name: `${stepIndex}` }), now);
      if (kind === 'move') device.collection = reorderWatchlist(collection, id, stepIndex % 3, now);
      if (kind === 'delete') device.collection = removeWatchlist(collection, id, now);
      if (kind === 'outage') store.isReachable = !store.isReachable;
      if (kind === 'sync') await Promise.allSettled([device.sync(store)]);
      if (kind === 'syncAllAtOnce')
        await Promise.allSettled(devices.map(({ sync }) => sync(store)));
      states.push(device.collection);
    }
    store.isReachable = true;
    for (const device of [...devices, ...devices]) await device.sync(store);
    return { states, finalCollections: devices.map(({ collection }) => collection) };
  }

  function assertProperty(check: (result: Awaited<ReturnType<typeof simulateDevices>>) => void) {
    const property = fc.asyncProperty(stepsArbitrary, skewsArbitrary, async (steps, skews) =>
      check(await simulateDevices(steps, skews)),
    );
    return fc.assert(property, { seed: 20260304, numRuns: 200 });
  }

  it('end with the same lists', () =>
    assertProperty(({ finalCollections: [first, ...others] }) => {
      expect(others).toEqual([first, first]);
    }));

  it('keep exactly the lists whose last edit is later than their last deletion', () =>
    assertProperty(({ states, finalCollections: [first] }) => {
      const survivingIds = states
        .flatMap(({ watchlists }) => watchlists)
        .filter(({ id, updatedAt }) =>
          states.every(({ tombstones }) => (tombstones[id] ?? '') < updatedAt),
        )
        .map(({ id }) => id);
      expect(new Set(first?.watchlists.map(({ id }) => id))).toEqual(new Set(survivingIds));
    }));
});
