import { CloudKVStorage, CloudStorageProvider } from 'react-native-cloud-storage';

import type { SyncStore } from '@/lib/sync/SyncStore';

/** For iOS only. The system keeps a copy on the device and uploads it when it can. */
export function createICloudSyncStore(): SyncStore {
  const storage = new CloudKVStorage(CloudStorageProvider.ICloud);
  return {
    read: async () => {
      if (!(await storage.sync())) throw new Error('The iCloud key-value store is unavailable');
      return storage.getAllItems();
    },
    write: async (changes) => {
      for (const [key, value] of Object.entries(changes)) {
        await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
      }
    },
    onChange: (listener) => {
      storage.subscribeToExternalChanges(listener);
      return () => storage.unsubscribeFromExternalChanges(listener);
    },
  };
}
