import { generateKeyPairSync } from 'node:crypto';
import type { ClientIdentity } from '@armrest/mobile/src/platform/network.types';
import type { Keychain } from '@armrest/mobile/src/platform/storage.types';
import {
  createClientIdentity,
  saveClientIdentity,
} from '@armrest/mobile/src/services/tv/googleTv/clientIdentity';

const identitiesByOwner = new Map<string, ClientIdentity>();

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
  const identity = identitiesByOwner.get(owner) ?? generateTlsIdentity();
  identitiesByOwner.set(owner, identity);
  return identity;
}

/** Stores a client identity, so that pairing generates no key. */
export function seedGoogleTvIdentity(keychain: Keychain): Promise<void> {
  return saveClientIdentity(keychain, getTlsIdentity('phone'));
}
