import type { RemoteItems } from '@/lib/sync/remoteRecords';
import type { SyncStore } from '@/lib/sync/SyncStore';

export interface FakeSyncStore extends SyncStore {
  items: RemoteItems;
  isReachable: boolean;
  /** Replaces the items, as another device or a change of account does. */
  replaceItems: (items: RemoteItems) => void;
}

export function createFakeSyncStore(items: RemoteItems = {}): FakeSyncStore {
  const listeners = new Set<() => void>();

  async function connect(): Promise<void> {
    await Promise.resolve();
    if (!store.isReachable) throw new Error('The sync store is unreachable');
  }

  const store: FakeSyncStore = {
    items,
    isReachable: true,
    read: async () => {
      await connect();
      return { ...store.items };
    },
    write: async (changes) => {
      await connect();
      const entries = Object.entries({ ...store.items, ...changes });
      store.items = Object.fromEntries(
        entries.filter((entry): entry is [string, string] => entry[1] !== null),
      );
    },
    onChange: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    replaceItems: (nextItems) => {
      store.items = nextItems;
      listeners.forEach((listener) => listener());
    },
  };
  return store;
}
