// SPAKE2 as in RFC 9382, suite P256-SHA256-HKDF-HMAC, without associated data.
import { p256 } from '@noble/curves/nist.js';
import { bytesToNumberBE, equalBytes, numberToBytesLE } from '@noble/curves/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256, sha512 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

const { Point } = p256;

const APP_IDENTITY = 'armrest-app';
const KEY_BYTES = 16;
const LENGTH_PREFIX_BYTES = 8;
/** The RFC's points M and N, which mask the shares of parties A and B. */
const MASK_POINTS = {
  app: '02886e2f97ace46e55ba9dd7242579f2993b64e16ef3dcab95afd497333d8fa12f',
  agent: '03d8bbd6c639c62937b04d997f38c3770719c629d7014d49a24b4f98baa1292b49',
};

/** The app is the RFC's party A, and the agent its party B. */
type Role = 'app' | 'agent';

interface PartyParameters {
  role: Role;
  identities: Record<Role, string>;
  /** The RFC's `w`. */
  passwordScalar: bigint;
  /** The RFC's `x` or `y`. */
  secretScalar: bigint;
}

interface Spake2Confirmation {
  /** This party's confirmation, in hex. */
  confirmationMac: string;
  /** True when the peer used the same PIN and fingerprint. `peerMac` is hex. */
  verifyPeerMac: (peerMac: string) => boolean;
}

export interface Spake2Party {
  /** An uncompressed point, in hex. */
  publicShare: string;
  /** Throws when `peerShare` is not a point of the curve or yields the identity element. */
  deriveConfirmation: (peerShare: string) => Spake2Confirmation;
}

/**
 * Starts one side of a pairing exchange. The agent passes its own `fingerprint` and the app the one
 * that it observed, so a relay with another TLS key fails the confirmation.
 */
export function startSpake2(role: Role, pin: string, fingerprint: string): Spake2Party {
  const pinHash = sha512(utf8ToBytes(`armrest-pin:${pin}`));
  return createSpake2Party({
    role,
    identities: { app: APP_IDENTITY, agent: fingerprint },
    passwordScalar: Point.Fn.create(bytesToNumberBE(pinHash)),
    secretScalar: bytesToNumberBE(p256.utils.randomSecretKey()),
  });
}

export function isCurvePoint(publicShare: string): boolean {
  return p256.utils.isValidPublicKey(hexToBytes(publicShare), false);
}

/** The deterministic part of `startSpake2`, which the RFC's test vector exercises. */
export function createSpake2Party(parameters: PartyParameters): Spake2Party {
  const { role, identities, passwordScalar, secretScalar } = parameters;
  const peerRole = role === 'app' ? 'agent' : 'app';
  const computeMask = (owner: Role) => Point.fromHex(MASK_POINTS[owner]).multiply(passwordScalar);
  // `Point.BASE` would first build a precomputation table, which costs more than one product.
  const generator = Point.fromAffine(Point.BASE.toAffine());
  const ownPoint = generator.multiply(secretScalar).add(computeMask(role));

  function deriveConfirmation(peerShare: string): Spake2Confirmation {
    const peerPoint = Point.fromHex(peerShare);
    const sharedPoint = peerPoint.subtract(computeMask(peerRole)).multiply(secretScalar);
    const sharePoints = role === 'app' ? [ownPoint, peerPoint] : [peerPoint, ownPoint];
    const macs = computeConfirmationMacs([
      utf8ToBytes(identities.app),
      utf8ToBytes(identities.agent),
      ...[...sharePoints, sharedPoint].map((point) => point.toBytes(false)),
      Point.Fn.toBytes(passwordScalar),
    ]);
    return {
      confirmationMac: bytesToHex(macs[role]),
      verifyPeerMac: (peerMac) => equalBytes(hexToBytes(peerMac), macs[peerRole]),
    };
  }

  return { publicShare: ownPoint.toHex(false), deriveConfirmation };
}

function computeConfirmationMacs(transcriptFields: Uint8Array[]): Record<Role, Uint8Array> {
  const transcript = concatBytes(
    ...transcriptFields.flatMap((field) => [
      numberToBytesLE(field.length, LENGTH_PREFIX_BYTES),
      field,
    ]),
  );
  const authenticationKey = sha256(transcript).subarray(KEY_BYTES);
  const info = utf8ToBytes('ConfirmationKeys');
  const confirmationKeys = hkdf(sha256, authenticationKey, undefined, info, 2 * KEY_BYTES);
  return {
    app: hmac(sha256, confirmationKeys.subarray(0, KEY_BYTES), transcript),
    agent: hmac(sha256, confirmationKeys.subarray(KEY_BYTES), transcript),
  };
}
