import type { RemoteChanges, RemoteItems } from './remoteRecords';

/** A key-value store that the user's devices share. `read` and `write` reject when it is unreachable. */
export interface SyncStore {
  read: () => Promise<RemoteItems>;
  /** Applies `changes` in the order of their keys. */
  write: (changes: RemoteChanges) => Promise<void>;
  /** Calls `listener` when another device or account changes the store. Returns its clean-up function. */
  onChange: (listener: () => void) => () => void;
}
