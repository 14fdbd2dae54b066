import { generateKeyPairSync } from 'node:crypto';
import { getEnvironmentData, setEnvironmentData } from 'node:worker_threads';
import type { ClientIdentity } from '@armrest/mobile/src/platform/network.types';
import type { Keychain } from '@armrest/mobile/src/platform/storage.types';
import {
  createClientIdentity,
  saveClientIdentity,
} from '@armrest/mobile/src/services/tv/googleTv/clientIdentity';

function generateTlsIdentity(): ClientIdentity {
  const { privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs1', format: 'pem' },
  });
  return createClientIdentity(privateKey);
}

/** A self-signed identity that is generated natively, once per process. */
export function getTlsIdentity(owner: 'tv' | 'otherTv' | 'phone'): ClientIdentity {
  const key = `tvTlsIdentity.${owner}`;
  // Jest loads this module again for each suite, but keeps the process's environment data.
  const json = (getEnvironmentData(key) as string) || JSON.stringify(generateTlsIdentity());
  setEnvironmentData(key, json);
  return JSON.parse(json) as ClientIdentity;
}

/** Stores a client identity, so that pairing generates no key. */
export function seedGoogleTvIdentity(keychain: Keychain): Promise<void> {
  return saveClientIdentity(keychain, getTlsIdentity('phone'));
}
