import { generateKeyPairSync } from 'node:crypto';
import type { ClientIdentity } from '@armrest/mobile/src/platform/network.types';
import type { Keychain } from '@armrest/mobile/src/platform/storage.types';
import {
  createClientIdentity,
  saveClientIdentity,
} from '@armrest/mobile/src/services/tv/googleTv/clientIdentity';
import { pki } from 'node-forge';

const identitiesByOwner = new Map<string, ClientIdentity>();

function generateTlsIdentity(): ClientIdentity {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs1', format: 'pem' },
  });
  return createClientIdentity({
    publicKey: pki.publicKeyFromPem(publicKey),
    privateKey: pki.privateKeyFromPem(privateKey),
  });
}

/** A self-signed identity that is generated natively, once per process. */
export function getTlsIdentity(owner: 'tv' | 'phone'): ClientIdentity {
  const identity = identitiesByOwner.get(owner) ?? generateTlsIdentity();
  identitiesByOwner.set(owner, identity);
  return identity;
}

/** Stores a client identity, so that pairing skips the app's slow key generation in JavaScript. */
export function seedGoogleTvIdentity(keychain: Keychain): Promise<void> {
  return saveClientIdentity(keychain, getTlsIdentity('phone'));
}
