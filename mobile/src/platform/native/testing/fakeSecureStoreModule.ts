export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const keychainItems = new Map<string, { value: string; keychainAccessible?: number }>();

expo.modules.ExpoSecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  getValueWithKeyAsync: (key: string) => Promise.resolve(keychainItems.get(key)?.value ?? null),
  setValueWithKeyAsync(value: string, key: string, options: { keychainAccessible?: number }) {
    keychainItems.set(key, { value, ...options });
    return Promise.resolve(true);
  },
  deleteValueWithKeyAsync(key: string) {
    keychainItems.delete(key);
    return Promise.resolve();
  },
};
