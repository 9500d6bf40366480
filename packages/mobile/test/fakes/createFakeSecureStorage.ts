import type { SecureStorage } from '@/services/SecureStorage';

export function createFakeSecureStorage(items: Record<string, string> = {}): SecureStorage {
  const values = new Map(Object.entries(items));
  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem(key, value) {
      values.set(key, value);
      return Promise.resolve();
    },
  };
}
