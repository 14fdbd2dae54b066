import { createCallDeduplicator } from '@armrest/shared';
import dayjs from 'dayjs';
import { md, pki } from 'node-forge';
import type { ClientIdentity, RsaPublicKey } from '../../../platform/network.types';
import type { Keychain } from '../../../platform/storage.types';
import { readSecret } from '../../keychain/readSecret';
import type { TvPlatform } from '../tv.types';

// Two entries, because some iOS releases reject a keychain value above 2048 bytes.
const PRIVATE_KEY_REF = 'googleTv.privateKey';
const CERTIFICATE_REF = 'googleTv.certificate';

const MODULUS_BITS = 2048;
const COMMON_NAME = 'armrest';
const VALIDITY_YEARS = 10;
const ALT_NAME_TYPE_DNS = 2;

// A cancelled pairing still saves its identity, and a second one in parallel would overwrite it.
const startOrJoinCreation = createCallDeduplicator<Keychain, ClientIdentity>();

export function createClientIdentity(privateKeyPem: string): ClientIdentity {
  const privateKey = pki.privateKeyFromPem(privateKeyPem);
  const subject = [{ name: 'commonName', value: COMMON_NAME }];
  const certificate = pki.createCertificate();
  certificate.publicKey = pki.setRsaPublicKey(privateKey.n, privateKey.e);
  certificate.serialNumber = '01';
  // The TV's clock can be behind the phone's.
  certificate.validity.notBefore = dayjs().subtract(1, 'day').toDate();
  certificate.validity.notAfter = dayjs().add(VALIDITY_YEARS, 'year').toDate();
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.setExtensions([
    { name: 'basicConstraints', cA: true },
    { name: 'subjectAltName', altNames: [{ type: ALT_NAME_TYPE_DNS, value: COMMON_NAME }] },
  ]);
  certificate.sign(privateKey, md.sha256.create());
  return {
    certificatePem: pki.certificateToPem(certificate),
    privateKeyPem: pki.privateKeyToPem(privateKey),
  };
}

export function readClientPublicKey({ privateKeyPem }: ClientIdentity): RsaPublicKey {
  const { n: modulus, e: exponent } = pki.privateKeyFromPem(privateKeyPem);
  return { modulusHex: modulus.toString(16), exponentHex: exponent.toString(16) };
}

export async function loadClientIdentity(keychain: Keychain): Promise<ClientIdentity | null> {
  const [privateKeyPem, certificatePem] = await Promise.all([
    readSecret(keychain, PRIVATE_KEY_REF),
    readSecret(keychain, CERTIFICATE_REF),
  ]);
  return privateKeyPem && certificatePem ? { privateKeyPem, certificatePem } : null;
}

export async function saveClientIdentity(
  keychain: Keychain,
  identity: ClientIdentity,
): Promise<void> {
  // After a failure between the two writes, an earlier certificate would not match the new key.
  await keychain.deleteSecret(CERTIFICATE_REF);
  await keychain.setSecret(PRIVATE_KEY_REF, identity.privateKeyPem);
  await keychain.setSecret(CERTIFICATE_REF, identity.certificatePem);
}

/** Returns the identity that this phone presents to every Google TV, and creates it on first use. */
export function ensureClientIdentity({
  keychain,
  generateRsaPrivateKey,
}: TvPlatform): Promise<ClientIdentity> {
  return startOrJoinCreation(keychain, async () => {
    const storedIdentity = await loadClientIdentity(keychain);
    if (storedIdentity) return storedIdentity;
    const identity = createClientIdentity(await generateRsaPrivateKey(MODULUS_BITS));
    await saveClientIdentity(keychain, identity);
    return identity;
  });
}
