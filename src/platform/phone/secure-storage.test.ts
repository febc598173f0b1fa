import * as SecureStore from 'expo-secure-store';

import { phoneSecureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores an entry that stays on the device and is readable while it is locked', async () => {
  await phoneSecureStorage.setItem('mail.1', 'password');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('mail.1', 'password', {
    keychainAccessible: 'after-first-unlock-this-device-only',
  });
});

it('does not report a storage failure as a missing entry', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Keychain unavailable'));

  await expect(phoneSecureStorage.getItem('mail.1')).rejects.toThrow('Keychain unavailable');
});
