import { waitForDelay } from '@armrest/shared';
import { pki } from 'node-forge';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { ClientIdentity, RsaPublicKey } from '../network.types';

const MAX_CERTIFICATE_READ_ATTEMPTS = 5;
const CERTIFICATE_RETRY_DELAY_MS = 40;

// The only key fields that iOS and Android report in the same encoding.
const peerCertificateSchema = z.object({
  modulus: z.hex().min(1),
  exponent: z.string().regex(/^0x[0-9a-f]+$/i),
});

function convertToPkcs8(pkcs1Pem: string): string {
  const rsaPrivateKey = pki.privateKeyToAsn1(pki.privateKeyFromPem(pkcs1Pem));
  return pki.privateKeyInfoToPem(pki.wrapRsaPrivateKey(rsaPrivateKey));
}

function buildIdentityOptions({ certificatePem, privateKeyPem }: ClientIdentity) {
  return {
    cert: certificatePem,
    // Android parses only PKCS#8. iOS parses PKCS#8 only when the key has one exact DER length.
    key: Platform.OS === 'android' ? convertToPkcs8(privateKeyPem) : privateKeyPem,
    // iOS copies the identity into the keychain and replaces the items that have these labels.
    certAlias: 'armrest-client-certificate',
    keyAlias: 'armrest-client-key',
  };
}

/** The caller pins the peer's key. The `ca` option cannot: on iOS it accepts every certificate. */
export function buildTlsOptions(clientIdentity?: ClientIdentity) {
  return {
    rejectUnauthorized: false,
    ...(clientIdentity && buildIdentityOptions(clientIdentity)),
  };
}

/** Retries because the certificate can be empty immediately after the handshake. */
export async function readPeerPublicKey(tlsSocket: {
  getPeerCertificate: () => Promise<unknown>;
}): Promise<RsaPublicKey> {
  for (let attemptCount = 0; attemptCount < MAX_CERTIFICATE_READ_ATTEMPTS; attemptCount++) {
    const certificate = peerCertificateSchema.safeParse(await tlsSocket.getPeerCertificate());
    if (certificate.success) {
      const { modulus, exponent } = certificate.data;
      return { modulusHex: modulus.toLowerCase(), exponentHex: BigInt(exponent).toString(16) };
    }
    await waitForDelay(CERTIFICATE_RETRY_DELAY_MS);
  }
  throw new Error(`Peer certificate has no RSA key: attemptCount=${MAX_CERTIFICATE_READ_ATTEMPTS}`);
}
