import * as SecureStore from 'expo-secure-store';
import type { Keychain } from '../storage.types';

const ITEM_OPTIONS: SecureStore.SecureStoreOptions = {
  // A token identifies one phone, so a backup must not restore it onto another. "After first
  // unlock" keeps a read from failing when the screen locks during a request.
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const keychain: Keychain = {
  getSecret: (key) => SecureStore.getItemAsync(key, ITEM_OPTIONS),
  setSecret: (key, value) => SecureStore.setItemAsync(key, value, ITEM_OPTIONS),
  deleteSecret: (key) => SecureStore.deleteItemAsync(key, ITEM_OPTIONS),
};
