import type { Keychain } from '../../platform/storage.types';

const PROBE_KEY = 'availability-probe';

/** The keychain as a whole fails, as it does on an iPhone before its first unlock. */
export class KeychainUnavailableError extends Error {
  override readonly name = 'KeychainUnavailableError';
}

async function assertKeychainIsAvailable(keychain: Keychain): Promise<void> {
  try {
    await keychain.setSecret(PROBE_KEY, PROBE_KEY);
    await keychain.getSecret(PROBE_KEY);
    await keychain.deleteSecret(PROBE_KEY);
  } catch (cause) {
    throw new KeychainUnavailableError(`Keychain is unavailable: cause=${String(cause)}`, {
      cause,
    });
  }
}

/**
 * Resolves to null when the item of `key` is missing or cannot be decrypted. Rejects with a
 * `KeychainUnavailableError` when no item can be read.
 */
export async function readSecret(keychain: Keychain, key: string): Promise<string | null> {
  try {
    return await keychain.getSecret(key);
  } catch {
    await assertKeychainIsAvailable(keychain);
    // The keychain can have become available after the first read.
    return keychain.getSecret(key).catch(() => null);
  }
}
