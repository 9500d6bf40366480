import { setItemAsync } from 'expo-secure-store';

import { phoneSecureStorage } from './phoneSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

it('stores a value so that a background task can read it after the first unlock', async () => {
  await phoneSecureStorage.setItem('key', 'value');
  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlock',
  });
});
