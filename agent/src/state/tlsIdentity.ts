import { createHash, createPrivateKey, generateKeyPair, X509Certificate } from 'node:crypto';
import { promisify } from 'node:util';
import * as z from 'zod';

// The phone's TLS library can report only an RSA key to the app.
const RSA_MODULUS_BITS = 2048;
const SUBJECT = [{ name: 'commonName', value: 'armrest-agent' }];
// The app pins the key, so fixed dates keep the certificate independent of the box's clock.
const VALIDITY = { notBefore: new Date('2020-01-01'), notAfter: new Date('2120-01-01') };

/** Both fields are PEM. */
export interface TlsIdentity {
  privateKey: string;
  certificate: string;
}

export const tlsIdentitySchema = z
  .object({ privateKey: z.string(), certificate: z.string() })
  .refine(isKeyPair, 'privateKey and certificate are not a PEM key pair');

function isKeyPair({ privateKey, certificate }: TlsIdentity): boolean {
  try {
    return new X509Certificate(certificate).checkPrivateKey(createPrivateKey(privateKey));
  } catch {
    return false;
  }
}

export async function createTlsIdentity(): Promise<TlsIdentity> {
  // node-forge is imported lazily, because only the first start generates a certificate.
  const { default: forge } = await import('node-forge');
  const { privateKey, publicKey } = await promisify(generateKeyPair)('rsa', {
    modulusLength: RSA_MODULUS_BITS,
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
    publicKeyEncoding: { type: 'spki', format: 'pem' },
  });
  const certificate = forge.pki.createCertificate();
  certificate.serialNumber = '01';
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.validity = VALIDITY;
  certificate.setSubject(SUBJECT);
  certificate.setIssuer(SUBJECT);
  certificate.sign(forge.pki.privateKeyFromPem(privateKey), forge.md.sha256.create());
  return { privateKey, certificate: forge.pki.certificateToPem(certificate) };
}

export function computeFingerprint({ certificate }: TlsIdentity): string {
  const spki = new X509Certificate(certificate).publicKey.export({ type: 'spki', format: 'der' });
  return createHash('sha256').update(spki).digest('hex');
}
