import { randomUUID } from 'expo-crypto';

import type { SecureStorage } from './SecureStorage';

const STORAGE_KEY = 'installId';

const installIds = new WeakMap<SecureStorage, Promise<string>>();

async function readOrCreateInstallId(secureStorage: SecureStorage): Promise<string> {
  const storedId = await secureStorage.getItem(STORAGE_KEY);
  if (storedId !== null) return storedId;
  const installId = randomUUID();
  await secureStorage.setItem(STORAGE_KEY, installId);
  return installId;
}

/**
 * Returns the install's only credential, which must stay out of URLs and logs. Concurrent callers
 * share one read, and a failed read rejects instead of replacing the id.
 */
export function getInstallId(secureStorage: SecureStorage): Promise<string> {
  let installId = installIds.get(secureStorage);
  if (!installId) {
    installId = readOrCreateInstallId(secureStorage);
    installIds.set(secureStorage, installId);
    installId.catch(() => installIds.delete(secureStorage));
  }
  return installId;
}
