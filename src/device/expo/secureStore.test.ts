import { setItemAsync } from 'expo-secure-store';

import { expoSecureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

it('writes items that a locked iPhone can read and that no backup copies', async () => {
  await expoSecureStore.setItem('dewbook.session', '{}');
  expect(setItemAsync).toHaveBeenCalledWith('dewbook.session', '{}', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
