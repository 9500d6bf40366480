import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { readRecord, type RecordFormat, writeRecord } from '@/lib/storage/records';

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Replaces the state with the stored record, or with the initial state. Never rejects. */
  load: () => Promise<void>;
  /** Resolves when every change so far has been written, or its write has failed. */
  flush: () => Promise<void>;
};

/** Counts changes that could not be stored, so that the app can report each one. */
export const useSaveFailureCount = create<number>(() => 0);

function reportSaveFailure(): void {
  useSaveFailureCount.setState((count) => count + 1);
}

/** The state holds data only. Actions are functions beside the store that call `setState`. */
export function createPersistedStore<State extends object>(
  options: RecordFormat<State> & { initialState: State },
): PersistedStore<State> {
  const store = create<State>(() => options.initialState);
  // A record that was not read is never written, so nothing overwrites what it holds.
  let status: 'loading' | 'writable' | 'unreadable' = 'loading';
  let lastWrite = Promise.resolve();

  store.subscribe((state) => {
    if (status === 'unreadable') reportSaveFailure();
    if (status !== 'writable') return;
    lastWrite = lastWrite.then(() => writeRecord(options, state)).catch(reportSaveFailure);
  });

  async function load(): Promise<void> {
    status = 'loading';
    await lastWrite;
    try {
      store.setState((await readRecord(options)) ?? options.initialState, true);
      status = 'writable';
    } catch {
      store.setState(options.initialState, true);
      status = 'unreadable';
    }
  }

  return Object.assign(store, { load, flush: () => lastWrite });
}
