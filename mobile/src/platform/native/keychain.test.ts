import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  keychainItems,
} from './testing/fakeSecureStoreModule';
import { keychain } from './keychain';

const KEY = 'box-token.3fa9_1';

beforeEach(() => keychainItems.clear());

test('returns a stored secret', async () => {
  await keychain.setSecret(KEY, 'token');

  expect(await keychain.getSecret(KEY)).toBe('token');
});

test('returns null for a deleted secret', async () => {
  await keychain.setSecret(KEY, 'token');
  await keychain.deleteSecret(KEY);

  expect(await keychain.getSecret(KEY)).toBeNull();
});

test('stores a secret for this device only', async () => {
  await keychain.setSecret(KEY, 'token');

  expect(keychainItems.get(KEY)?.keychainAccessible).toBe(AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
});
