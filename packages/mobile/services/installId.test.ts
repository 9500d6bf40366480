import { createFakeSecureStorage } from '@/test/fakes/createFakeSecureStorage';

import { getInstallId } from './installId';

it('stores one id for concurrent first calls', async () => {
  const storage = createFakeSecureStorage();
  const installIds = await Promise.all([getInstallId(storage), getInstallId(storage)]);
  const storedId = await storage.getItem('installId');
  expect(storedId).toHaveLength(36);
  expect(installIds).toEqual([storedId, storedId]);
});

it('keeps the stored id when the storage is locked at first', async () => {
  const storage = createFakeSecureStorage({ installId: 'stored-id' });
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('The keychain is locked'));
  await expect(getInstallId(storage)).rejects.toThrow('locked');
  await expect(getInstallId(storage)).resolves.toBe('stored-id');
});
