import { bytesToHex } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { computePairingSecret } from './pairingSecret';

const CLIENT_KEY = { modulusHex: 'c1'.repeat(256), exponentHex: '10001' };
const SERVER_KEY = { modulusHex: 'd2'.repeat(256), exponentHex: '10001' };
const EXPECTED_SECRET = '189dab397649934ecc423346ecde63224aaabd82f1475fc2cc10d8cc8a2fb8b6';

function computeSecretHex(code: string, serverKey = SERVER_KEY): string {
  return bytesToHex(computePairingSecret(CLIENT_KEY, serverKey, code));
}

test('matches the reference vector', () => {
  expect(computeSecretHex('18000A')).toBe(EXPECTED_SECRET);
});

test.each(['18000a', ' 18 00 0A\r\n', '180-00A', '１８０００Ａ', '18OoOA', '\u200e١٨٠٠٠A'])(
  'accepts the code typed as %j',
  (code) => {
    expect(computeSecretHex(code)).toBe(EXPECTED_SECRET);
  },
);

test('ignores the sign byte of a modulus and the padding of an exponent', () => {
  const paddedKey = { modulusHex: `00${SERVER_KEY.modulusHex}`, exponentHex: '010001' };

  expect(computeSecretHex('18000A', paddedKey)).toBe(EXPECTED_SECRET);
});

test.each([
  ['19000A', 'wrong_code'],
  ['18000B', 'wrong_code'],
  ['', 'malformed_code'],
  ['18000', 'malformed_code'],
  ['18000A0', 'malformed_code'],
  ['18000G', 'malformed_code'],
])('rejects the code %j with %s', (code, errorCode) => {
  expect(() => computeSecretHex(code)).toThrow(expect.objectContaining({ errorCode }));
});

test('rejects arbitrary text with a TvError', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (code) => {
      expect(() => computeSecretHex(code)).toThrow(expect.objectContaining({ name: 'TvError' }));
    }),
    { seed: 6467 },
  );
});
