import { createHash, generateKeyPairSync } from 'node:crypto';
import { computeFingerprint } from './fingerprint';

const { publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const modulus = Buffer.from(publicKey.export({ format: 'jwk' }).n ?? '', 'base64url');
const spkiDer = publicKey.export({ format: 'der', type: 'spki' });

test.each([
  ['minimal integers', modulus.toString('hex'), '10001'],
  ['integers with leading zeros', `00${modulus.toString('hex')}`, '010001'],
])(
  'equals the SHA-256 of the SPKI that OpenSSL encodes, given %s',
  (_title, modulusHex, exponentHex) => {
    const expectedFingerprint = createHash('sha256').update(spkiDer).digest('hex');

    expect(computeFingerprint({ modulusHex, exponentHex })).toBe(expectedFingerprint);
  },
);
