import type { WatchlistCollection } from '@/lib/watchlists/watchlist';

import { mergeCollections } from './mergeCollections';
import { decodeCollection, getRemoteChanges } from './remoteRecords';
import type { SyncStore } from './SyncStore';

/** The device's side of a sync. */
export interface LocalReplica {
  deviceId: string;
  /** Whether this device has written to a remote store before. */
  hasUploaded: boolean;
  getCollection: () => WatchlistCollection;
  setCollection: (collection: WatchlistCollection) => void;
}

/**
 * Merges the remote lists into the device's and uploads the result. A device leaves a marker in
 * the store; a store without it belongs to another account, and a device with lists exchanges
 * nothing with it.
 */
export async function syncCollection(
  store: SyncStore,
  replica: LocalReplica,
): Promise<'synced' | 'accountChanged'> {
  const items = await store.read();
  const markerKey = `device/${replica.deviceId}`;
  const hasMarker = markerKey in items;
  // Read after the await, so that an edit made during it is part of the merge.
  const collection = replica.getCollection();
  // iCloud discards what a new install writes before its first download, including the marker.
  const hasListsToUpload = collection.watchlists.length > 0;
  if (replica.hasUploaded && !hasMarker && hasListsToUpload) return 'accountChanged';

  const merged = mergeCollections(collection, decodeCollection(items));
  if (JSON.stringify(merged) !== JSON.stringify(collection)) replica.setCollection(merged);

  const changes = { ...(!hasMarker && { [markerKey]: '1' }), ...getRemoteChanges(items, merged) };
  if (Object.keys(changes).length > 0) await store.write(changes);
  return 'synced';
}
