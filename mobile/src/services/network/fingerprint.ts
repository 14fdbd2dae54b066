import { asn1, jsbn, md, pki } from 'node-forge';
import type { RsaPublicKey } from '../../platform/network.types';

/**
 * Returns the SHA-256 of the key's SPKI DER in lowercase hex. The DER is rebuilt because iOS
 * exposes only the modulus and the exponent of a peer certificate.
 */
export function computeFingerprint({ modulusHex, exponentHex }: RsaPublicKey): string {
  const publicKey = pki.setRsaPublicKey(
    new jsbn.BigInteger(modulusHex, 16),
    new jsbn.BigInteger(exponentHex, 16),
  );
  const spkiDer = asn1.toDer(pki.publicKeyToAsn1(publicKey)).getBytes();
  return md.sha256.create().update(spkiDer).digest().toHex();
}
