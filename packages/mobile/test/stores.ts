import type { StateCreator, StoreApi } from 'zustand/vanilla';

const { createStore } = jest.requireActual<typeof import('zustand/vanilla')>('zustand/vanilla');
const stores = new Set<StoreApi<unknown>>();

/** Replaces zustand's `createStore` in tests, so that every store can be reset. */
export function createTrackedStore(initializer?: StateCreator<unknown>): unknown {
  if (!initializer) return createTrackedStore;
  const store = createStore(initializer);
  stores.add(store);
  return store;
}

export function resetStores(): void {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
