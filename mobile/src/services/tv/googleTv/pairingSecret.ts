import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import type { RsaPublicKey } from '../../../platform/network.types';
import { normalizeTypedText } from '../../../utils/typedText';
import { TvError } from '../tvError';

export const PAIRING_CODE_LENGTH = 6;

/** Accepts any case, other scripts' digits, spaces, dashes, and the letter O for zero. */
function parsePairingCode(typedCode: string): Uint8Array {
  const code = normalizeTypedText(typedCode)
    .toLowerCase()
    .replace(/[\s-]/g, '')
    .replaceAll('o', '0');
  if (code.length !== PAIRING_CODE_LENGTH || /[^0-9a-f]/.test(code)) {
    const message = `Pairing code is not ${PAIRING_CODE_LENGTH} hexadecimal characters`;
    throw new TvError('malformed_code', `${message}: length=${code.length}`);
  }
  return hexToBytes(code);
}

/** The minimal unsigned big-endian form: no sign byte, and 65537 is `01 00 01`. */
function encodeInteger(hex: string): Uint8Array {
  const digits = hex.replace(/^0+/, '');
  return hexToBytes(digits.length % 2 === 0 ? digits : `0${digits}`);
}

/**
 * The code's first byte is a checksum and the rest is a nonce. Throws `wrong_code` when the
 * checksum fails; one wrong code in 256 passes, and the TV rejects it.
 */
export function computePairingSecret(
  clientKey: RsaPublicKey,
  serverKey: RsaPublicKey,
  typedCode: string,
): Uint8Array {
  const codeBytes = parsePairingCode(typedCode);
  const integers = [clientKey, serverKey].flatMap((key) => [key.modulusHex, key.exponentHex]);
  const secret = sha256(concatBytes(...integers.map(encodeInteger), codeBytes.subarray(1)));
  if (secret[0] !== codeBytes[0]) {
    const details = `expectedChecksum=${String(secret[0])} checksum=${String(codeBytes[0])}`;
    throw new TvError('wrong_code', `Pairing code checksum mismatch: ${details}`);
  }
  return secret;
}
