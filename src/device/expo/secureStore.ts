import * as ExpoSecureStore from 'expo-secure-store';

import type { SecureStore } from '../secureStore';

// The default accessibility throws while an iPhone is locked, which is when background sync runs.
const KEYCHAIN_OPTIONS = {
  keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const expoSecureStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  deleteItem: (key) => ExpoSecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
