/** Encrypted key-value storage. `getItem` rejects while the device has not been unlocked. */
export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}
