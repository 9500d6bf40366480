import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { create } from 'zustand';

import { syncCollection } from '@/lib/sync/syncCollection';
import type { SyncStore } from '@/lib/sync/SyncStore';

import { createPersistedStore } from './createPersistedStore';
import { useWatchlists } from './watchlists';

export const useSyncSettings = createPersistedStore({
  name: 'sync',
  version: 1,
  /** `deviceId` names this device's marker in the remote store. It is null until the first upload. */
  schema: z.object({ isOn: z.boolean(), deviceId: z.string().nullable() }),
  initialState: { isOn: true, deviceId: null },
});

export const useSyncStatus = create<'syncing' | 'synced' | 'unreachable' | 'accountChanged'>(
  () => 'syncing',
);

export function setSyncOn(isOn: boolean): void {
  useSyncSettings.setState({ isOn });
}

/** Lets the next sync upload to the account that is signed in now. */
export function acceptCurrentAccount(): void {
  useSyncSettings.setState({ deviceId: null });
}

async function runSync(syncStore: SyncStore): Promise<void> {
  const { isOn, deviceId: storedDeviceId } = useSyncSettings.getState();
  if (!isOn) return;
  const deviceId = storedDeviceId ?? randomUUID();
  try {
    const status = await syncCollection(syncStore, {
      deviceId,
      hasUploaded: storedDeviceId !== null,
      getCollection: useWatchlists.getState,
      setCollection: useWatchlists.setState,
    });
    if (storedDeviceId === null) useSyncSettings.setState({ deviceId });
    useSyncStatus.setState(status);
  } catch {
    useSyncStatus.setState('unreachable');
  }
}

let lastSync = Promise.resolve();

/** Syncs after every earlier call has finished. Never rejects. */
export function syncWatchlists(syncStore: SyncStore): Promise<void> {
  lastSync = lastSync.then(() => runSync(syncStore));
  return lastSync;
}
